import { NewerSchemaError } from '@/logic/errors';

import type { SqlConnection, SqlValue } from '../types';
import { MIGRATIONS } from './migrations';

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** Runs operations one at a time, in call order: expo-sqlite's transactions must not overlap. */
export interface Database {
  read<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  write(statements: SqlStatement[]): Promise<void>;
}

async function migrateSchema(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;
  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Configures and migrates `connection`. A failure leaves the stored data unchanged. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateSchema(connection, migrations);

  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    // A failure rejects its own caller and does not stop the operations behind it.
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    read: (sql, params = []) => enqueueOperation(() => connection.getAllAsync(sql, params)),
    write: (statements) =>
      enqueueOperation(() =>
        connection.withTransactionAsync(async () => {
          for (const { sql, params } of statements) await connection.runAsync(sql, params);
        }),
      ),
  };
}
