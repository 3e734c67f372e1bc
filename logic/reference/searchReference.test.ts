import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildText } from '@/testing/rulesetBuilders';

import type { Language } from '../ruleset/constants';
import { getItemKey, getRulesetItems } from './referenceItems';
import { buildSearchIndex, searchReference } from './searchReference';
import type { ReferenceItem } from './types';

function findItemKeys(
  query: string,
  language: Language = 'en',
  items: ReferenceItem[] = getRulesetItems(fixtureRuleset),
): string[] {
  const sections = searchReference(buildSearchIndex(items, language), query);
  return sections.flatMap((section) => section.items.map(getItemKey));
}

it.each([
  ['mercenaries', 'warband:mercenaries'],
  ['archer', 'profile:archer'],
  ['paid in coin', 'rule:paid-in-coin'],
  ['helmet', 'equipment:helmet'],
  ['dodge', 'skill:dodge'],
  ['ember', 'spell:ember-bolt'],
  ['griffon', 'mount:griffon'],
  ['to hit', 'coreRule:to-hit'],
])('finds "%s" by name as %s', (query, expectedKey) => {
  expect(findItemKeys(query)).toEqual([expectedKey]);
});

it('ignores case and accents', () => {
  expect(findItemKeys('EPEE', 'fr')[0]).toBe('equipment:sword');
});

it('finds the words of a rule text in any order', () => {
  expect(findItemKeys(' test  reroll ')).toEqual(['rule:paid-in-coin']);
});

it('finds a core rule by a cell of its table', () => {
  expect(findItemKeys('equal')).toEqual(['coreRule:to-hit']);
});

it('finds the English text that stands for a missing translation', () => {
  expect(findItemKeys('deploy after', 'es')).toEqual(['rule:infiltrate']);
});

it('lists a rule before the profiles that have it', () => {
  const index = buildSearchIndex(getRulesetItems(fixtureRuleset), 'en');

  expect(searchReference(index, 'infiltrate')).toMatchObject([
    { title: 'nameMatches', items: [{ id: 'infiltrate' }] },
    { title: 'textMatches', items: [{ id: 'scout' }] },
  ]);
});

it('orders name matches by prefix, then by length', () => {
  const items = ['Longbow', 'Bow of Ash', 'Bow'].map((name): ReferenceItem => {
    return { kind: 'rule', id: name, name: buildText(name), text: buildText('Shoots.') };
  });

  expect(findItemKeys('bow', 'en', items)).toEqual(['rule:Bow', 'rule:Bow of Ash', 'rule:Longbow']);
});

it('treats regular expression syntax as plain text', () => {
  expect(findItemKeys('+1 s')).toEqual(['rule:trample']);
});

it('returns no section without a match', () => {
  const index = buildSearchIndex(getRulesetItems(fixtureRuleset), 'en');

  expect(searchReference(index, 'zeppelin')).toEqual([]);
});
