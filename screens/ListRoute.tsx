import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useListEvaluation, type EvaluatedList } from '@/hooks/useListEvaluation';

import { NotFoundScreen } from './NotFoundScreen';

/** Renders `screen` for the list that the route's `listId` names, or the not-found state. */
export function ListRoute({
  screen: ListScreen,
}: {
  screen: ComponentType<EvaluatedList>;
}): ReactElement {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const evaluatedList = useListEvaluation(listId);
  return evaluatedList ? <ListScreen {...evaluatedList} /> : <NotFoundScreen subject="list" />;
}
