import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { evaluateList } from '@/logic/lists/evaluateList';
import type { ListEvaluation, WarbandList } from '@/logic/lists/types';
import { resolveLanguage } from '@/logic/ruleset/localization';
import { useAppContext } from '@/store/AppProvider';

export interface EvaluatedList {
  list: WarbandList;
  evaluation: ListEvaluation;
}

/** Returns null when no list has the id `listId`. */
export function useListEvaluation(listId: string): EvaluatedList | null {
  const { listStore, ruleset } = useAppContext();
  const { i18n } = useTranslation();
  const list = useStore(listStore, (state) => state.lists.get(listId));
  if (!list) return null;
  return { list, evaluation: evaluateList(list, ruleset, resolveLanguage(i18n.language)) };
}
