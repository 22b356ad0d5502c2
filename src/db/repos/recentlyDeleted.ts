import type { SyncedRecord } from '@/types/records';

import type { SqlWriter } from '../database';

export async function keepReplaced(
  db: SqlWriter,
  revisions: readonly { before: SyncedRecord | undefined; after: SyncedRecord }[],
  now: number,
): Promise<void> {
  const removed = revisions.flatMap(({ before, after }) =>
    before && !before.deleted && after.deleted ? [before] : [],
  );
  if (removed.length === 0) return;
  await db.runAsync(
    `INSERT OR REPLACE INTO recently_deleted (id, data, removed_at) SELECT value ->> 'id', value, ? FROM json_each(?)`,
    [now, JSON.stringify(removed)],
  );
}
