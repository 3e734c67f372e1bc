import { fixtureRuleset, fixtureRulesetData } from '@/testing/fixtureRuleset';
import { buildList } from '@/testing/listBuilders';

import { indexRuleset } from '../ruleset/indexRuleset';
import { searchLists, sortLists } from './listQuery';
import type { WarbandList } from './types';

const lists = [
  buildList({ name: 'Band 10', warbandId: 'horde', updatedAt: '2026-01-01T00:00:00.000Z' }),
  buildList({ name: 'Zealots', warbandId: 'horde', updatedAt: '2026-01-03T00:00:00.000Z' }),
  buildList({ name: 'Épées', warbandId: 'mercenaries', updatedAt: '2026-01-04T00:00:00.000Z' }),
  buildList({ name: 'band 2', warbandId: 'mercenaries', updatedAt: '2026-01-02T00:00:00.000Z' }),
];

/** In Spanish, the Horde sorts after the Mercenaries. */
const translatedRuleset = indexRuleset({
  ...fixtureRulesetData,
  warbands: fixtureRulesetData.warbands.map((warband) =>
    warband.id === 'horde' ? { ...warband, name: { en: 'Horde', es: 'Turba' } } : warband,
  ),
});

function getNames(namedLists: WarbandList[]) {
  return namedLists.map(({ name }) => name);
}

describe('sortLists', () => {
  it.each([
    ['date', 'newest first', ['Épées', 'Zealots', 'band 2', 'Band 10']],
    ['name', 'numerically, without case or accents', ['band 2', 'Band 10', 'Épées', 'Zealots']],
    ['warband', 'then newest first', ['Zealots', 'Band 10', 'Épées', 'band 2']],
  ] as const)('sorts by %s, %s', (sortOrder, _, expectedNames) => {
    expect(getNames(sortLists(lists, sortOrder, fixtureRuleset, 'en'))).toEqual(expectedNames);
  });

  it('sorts by the translated warband name', () => {
    expect(sortLists(lists, 'warband', translatedRuleset, 'es')[0]?.warbandId).toBe('mercenaries');
  });

  it('keeps a list whose warband was removed', () => {
    const allLists = [...lists, buildList({ name: 'Old', warbandId: 'removed' })];

    expect(getNames(sortLists(allLists, 'warband', fixtureRuleset, 'en'))).toContain('Old');
  });
});

describe('searchLists', () => {
  it.each([
    ['EPEE', ['Épées']],
    ['horde', ['Band 10', 'Zealots']],
    ['merc band', ['band 2']],
    ['dragons', []],
    ['  ', ['Band 10', 'Zealots', 'Épées', 'band 2']],
  ])('finds for %j the lists %j', (query, expectedNames) => {
    expect(getNames(searchLists(lists, query, fixtureRuleset, 'en'))).toEqual(expectedNames);
  });

  it('searches the translated warband name', () => {
    expect(searchLists(lists, 'turba', translatedRuleset, 'es')).toHaveLength(2);
  });
});
