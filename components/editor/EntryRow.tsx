import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { PressableCard } from '@/components/ui/Card';
import { colors, motion, spacing } from '@/constants/theme';
import { evaluateEntry } from '@/logic/lists/evaluateEntry';
import type { ListEntry } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { EntrySummary } from './EntrySummary';
import { SwipeToRemove } from './SwipeToRemove';

const ROW_ENTERING = FadeIn.duration(motion.durationMs);
const ROW_EXITING = FadeOut.duration(motion.durationMs);
const ROW_TRANSITION = LinearTransition.duration(motion.durationMs);

interface EntryRowProps {
  entry: ListEntry;
  ruleset: Ruleset;
  warband: Warband | null;
  hasError: boolean;
  onOpen: (entryId: string) => void;
  onOpenMenu: (entryId: string) => void;
  onRemove: (entryId: string) => void;
}

/** Takes the stored entry, whose identity survives edits of the other entries. */
export const EntryRow = memo(function EntryRow({
  entry,
  ruleset,
  warband,
  hasError,
  onOpen,
  onOpenMenu,
  onRemove,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const entryId = entry.id;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'remove') onRemove(entryId);
    else onOpenMenu(entryId);
  }

  return (
    <Animated.View
      entering={ROW_ENTERING}
      exiting={ROW_EXITING}
      layout={ROW_TRANSITION}
      style={styles.row}
    >
      <SwipeToRemove onRemove={() => onRemove(entryId)}>
        <PressableCard
          accessibilityActions={[
            { name: 'remove', label: t('common.remove') },
            { name: 'longpress', label: t('unit.menu') },
          ]}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => onOpen(entryId)}
          onLongPress={() => onOpenMenu(entryId)}
          style={hasError && styles.invalidCard}
        >
          <EntrySummary
            entry={evaluateEntry(entry, ruleset)}
            warband={warband}
            hasError={hasError}
          />
        </PressableCard>
      </SwipeToRemove>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md + 2 },
  invalidCard: { borderColor: colors.statusErrorHighlight, backgroundColor: colors.surfaceError },
});
