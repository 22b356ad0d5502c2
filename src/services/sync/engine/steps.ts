import type { SqlWriter } from '@/db/database';
import { apiError, type CallOptions } from '@/services/api';
import type { LibraryState } from '@/services/library';
import type { Phrase, RecordRef, SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';

/** What a write did to the records, for the screens to follow. */
export interface Changes {
  changed?: readonly SyncedRecord[];
  gone?: readonly RecordRef[];
  /** How many records lost an edit that was made here. */
  overruled?: number;
  /** Phrases as they were recorded, which have taken other words in a merge. */
  reworded?: readonly Phrase[];
}

function stopIfEnded({ signal }: SyncContext) {
  if (signal.aborted) throw apiError('cancelled');
}

/** Calls the server. A reply that outlives its sign-in is discarded. */
export async function ask<Reply>(
  context: SyncContext,
  call: (token: string, options: CallOptions) => Promise<Reply>,
): Promise<Reply> {
  stopIfEnded(context);
  const reply = await context.withToken((token) => call(token, { signal: context.signal }));
  stopIfEnded(context);
  return reply;
}

/** Runs one transaction with no edit in between, and shows its changes once they are stored. */
export const commit = (
  context: SyncContext,
  job: (sql: SqlWriter, tables: LibraryState) => Promise<Changes | void>,
) =>
  context.library.exclusively(async (publish) => {
    stopIfEnded(context);
    const tables = context.library.store.getState();
    if (!tables.loaded) throw new Error('Records that could not be read cannot be merged');
    const {
      changed = [],
      gone = [],
      overruled = 0,
      reworded = [],
    } = (await context.db.write((sql) => job(sql, tables))) ?? {};
    if (changed.length + gone.length > 0) publish(changed, gone);
    if (overruled > 0) context.onOverruled(overruled);
    for (const phrase of reworded) context.onReworded(phrase);
  });
