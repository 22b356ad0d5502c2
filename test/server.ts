import { randomUUID } from 'node:crypto';

import { createApi } from '@/services/api';

import { createDevApp } from '../dev/devApp';
import { createFakeEngines } from '../dev/fakeEngines';
import { createMemoryStore } from '../dev/memoryStore';
import type { AppParts } from '../server/app';
import { RATE_LIMITS, type RateLimits } from '../server/http/rateLimits';
import { listen } from '../server/listen';
import { createLog } from '../server/log';
import { openStore } from '../server/store';
import type { Store } from '../server/store/types';
import { purge } from '../server/upkeep';
import { createDatabase } from './postgres';

export const STORE_KINDS = ['memory', 'postgres'] as const;
export type StoreKind = (typeof STORE_KINDS)[number];

export const PASSWORD = 'correct horse battery';

/** Requests are still counted, but a whole test run from one address stays within them. */
const AMPLE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, max: 1_000_000 }]),
) as RateLimits;

/** An empty store. Closing one on PostgreSQL drops its database. */
export async function createTestStore(kind: StoreKind): Promise<Store> {
  if (kind === 'memory') return createMemoryStore();
  const database = await createDatabase();
  const store = await openStore(database.url, createLog('silent'));
  return { ...store, close: () => store.close().finally(database.drop) };
}

export interface TestServerOptions extends Partial<Omit<AppParts, 'store'>> {
  /** A kind gets a new store, which is closed with the server. A store that is handed in stays open. */
  store?: StoreKind | Store;
  port?: number;
}

/** The real app on a free loopback port: by default in memory, with the fake engines. */
export async function startServer({ store: wanted = 'memory', port = 0, ...parts }: TestServerOptions = {}) {
  const store = typeof wanted === 'string' ? await createTestStore(wanted) : wanted;
  const closeStore = async () => (store === wanted ? undefined : store.close());
  const app = createDevApp({
    store,
    engines: createFakeEngines(),
    log: createLog('silent'),
    rateLimits: AMPLE_LIMITS,
    ...parts,
  });
  const server = await listen(app, port, '127.0.0.1').catch(async (error) => {
    await closeStore();
    throw error;
  });
  const url = `http://127.0.0.1:${server.port}`;
  const api = createApi(url);

  return {
    url,
    api,
    store,
    /** A new account whose password is `PASSWORD`. */
    signUp: (email = `${randomUUID()}@example.com`) => api.register({ email, password: PASSWORD }),
    /** One of the names in dev/faults.ts, for every request from now on. */
    setFault: (name: string) => fetch(`${url}/dev/fault/${name}`, { method: 'POST' }),
    /** The hourly purge, as if it ran at `now`. */
    purge: (now: number) => purge(store, now),
    close: () => server.close(0).finally(closeStore),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
