import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/testing/arbitraries';
import { buildEntry, buildList, buildValidList } from '@/testing/listBuilders';
import { createSqlConnection, failInserts } from '@/testing/sqlConnection';
import { storableListArbitrary } from '@/testing/transferArbitraries';

import type { SqlConnection } from '../types';
import { createListRepository, type ListRepository } from './listRepository';
import { openDatabase } from './openDatabase';

let connection: SqlConnection;
let repository: ListRepository;

beforeEach(async () => {
  connection = createSqlConnection();
  repository = createListRepository(await openDatabase(connection));
});

async function loadLists() {
  return (await repository.loadLists()).lists;
}

function readRows(tableName: string) {
  return connection.getAllAsync(`SELECT * FROM ${tableName}`, []);
}

it('loads nothing from a new database', async () => {
  expect(await repository.loadLists()).toEqual({ lists: [], unreadableLists: [] });
});

it('replaces every field and entry of the stored list with those of any list', async () => {
  const property = fc.asyncProperty(storableListArbitrary, async (generatedList) => {
    const list = { ...generatedList, id: 'raiders' };

    await repository.saveLists([list]);

    expect(await loadLists()).toEqual([list]);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  `Robert'); DROP TABLE lists; --`,
  '"quoted" \\ back\\u0041slash',
  '{"en":"JSON"}',
  '007',
  'null',
  '👨‍👩‍👧 戦士 محارب',
  'line\nbreak\u2028\ttab',
  'before\u0000after',
])('keeps the text %j', async (text) => {
  const entry = buildEntry('archer', { modelName: text, profileName: { en: text } });
  const list = buildList({ name: text, notes: text, entries: [entry] });

  await repository.saveLists([list]);

  expect(await loadLists()).toEqual([list]);
});

it('keeps the order of 200 entries', async () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    buildEntry('archer', { id: `archer-${200 - index}` }),
  );

  await repository.saveLists([buildList({ entries })]);

  expect((await loadLists())[0]?.entries).toEqual(entries);
});

it('leaves the previous list whole when a write fails at its last statement', async () => {
  await repository.saveLists([buildValidList()]);
  await failInserts(connection, 'entries');

  const result = repository.saveLists([buildValidList({ name: 'Renamed' })]);

  await expect(result).rejects.toMatchObject({ message: 'database or disk is full' });
  expect(await loadLists()).toEqual([buildValidList()]);
});

it('keeps the last of several overlapping writes', async () => {
  const lastList = buildList({ name: 'Last', entries: [buildEntry('scout')] });

  await Promise.all([
    repository.saveLists([buildValidList()]),
    repository.deleteList('raiders'),
    repository.saveLists([lastList]),
  ]);

  expect(await loadLists()).toEqual([lastList]);
});

it('deletes a list with its entries, and no other list', async () => {
  await repository.saveLists([buildValidList(), buildValidList({ id: 'other' })]);

  await repository.deleteList('raiders');

  expect(await loadLists()).toEqual([buildValidList({ id: 'other' })]);
  expect(await readRows('entries')).toHaveLength(3);
});

it.each([
  ['malformed JSON', `UPDATE entries SET skill_ids = '[' WHERE list_id = 'bad'`],
  ['JSON of the wrong shape', `UPDATE entries SET equipment_ids = '{}' WHERE list_id = 'bad'`],
  ['a quantity of 0', `UPDATE entries SET quantity = 0 WHERE list_id = 'bad'`],
  ['text as its budget', `UPDATE lists SET points_budget = 'many' WHERE id = 'bad'`],
  ['binary data as its notes', `UPDATE lists SET notes = x'ff00ff' WHERE id = 'bad'`],
  ['binary data in an entry', `UPDATE entries SET model_name = x'ff00ff' WHERE list_id = 'bad'`],
])('names a list with %s as unreadable and loads the others', async (_, corruptionSql) => {
  await repository.saveLists([buildValidList({ id: 'bad', name: 'Damaged' }), buildValidList()]);
  await connection.execAsync(corruptionSql);

  expect(await repository.loadLists()).toEqual({
    lists: [buildValidList()],
    unreadableLists: [{ id: 'bad', name: 'Damaged' }],
  });
});

it('keeps the rows of an unreadable list while another list is loaded and saved', async () => {
  await repository.saveLists([buildValidList({ id: 'bad' })]);
  await connection.execAsync(`UPDATE entries SET skill_ids = '['`);
  const entryRows = await readRows('entries');

  await repository.loadLists();
  await repository.saveLists([buildList()]);

  expect(await readRows('entries')).toEqual(entryRows);
});

it('rejects when the database cannot be read at all', async () => {
  await connection.execAsync('DROP TABLE entries');

  await expect(repository.loadLists()).rejects.toMatchObject({ message: 'no such table: entries' });
});
