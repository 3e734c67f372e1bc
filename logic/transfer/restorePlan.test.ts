import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { TRANSFER_PROPERTY_OPTIONS } from '@/testing/transferArbitraries';

import type { WarbandList } from '../lists/types';
import { getListsToStore, planRestore, type RestoreItem } from './restorePlan';

function buildPlan(
  backupLists: WarbandList[],
  storedLists: WarbandList[],
  copySuffix = '(copy)',
): RestoreItem[] {
  return planRestore(backupLists, storedLists, {
    ruleset: fixtureRuleset,
    copySuffix,
    allCopySuffixes: ['(copy)', '(copie)'],
    unreadableListIds: ['unreadable'],
    createId: randomUUID,
  });
}

function getActions(items: RestoreItem[]): string[] {
  return items.map((item) => item.action);
}

it('adds a new list with its id, notes and timestamps', () => {
  const list = buildValidList({ notes: 'Flank left', updatedAt: '2026-02-01T00:00:00.000Z' });

  expect(buildPlan([list], [])).toMatchObject([
    {
      action: 'add',
      list: {
        id: 'raiders',
        name: 'Raiders',
        notes: 'Flank left',
        createdAt: '2026-01-01T12:00:00.000Z',
        updatedAt: '2026-02-01T00:00:00.000Z',
      },
    },
  ]);
});

describe('a list with the id of an unreadable list', () => {
  const backupLists = [buildValidList({ id: 'unreadable' })];

  it('is added under its own name with a new id', () => {
    expect(buildPlan(backupLists, [])).toMatchObject([
      { action: 'add', list: { id: expect.not.stringMatching('unreadable'), name: 'Raiders' } },
    ]);
  });

  it('is skipped by a second restore', () => {
    const storedLists = getListsToStore(buildPlan(backupLists, []));

    expect(getActions(buildPlan(backupLists, storedLists))).toEqual(['skip']);
  });
});

it('skips a list that differs from a stored one only in ids and timestamps', () => {
  const storedList = buildValidList({ id: 'other', updatedAt: '2026-02-01T00:00:00.000Z' });

  expect(getActions(buildPlan([buildValidList()], [storedList]))).toEqual(['skip']);
});

it('skips a list that differs only in the order of its options', () => {
  const [backupList, storedList] = [
    ['shield', 'spear'],
    ['spear', 'shield'],
  ].map((equipmentIds) => buildList({ entries: [buildEntry('spearman', { equipmentIds })] }));

  expect(getActions(buildPlan([backupList], [storedList]))).toEqual(['skip']);
});

it('copies a list whose id belongs to a different stored list', () => {
  const [item] = buildPlan([buildValidList()], [buildList()]);

  expect(item).toMatchObject({ action: 'copy', list: { name: 'Raiders (copy)' } });
  expect(item.list.id).not.toBe('raiders');
});

it.each([
  ['profileId', 'scout'],
  ['modelName', 'Odo'],
  ['quantity', 2],
  ['isWarleader', true],
  ['mountId', 'warhorse'],
  ['equipmentIds', ['sword']],
  ['skillIds', ['dodge']],
  ['spellIds', ['ward']],
])('copies a list that differs only in the %s of an entry', (field, value) => {
  const backupList = buildList({ entries: [buildEntry('archer', { [field]: value })] });
  const storedList = buildList({ entries: [buildEntry('archer')] });

  expect(getActions(buildPlan([backupList], [storedList]))).toEqual(['copy']);
});

it('copies a list that differs only in its notes', () => {
  expect(getActions(buildPlan([buildList({ notes: 'Old' })], [buildList()]))).toEqual(['copy']);
});

it('restores both of two equal lists on an empty phone', () => {
  const backupLists = [buildList({ id: 'first' }), buildList({ id: 'second' })];

  expect(getActions(buildPlan(backupLists, []))).toEqual(['add', 'add']);
});

it('copies the second of two backup lists that share an id', () => {
  expect(getActions(buildPlan([buildList(), buildValidList()], []))).toEqual(['add', 'copy']);
});

it('skips a list that an earlier restore copied in another language', () => {
  const copies = getListsToStore(buildPlan([buildValidList()], [buildList()], '(copie)'));

  expect(getActions(buildPlan([buildValidList()], [buildList(), ...copies]))).toEqual(['skip']);
});

describe('with colliding ids, names and contents', () => {
  const listArbitrary = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c'),
      name: fc.constantFrom('Raiders', 'Raiders (copy)', 'x'.repeat(60)),
      pointsBudget: fc.constantFrom(350, 500),
    })
    .map(buildList);
  const backupArbitrary = fc.array(listArbitrary);
  const storedArbitrary = fc.uniqueArray(listArbitrary, { selector: (list) => list.id });

  it('adds nothing the second time', () => {
    const property = fc.property(backupArbitrary, storedArbitrary, (backupLists, storedLists) => {
      const addedLists = getListsToStore(buildPlan(backupLists, storedLists));

      expect(getListsToStore(buildPlan(backupLists, [...storedLists, ...addedLists]))).toEqual([]);
    });

    fc.assert(property, TRANSFER_PROPERTY_OPTIONS);
  });

  it('never reuses a list id', () => {
    const property = fc.property(backupArbitrary, storedArbitrary, (backupLists, storedLists) => {
      const lists = [...storedLists, ...getListsToStore(buildPlan(backupLists, storedLists))];

      expect(new Set(lists.map((list) => list.id)).size).toBe(lists.length);
    });

    fc.assert(property, TRANSFER_PROPERTY_OPTIONS);
  });
});
