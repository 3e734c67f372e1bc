import { createDiagnostic } from './diagnostics';
import {
  COLLECTION_NAMES,
  locateField,
  locateItemFields,
  locateItems,
  locateRecords,
  locateRuleIdLists,
  locateRulesetInfos,
} from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

const RULESET_LIST_KEYS = ['slots', 'abilityLists', 'coreRules'] as const;
const PROFILE_ID_LIST_KEYS = [
  'skillLists',
  'spellLists',
  'defaultEquipmentIds',
  'mountOptions',
] as const;

/** Reports ids that repeat within one collection, or within one array of a record. */
export function checkDuplicateIds(files: RulesetFile[]): Diagnostic[] {
  const idGroups = [
    ...COLLECTION_NAMES.map((name) =>
      locateRecords(files, name).map((record) => locateField(record, 'id')),
    ),
    ...locateRulesetInfos(files).flatMap((info) =>
      RULESET_LIST_KEYS.map((key) => locateItemFields(locateField(info, key), 'id')),
    ),
    ...locateRecords(files, 'warbands').map((warband) =>
      locateItemFields(locateField(warband, 'archetypeLimits'), 'archetype'),
    ),
    ...locateRecords(files, 'profiles').flatMap((profile) => [
      locateItemFields(locateField(profile, 'equipmentOptions'), 'equipmentId'),
      ...PROFILE_ID_LIST_KEYS.map((key) => locateItems(locateField(profile, key))),
    ]),
    ...locateRuleIdLists(files),
  ];
  return idGroups.flatMap(findDuplicates);
}

function findDuplicates(ids: Located<string>[]): Diagnostic[] {
  return ids.flatMap((id) => {
    const first = ids.find((candidate) => candidate.value === id.value) ?? id;
    const message = `Duplicate id "${id.value}", first at ${first.filePath} ${first.jsonPath}`;
    return first === id ? [] : [createDiagnostic(id, message)];
  });
}
