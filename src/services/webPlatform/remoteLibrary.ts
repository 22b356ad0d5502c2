import { createStore } from 'zustand/vanilla';

import pLimit from 'p-limit';
import { apiError, pushBatches } from '@/services/api';
import { createLibrary, everyRecord, type Library, type Publish, type Revision } from '@/services/library';
import type { PullQuery, PullReply } from '@/types/api';
import { recordKey } from '@/types/records';

import { SUPPORTER_EDIT } from './deletions';
import type { Connection } from './types';

/** The account's records, held only in memory. A save is done when the server has it. */
export function createRemoteLibrary(
  { api, ask, write, clock, crypto, queries }: Connection,
  onPulled: () => void,
) {
  let position: PullQuery = {};
  /** The server's time when `clock.elapsed()` was 0. The browser's own date is never trusted. */
  let serverEpoch = 0;
  const unreadable = new Set<string>();
  /** Of every record in the save that is under way. */
  let editId = '';

  async function persist(revisions: readonly Revision[]) {
    const records = revisions.map(({ after }) => after);
    if (records.some((record) => unreadable.has(recordKey(record)))) throw apiError('pageTooOld');
    const id = crypto.uuid();
    const batches = pushBatches(records);
    for (const [part, batch] of batches.entries()) {
      const request = { id, part, last: part === batches.length - 1, records: batch };
      await write((token, options) => api.save(token, request, options));
    }
  }

  const held = createLibrary({
    initial: [],
    persist,
    now: () => Math.round(serverEpoch + clock.elapsed()),
    uuid: () => editId,
  });

  /** Shows nothing until the last page is in, so a pull that breaks off can simply be run again. */
  async function pull(publish: Publish) {
    let pages: PullReply[] = [];
    let query = position;
    do {
      const page = await ask((token, options) => api.pull(token, query, options));
      serverEpoch = Date.parse(page.serverTime) - clock.elapsed();
      pages = page.reset ? [page] : [...pages, page];
      query = { since: page.cursor, floor: page.floor, generation: page.generation };
    } while (pages[pages.length - 1].more);

    const [{ reset }] = pages;
    if (reset) unreadable.clear();
    for (const page of pages) {
      for (const record of page.records) unreadable.delete(recordKey(record));
      for (const record of page.unreadable) unreadable.add(recordKey(record));
    }

    const records = pages.flatMap((page) => page.records);
    const listed = new Set(records.map(recordKey));
    const known = reset ? everyRecord(held.store.getState()) : [];
    publish(
      records,
      known.filter((record) => !listed.has(recordKey(record))),
    );
    position = query;
  }

  const changesQuery = {
    queryKey: ['changes'],
    async queryFn() {
      await held.exclusively(pull);
      // The records are in already: this only marks them as loaded.
      await held.load(async () => []);
      onPulled();
      return position;
    },
  };

  const inTurn = pLimit(1);
  const savesUnderWay = createStore(() => 0);

  /** Each save starts from the server's copy, so it changes its own fields and undoes nobody else's. */
  function onLatest(save: () => Promise<void>) {
    savesUnderWay.setState((count) => count + 1);
    return inTurn(() => {
      editId = SUPPORTER_EDIT + crypto.uuid();
      return queries.query(changesQuery).then(save);
    }).finally(() => savesUnderWay.setState((count) => count - 1));
  }

  const library: Library = {
    ...held,
    save: async (changes, options) => {
      if (changes.length > 0) await onLatest(() => held.save(changes, options));
    },
    saveSettings: (kind, fields, options) => onLatest(() => held.saveSettings(kind, fields, options)),
  };

  return { library, changesQuery, savesUnderWay };
}
