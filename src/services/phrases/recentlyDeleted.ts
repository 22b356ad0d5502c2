import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import {
  forgetDeleted,
  forgetDeletedBefore,
  listDeleted,
  type DeletedEntry,
} from '@/db/repos/recentlyDeleted';
import { keepLosses, restoring, stillLost, withCategories, type Library } from '@/services/library';
import type { SettledTime } from '@/services/localValues/settledTime';
import type { Phrase } from '@/types/records';

import { lossOfTake } from './drafts';

export type { DeletedEntry };

const KEPT_DAYS = 30;

export const oldestKeptAt = (now: number) => subDays(now, KEPT_DAYS).getTime();

interface Dependencies {
  db: Database;
  library: Library;
  settledTime: SettledTime;
  now(): number;
  uuid(): string;
}

export function createRecentlyDeleted({ db, library, settledTime, now, uuid }: Dependencies) {
  /** What each action lost, newest first. */
  const groups = () =>
    library.exclusively(async () => {
      const since = oldestKeptAt(now());
      const entries = (await listDeleted(db)).filter(({ removedAt }) => removedAt >= since);
      return stillLost(entries, library.store.getState());
    });
  const list = async () => (await groups()).flat();

  return {
    groups,
    list,
    async restore(wanted: DeletedEntry | readonly DeletedEntry[]) {
      const ids = new Set([wanted].flat().map(({ id }) => id));
      const all = await list();
      const entries = withCategories(
        all.filter(({ id }) => ids.has(id)),
        all,
      );
      await library.save((tables) => restoring(entries, tables, uuid));
      await db.write((sql) =>
        forgetDeleted(
          sql,
          entries.map(({ id }) => id),
        ),
      );
    },
    /** Keeps a take from the moment it is made, in case its editor is never saved. */
    keepTake(draft: Phrase) {
      return db.write((sql) =>
        keepLosses(sql, [{ ...lossOfTake(draft), editedAt: now() }], settledTime.startOfAge()),
      );
    },
    forgetExpired: () => db.write((sql) => forgetDeletedBefore(sql, oldestKeptAt(settledTime.read()))),
  };
}
