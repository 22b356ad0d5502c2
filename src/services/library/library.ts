import { createStore } from 'zustand/vanilla';

import { createListeners } from '@/lib/listeners';
import pLimit from 'p-limit';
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
}

export function createLibrary({ initial, persist, now, uuid }: Dependencies): Library {
  const store = createStore<LibraryState>(() => ({ ...withRecords(emptyTables(), initial), loaded: false }));
  const listeners = createListeners<readonly Revision[]>();
  const queue = pLimit(1);
  const publish: Publish = (records, gone) => store.setState((state) => withRecords(state, records, gone));

  function revise({ kind, id, fields, stamp: given }: RecordChange, { keepStamp }: SaveOptions): Revision {
    const before = store.getState()[kind].get(id);
    const { updatedAt = 0, editId = '' } = before ?? {};
    // The extra millisecond lets an edit on a slow clock still beat the version that it changes.
    const stamp = keepStamp
      ? { updatedAt, editId }
      : { updatedAt: Math.max(now(), updatedAt + 1), editId: uuid() };
    return { before, after: recordSchema.parse({ ...before, ...fields, kind, id, ...(given ?? stamp) }) };
  }

  const save: Library['save'] = (changes, options = {}) =>
    queue(async () => {
      if (changes.length === 0) return;
      const revisions = changes.map((change) => revise(change, options));
      await persist(revisions);
      publish(revisions.map(({ after }) => after));
      listeners.tell(revisions);
    });

  return {
    store,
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
