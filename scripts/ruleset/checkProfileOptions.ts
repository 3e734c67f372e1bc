import type { Ruleset } from '@/logic/ruleset/indexRuleset';
import { getEquipmentTerms } from '@/logic/ruleset/queries';
import type { UnitProfile } from '@/logic/ruleset/schema';

import { createDiagnostic } from './diagnostics';
import { locateField, locateItemFields, locateItems, locateRecords } from './locateRecords';
import type { Diagnostic, Located, RulesetFile } from './types';

const ABILITY_KEYS = [
  { slotsKey: 'skillSlots', listsKey: 'skillLists' },
  { slotsKey: 'spellSlots', listsKey: 'spellLists' },
] as const;

/** Reports options that a profile can never use, and defaults that make a new entry invalid. */
export function checkProfileOptions(files: RulesetFile[], ruleset: Ruleset): Diagnostic[] {
  return locateRecords(files, 'profiles').flatMap((profile) => [
    ...checkAbilitySlots(profile),
    ...checkMountedEquipment(profile, ruleset),
    ...checkDefaultEquipment(profile, ruleset),
  ]);
}

function checkAbilitySlots(profile: Located<UnitProfile>): Diagnostic[] {
  return ABILITY_KEYS.flatMap(({ slotsKey, listsKey }) => {
    const slots = locateField(profile, slotsKey);
    const isUnusable = slots.value > 0 && profile.value[listsKey].length === 0;
    const message = `${slotsKey} is ${slots.value} but ${listsKey} is empty`;
    return isUnusable ? [createDiagnostic(slots, message)] : [];
  });
}

function checkMountedEquipment(profile: Located<UnitProfile>, ruleset: Ruleset): Diagnostic[] {
  if (profile.value.mountOptions.length > 0) return [];
  return locateItemFields(locateField(profile, 'equipmentOptions'), 'equipmentId')
    .filter((id) => ruleset.equipment.get(id.value)?.requiresMount)
    .map((id) => createDiagnostic(id, `"${id.value}" requires a mount but mountOptions is empty`));
}

function checkDefaultEquipment(profile: Located<UnitProfile>, ruleset: Ruleset): Diagnostic[] {
  return locateItems(locateField(profile, 'defaultEquipmentIds')).flatMap((id) => {
    if (ruleset.equipment.get(id.value)?.requiresMount) {
      return [createDiagnostic(id, `"${id.value}" requires a mount but a new entry has none`)];
    }
    const terms = getEquipmentTerms(profile.value, id.value, ruleset);
    if (!terms?.isExclusive) return [];
    const firstId = profile.value.defaultEquipmentIds.find(
      (otherId) => getEquipmentTerms(profile.value, otherId, ruleset)?.slot === terms.slot,
    );
    const message = `"${id.value}" and "${firstId}" share the exclusive slot "${terms.slot}"`;
    return firstId === id.value ? [] : [createDiagnostic(id, message)];
  });
}
