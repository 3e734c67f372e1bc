import type { RulesetData } from '@/logic/ruleset/schema';
import {
  BASE_STATS,
  buildAbility,
  buildEquipmentOption,
  buildText,
} from '@/testing/rulesetBuilders';

import { checkReferences } from './checkReferences';
import { formatDiagnostic } from './diagnostics';
import { buildData, buildFiles, buildLeader, buildWarband } from './testBuilders';

function getErrors(overrides: Partial<RulesetData>): string[] {
  const data = buildData(overrides);
  return checkReferences(buildFiles(data), data).map(formatDiagnostic);
}

it.each([
  ['warbandId: Unknown warband "x"', { warbandId: 'x' }],
  ['ruleIds[0]: Unknown rule "x"', { ruleIds: ['x'] }],
  ['mountOptions[0]: Unknown mount "x"', { mountOptions: ['x'] }],
  ['skillLists[0]: Unknown skill list "x"', { skillLists: ['x'] }],
  ['spellLists[0]: Unknown spell list "x"', { spellLists: ['x'] }],
  ['defaultEquipmentIds[0]: Unknown equipment "x"', { defaultEquipmentIds: ['x'] }],
  [
    'equipmentOptions[0].equipmentId: Unknown equipment "x"',
    { equipmentOptions: [buildEquipmentOption('x', 'weapon')] },
  ],
])('reports %s', (expected, overrides) => {
  expect(getErrors({ profiles: [buildLeader(overrides)] })).toEqual([
    `1.json $.profiles[0].${expected}`,
  ]);
});

it('reports an unknown rule of a warband', () => {
  expect(getErrors({ warbands: [buildWarband({ ruleIds: ['x'] })] })).toEqual([
    '1.json $.warbands[0].ruleIds[0]: Unknown rule "x"',
  ]);
});

it('reports an unknown rule of a mount', () => {
  const mount = {
    id: 'horse',
    name: buildText('Horse'),
    cost: 15,
    stats: BASE_STATS,
    ruleIds: ['x'],
  };

  expect(getErrors({ mounts: [mount] })).toEqual([
    '1.json $.mounts[0].ruleIds[0]: Unknown rule "x"',
  ]);
});

it('does not accept a skill list as a spell list', () => {
  const skills = [buildAbility('duellist', 'Duellist', 'combat', 10)];
  const profiles = [buildLeader({ skillLists: ['combat'], spellLists: ['combat'] })];

  expect(getErrors({ skills, profiles })).toEqual([
    '1.json $.profiles[0].spellLists[0]: Unknown spell list "combat"',
  ]);
});
