import type { RulesetData, UnitProfile } from '@/logic/ruleset/schema';

import { createDiagnostic } from './diagnostics';
import {
  locateField,
  locateItemFields,
  locateItems,
  locateRecords,
  locateRuleIdLists,
} from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

/** Reports each id in `files` that names no record of `data`, the merged content of `files`. */
export function checkReferences(files: RulesetFile[], data: RulesetData): Diagnostic[] {
  return [
    ...findUnknownIds('rule', locateRuleIdLists(files).flat(), getIds(data.rules)),
    ...locateRecords(files, 'profiles').flatMap((profile) => checkProfile(profile, data)),
  ];
}

function checkProfile(profile: Located<UnitProfile>, data: RulesetData): Diagnostic[] {
  const equipmentIds = [
    ...locateItemFields(locateField(profile, 'equipmentOptions'), 'equipmentId'),
    ...locateItems(locateField(profile, 'defaultEquipmentIds')),
  ];
  const mountIds = locateItems(locateField(profile, 'mountOptions'));
  const skillListIds = locateItems(locateField(profile, 'skillLists'));
  const spellListIds = locateItems(locateField(profile, 'spellLists'));
  return [
    ...findUnknownIds('warband', [locateField(profile, 'warbandId')], getIds(data.warbands)),
    ...findUnknownIds('equipment', equipmentIds, getIds(data.equipment)),
    ...findUnknownIds('mount', mountIds, getIds(data.mounts)),
    ...findUnknownIds('skill list', skillListIds, getListIds(data.skills)),
    ...findUnknownIds('spell list', spellListIds, getListIds(data.spells)),
  ];
}

function findUnknownIds(kind: string, ids: Located<string>[], knownIds: string[]): Diagnostic[] {
  return ids
    .filter((id) => !knownIds.includes(id.value))
    .map((id) => createDiagnostic(id, `Unknown ${kind} "${id.value}"`));
}

function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function getListIds(abilities: { listId: string }[]): string[] {
  return abilities.map((ability) => ability.listId);
}
