import type { Booking } from '@/types/training';

import type { SqlReader, SqlWriter } from '../database';

/** Newest first. */
export const listBookings = (db: SqlReader) =>
  db.getAllAsync<Booking>(
    `SELECT id, preferred_date AS preferredDate, topic, contact, status
     FROM training_requests ORDER BY rowid DESC`,
    [],
  );

export async function putBooking(db: SqlWriter, { id, preferredDate, topic, contact, status }: Booking) {
  await db.runAsync(
    'INSERT OR REPLACE INTO training_requests (id, preferred_date, topic, contact, status) VALUES (?, ?, ?, ?, ?)',
    [id, preferredDate, topic, contact, status],
  );
}
