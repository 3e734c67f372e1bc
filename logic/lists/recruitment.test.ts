import { rulesetData } from '@/data/rulesetData';
import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList } from '@/testing/listBuilders';

import { indexRuleset } from '../ruleset/indexRuleset';
import { addEntry } from './entryEdits';
import { evaluateList } from './evaluateList';
import { getRecruitOffers } from './recruitment';
import type { WarbandList } from './types';

function getOffers(fields: Partial<WarbandList>, ruleset = fixtureRuleset) {
  return getRecruitOffers(evaluateList(buildList(fields), ruleset, 'en'), ruleset);
}

function getOffer(profileId: string, fields: Partial<WarbandList> = {}) {
  return getOffers(fields).find(({ profile }) => profile.id === profileId);
}

it('offers only the profiles of the list’s warband', () => {
  expect(getOffers({ warbandId: 'horde' })).toMatchObject([{ profile: { id: 'brute' } }]);
});

it('offers nothing for a removed warband', () => {
  expect(getOffers({ warbandId: 'removed' })).toEqual([]);
});

it('includes default equipment in the price', () => {
  expect(getOffer('spearman')?.price).toBe(10);
});

it('counts entries as taken, not quantities', () => {
  const entries = [buildEntry('archer', { quantity: 5 })];

  expect(getOffer('archer', { entries })).toMatchObject({ takenCount: 1, block: null });
});

it('does not block a profile that exceeds the budget', () => {
  expect(getOffer('captain', { pointsBudget: 50 })?.block).toBeNull();
});

it.each([
  [1, null],
  [2, { reason: 'archetypeMax', limit: 2 }],
])('with %i of 2 heroes, blocks another hero by %j', (quantity, expected) => {
  const entries = [buildEntry('champion', { quantity })];

  expect(getOffer('wizard', { entries })?.block).toEqual(expected);
});

it('blocks a profile at its maxEntries', () => {
  expect(getOffer('wizard', { entries: [buildEntry('wizard')] })?.block).toEqual({
    reason: 'maxEntries',
    limit: 1,
  });
});

it.each([
  [12, null],
  [13, { reason: 'maxModels', limit: 15 }],
])('with %i of 15 models, blocks a pack of three by %j', (quantity, expected) => {
  const entries = [buildEntry('archer', { quantity })];

  expect(getOffer('hound-pack', { entries })?.block).toEqual(expected);
});

it('blocks every profile in a list of 200 entries', () => {
  const entries = Array.from({ length: 200 }, (_, index) => buildEntry(`removed-${index}`));

  expect(getOffer('archer', { entries })?.block).toEqual({ reason: 'listFull', limit: 200 });
});

describe.each([
  ['fixture', fixtureRuleset],
  ['bundled', indexRuleset(rulesetData)],
])('in the %s ruleset', (_, ruleset) => {
  it.each([...ruleset.warbands.keys()])('quotes the change in total for all of %s', (warbandId) => {
    const offers = getOffers({ warbandId }, ruleset);

    const totals = offers.map(({ profile }) => {
      const list = addEntry(buildList({ warbandId }), profile, 'new');
      return [profile.id, evaluateList(list, ruleset, 'en').totalPoints];
    });

    expect(offers.map(({ profile, price }) => [profile.id, price])).toEqual(totals);
  });
});
