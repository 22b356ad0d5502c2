import { refusal } from '../refusal';
import { lockAccount } from './accounts';
import { inTransaction, type Database } from './database';
import { bookings } from './schema';
import type { BookingStore } from './types';

export const bookingStore = (db: Database): BookingStore => ({
  add: (booking) =>
    inTransaction(db, async (tx) => {
      if (booking.accountId && !(await lockAccount(tx, booking.accountId))) throw refusal('signedOut');
      await tx.insert(bookings).values(booking).onConflictDoNothing();
    }),

  list: () => db.select().from(bookings).orderBy(bookings.receivedAt),
});
