import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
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

/**
 * Returns null when no list has the id `listId`. A covered screen receives an edit at low priority,
 * after the screen above it has been painted.
 */
export function useListEvaluation(listId: string): EvaluatedList | null {
  const { listStore, ruleset } = useAppContext();
  const { i18n } = useTranslation();
  const currentList = useStore(listStore, (state) => state.lists.get(listId));
  const deferredList = useDeferredValue(currentList);
  const list = useIsFocused() ? currentList : deferredList;
  if (!list) return null;
  return { list, evaluation: evaluateList(list, ruleset, resolveLanguage(i18n.language)) };
}
