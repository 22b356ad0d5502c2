import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

/** What `psql postgres` would reach: the PG variables, or else the local server as the current user. */
function localServer() {
  const port = process.env.PGPORT ?? '5432';
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(process.env.PGHOST ?? socket ?? 'localhost');
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${user}@${host}:${port}/postgres`;
}

/** Runs one statement on a connection of its own, and gives its rows. */
export async function query(url: string, statement: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of the caller's own. The one that DATABASE_URL names is never written to. */
export async function createDatabase() {
  const serverUrl = process.env.DATABASE_URL || localServer();
  const name = `sayleaf_test_${randomBytes(6).toString('hex')}`;
  try {
    await query(serverUrl, `create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const tried = process.env.DATABASE_URL
      ? 'The PostgreSQL at DATABASE_URL'
      : 'DATABASE_URL is not set, and the local PostgreSQL';
    throw new Error(
      `${tried} cannot be reached, or will not create a test database (${message || code}). ` +
        'Start it, and set DATABASE_URL to a role that may create databases, ' +
        'as in postgres://user:password@localhost/postgres.',
    );
  }
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    name,
    serverUrl,
    url: url.href,
    drop: async () => void (await query(serverUrl, `drop database if exists ${name} with (force)`)),
  };
}
