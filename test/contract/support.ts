import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';

import { failureOf } from '@/services/api';
import { fakeClock } from '@test/fakes/clock';
import { createTestStore, startServer, STORE_KINDS, type TestServerOptions } from '@test/server';

import type { Store } from '../../server/store/types';
import { NOW } from './records';

export * from './records';

/** A server on a fake clock that lasts for one test, with one account signed in. */
export async function serve(options: TestServerOptions = {}) {
  const clock = fakeClock(NOW);
  const server = await startServer({ clock, ...options });
  onTestFinished(server.close);

  /** A request that the typed client would not make. A string or bytes are sent as they are. */
  const raw = (
    method: string,
    path: string,
    { token, body, headers }: { token?: string; body?: unknown; headers?: object } = {},
  ) =>
    fetch(server.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });

  return { ...server, ...(await server.signUp()), clock, raw };
}

/** Runs a suite once on each store. */
export const onBothStores = (name: string, suite: (start: typeof serve) => void) =>
  describe.each(STORE_KINDS)(`${name}, in %s`, (kind) => {
    let store: Store;
    beforeAll(async () => void (store = await createTestStore(kind)));
    afterAll(() => store?.close());
    suite((options) => serve({ store, ...options }));
  });

export const outcome = (call: Promise<unknown>) => call.then(() => 'ok', failureOf);
