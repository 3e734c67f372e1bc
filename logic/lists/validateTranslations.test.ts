import { fixtureRuleset, fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import type { Language } from '../ruleset/constants';
import { indexRuleset } from '../ruleset/indexRuleset';
import { evaluateList } from './evaluateList';
import type { WarbandList } from './types';

function findWarnings(list: WarbandList, language: Language, ruleset = fixtureRuleset) {
  return evaluateList(list, ruleset, language).issues.filter(({ code }) => code === 'UNTRANSLATED');
}

// The Scout's Infiltrate rule has no Spanish text.
const scoutList = buildList({
  entries: [buildEntry('archer'), buildEntry('scout'), buildEntry('scout', { id: 'scout-2' })],
});

it('warns once per list, on the first entry that uses the text', () => {
  expect(findWarnings(scoutList, 'es')).toMatchObject([
    {
      severity: 'warning',
      entryId: 'scout',
      params: { count: 1, firstName: { en: 'Infiltrate' } },
    },
  ]);
});

it.each(['en', 'fr'] as const)('does not warn in %s, which has the text', (language) => {
  expect(findWarnings(scoutList, language)).toEqual([]);
});

it('ignores text that the list does not use', () => {
  expect(findWarnings(buildValidList(), 'es')).toEqual([]);
});

it.each([
  ['warbands', 1],
  ['profiles', 3],
  ['equipment', 3],
  ['skills', 2],
  ['mounts', 1],
  // One rule each of the warband, the Captain and the Warhorse.
  ['rules', 3],
] as const)('counts the %s in use whose translated name is blank', (key, count) => {
  const records = fixtureRulesetData[key].map((record) => ({
    ...record,
    name: { ...record.name, fr: ' ' },
  }));
  const ruleset = indexRuleset({ ...fixtureRulesetData, [key]: records });

  expect(findWarnings(buildValidList(), 'fr', ruleset)).toMatchObject([{ params: { count } }]);
});
