import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createListeners } from '@/lib/listeners';
import { stampChanges } from '@/lib/records';
import { recordSchema, type SyncedRecord } from '@/types/records';

import { emptyTables, settingsIn, withRecords } from './tables';
import type { Library, LibraryState, Publish, RecordChange, Revision, SaveOptions } from './types';

interface Dependencies {
  initial: readonly SyncedRecord[];
  /** Stores all the revisions or rejects. */
  persist(revisions: readonly Revision[]): Promise<void>;
  /** The server's time, as near as it is known. */
  now(): number;
  uuid(): string;
  author: Library['author'];
}

type Stamp = Pick<SyncedRecord, 'updatedAt' | 'editId'>;

export function createLibrary({ initial, persist, now, uuid, author }: Dependencies): Library {
  const store = createStore<LibraryState>(() => ({ ...withRecords(emptyTables(), initial), loaded: false }));
  const listeners = createListeners<readonly Revision[]>();
  const queue = pLimit(1);
  const publish: Publish = (records, gone) => store.setState((state) => withRecords(state, records, gone));

  function revise(change: RecordChange, edit: Stamp, { keepStamp }: SaveOptions): Revision {
    const { kind, id, fields, stamp: given } = change;
    const before = store.getState()[kind].get(id);
    const { updatedAt = 0, editId = '' } = before ?? {};
    // The extra millisecond lets an edit on a slow clock still beat the version that it changes.
    const stamp = keepStamp
      ? { updatedAt, editId }
      : { ...edit, updatedAt: Math.max(edit.updatedAt, updatedAt + 1) };
    const after = recordSchema.parse({ ...before, ...fields, kind, id, ...(given ?? stamp) });
    if (given) return { before, after };
    const at = keepStamp ? 0 : stamp.updatedAt;
    return { before, after: stampChanges(before, after, { at, by: author(), names: Object.keys(fields) }) };
  }

  const save: Library['save'] = (wanted, options = {}) =>
    queue(async () => {
      const changes = typeof wanted === 'function' ? wanted(store.getState()) : wanted;
      if (changes.length === 0) return;
      const edit = { updatedAt: now(), editId: uuid() };
      const revisions = changes.map((change) => revise(change, edit, options));
      await persist(revisions);
      publish(revisions.map(({ after }) => after));
      listeners.tell(revisions);
    });

  return {
    store,
    author,
    save,
    settings: (kind) => settingsIn(store.getState(), kind),
    saveSettings: (kind, fields, options) => save([{ kind, id: kind, fields } as RecordChange], options),
    onSaved: listeners.add,
    exclusively: (job) => queue(() => job(publish)),
    load: (read) =>
      queue(async () => {
        const records = await read();
        store.setState((state) => ({ ...withRecords(state, records), loaded: true }));
      }),
  };
}
