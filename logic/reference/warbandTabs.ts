import { getRuleTexts } from '../lists/entryRules';
import { ARCHETYPES } from '../ruleset/constants';
import { findRecords, type Ruleset } from '../ruleset/indexRuleset';
import {
  getAbilityAccess,
  getAllowedAbilities,
  getArchetypeLimit,
  getGroupName,
  getWarbandProfiles,
} from '../ruleset/queries';
import type { UnitProfile, Warband } from '../ruleset/schema';
import {
  createAbilityItem,
  createEquipmentItem,
  createMountItem,
  getProfileItems,
} from './referenceItems';
import type { ReferenceSection } from './types';

export type WarbandTabId = 'units' | 'rules' | 'equipment' | 'skills' | 'spells' | 'mounts';

export interface WarbandTab {
  id: WarbandTabId;
  sections: ReferenceSection[];
}

function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

function getUnitSections(warband: Warband, ruleset: Ruleset): ReferenceSection[] {
  const items = getProfileItems(warband, ruleset);
  return ARCHETYPES.map((archetype) => ({
    title: archetype,
    limit: getArchetypeLimit(warband, archetype),
    items: items.filter(({ profile }) => profile.archetype === archetype),
  }));
}

function getEquipmentSections(profiles: UnitProfile[], ruleset: Ruleset): ReferenceSection[] {
  const equipmentIds = profiles.flatMap(({ id }) => [
    ...(ruleset.equipmentTerms.get(id)?.keys() ?? []),
  ]);
  const equipment = findRecords(ruleset.equipment, removeDuplicates(equipmentIds));
  return removeDuplicates(equipment.map((item) => item.slot)).map((slot) => ({
    title: getGroupName(slot, ruleset.info.slots),
    items: equipment.filter((item) => item.slot === slot).map(createEquipmentItem),
  }));
}

function getAbilitySections(
  profiles: UnitProfile[],
  kind: 'skill' | 'spell',
  ruleset: Ruleset,
): ReferenceSection[] {
  const abilities = removeDuplicates(
    profiles.flatMap((profile) => getAllowedAbilities(getAbilityAccess(profile, kind, ruleset))),
  );
  return removeDuplicates(abilities.map((ability) => ability.listId)).map((listId) => ({
    title: getGroupName(listId, ruleset.info.abilityLists),
    items: abilities
      .filter((ability) => ability.listId === listId)
      .map((ability) => createAbilityItem(kind, ability)),
  }));
}

/** Returns everything that `warband` can field, without empty sections or empty tabs. */
export function getWarbandTabs(warband: Warband, ruleset: Ruleset): WarbandTab[] {
  const profiles = getWarbandProfiles(warband.id, ruleset);
  const mountIds = removeDuplicates(profiles.flatMap((profile) => profile.mountOptions));
  const mounts = findRecords(ruleset.mounts, mountIds);
  const unitRuleIds = removeDuplicates([...profiles, ...mounts].flatMap(({ ruleIds }) => ruleIds));
  const ruleSections: ReferenceSection[] = [
    { title: 'warbandRules', items: getRuleTexts(warband.ruleIds, ruleset) },
    { title: 'unitRules', items: getRuleTexts(unitRuleIds, ruleset) },
  ];
  const mountItems = mounts.map((mount) => createMountItem(mount, ruleset));
  const tabs: WarbandTab[] = [
    { id: 'units', sections: getUnitSections(warband, ruleset) },
    { id: 'rules', sections: ruleSections },
    { id: 'equipment', sections: getEquipmentSections(profiles, ruleset) },
    { id: 'skills', sections: getAbilitySections(profiles, 'skill', ruleset) },
    { id: 'spells', sections: getAbilitySections(profiles, 'spell', ruleset) },
    { id: 'mounts', sections: [{ title: 'mounts', items: mountItems }] },
  ];
  return tabs
    .map(({ id, sections }) => ({ id, sections: sections.filter(({ items }) => items.length > 0) }))
    .filter(({ sections }) => sections.length > 0);
}
