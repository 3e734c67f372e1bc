import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';

import { getEntryRuleTexts } from './entryRules';
import { evaluateEntry } from './evaluateEntry';
import type { ListEntry } from './types';

function getTexts(entry: ListEntry) {
  const ruleTexts = getEntryRuleTexts(evaluateEntry(entry, fixtureRuleset), fixtureRuleset);
  return ruleTexts.map(({ text }) => text.en);
}

it('returns the profile’s rules, then its items, skills and spells', () => {
  const entry = buildEntry('brute', {
    spellIds: ['ward'],
    skillIds: ['dodge'],
    equipmentIds: ['helmet'],
  });

  expect(getTexts(entry)).toEqual([
    'Allies use this Ld.',
    'Helmet rules.',
    'Dodge rules.',
    'Ward rules.',
  ]);
});

it('omits the mount and unknown options', () => {
  const entry = buildEntry('champion', { mountId: 'warhorse', equipmentIds: ['pike'] });

  expect(getTexts(entry)).toEqual([]);
});
