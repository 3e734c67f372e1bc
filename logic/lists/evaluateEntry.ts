import type { Ruleset } from '../ruleset/indexRuleset';
import { getEquipmentTerms } from '../ruleset/queries';
import type { UnitProfile } from '../ruleset/schema';
import { sumBy } from '../sumBy';
import type { EvaluatedEntry, ListEntry, OptionKind, ResolvedOption } from './types';

/** Resolves one option at the price that `profile` pays. An unknown option costs 0. */
export function resolveOption(
  kind: OptionKind,
  id: string,
  profile: UnitProfile | null,
  ruleset: Ruleset,
): ResolvedOption {
  if (kind === 'equipment') {
    const item = ruleset.equipment.get(id);
    const unitCost = profile && (getEquipmentTerms(profile, id, ruleset)?.cost ?? item?.cost);
    const text = item?.rulesText ?? null;
    return { kind, id, name: item?.name ?? null, text, unitCost: unitCost ?? 0 };
  }
  if (kind === 'mount') {
    const mount = ruleset.mounts.get(id);
    const unitCost = profile && mount ? mount.cost : 0;
    return { kind, id, name: mount?.name ?? null, text: null, unitCost };
  }
  const ability = (kind === 'skill' ? ruleset.skills : ruleset.spells).get(id);
  const unitCost = profile && ability ? ability.cost : 0;
  return { kind, id, name: ability?.name ?? null, text: ability?.text ?? null, unitCost };
}

/** The per-entry step of `evaluateList`. An entry whose profile was removed counts for nothing. */
export function evaluateEntry(entry: ListEntry, ruleset: Ruleset): EvaluatedEntry {
  const profile = ruleset.profiles.get(entry.profileId) ?? null;
  const options = [
    ...entry.equipmentIds.map((id) => resolveOption('equipment', id, profile, ruleset)),
    ...entry.skillIds.map((id) => resolveOption('skill', id, profile, ruleset)),
    ...entry.spellIds.map((id) => resolveOption('spell', id, profile, ruleset)),
    ...(entry.mountId === null ? [] : [resolveOption('mount', entry.mountId, profile, ruleset)]),
  ];
  const unitCost = (profile?.cost ?? 0) + sumBy(options, (option) => option.unitCost);
  return {
    id: entry.id,
    source: entry,
    profile,
    name: profile?.name ?? entry.profileName,
    options,
    mount: entry.mountId === null ? null : (ruleset.mounts.get(entry.mountId) ?? null),
    unitCost,
    cost: unitCost * entry.quantity,
    modelCount: (profile?.modelsPerEntry ?? 0) * entry.quantity,
    isWarleader: profile !== null && entry.isWarleader,
  };
}
