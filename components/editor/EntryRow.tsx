import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';
import { evaluateEntry } from '@/logic/lists/evaluateEntry';
import type { ListEntry } from '@/logic/lists/types';
import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import type { Warband } from '@/logic/ruleset/schema';

import { EntrySummary } from './EntrySummary';

const REMOVE_ACTION_WIDTH = 92;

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
    <ReanimatedSwipeable
      containerStyle={styles.container}
      overshootRight={false}
      onSwipeableOpen={() => onRemove(entryId)}
      renderRightActions={() => (
        <View aria-hidden style={styles.removeAction}>
          <Icon name="delete" color="textOnBackground" />
          <AppText variant="secondaryBold" color="textOnBackground" maxFontSizeMultiplier={1.2}>
            {t('common.remove')}
          </AppText>
        </View>
      )}
    >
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
        <EntrySummary entry={evaluateEntry(entry, ruleset)} warband={warband} hasError={hasError} />
      </PressableCard>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md + 2 },
  invalidCard: { borderColor: colors.statusErrorHighlight, backgroundColor: colors.surfaceError },
  removeAction: {
    width: REMOVE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    marginBottom: spacing.md + 2,
    borderRadius: radii.md,
    backgroundColor: colors.statusError,
  },
});
