import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryTitle } from '@/components/editor/entryText';
import { Snackbar } from '@/components/ui/Snackbar';
import { useLocalize } from '@/components/ui/useLocalize';
import { useEditHistory } from '@/hooks/useEditHistory';
import { useListEdits } from '@/hooks/useListEdits';
import { useRuleset } from '@/hooks/useRuleset';
import { evaluateEntry } from '@/logic/lists/evaluateEntry';
import type { WarbandList } from '@/logic/lists/types';

/** Offers Undo while the latest edit of `list` is the removal of an entry, from any screen. */
export function RemovalSnackbar({ list }: { list: WarbandList }): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalize();
  const ruleset = useRuleset();
  const { undo } = useListEdits(list.id);
  const { undoStack, redoStack } = useEditHistory(list.id);
  const isFocused = useIsFocused();
  const [dismissedList, setDismissedList] = useState(list);

  const entryIds = new Set(list.entries.map((entry) => entry.id));
  const removedEntry = undoStack.at(-1)?.entries.find((entry) => !entryIds.has(entry.id));
  if (!isFocused || !removedEntry || redoStack.length > 0 || list === dismissedList) return null;
  return (
    <Snackbar
      key={removedEntry.id}
      message={t('editor.entryRemoved', {
        name: getEntryTitle(evaluateEntry(removedEntry, ruleset), localize),
      })}
      action={{ label: t('common.undo'), onPress: undo }}
      onTimeout={() => setDismissedList(list)}
    />
  );
}
