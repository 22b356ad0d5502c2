import type { TrainingRequest } from '@/types/training';

import type { SqlReader, SqlWriter } from '../database';

/** Newest first. */
export const listTrainingRequests = (db: SqlReader) =>
  db.getAllAsync<TrainingRequest>(
    `SELECT id, preferred_date AS preferredDate, topic, contact, status
     FROM training_requests ORDER BY rowid DESC`,
    [],
  );

export async function putTrainingRequest(
  db: SqlWriter,
  { id, preferredDate, topic, contact, status }: TrainingRequest,
) {
  await db.runAsync(
    'INSERT OR REPLACE INTO training_requests (id, preferred_date, topic, contact, status) VALUES (?, ?, ?, ?, ?)',
    [id, preferredDate, topic, contact, status],
  );
}
