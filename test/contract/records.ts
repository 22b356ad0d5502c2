import { randomBytes, randomUUID } from 'node:crypto';

import type { Api } from '@/services/api';
import type { PullQuery } from '@/types/api';
import { phraseSchema } from '@/types/records';

import { sha256 } from '../../server/secrets';

export const NOW = Date.UTC(2027, 0, 15, 12);
export const DAY = 86_400_000;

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
