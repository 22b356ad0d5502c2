import { randomBytes, randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';

import { failureOf, type Api } from '@/services/api';
import type { PullQuery } from '@/types/api';
import { phraseSchema } from '@/types/records';
import { fakeClock } from '@test/fakes/clock';
import { createTestStore, startServer, STORE_KINDS, type TestServerOptions } from '@test/server';

import { sha256 } from '../../server/secrets';
import type { Store } from '../../server/store/types';

export const NOW = Date.UTC(2027, 0, 15, 12);
export const DAY = 86_400_000;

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

export const phrase = (fields = {}) =>
  phraseSchema.parse({
    kind: 'phrase',
    id: randomUUID(),
    updatedAt: NOW - 1000,
    editId: 'm',
    categoryId: randomUUID(),
    text: 'I want tea',
    lang: 'en',
    order: 0,
    ...fields,
  });

export const asMedia = (bytes: Buffer) => ({ key: sha256(bytes), bytes });
export const picture = (size = 100) =>
  asMedia(Buffer.concat([Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), randomBytes(size - 8)]));

/** Follows `more` to the end. `next` is the query for the pull after it. */
export async function pullAll(api: Api, token: string, query: PullQuery = {}) {
  const pages = [];
  for (let more = true; more;) {
    const page = await api.pull(token, query);
    pages.push(page);
    more = page.more;
    query = { since: page.cursor, floor: page.floor, generation: page.generation };
  }
  return { pages, records: pages.flatMap((page) => page.records), next: query };
}
