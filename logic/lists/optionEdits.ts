import type { Ruleset } from '../ruleset/indexRuleset';
import { getEquipmentTerms } from '../ruleset/queries';
import type { UnitProfile } from '../ruleset/schema';
import { updateEntry } from './entryEdits';
import type { ListEntry, OptionReference, WarbandList } from './types';

const ID_FIELDS = { equipment: 'equipmentIds', skill: 'skillIds', spell: 'spellIds' } as const;

export function hasOption(entry: ListEntry, { kind, id }: OptionReference): boolean {
  return kind === 'mount' ? entry.mountId === id : entry[ID_FIELDS[kind]].includes(id);
}

function addEquipment(
  entry: ListEntry,
  equipmentId: string,
  profile: UnitProfile,
  ruleset: Ruleset,
): ListEntry {
  const terms = getEquipmentTerms(profile, equipmentId, ruleset);
  const retainedIds = entry.equipmentIds.filter(
    (id) => !terms?.isExclusive || getEquipmentTerms(profile, id, ruleset)?.slot !== terms.slot,
  );
  // The profile's order makes the summary and the exports independent of the order of choosing.
  const offeredIds = [...(ruleset.equipmentTerms.get(profile.id)?.keys() ?? [])];
  const equipmentIds = [...retainedIds, equipmentId].sort(
    (left, right) => offeredIds.indexOf(left) - offeredIds.indexOf(right),
  );
  return { ...entry, equipmentIds };
}

/**
 * Adds `option` to the entry. A mount or an item of an exclusive slot replaces the previous one;
 * a skill or spell is ignored when the profile has no free slot for it.
 */
export function addOption(
  list: WarbandList,
  entryId: string,
  option: OptionReference,
  ruleset: Ruleset,
): WarbandList {
  return updateEntry(list, entryId, (entry) => {
    const profile = ruleset.profiles.get(entry.profileId);
    if (!profile || hasOption(entry, option)) return entry;
    if (option.kind === 'mount') return { ...entry, mountId: option.id };
    if (option.kind === 'equipment') return addEquipment(entry, option.id, profile, ruleset);
    const field = ID_FIELDS[option.kind];
    const slotCount = option.kind === 'skill' ? profile.skillSlots : profile.spellSlots;
    if (entry[field].length >= slotCount) return entry;
    return { ...entry, [field]: [...entry[field], option.id] };
  });
}

export function removeOption(
  list: WarbandList,
  entryId: string,
  option: OptionReference,
): WarbandList {
  return updateEntry(list, entryId, (entry) => {
    if (!hasOption(entry, option)) return entry;
    if (option.kind === 'mount') return { ...entry, mountId: null };
    const field = ID_FIELDS[option.kind];
    return { ...entry, [field]: entry[field].filter((id) => id !== option.id) };
  });
}
