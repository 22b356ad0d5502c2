import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createListeners } from '@/lib/listeners';
import { isBlank, keptCopy, overruledIn } from '@/lib/records';
import { apiError, pushBatches } from '@/services/api';
import {
  createLibrary,
  everyRecord,
  recordAt,
  type Library,
  type Publish,
  type RecordChange,
  type Revision,
} from '@/services/library';
import { lossOfTake } from '@/services/phrases';
import { callWithClock, pullPages, queryAfter } from '@/services/sync';
import { MAX_PULL_LIMIT, type PullQuery } from '@/types/api';
import { mediaKeysOf, recordKey, type Phrase, type SyncedRecord } from '@/types/records';
import { SUPPORTER_EDIT } from '@/types/records/merging';

import { withKeptCopies } from './deletions';
import type { Connection } from './types';

/** For the calls that a form waits on. The first pull and a large import may take as long as on a device. */
const PROMPTLY = { timeout: 30_000 };

/** The account's records, held only in memory. A save is done when the server has it. */
export function createRemoteLibrary(
  { api, ask, write, clock, crypto, queries }: Connection,
  onPulled: () => void,
) {
  let position: PullQuery = {};
  /** The server's time when `clock.elapsed()` was 0. The browser's own date is never trusted. */
  let serverEpoch = 0;
  const unreadable = new Set<string>();
  const author = SUPPORTER_EDIT + crypto.uuid().slice(-8);
  const overruled = createListeners<void>();
  const now = () => Math.round(serverEpoch + clock.elapsed());
  const editId = () => SUPPORTER_EDIT + crypto.uuid();

  async function send(records: readonly SyncedRecord[]) {
    if (records.some((record) => unreadable.has(recordKey(record)))) throw apiError('pageTooOld');
    const id = crypto.uuid();
    const batches = pushBatches(records);
    for (const [part, batch] of batches.entries()) {
      const request = { id, part, last: part === batches.length - 1, records: batch };
      await write((token, options) =>
        api.save(token, request, { ...options, ...(batches.length === 1 && PROMPTLY) }),
      );
    }
  }

  const persist = (revisions: readonly Revision[]): Promise<void> =>
    send(withKeptCopies(revisions, held.store.getState(), () => crypto.uuid()));

  const held = createLibrary({
    initial: [],
    persist,
    now,
    uuid: editId,
    author: () => author,
  });

  async function fetchPage(cursor: PullQuery) {
    const query = { ...cursor, limit: MAX_PULL_LIMIT };
    const patience = held.store.getState().loaded && PROMPTLY;
    const call = () => ask((token, options) => api.pull(token, query, { ...options, ...patience }));
    const { reply, offset } = await callWithClock(call, clock.elapsed, serverEpoch);
    serverEpoch = offset;
    return reply;
  }

  /** Whether an edit made on this page has lost or, as it opens, one has since supporters last saved. */
  function showsLostEdit(records: readonly SyncedRecord[]) {
    const tables = held.store.getState();
    if (!tables.loaded)
      return (
        records.findLast(({ editId }) => editId.startsWith(SUPPORTER_EDIT))?.copyOf?.lost === 'overruled'
      );
    return records.some(
      (record) =>
        overruledIn(recordAt(tables, record) ?? record, record, ({ by }) => by === author).length > 0,
    );
  }

  /** Shows nothing until the last page is in, so a pull that breaks off can simply be run again. */
  async function pull(publish: Publish) {
    const pulled = await pullPages(position, fetchPage);
    if (pulled.reset) unreadable.clear();
    for (const record of pulled.records) unreadable.delete(recordKey(record));
    for (const record of pulled.unreadable) unreadable.add(recordKey(record));
    if (showsLostEdit(pulled.records)) overruled.tell();

    const listed = new Set(pulled.records.map(recordKey));
    const known = pulled.reset ? everyRecord(held.store.getState()) : [];
    publish(
      pulled.records,
      known.filter((record) => !listed.has(recordKey(record))),
    );
    position = queryAfter(pulled);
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
    return inTurn(() => queries.query(changesQuery).then(save)).finally(() =>
      savesUnderWay.setState((count) => count - 1),
    );
  }

  /** A form can bring back the words of what a device has deleted meanwhile, but its files may be gone. */
  async function withoutGoneFiles(changes: readonly RecordChange[]): Promise<readonly RecordChange[]> {
    const keys = changes.flatMap((change) => {
      const record = recordAt(held.store.getState(), change);
      return record && isBlank(record) ? mediaKeysOf({ ...record, ...change.fields } as SyncedRecord) : [];
    });
    if (keys.length === 0) return changes;
    const gone = new Set<unknown>(await ask((token, options) => api.missingMedia(token, keys, options)));
    return changes.map((change) => {
      const fields = Object.entries(change.fields).map(([name, value]) => [
        name,
        gone.has(value) ? null : value,
      ]);
      return { ...change, fields: Object.fromEntries(fields) };
    });
  }

  const library: Library = {
    ...held,
    async save(wanted, options) {
      const changes = () => (typeof wanted === 'function' ? wanted(held.store.getState()) : wanted);
      if (savesUnderWay.getState() > 0 || changes().length > 0)
        await onLatest(async () => held.save(await withoutGoneFiles(changes()), options));
    },
    saveSettings: (kind, fields, options) => onLatest(() => held.saveSettings(kind, fields, options)),
  };

  /** Keeps a take from the moment it is made, in case its editor is never saved. */
  function keepTake(draft: Phrase) {
    const entry = { id: crypto.uuid(), ...lossOfTake(draft) };
    return onLatest(() =>
      held.exclusively(async (publish) => {
        const copy = keptCopy(entry, { updatedAt: now(), editId: editId() });
        await send([copy]);
        publish([copy]);
      }),
    );
  }

  return { library, changesQuery, savesUnderWay, keepTake, onOverruled: overruled.add };
}
