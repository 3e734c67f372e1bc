import type {
  Ability,
  Equipment,
  Mount,
  Rule,
  RulesetData,
  RulesetInfo,
  UnitProfile,
  Warband,
} from './schema';

/** The terms on which one profile may take one item. */
export interface EquipmentTerms {
  slot: string;
  isExclusive: boolean;
  cost: number;
}

type Index<Value> = ReadonlyMap<string, Value>;

/** Every index iterates in the order of the data. */
export interface Ruleset {
  info: RulesetInfo;
  warbands: Index<Warband>;
  profiles: Index<UnitProfile>;
  equipment: Index<Equipment>;
  skills: Index<Ability>;
  spells: Index<Ability>;
  mounts: Index<Mount>;
  rules: Index<Rule>;
  /** Keyed by profile id, then by equipment id. */
  equipmentTerms: Index<Index<EquipmentTerms>>;
}

function indexById<Value extends { id: string }>(values: Value[]): Index<Value> {
  return new Map(values.map((value) => [value.id, value]));
}

function indexEquipmentTerms(
  profile: UnitProfile,
  equipment: Index<Equipment>,
): Index<EquipmentTerms> {
  const options = profile.equipmentOptions;
  const exclusiveSlots = options.filter((option) => option.exclusive).map((option) => option.slot);
  const termsByEquipmentId = new Map<string, EquipmentTerms>();
  // A default item is allowed even when `equipmentOptions` does not repeat it.
  const allowedIds = [
    ...options.map((option) => option.equipmentId),
    ...profile.defaultEquipmentIds,
  ];
  for (const item of findRecords(equipment, allowedIds)) {
    const option = options.find(({ equipmentId }) => equipmentId === item.id);
    const slot = option?.slot ?? item.slot;
    const cost = option?.costOverride ?? item.cost;
    termsByEquipmentId.set(item.id, { slot, cost, isExclusive: exclusiveSlots.includes(slot) });
  }
  return termsByEquipmentId;
}

/** Returns the records with the given `ids`, in that order, omitting unknown ids. */
export function findRecords<Value>(index: Index<Value>, ids: readonly string[]): Value[] {
  return ids.map((id) => index.get(id)).filter((value) => value !== undefined);
}

export function indexRuleset(rulesetData: RulesetData): Ruleset {
  const equipment = indexById(rulesetData.equipment);
  return {
    info: rulesetData.ruleset,
    warbands: indexById(rulesetData.warbands),
    profiles: indexById(rulesetData.profiles),
    equipment,
    skills: indexById(rulesetData.skills),
    spells: indexById(rulesetData.spells),
    mounts: indexById(rulesetData.mounts),
    rules: indexById(rulesetData.rules),
    equipmentTerms: new Map(
      rulesetData.profiles.map((profile) => [profile.id, indexEquipmentTerms(profile, equipment)]),
    ),
  };
}
