import BetterSqlite3 from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/services/types';

/** Real SQLite behind the interface that expo-sqlite satisfies on a phone. */
export function createSqlConnection(filePath: string = ':memory:'): SqlConnection {
  const database = new BetterSqlite3(filePath);
  // expo-sqlite's default. The app must turn foreign keys on itself.
  database.pragma('foreign_keys = OFF');
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params) {
      return database.prepare(sql).run(params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      return database.prepare<[SqlValue[]], Row>(sql).all(params);
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Makes SQLite abort every insert into `tableName` until the returned function is called. */
export async function failInserts(
  connection: SqlConnection,
  tableName: string,
): Promise<() => Promise<void>> {
  await connection.execAsync(`
    CREATE TRIGGER fail_${tableName} BEFORE INSERT ON ${tableName}
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  return () => connection.execAsync(`DROP TRIGGER fail_${tableName}`);
}
