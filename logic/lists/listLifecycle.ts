import { countCodePoints, truncateCodePoints } from '../text/codePoints';
import { MAX_LIST_NAME_LENGTH } from './limits';
import type { WarbandList } from './types';

export type NewListFields = Pick<WarbandList, 'name' | 'warbandId' | 'pointsBudget'>;

/** Creates an empty list. `recordEvaluation` fills in its evaluation fields. */
export function createList(fields: NewListFields, listId: string, timestamp: string): WarbandList {
  return {
    id: listId,
    name: fields.name,
    notes: '',
    warbandId: fields.warbandId,
    pointsBudget: fields.pointsBudget,
    createdAt: timestamp,
    updatedAt: timestamp,
    entries: [],
    dataVersion: 0,
    status: 'invalid',
    totalPoints: 0,
    errorCount: 0,
  };
}

/** Appends `copySuffix`, such as "(copy)", and shortens `name` so that the result is in the limit. */
export function buildCopyName(name: string, copySuffix: string): string {
  const maxBaseLength = MAX_LIST_NAME_LENGTH - countCodePoints(copySuffix) - 1;
  return `${truncateCodePoints(name, maxBaseLength).trimEnd()} ${copySuffix}`;
}

export function duplicateList(
  list: WarbandList,
  copySuffix: string,
  createId: () => string,
  timestamp: string,
): WarbandList {
  return {
    ...list,
    id: createId(),
    name: buildCopyName(list.name, copySuffix),
    createdAt: timestamp,
    updatedAt: timestamp,
    entries: list.entries.map((entry) => ({ ...entry, id: createId() })),
  };
}
