import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import { evaluateList } from '../lists/evaluateList';
import { countWounds, sumArchetypePoints } from './listTotals';

it.each([
  ['a two-wound rider, without the mount', buildEntry('captain', { mountId: 'warhorse' }), 2],
  ['every model of two packs', buildEntry('hound-pack', { quantity: 2 }), 6],
  ['a removed profile as 0', buildEntry('removed'), 0],
])('counts the wounds of %s', (_, entry, expected) => {
  const evaluation = evaluateList(buildList({ entries: [entry] }), fixtureRuleset, 'en');

  expect(countWounds(evaluation)).toBe(expected);
});

it.each([
  ['leader', 85],
  ['hero', 0],
  ['troop', 105],
] as const)('sums the %s points, options included', (archetype, expected) => {
  const evaluation = evaluateList(buildValidList(), fixtureRuleset, 'en');

  expect(sumArchetypePoints(evaluation, archetype)).toBe(expected);
});
