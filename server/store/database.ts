import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Client, Pool, type ClientConfig } from 'pg';

import { MIGRATIONS_FOLDER } from '../folders';
import type { Log } from '../log';
import { isOutage } from './outage';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Any number will do, so long as every process uses it. */
const MIGRATION_LOCK = 7_295_323;

/** More than the gates for records and media let in together. */
const CONNECTIONS = 10;
/** A frozen database closes no connection and answers nothing, so only our own side can give up. */
const QUERY_TIMEOUT_MS = 15_000;

/** On a connection of its own, since a migration may take any time. */
async function prepare(config: ClientConfig) {
  const client = new Client(config).on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query('show server_encoding');
    if (rows[0].server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
    // Processes that start together take turns.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees the lock.
    await client.end();
  }
}

/** Connects and migrates. */
export async function openDatabase(url: string, log: Log): Promise<Database> {
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new Pool({
    ...config,
    max: CONNECTIONS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A process that freezes must not hold an account's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A broken connection with no listener ends the process. The pool listens only while it is idle.
  pool.on('connect', (client) =>
    client.on('error', (fault) => log.warn({ fault }, 'database connection lost')),
  );
  pool.on('error', () => {});

  try {
    await prepare(config);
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
  let broken = false;
  try {
    return await drizzle(client).transaction(job, config);
  } catch (error) {
    // It may still be in the transaction, so nobody else may have it.
    broken = isOutage(error);
    throw error;
  } finally {
    client.release(broken);
  }
}
