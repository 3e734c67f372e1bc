import { indexRuleset } from '@/logic/ruleset/indexRuleset';
import type { UnitProfile } from '@/logic/ruleset/schema';
import { buildEquipment, buildEquipmentOption } from '@/testing/rulesetBuilders';

import { checkProfileOptions } from './checkProfileOptions';
import { formatDiagnostic } from './diagnostics';
import { buildData, buildFiles, buildLeader } from './testBuilders';

const equipment = [
  buildEquipment('sword', 'Sword', 'weapon', 4),
  buildEquipment('axe', 'Axe', 'weapon', 3),
  { ...buildEquipment('lance', 'Lance', 'weapon', 10), requiresMount: true },
];

function getErrors(overrides: Partial<UnitProfile>): string[] {
  const data = buildData({ equipment, profiles: [buildLeader(overrides)] });
  return checkProfileOptions(buildFiles(data), indexRuleset(data)).map(formatDiagnostic);
}

it('reports skill slots without a skill list', () => {
  expect(getErrors({ skillSlots: 1 })).toEqual([
    '1.json $.profiles[0].skillSlots: skillSlots is 1 but skillLists is empty',
  ]);
});

it('reports spell slots without a spell list', () => {
  expect(getErrors({ spellSlots: 2 })).toEqual([
    '1.json $.profiles[0].spellSlots: spellSlots is 2 but spellLists is empty',
  ]);
});

it('reports a requiresMount option of a profile without mounts', () => {
  expect(getErrors({ equipmentOptions: [buildEquipmentOption('lance', 'weapon')] })).toEqual([
    '1.json $.profiles[0].equipmentOptions[0].equipmentId: "lance" requires a mount but mountOptions is empty',
  ]);
});

it('reports a requiresMount item in the default equipment', () => {
  expect(getErrors({ defaultEquipmentIds: ['lance'], mountOptions: ['horse'] })).toEqual([
    '1.json $.profiles[0].defaultEquipmentIds[0]: "lance" requires a mount but a new entry has none',
  ]);
});

it('reports two default items in an exclusive slot', () => {
  const equipmentOptions = [buildEquipmentOption('sword', 'weapon', { exclusive: true })];

  expect(getErrors({ equipmentOptions, defaultEquipmentIds: ['sword', 'axe'] })).toEqual([
    '1.json $.profiles[0].defaultEquipmentIds[1]: "axe" and "sword" share the exclusive slot "weapon"',
  ]);
});

it('accepts two default items in a slot that is not exclusive', () => {
  expect(getErrors({ defaultEquipmentIds: ['sword', 'axe'] })).toEqual([]);
});
