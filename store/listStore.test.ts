import { setImmediate as waitForWrites } from 'node:timers/promises';

import * as fc from 'fast-check';

import { getDataUpdate } from '@/logic/lists/dataUpdate';
import { setQuantity } from '@/logic/lists/entryEdits';
import type { WarbandList } from '@/logic/lists/types';
import { createListRepository } from '@/services/database/listRepository';
import { openDatabase } from '@/services/database/openDatabase';
import { editSequenceArbitrary, listArbitrary, PROPERTY_OPTIONS } from '@/testing/arbitraries';
import { createTestServices } from '@/testing/createTestServices';
import { fixtureRuleset } from '@/testing/fixtureRuleset';
import { buildList, buildValidList } from '@/testing/listBuilders';
import { failInserts } from '@/testing/sqlConnection';

import { createListStore } from './listStore';
import { createSaveStore } from './saveStore';

/** Creates a store on a database that holds `lists`. Its clock starts at 2026-06-01T12:00Z. */
async function createHarness(lists: WarbandList[] = [buildValidList()]) {
  const services = createTestServices();
  const repository = createListRepository(await openDatabase(services.sqlConnection));
  await repository.saveLists(lists);
  const saveStore = createSaveStore();
  const store = await createListStore(repository, fixtureRuleset, saveStore, services);
  return {
    actions: store.getState(),
    saveStore,
    connection: services.sqlConnection,
    getLists: () => [...store.getState().lists.values()],
    // The read is queued behind the writes in progress.
    loadLists: async () => (await repository.loadLists()).lists,
  };
}

/** Takes the valid list from 190 to 217 points, over its budget of 200. */
function addArcher(list: WarbandList) {
  return setQuantity(list, 'archer', 4);
}

it('stores a new list with its evaluation', async () => {
  const { actions, loadLists } = await createHarness([]);

  const id = actions.createList({ name: 'Raiders', warbandId: 'horde', pointsBudget: 350 });

  expect(await loadLists()).toMatchObject([
    { id, name: 'Raiders', entries: [], dataVersion: 1, status: 'invalid', errorCount: 2 },
  ]);
});

it('leaves the original unchanged when its copy is edited', async () => {
  const { actions, getLists, loadLists } = await createHarness();
  actions.duplicateList('raiders', '(copy)');

  actions.editList(getLists()[1]!.id, (list) => setQuantity(list, list.entries[2]!.id, 4));

  expect(await loadLists()).toMatchObject([
    buildValidList(),
    { name: 'Raiders (copy)', totalPoints: 217 },
  ]);
});

it('deletes a list from the state and the database', async () => {
  const { actions, getLists, loadLists } = await createHarness();

  actions.deleteList('raiders');

  expect(getLists()).toEqual([]);
  expect(await loadLists()).toEqual([]);
});

it('does not restore a deleted list on a late edit, undo or duplicate', async () => {
  const { actions, loadLists } = await createHarness();
  actions.editList('raiders', addArcher);
  actions.deleteList('raiders');

  actions.editList('raiders', addArcher);
  actions.undoEdit('raiders');
  actions.duplicateList('raiders', '(copy)');

  expect(await loadLists()).toEqual([]);
});

describe('editList', () => {
  it('updates the state, the evaluation and updatedAt before the write ends', async () => {
    const { actions, getLists } = await createHarness();

    actions.editList('raiders', addArcher);

    expect(getLists()).toMatchObject([
      { totalPoints: 217, status: 'invalid', updatedAt: '2026-06-01T12:00:00.000Z' },
    ]);
  });

  it('writes only its own list, in one transaction', async () => {
    const harness = await createHarness([buildValidList(), buildValidList({ id: 'other' })]);
    await harness.connection.execAsync(
      `UPDATE lists SET name = 'Not rewritten' WHERE id = 'other'`,
    );
    const runTransaction = jest.spyOn(harness.connection, 'withTransactionAsync');

    harness.actions.editList('raiders', addArcher);

    expect(await harness.loadLists()).toMatchObject([
      { totalPoints: 217 },
      buildValidList({ id: 'other', name: 'Not rewritten' }),
    ]);
    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it('ignores an edit that returns its argument', async () => {
    const { actions, loadLists } = await createHarness();

    actions.editList('raiders', (list) => list);

    expect(await loadLists()).toEqual([buildValidList()]);
  });
});

describe('undo and redo', () => {
  it('restore and store the original list after any edits and as many undos', async () => {
    const property = fc.asyncProperty(listArbitrary, editSequenceArbitrary, async (list, edits) => {
      const { actions, getLists, loadLists } = await createHarness([list]);

      for (const applyEdit of edits) actions.editList(list.id, applyEdit);
      edits.forEach(() => actions.undoEdit(list.id));

      expect(getLists()).toEqual([list]);
      expect(await loadLists()).toEqual([list]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('restore and store the edited list after any undos and as many redos', async () => {
    const property = fc.asyncProperty(editSequenceArbitrary, async (edits) => {
      const { actions, getLists, loadLists } = await createHarness();
      for (const applyEdit of edits) actions.editList('raiders', applyEdit);
      const editedLists = getLists();

      edits.forEach(() => actions.undoEdit('raiders'));
      edits.forEach(() => actions.redoEdit('raiders'));

      expect(await loadLists()).toEqual(editedLists);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keep a separate history for each list', async () => {
    const lists = [buildValidList(), buildValidList({ id: 'other' })];
    const { actions, getLists } = await createHarness(lists);
    actions.editList('raiders', addArcher);
    actions.editList('other', addArcher);

    actions.undoEdit('raiders');

    expect(getLists()).toMatchObject([{ totalPoints: 190 }, { totalPoints: 217 }]);
  });
});

describe('a failed write', () => {
  async function failEdit() {
    const harness = await createHarness();
    const allowInserts = await failInserts(harness.connection, 'entries');
    harness.actions.editList('raiders', addArcher);
    await waitForWrites();
    await allowInserts();
    return harness;
  }

  it('keeps the edit in the state and is reported', async () => {
    const { getLists, saveStore } = await failEdit();

    expect(getLists()).toMatchObject([{ totalPoints: 217 }]);
    expect(saveStore.getState().failedWrites.size).toBe(1);
  });

  it('is stored by a retry', async () => {
    const { loadLists, saveStore } = await failEdit();

    await saveStore.getState().retryWrites();

    expect(await loadLists()).toMatchObject([{ totalPoints: 217 }]);
    expect(saveStore.getState().failedWrites.size).toBe(0);
  });

  it('does not restore a list deleted before the retry', async () => {
    const { actions, loadLists, saveStore } = await failEdit();
    actions.deleteList('raiders');

    await saveStore.getState().retryWrites();

    expect(await loadLists()).toEqual([]);
  });
});

describe('a list from an earlier data version', () => {
  const outdatedList = buildValidList({ dataVersion: 0, totalPoints: 180 });

  function renameList(list: WarbandList) {
    return { ...list, name: 'Renamed' };
  }

  it('keeps its previous total through a rename', async () => {
    const { actions, loadLists } = await createHarness([outdatedList]);

    actions.editList('raiders', renameList);

    expect(await loadLists()).toMatchObject([
      { name: 'Renamed', dataVersion: 0, totalPoints: 180 },
    ]);
  });

  it('reports no data update for a budget change, if the update changed nothing', async () => {
    const { actions, getLists } = await createHarness([buildValidList({ dataVersion: 0 })]);

    actions.editList('raiders', (list) => ({ ...list, pointsBudget: 100 }));

    expect(getDataUpdate(getLists()[0], fixtureRuleset)).toBeNull();
  });

  it('is re-evaluated on acknowledgement, with the same updatedAt', async () => {
    const { actions, loadLists } = await createHarness([outdatedList]);

    actions.acknowledgeDataUpdate('raiders');

    expect(await loadLists()).toMatchObject([
      { dataVersion: 1, totalPoints: 190, updatedAt: '2026-01-01T12:00:00.000Z' },
    ]);
  });

  it('can undo an earlier edit after the acknowledgement, and stays acknowledged', async () => {
    const { actions, getLists } = await createHarness([outdatedList]);
    actions.editList('raiders', renameList);
    actions.acknowledgeDataUpdate('raiders');

    actions.undoEdit('raiders');

    expect(getLists()).toMatchObject([{ name: 'Raiders', dataVersion: 1 }]);
  });
});

describe('importLists', () => {
  it('adds and stores the lists under the current ruleset', async () => {
    const { actions, getLists, loadLists } = await createHarness([]);

    await actions.importLists([buildValidList({ dataVersion: 7, totalPoints: 1 })]);

    expect(getLists()).toEqual([buildValidList()]);
    expect(await loadLists()).toEqual([buildValidList()]);
  });

  it('adds none of the lists when the write fails', async () => {
    const { actions, connection, getLists, loadLists } = await createHarness([]);
    await failInserts(connection, 'entries');

    const result = actions.importLists([buildList({ id: 'empty' }), buildValidList()]);

    await expect(result).rejects.toMatchObject({ message: 'database or disk is full' });
    expect(getLists()).toEqual([]);
    expect(await loadLists()).toEqual([]);
  });
});
