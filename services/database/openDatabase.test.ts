import { NewerSchemaError } from '@/logic/errors';
import { createSqlConnection } from '@/testing/sqlConnection';

import type { SqlConnection } from '../types';
import { openDatabase } from './openDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT NOT NULL)';

function buildInsert(name: string | null) {
  return { sql: 'INSERT INTO items (name) VALUES (?)', params: [name] };
}

function buildMigration(name: string) {
  return `INSERT INTO items (name) VALUES ('${name}')`;
}

async function readState(connection: SqlConnection) {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const items = await connection.getAllAsync<{ name: string }>('SELECT name FROM items', []);
  return { version: row?.user_version, names: items.map(({ name }) => name) };
}

let connection: SqlConnection;

beforeEach(() => {
  connection = createSqlConnection();
});

describe('migrations', () => {
  it('are applied in order', async () => {
    await openDatabase(connection, [CREATE_TABLE, buildMigration('a'), buildMigration('b')]);

    expect(await readState(connection)).toEqual({ version: 3, names: ['a', 'b'] });
  });

  it('are applied only once', async () => {
    await openDatabase(connection, [CREATE_TABLE, buildMigration('a')]);

    await openDatabase(connection, [CREATE_TABLE, buildMigration('a'), buildMigration('b')]);

    expect(await readState(connection)).toEqual({ version: 3, names: ['a', 'b'] });
  });

  it('change nothing when one of them fails', async () => {
    await openDatabase(connection, [CREATE_TABLE]);

    const result = openDatabase(connection, [CREATE_TABLE, buildMigration('a'), 'NOT SQL']);

    await expect(result).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await readState(connection)).toEqual({ version: 1, names: [] });
  });

  it('refuse a newer schema and leave it unchanged', async () => {
    await openDatabase(connection, [CREATE_TABLE, buildMigration('a')]);

    await expect(openDatabase(connection, [CREATE_TABLE])).rejects.toThrow(NewerSchemaError);

    expect(await readState(connection)).toEqual({ version: 2, names: ['a'] });
  });
});

it('turns foreign keys on', async () => {
  const database = await openDatabase(connection);

  expect(await database.read('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

describe('overlapping operations', () => {
  it('run in call order, so that a read sees only whole earlier writes', async () => {
    const database = await openDatabase(connection, [CREATE_TABLE]);

    const [, rows] = await Promise.all([
      database.write([buildInsert('a'), buildInsert('b')]),
      database.read('SELECT name FROM items'),
      database.write([buildInsert('c')]),
    ]);

    expect(rows).toEqual([{ name: 'a' }, { name: 'b' }]);
  });

  it('are unaffected by a write that rolls back', async () => {
    const database = await openDatabase(connection, [CREATE_TABLE]);

    const results = await Promise.allSettled([
      database.write([buildInsert('a')]),
      database.write([buildInsert('b'), buildInsert(null)]),
      database.write([buildInsert('c')]),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await readState(connection)).names).toEqual(['a', 'c']);
  });
});
