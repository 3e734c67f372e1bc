import { findRecords, type Ruleset } from '../ruleset/indexRuleset';
import { getAbilityAccess, getAllowedAbilities } from '../ruleset/queries';
import type { UnitProfile } from '../ruleset/schema';
import { createAbilityItem, createEquipmentItem, createMountItem } from './referenceItems';
import type { MountItem, TextItem } from './types';

export interface ProfileOption {
  item: TextItem | MountItem;
  /** The cost that this profile pays. */
  cost: number;
}

export interface ProfileOptionGroup {
  id: 'defaultEquipment' | 'equipment' | 'skill' | 'spell' | 'mount';
  /** The number of options that the profile may take, for skills and spells. */
  slotCount?: number;
  options: ProfileOption[];
}

function getEquipmentGroups(profile: UnitProfile, ruleset: Ruleset): ProfileOptionGroup[] {
  const options = [...(ruleset.equipmentTerms.get(profile.id) ?? [])].flatMap(([id, { cost }]) => {
    const equipment = ruleset.equipment.get(id);
    return equipment ? [{ item: createEquipmentItem({ ...equipment, cost }), cost }] : [];
  });
  const isDefault = ({ item }: ProfileOption): boolean =>
    profile.defaultEquipmentIds.includes(item.id);
  return [
    { id: 'defaultEquipment', options: options.filter(isDefault) },
    { id: 'equipment', options: options.filter((option) => !isDefault(option)) },
  ];
}

function getAbilityGroup(
  profile: UnitProfile,
  kind: 'skill' | 'spell',
  ruleset: Ruleset,
): ProfileOptionGroup {
  const access = getAbilityAccess(profile, kind, ruleset);
  const options = getAllowedAbilities(access).map((ability) => {
    return { item: createAbilityItem(kind, ability), cost: ability.cost };
  });
  return { id: kind, slotCount: access.slotCount, options };
}

/** Returns what `profile` starts with and what it may take, without empty groups. */
export function getProfileOptionGroups(
  profile: UnitProfile,
  ruleset: Ruleset,
): ProfileOptionGroup[] {
  const mountOptions = findRecords(ruleset.mounts, profile.mountOptions).map((mount) => {
    return { item: createMountItem(mount, ruleset), cost: mount.cost };
  });
  const groups: ProfileOptionGroup[] = [
    ...getEquipmentGroups(profile, ruleset),
    getAbilityGroup(profile, 'skill', ruleset),
    getAbilityGroup(profile, 'spell', ruleset),
    { id: 'mount', options: mountOptions },
  ];
  return groups.filter((group) => group.options.length > 0);
}
