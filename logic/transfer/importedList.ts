import { createList } from '../lists/listLifecycle';
import type { WarbandList } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import { getContentKey } from './contentKey';
import type { ListContent } from './contentSchema';

/**
 * Creates a list with new ids from `content`. A known profile takes its name from `ruleset`.
 * `recordEvaluation` fills in the evaluation fields.
 */
export function createImportedList(
  content: ListContent,
  ruleset: Ruleset,
  createId: () => string,
  timestamp: string,
): WarbandList {
  return {
    ...createList(content, createId(), timestamp),
    dataVersion: content.dataVersion,
    entries: content.entries.map((entry) => ({
      ...entry,
      id: createId(),
      profileName: ruleset.profiles.get(entry.profileId)?.name ?? entry.profileName,
    })),
  };
}

/** Ignores notes, which a share link does not carry. */
export function hasEqualList(storedLists: WarbandList[], content: ListContent): boolean {
  const contentKey = getContentKey(content, '');
  return storedLists.some(
    (list) => list.name === content.name && getContentKey(list, '') === contentKey,
  );
}
