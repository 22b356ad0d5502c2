import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import {
  forgetDeleted,
  forgetDeletedBefore,
  keepLosses,
  listDeleted,
  type DeletedEntry,
} from '@/db/repos/recentlyDeleted';
import type { Library, RecordChange } from '@/services/library';
import type { Phrase } from '@/types/records';

import { checkPhrase } from './drafts';

export type { DeletedEntry };

const KEPT_DAYS = 30;

export const oldestKeptAt = (now: number) => subDays(now, KEPT_DAYS).getTime();

/** A category and its phrases can arrive from the server a few pages apart. */
const TOGETHER_MS = 5000;

interface Dependencies {
  db: Database;
  library: Library;
  now(): number;
  uuid(): string;
}

const reviving = (record: DeletedEntry['record'], id = record.id) =>
  ({ kind: record.kind, id, fields: { ...record, deleted: false } }) as RecordChange;

export function createRecentlyDeleted({ db, library, now, uuid }: Dependencies) {
  const isLiving = ({ kind, id }: DeletedEntry['record']) =>
    library.store.getState()[kind].get(id)?.deleted === false;

  const isStillLost = ({ lost, record }: DeletedEntry) =>
    lost === 'record'
      ? !isLiving(record)
      : library.store.getState().phrase.get(record.id)?.audioKey !== record.audioKey;

  /** Newest first. */
  const list = () =>
    library.exclusively(async () => {
      const since = oldestKeptAt(now());
      return (await listDeleted(db)).filter((entry) => entry.removedAt >= since && isStillLost(entry));
    });

  /** A category brings back the phrases deleted with it, and a phrase its category. */
  const belongTogether = ({ record, removedAt }: DeletedEntry, other: DeletedEntry) =>
    other.lost === 'record' &&
    (record.kind === 'category'
      ? other.record.categoryId === record.id && Math.abs(other.removedAt - removedAt) < TOGETHER_MS
      : other.record.kind === 'category' && other.record.id === record.categoryId);

  function restoring({ lost, record }: DeletedEntry): RecordChange {
    if (lost === 'record') return reviving(record);
    // The recording that this one displaces takes its turn in Recently deleted.
    const fields = { audioKey: record.audioKey, waveform: record.waveform ?? null };
    return isLiving(record) ? { kind: 'phrase', id: record.id, fields } : reviving(record, uuid());
  }

  return {
    list,
    async restore(entry: DeletedEntry) {
      const entries = (await list()).filter((other) => other.id === entry.id || belongTogether(entry, other));
      await library.save(entries.map(restoring));
      await db.write((sql) =>
        forgetDeleted(
          sql,
          entries.map(({ id }) => id),
        ),
      );
    },
    /** Keeps a take from the moment it is made, in case its editor is never saved. */
    keepTake(draft: Phrase) {
      const record = checkPhrase(draft).record ?? { ...draft, text: '', label: null, link: null };
      return db.write((sql) => keepLosses(sql, [{ lost: 'recording', record }], now()));
    },
    forgetExpired: () => db.write((sql) => forgetDeletedBefore(sql, oldestKeptAt(now()))),
  };
}
