import type { SqlConnection, SqlReader, SqlWriter } from '@/device/sqlite/types';
import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';
import { newerDatabaseError, writeError } from './problems';
import { isDamaged } from './salvage';

export type { SqlReader, SqlWriter };

interface WriteOptions {
  /** The job is one statement, which SQLite commits by itself. It is then stored sooner. */
  single?: boolean;
}

export interface Database extends SqlReader {
  /** Runs the job in a transaction of its own, after every earlier one. */
  write<Result>(job: (sql: SqlWriter) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  isDamaged(): Promise<boolean>;
  close(): Promise<void>;
}

function failWrite(error: unknown): never {
  throw writeError(error);
}

async function inTransaction<Result>(sql: SqlWriter, job: (sql: SqlWriter) => Promise<Result>) {
  await sql.execAsync('BEGIN');
  try {
    const result = await job(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    failWrite(error);
  }
}

/** How many migrations the file has had. */
export const versionOf = async (sql: SqlReader) =>
  (await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []))[0].user_version;

async function migrate(
  connection: SqlConnection,
  migrations: readonly string[],
  onEmpty?: () => Promise<void>,
) {
  // Without secure_delete, cleared history and forgotten words stay readable in the file's free pages.
  const [version] = await Promise.all([
    versionOf(connection),
    connection.execAsync('PRAGMA secure_delete = ON'),
  ]);
  if (version > migrations.length) throw newerDatabaseError();
  if (version === 0) await onEmpty?.();
  if (version < migrations.length) {
    const script = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length};`];
    await inTransaction(connection, (sql) => sql.execAsync(script.join('\n')));
  }
}

/** Brings the file up to date. One that fails, or is from a newer release, is closed and left as it is. */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
  onEmpty?: () => Promise<void>,
): Promise<Database> {
  try {
    await migrate(connection, migrations, onEmpty);
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
  const queue = pLimit(1);
  return {
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
    write: (job, { single } = {}) =>
      queue(() => (single ? job(connection).catch(failWrite) : inTransaction(connection, job))),
    isDamaged: () => queue(() => isDamaged(connection)),
    close: () => queue(() => connection.closeAsync()),
  };
}

/** Holds nothing. Someone whose storage will not open can still talk on it. */
export function unsavedDatabase(): Database {
  const nothing: SqlWriter = {
    getAllAsync: async () => [],
    execAsync: async () => undefined,
    runAsync: async () => ({ changes: 0 }),
  };
  return {
    getAllAsync: nothing.getAllAsync,
    write: (job) => job(nothing),
    isDamaged: async () => false,
    close: async () => undefined,
  };
}
