import type { OptionKind } from '../lists/types';
import { findRecords, type Ruleset } from '../ruleset/indexRuleset';
import { getAbilityAccess, getAllowedAbilities } from '../ruleset/queries';
import type { UnitProfile } from '../ruleset/schema';
import { createAbilityItem, createEquipmentItem, createMountItem } from './referenceItems';
import type { ChipItem } from './types';

export interface ProfileOptionGroup {
  kind: OptionKind;
  /** The number of options that the profile may take, for skills and spells. */
  slotCount?: number;
  /** Each has the cost that this profile pays. */
  items: ChipItem[];
}

function getEquipmentGroup(profile: UnitProfile, ruleset: Ruleset): ProfileOptionGroup {
  const items = [...(ruleset.equipmentTerms.get(profile.id) ?? [])].flatMap(([id, { cost }]) => {
    const equipment = ruleset.equipment.get(id);
    if (!equipment || profile.defaultEquipmentIds.includes(id)) return [];
    return [createEquipmentItem({ ...equipment, cost })];
  });
  return { kind: 'equipment', items };
}

function getAbilityGroup(
  profile: UnitProfile,
  kind: 'skill' | 'spell',
  ruleset: Ruleset,
): ProfileOptionGroup {
  const access = getAbilityAccess(profile, kind, ruleset);
  const items = getAllowedAbilities(access).map((ability) => createAbilityItem(kind, ability));
  return { kind, slotCount: access.slotCount, items };
}

/** Returns what `profile` may take besides its default equipment, without empty groups. */
export function getProfileOptionGroups(
  profile: UnitProfile,
  ruleset: Ruleset,
): ProfileOptionGroup[] {
  const mounts = findRecords(ruleset.mounts, profile.mountOptions);
  const groups: ProfileOptionGroup[] = [
    getEquipmentGroup(profile, ruleset),
    getAbilityGroup(profile, 'skill', ruleset),
    getAbilityGroup(profile, 'spell', ruleset),
    { kind: 'mount', items: mounts.map((mount) => createMountItem(mount, ruleset)) },
  ];
  return groups.filter((group) => group.items.length > 0);
}
