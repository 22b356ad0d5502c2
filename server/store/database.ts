import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import { MIGRATIONS_FOLDER } from '../folders';
import type { Log } from '../log';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Any number will do, so long as every process uses it. */
const MIGRATION_LOCK = 7_295_323;

async function prepare(pool: Pool) {
  const client = await pool.connect();
  try {
    const { rows } = await client.query('show server_encoding');
    if (rows[0].server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
    // Processes that start together take turns.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

/** Connects and migrates. */
export async function openDatabase(url: string, log: Log): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A process that freezes must not hold an account's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A broken connection with no listener ends the process. The pool listens only while it is idle.
  pool.on('connect', (client) =>
    client.on('error', (fault) => log.warn({ fault }, 'database connection lost')),
  );
  pool.on('error', () => {});

  try {
    await prepare(pool);
  } catch (error) {
    await pool.end();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`cannot use the database at DATABASE_URL: ${message || code}`);
  }
  return drizzle(pool);
}

/** Drizzle's own pooled transaction keeps its connection for ever if `begin` fails, as it can in an outage. */
export async function inTransaction<Result>(
  db: Database,
  job: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
) {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(job, config);
  } finally {
    client.release();
  }
}
