import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { EntryRow } from '@/components/editor/EntryRow';
import { layout } from '@/components/ui/layout';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { motion, sizes } from '@/constants/theme';
import { useListEdits } from '@/hooks/useListEdits';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useRuleset } from '@/hooks/useRuleset';
import { getErrors } from '@/logic/lists/issues';

const ROW_ENTERING = FadeIn.duration(motion.durationMs);
const ROW_EXITING = FadeOut.duration(motion.durationMs);
const ROW_TRANSITION = LinearTransition.duration(motion.durationMs);

interface EntryListProps extends EvaluatedList {
  header: ReactElement;
  footer: ReactElement | null;
  onOpenEntry: (entryId: string) => void;
  onOpenEntryMenu: (entryId: string) => void;
}

export function EntryList({
  list,
  evaluation,
  header,
  footer,
  onOpenEntry,
  onOpenEntryMenu,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const ruleset = useRuleset();
  const { removeEntry } = useListEdits(list.id);
  const invalidEntryIds = new Set(getErrors(evaluation.issues).map((issue) => issue.entryId));
  return (
    <Animated.FlatList
      data={list.entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <Animated.View entering={ROW_ENTERING} exiting={ROW_EXITING}>
          <EntryRow
            entry={item}
            ruleset={ruleset}
            warband={evaluation.warband}
            hasError={invalidEntryIds.has(item.id)}
            onOpen={onOpenEntry}
            onOpenMenu={onOpenEntryMenu}
            onRemove={removeEntry}
          />
        </Animated.View>
      )}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <MessagePanel
          icon="groups"
          title={t('editor.empty.title')}
          message={t('editor.empty.message')}
        />
      }
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.snackbarClearance },
});
