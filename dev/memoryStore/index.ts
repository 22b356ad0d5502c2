import type { Booking, BookingStore, RateStore, Store } from '../../server/store/types';
import { accountStore } from './accounts';
import type { Holdings } from './holdings';
import { mediaStore } from './media';
import { recordStore } from './records';

function rateStore(): RateStore {
  const windows = new Map<string, { count: number; resetsAt: number }>();
  return {
    async count(key, now, windowMs) {
      const open = windows.get(key);
      const window =
        open && open.resetsAt > now
          ? { ...open, count: open.count + 1 }
          : { count: 1, resetsAt: now + windowMs };
      windows.set(key, window);
      return window;
    },
    async purge(now) {
      for (const [key, { resetsAt }] of windows) if (resetsAt <= now) windows.delete(key);
    },
  };
}

function bookingStore(holdings: Holdings): BookingStore {
  const bookings = new Map<string, Booking>();
  return {
    async add(booking) {
      if (!bookings.has(booking.id)) bookings.set(booking.id, booking);
    },
    list: async () =>
      [...bookings.values()].filter(({ accountId }) => accountId === null || holdings.has(accountId)),
  };
}

/** Stands in for PostgreSQL, and forgets everything when the process ends. */
export function createMemoryStore(): Store {
  const holdings: Holdings = new Map();
  return {
    accounts: accountStore(holdings),
    records: recordStore(holdings),
    media: mediaStore(holdings),
    rates: rateStore(),
    bookings: bookingStore(holdings),
    ping: async () => {},
    close: async () => {},
  };
}
