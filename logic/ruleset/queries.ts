import type { Archetype } from './constants';
import type { EquipmentTerms, Ruleset } from './indexRuleset';
import type { Ability, LocalizedText, UnitProfile, Warband } from './schema';

export function getWarbandProfiles(warbandId: string, ruleset: Ruleset): UnitProfile[] {
  return [...ruleset.profiles.values()].filter((profile) => profile.warbandId === warbandId);
}

/** Limits are inclusive. `max` is Infinity when the warband sets none. */
export function getArchetypeLimit(
  warband: Warband,
  archetype: Archetype,
): { min: number; max: number } {
  const limit = warband.archetypeLimits.find((candidate) => candidate.archetype === archetype);
  return { min: limit?.min ?? 0, max: limit?.max ?? Infinity };
}

/** Returns undefined when `profile` may not take the item. */
export function getEquipmentTerms(
  profile: UnitProfile,
  equipmentId: string,
  ruleset: Ruleset,
): EquipmentTerms | undefined {
  return ruleset.equipmentTerms.get(profile.id)?.get(equipmentId);
}

export interface AbilityAccess {
  slotCount: number;
  listIds: string[];
  abilities: ReadonlyMap<string, Ability>;
}

/** Selects the skill fields or the spell fields of `profile` and `ruleset`. */
export function getAbilityAccess(
  profile: UnitProfile,
  kind: 'skill' | 'spell',
  ruleset: Ruleset,
): AbilityAccess {
  return kind === 'skill'
    ? { slotCount: profile.skillSlots, listIds: profile.skillLists, abilities: ruleset.skills }
    : { slotCount: profile.spellSlots, listIds: profile.spellLists, abilities: ruleset.spells };
}

export function getAllowedAbilities({ slotCount, listIds, abilities }: AbilityAccess): Ability[] {
  if (slotCount === 0) return [];
  return [...abilities.values()].filter((ability) => listIds.includes(ability.listId));
}

/** Returns the display name of a slot or ability list; the default for "off-hand" is "Off hand". */
export function getGroupName(
  id: string,
  namedGroups: { id: string; name: LocalizedText }[] = [],
): LocalizedText {
  const defaultName = id.charAt(0).toUpperCase() + id.slice(1).replace(/[-_]/g, ' ');
  return namedGroups.find((group) => group.id === id)?.name ?? { en: defaultName };
}
