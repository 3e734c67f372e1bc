import type { Ruleset } from '../ruleset/indexRuleset';
import { getAbilityAccess, getAllowedAbilities, getGroupName } from '../ruleset/queries';
import type { LocalizedText, UnitProfile } from '../ruleset/schema';
import { resolveOption } from './evaluateEntry';
import { hasOption } from './optionEdits';
import type { ListEntry, OptionKind, ResolvedOption } from './types';

/** The options that a profile may take in one equipment slot, or as skills, spells or a mount. */
export interface OptionGroup {
  key: string;
  kind: OptionKind;
  /** Set for equipment only. */
  slotName: LocalizedText | null;
  /** Choosing one option replaces the previous one. */
  isExclusive: boolean;
  /** Set for skills and spells only. */
  slotCount: number | null;
  options: ResolvedOption[];
}

function getEquipmentGroups(profile: UnitProfile, ruleset: Ruleset): OptionGroup[] {
  const groupsBySlot = new Map<string, OptionGroup>();
  for (const [id, { slot, isExclusive }] of ruleset.equipmentTerms.get(profile.id) ?? []) {
    const group = groupsBySlot.get(slot) ?? {
      key: `equipment/${slot}`,
      kind: 'equipment',
      slotName: getGroupName(slot, ruleset.info.slots),
      isExclusive,
      slotCount: null,
      options: [],
    };
    group.options.push(resolveOption('equipment', id, profile, ruleset));
    groupsBySlot.set(slot, group);
  }
  return [...groupsBySlot.values()];
}

function getAbilityGroup(
  kind: 'skill' | 'spell',
  profile: UnitProfile,
  ruleset: Ruleset,
): OptionGroup {
  const access = getAbilityAccess(profile, kind, ruleset);
  const options = getAllowedAbilities(access).map(({ id }) =>
    resolveOption(kind, id, profile, ruleset),
  );
  return {
    key: kind,
    kind,
    slotName: null,
    isExclusive: false,
    slotCount: access.slotCount,
    options,
  };
}

function getMountGroup(profile: UnitProfile, ruleset: Ruleset): OptionGroup {
  const options = profile.mountOptions.map((id) => resolveOption('mount', id, profile, ruleset));
  return {
    key: 'mount',
    kind: 'mount',
    slotName: null,
    isExclusive: true,
    slotCount: null,
    options,
  };
}

/** Returns the non-empty groups of `profile`. */
export function getOptionGroups(profile: UnitProfile, ruleset: Ruleset): OptionGroup[] {
  return [
    ...getEquipmentGroups(profile, ruleset),
    getAbilityGroup('skill', profile, ruleset),
    getAbilityGroup('spell', profile, ruleset),
    getMountGroup(profile, ruleset),
  ].filter((group) => group.options.length > 0);
}

/** Skills and spells that are no longer allowed still occupy a slot until they are removed. */
export function countSelections(group: OptionGroup, entry: ListEntry): number {
  if (group.kind === 'skill') return entry.skillIds.length;
  if (group.kind === 'spell') return entry.spellIds.length;
  if (group.kind === 'mount') return entry.mountId === null ? 0 : 1;
  return group.options.filter((option) => hasOption(entry, option)).length;
}

/** Returns why `option` cannot be added to `entry`, or null. A chosen option is never blocked. */
export function getOptionBlock(
  option: ResolvedOption,
  group: OptionGroup,
  entry: ListEntry,
  ruleset: Ruleset,
): 'slotsFull' | 'needsMount' | null {
  if (hasOption(entry, option)) return null;
  if (group.slotCount !== null && countSelections(group, entry) >= group.slotCount)
    return 'slotsFull';
  const requiresMount =
    option.kind === 'equipment' && ruleset.equipment.get(option.id)?.requiresMount;
  return requiresMount && entry.mountId === null ? 'needsMount' : null;
}
