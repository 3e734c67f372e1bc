import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { EntryRow } from '@/components/editor/EntryRow';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useIsFirstRender } from '@/components/ui/useIsFirstRender';
import { useListEdits } from '@/hooks/useListEdits';
import type { EvaluatedList } from '@/hooks/useListEvaluation';
import { useRuleset } from '@/hooks/useRuleset';
import { hasEntryError } from '@/logic/lists/issues';

/** The rows that fit under the summary on a large phone. */
const FIRST_RENDER_ROW_COUNT = 6;

interface EntryListProps extends EvaluatedList {
  onOpenEntry: (entryId: string) => void;
  onOpenEntryMenu: (entryId: string) => void;
}

export function EntryList({
  list,
  evaluation,
  onOpenEntry,
  onOpenEntryMenu,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const ruleset = useRuleset();
  const { removeEntry } = useListEdits(list.id);
  const entries = useIsFirstRender() ? list.entries.slice(0, FIRST_RENDER_ROW_COUNT) : list.entries;
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View collapsable={false}>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            ruleset={ruleset}
            warband={evaluation.warband}
            hasError={hasEntryError(evaluation.issues, entry.id)}
            onOpen={onOpenEntry}
            onOpenMenu={onOpenEntryMenu}
            onRemove={removeEntry}
          />
        ))}
        {entries.length === 0 && (
          <MessagePanel
            icon="groups"
            title={t('editor.empty.title')}
            message={t('editor.empty.message')}
          />
        )}
      </View>
    </LayoutAnimationConfig>
  );
}
