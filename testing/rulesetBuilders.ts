import type {
  Ability,
  Equipment,
  LocalizedText,
  StatLine,
  UnitProfile,
} from '@/logic/ruleset/schema';

type EquipmentOption = UnitProfile['equipmentOptions'][number];

export const BASE_STATS: StatLine = { M: 4, WS: 3, BS: 3, S: 3, T: 3, W: 1, I: 3, A: 1, Ld: 7 };

/** The French and Spanish texts are the English one with a language tag. */
export function buildText(englishText: string): LocalizedText {
  return { en: englishText, fr: `${englishText} (fr)`, es: `${englishText} (es)` };
}

export function buildEquipmentOption(
  equipmentId: string,
  slot: string,
  overrides: Partial<EquipmentOption> = {},
): EquipmentOption {
  return { equipmentId, slot, exclusive: slot === 'weapon', costOverride: null, ...overrides };
}

export function buildEquipment(id: string, name: string, slot: string, cost: number): Equipment {
  return { id, name: buildText(name), slot, cost, rulesText: buildText(`${name} rules.`) };
}

export function buildAbility(id: string, name: string, listId: string, cost: number): Ability {
  return { id, name: buildText(name), listId, cost, text: buildText(`${name} rules.`) };
}

export function buildProfile(
  id: string,
  name: string,
  overrides: Partial<UnitProfile> = {},
): UnitProfile {
  return {
    id,
    warbandId: 'mercenaries',
    name: buildText(name),
    archetype: 'troop',
    cost: 10,
    stats: BASE_STATS,
    modelsPerEntry: 1,
    maxEntries: 3,
    maxQuantity: 5,
    canBeWarleader: false,
    skillSlots: 0,
    spellSlots: 0,
    skillLists: [],
    spellLists: [],
    equipmentOptions: [],
    defaultEquipmentIds: [],
    mountOptions: [],
    ruleIds: [],
    ...overrides,
  };
}
