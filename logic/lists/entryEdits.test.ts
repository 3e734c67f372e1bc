import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';

import {
  addEntry,
  clearWarleader,
  duplicateEntry,
  moveEntry,
  removeEntry,
  setModelName,
  setQuantity,
  setWarleader,
} from './entryEdits';
import type { WarbandList } from './types';

/** Entries: captain (the warleader), 2× spearman, 3× archer. */
const list = buildValidList();
const spearmanProfile = fixtureRuleset.profiles.get('spearman')!;

function getEntryIds({ entries }: WarbandList) {
  return entries.map(({ id }) => id);
}

function buildArcherList(entryCount: number) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildEntry('archer', { id: `archer-${index}` }),
  );
  return buildList({ entries });
}

describe('addEntry', () => {
  it('appends one model with its default equipment and the profile’s name', () => {
    expect(addEntry(list, spearmanProfile, 'new').entries[3]).toMatchObject({
      id: 'new',
      profileName: { en: 'Spearman' },
      quantity: 1,
      equipmentIds: ['shield', 'spear'],
    });
  });

  it('does not make the first eligible entry the warleader', () => {
    const { entries } = addEntry(buildList(), fixtureRuleset.profiles.get('captain')!, 'new');

    expect(entries[0]?.isWarleader).toBe(false);
  });

  it.each([199, 200])('leaves 200 entries in a list of %i', (entryCount) => {
    expect(addEntry(buildArcherList(entryCount), spearmanProfile, 'new').entries).toHaveLength(200);
  });
});

it('removes one entry and keeps the order of the others', () => {
  expect(getEntryIds(removeEntry(list, 'spearman'))).toEqual(['captain', 'archer']);
});

describe('duplicateEntry', () => {
  it('inserts a copy with the same options after the entry', () => {
    expect(duplicateEntry(list, 'spearman', 'copy').entries[2]).toEqual({
      ...list.entries[1],
      id: 'copy',
    });
  });

  it('copies neither the warleader flag nor the model name', () => {
    const namedList = setModelName(list, 'captain', 'Aldric');

    expect(duplicateEntry(namedList, 'captain', 'copy').entries.slice(0, 2)).toMatchObject([
      { isWarleader: true, modelName: 'Aldric' },
      { isWarleader: false, modelName: '' },
    ]);
  });

  it('adds nothing to a full list', () => {
    expect(duplicateEntry(buildArcherList(200), 'archer-0', 'copy').entries).toHaveLength(200);
  });
});

describe('moveEntry', () => {
  it.each([
    [-1, ['spearman', 'captain', 'archer']],
    [1, ['captain', 'archer', 'spearman']],
  ])('moves an entry by %i', (offset, expectedIds) => {
    expect(getEntryIds(moveEntry(list, 'spearman', offset))).toEqual(expectedIds);
  });

  it('moves an entry in a full list', () => {
    expect(moveEntry(buildArcherList(200), 'archer-0', 1).entries[1]?.id).toBe('archer-0');
  });
});

describe('setQuantity', () => {
  it('leaves an identical entry unchanged', () => {
    const twinList = duplicateEntry(list, 'spearman', 'twin');

    const { entries } = setQuantity(twinList, 'twin', 5);

    expect(entries.map(({ quantity }) => quantity)).toEqual([1, 2, 5, 3]);
  });

  it('keeps the identity of the other entries', () => {
    expect(setQuantity(list, 'spearman', 5).entries[0]).toBe(list.entries[0]);
  });

  it.each([0, -1, 1.5, NaN])('ignores %d, which could not be loaded again', (quantity) => {
    expect(setQuantity(list, 'spearman', quantity)).toBe(list);
  });
});

describe('warleader', () => {
  it('is cleared on every other entry when set', () => {
    const entries = [
      buildEntry('captain', { isWarleader: true }),
      buildEntry('champion'),
      buildEntry('wizard', { isWarleader: true }),
    ];

    const editedList = setWarleader(buildList({ entries }), 'champion');

    expect(editedList.entries.map(({ isWarleader }) => isWarleader)).toEqual([false, true, false]);
  });

  it('can be cleared', () => {
    expect(clearWarleader(list, 'captain').entries[0]?.isWarleader).toBe(false);
  });
});

// The store records no undo step and writes nothing for an edit that returns its argument.
it.each([
  ['removing an unknown entry', () => removeEntry(list, 'unknown')],
  ['duplicating an unknown entry', () => duplicateEntry(list, 'unknown', 'copy')],
  ['moving the first entry up', () => moveEntry(list, 'captain', -1)],
  ['moving the last entry down', () => moveEntry(list, 'archer', 1)],
  ['moving an entry by 0', () => moveEntry(list, 'archer', 0)],
  ['setting the current quantity', () => setQuantity(list, 'archer', 3)],
  ['setting the current model name', () => setModelName(list, 'archer', '')],
  ['setting the current warleader', () => setWarleader(list, 'captain')],
  ['setting an unknown entry as warleader', () => setWarleader(list, 'unknown')],
  ['clearing an entry that is not the warleader', () => clearWarleader(list, 'archer')],
])('returns the same list for %s', (_, applyEdit) => {
  expect(applyEdit()).toBe(list);
});
