import { rulesetData } from '@/data/rulesetData';
import { recordEvaluation } from '@/logic/lists/dataUpdate';
import { createEntry } from '@/logic/lists/entryEdits';
import { createList, type NewListFields } from '@/logic/lists/listLifecycle';
import type { ListEntry, WarbandList } from '@/logic/lists/types';
import { indexRuleset } from '@/logic/ruleset/indexRuleset';

import sampleListDefinitions from './sampleListDefinitions.json';

/** An omitted field keeps the value of a newly recruited entry. */
type EntryDefinition = Pick<ListEntry, 'profileId'> & Partial<ListEntry>;

interface ListDefinition extends NewListFields {
  entries: EntryDefinition[];
}

const TIMESTAMP = '2026-01-01T12:00:00.000Z';

const ruleset = indexRuleset(rulesetData);

function buildSampleEntry(definition: EntryDefinition, entryId: string): ListEntry {
  const profile = ruleset.profiles.get(definition.profileId);
  if (!profile) {
    throw new Error(`Sample entry ${entryId} has unknown profileId "${definition.profileId}"`);
  }
  return { ...createEntry(profile, entryId), ...definition };
}

function buildSampleList(definition: ListDefinition): WarbandList {
  const listId = `${definition.warbandId}-${definition.pointsBudget}`;
  const entries = definition.entries.map((entry, index) =>
    buildSampleEntry(entry, `${listId}-${index}`),
  );
  return recordEvaluation({ ...createList(definition, listId, TIMESTAMP), entries }, ruleset);
}

/** One valid list per bundled warband at 250, 350 and 500 points. */
export const sampleLists: WarbandList[] = sampleListDefinitions.map(buildSampleList);
