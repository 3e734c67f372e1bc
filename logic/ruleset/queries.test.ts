import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildProfile } from '@/testing/rulesetBuilders';

import { getAbilityAccess, getAllowedAbilities, getArchetypeLimit, getGroupName } from './queries';

it.each([
  [{}, { min: 0, max: Infinity }],
  [{ min: 2 }, { min: 2, max: Infinity }],
  [{ max: 0 }, { min: 0, max: 0 }],
])('completes the archetype limit %j', (limit, expected) => {
  const warband = {
    ...fixtureRuleset.warbands.get('horde')!,
    archetypeLimits: [{ archetype: 'hero' as const, ...limit }],
  };

  expect(getArchetypeLimit(warband, 'hero')).toEqual(expected);
});

it('allows no spell without a spell slot, even from a listed spell list', () => {
  const profile = buildProfile('novice', 'Novice', { spellSlots: 0, spellLists: ['hedge'] });

  expect(getAllowedAbilities(getAbilityAccess(profile, 'spell', fixtureRuleset))).toEqual([]);
});

it('derives a group name from its id when the data has none', () => {
  expect(getGroupName('off-hand')).toEqual({ en: 'Off hand' });
});
