import { rmSync } from 'node:fs';
import { join } from 'node:path';

import sqlite from 'node-sqlite3-wasm';

import { openDatabase } from '@/db/database';
import type { SqlConnection, Sqlite } from '@/device/sqlite/types';

/** Real SQLite behind the methods that the app uses. */
export function connect(file?: string): SqlConnection {
  const db = new sqlite.Database(file);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    getAllAsync: async (sql, params) => db.all(sql, params) as never[],
    // A database in memory stays open, so that a test can restart the app on it.
    closeAsync: async () => void (file && db.close()),
  };
}

export const testDatabase = () => openDatabase(connect());

export function memorySqlite(): Sqlite {
  const files = new Map<string, SqlConnection>();
  return {
    claim: async () => undefined,
    async open(name) {
      const connection = files.get(name) ?? connect();
      files.set(name, connection);
      return connection;
    },
    remove: async (name) => void files.delete(name),
    restartIfStalled: () => false,
  };
}

/** Real files, which a test can damage. */
export const fileSqlite = (folder: string): Sqlite => ({
  ...memorySqlite(),
  open: async (name) => connect(join(folder, name)),
  remove: async (name) => rmSync(join(folder, name)),
});
