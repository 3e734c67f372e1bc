import { getOptionGroups } from '../lists/optionGroups';
import type { OptionKind, ResolvedOption } from '../lists/types';
import type { Ruleset } from '../ruleset/indexRuleset';
import type { UnitProfile } from '../ruleset/schema';
import { createMountItem } from './referenceItems';
import type { ChipItem } from './types';

export interface ProfileOptionGroup {
  kind: OptionKind;
  /** The number of options that the profile may take, for skills and spells. */
  slotCount?: number;
  /** Each has the cost that this profile pays. */
  items: ChipItem[];
}

/** Returns null for an option that the ruleset lacks. */
function createChipItem(option: ResolvedOption, ruleset: Ruleset): ChipItem | null {
  const { kind, id, name, text, unitCost } = option;
  if (kind === 'mount') {
    const mount = ruleset.mounts.get(id);
    return mount ? createMountItem(mount, ruleset) : null;
  }
  return name && text ? { kind, id, name, text, cost: unitCost } : null;
}

/** Returns what `profile` may take besides its default equipment: one non-empty group per kind. */
export function getProfileOptionGroups(
  profile: UnitProfile,
  ruleset: Ruleset,
): ProfileOptionGroup[] {
  const groupsByKind = new Map<OptionKind, ProfileOptionGroup>();
  for (const { kind, slotCount, options } of getOptionGroups(profile, ruleset)) {
    const group = groupsByKind.get(kind) ?? { kind, slotCount: slotCount ?? undefined, items: [] };
    for (const option of options) {
      const isDefault = kind === 'equipment' && profile.defaultEquipmentIds.includes(option.id);
      const item = createChipItem(option, ruleset);
      if (item && !isDefault) group.items.push(item);
    }
    groupsByKind.set(kind, group);
  }
  return [...groupsByKind.values()].filter((group) => group.items.length > 0);
}
