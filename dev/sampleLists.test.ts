import { rulesetData } from '@/data/rulesetData';
import { evaluateList } from '@/logic/lists/evaluateList';
import { LANGUAGES } from '@/logic/ruleset/constants';
import { indexRuleset } from '@/logic/ruleset/indexRuleset';

import { sampleLists } from './sampleLists';

const ruleset = indexRuleset(rulesetData);

it.each(rulesetData.warbands)('has $id lists at 250, 350 and 500 points', (warband) => {
  const lists = sampleLists.filter((list) => list.warbandId === warband.id);

  expect(lists.map((list) => list.pointsBudget)).toEqual([250, 350, 500]);
});

describe.each(sampleLists)('$id', (list) => {
  it.each(LANGUAGES)('has no errors or warnings in %s', (language) => {
    expect(evaluateList(list, ruleset, language).issues).toEqual([]);
  });
});

it('builds Raiders with the entries that screenshots rely on', () => {
  expect(sampleLists.find((list) => list.id === 'free-companies-350')).toMatchObject({
    name: 'Raiders',
    status: 'valid',
    entries: [
      { id: 'free-companies-350-0', profileId: 'captain', isWarleader: true, mountId: 'warhorse' },
      { id: 'free-companies-350-1', profileId: 'hedge-wizard', spellIds: ['ember-bolt'] },
      { id: 'free-companies-350-2', profileId: 'scout' },
      { id: 'free-companies-350-3', profileId: 'spearman' },
      { id: 'free-companies-350-4', profileId: 'archer' },
    ],
  });
});
