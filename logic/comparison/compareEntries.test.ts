import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry } from '@/testing/listBuilders';

import { evaluateEntry } from '../lists/evaluateEntry';
import type { ListEntry } from '../lists/types';
import { compareEntries, getExtraOptions } from './compareEntries';

function evaluateFixtureEntry(entry: ListEntry) {
  return evaluateEntry(entry, fixtureRuleset);
}

function compare(firstEntries: ListEntry[], secondEntries: ListEntry[]) {
  return compareEntries(
    firstEntries.map(evaluateFixtureEntry),
    secondEntries.map(evaluateFixtureEntry),
  );
}

it('ignores ids, the order of entries and the order of options', () => {
  const differences = compare(
    [buildEntry('spearman', { equipmentIds: ['shield', 'spear'] }), buildEntry('archer')],
    [
      buildEntry('archer', { id: 'b' }),
      buildEntry('spearman', { equipmentIds: ['spear', 'shield'] }),
    ],
  );

  expect(differences).toEqual([]);
});

it('reports a replaced profile as one addition and one removal', () => {
  expect(compare([buildEntry('archer')], [buildEntry('scout')])).toMatchObject([
    { type: 'added', entry: { id: 'scout' } },
    { type: 'removed', entry: { id: 'archer' } },
  ]);
});

it.each([
  { quantity: 2 },
  { modelName: 'Aldric' },
  { isWarleader: true },
  { mountId: 'warhorse' },
  { equipmentIds: [] },
  { equipmentIds: ['great-axe'] },
])('reports %j as a change', (changes) => {
  const entry = buildEntry('champion', { id: 'first', equipmentIds: ['sword'] });

  expect(compare([entry], [{ ...entry, ...changes, id: 'second' }])).toMatchObject([
    { type: 'changed', previousEntry: { id: 'first' }, entry: { id: 'second' } },
  ]);
});

it('pairs identical entries before it pairs entries of one profile', () => {
  const archer = buildEntry('archer');

  expect(compare([archer], [{ ...archer, id: 'new', quantity: 3 }, archer])).toMatchObject([
    { type: 'added', entry: { id: 'new' } },
  ]);
});

it('reports the second of two identical entries as removed', () => {
  const archer = buildEntry('archer');

  expect(compare([archer, { ...archer, id: 'twin' }], [archer])).toMatchObject([
    { type: 'removed', entry: { id: 'twin' } },
  ]);
});

it('returns the options that only the first entry has', () => {
  const entry = buildEntry('champion', { equipmentIds: ['sword', 'helmet'] });
  const otherEntry = buildEntry('champion', { equipmentIds: ['sword', 'shield'] });

  expect(
    getExtraOptions(evaluateFixtureEntry(entry), evaluateFixtureEntry(otherEntry)),
  ).toMatchObject([{ id: 'helmet' }]);
});
