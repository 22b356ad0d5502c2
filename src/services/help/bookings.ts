import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { listBookings, putBooking } from '@/db/repos/training';
import type { Clock } from '@/lib/clock';
import { fieldProblems } from '@/lib/fieldProblems';
import type { Api, WithToken } from '@/services/api';
import { trainingRequestSchema } from '@/types/api';
import type { Booking } from '@/types/training';

import { dayOf } from './calendar';

interface Dependencies {
  api: Api;
  db: Database;
  clock: Clock;
  uuid(): string;
  /** Null when signed out. */
  accountEmail(): string | null;
  withToken: WithToken;
  reportStorageFailure(error: unknown): void;
}

export type BookingFields = Pick<Booking, 'preferredDate' | 'topic' | 'contact'>;

interface BookingsState {
  /** The request being written, or the one just sent. Null until `load`. */
  current: Booking | null;
  /** Newest first. */
  sent: readonly Booking[];
  sending: boolean;
}

/** Requests for training. There is at most one that is not sent, and it is kept as it is written. */
export function createBookings({ api, db, clock, uuid, accountEmail, withToken, ...deps }: Dependencies) {
  const store = createStore<BookingsState>(() => ({ current: null, sent: [], sending: false }));

  function blank(): Booking {
    const contact = store.getState().sent[0]?.contact ?? '';
    return { id: uuid(), preferredDate: null, topic: '', contact, status: 'draft' };
  }

  const keep = (booking: Booking) =>
    db.write((sql) => putBooking(sql, booking)).catch(deps.reportStorageFailure);

  /** The request that the server would get, or else the schema's word for what is wrong with each field. */
  function check({ preferredDate, topic, contact }: BookingFields) {
    const { data: request, error } = trainingRequestSchema.safeParse({
      // A draft may have waited until its day has passed.
      preferredDate: preferredDate !== null && preferredDate >= dayOf(clock.now()) ? preferredDate : null,
      topic,
      contact: accountEmail() === null ? contact : undefined,
    });
    return { request, problems: fieldProblems<BookingFields>(error) };
  }

  async function load() {
    const stored = await listBookings(db).catch((error: unknown) => void deps.reportStorageFailure(error));
    if (store.getState().current) return;
    store.setState({ sent: stored?.filter(({ status }) => status === 'sent') ?? [] });
    store.setState({ current: stored?.find(({ status }) => status !== 'sent') ?? blank() });
  }

  /** The request, unless it is sent or on its way. */
  function open() {
    const { current, sending } = store.getState();
    return sending || current?.status === 'sent' ? null : current;
  }

  async function change(fields: Partial<BookingFields>) {
    const booking = open();
    if (!booking) return;
    const current = { ...booking, ...fields };
    store.setState({ current });
    await keep(current);
  }

  /** Does nothing while `check` finds a problem. Rejects as the API does. */
  async function send() {
    const booking = open();
    const request = booking && check(booking).request;
    if (!booking || !request) return;
    const contact = request.contact ?? accountEmail() ?? '';
    let current: Booking = { ...booking, status: 'failed' };
    store.setState({ sending: true });
    // Should the app close before the answer comes, the request comes back as one to send again.
    await keep(current);
    try {
      await (request.contact
        ? api.bookTraining(null, request)
        : withToken((token) => api.bookTraining(token, request)));
      current = { ...booking, ...request, contact, status: 'sent' };
      await keep(current);
    } finally {
      store.setState(({ sent }) => ({
        current,
        sending: false,
        sent: current.status === 'sent' ? [current, ...sent] : sent,
      }));
    }
  }

  function startAnother() {
    if (store.getState().current?.status === 'sent') store.setState({ current: blank() });
  }

  return { store, load, check, change, send, startAnother };
}
