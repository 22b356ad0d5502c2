import { createStore } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { listTrainingRequests, putTrainingRequest } from '@/db/repos/training';
import type { Clock } from '@/lib/clock';
import { fieldProblems } from '@/lib/fieldProblems';
import type { Api, WithToken } from '@/services/api';
import { trainingRequestSchema } from '@/types/api';
import type { TrainingRequest } from '@/types/training';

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

export type TrainingRequestFields = Pick<TrainingRequest, 'preferredDate' | 'topic' | 'contact'>;

interface TrainingRequestsState {
  /** The request being written, or the one just sent. Null until `load`. */
  current: TrainingRequest | null;
  /** Newest first. */
  sent: readonly TrainingRequest[];
  sending: boolean;
}

/** Requests for training. There is at most one that is not sent, and it is kept as it is written. */
export function createTrainingRequests({
  api,
  db,
  clock,
  uuid,
  accountEmail,
  withToken,
  ...deps
}: Dependencies) {
  const store = createStore<TrainingRequestsState>(() => ({ current: null, sent: [], sending: false }));

  function blank(): TrainingRequest {
    const contact = store.getState().sent[0]?.contact ?? '';
    return { id: uuid(), preferredDate: null, topic: '', contact, status: 'draft' };
  }

  const keep = (trainingRequest: TrainingRequest) =>
    db.write((sql) => putTrainingRequest(sql, trainingRequest)).catch(deps.reportStorageFailure);

  /** The request that the server would get, or else the schema's word for what is wrong with each field. */
  function check({ preferredDate, topic, contact }: TrainingRequestFields) {
    const { data: request, error } = trainingRequestSchema.safeParse({
      // A draft may have waited until its day has passed.
      preferredDate: preferredDate !== null && preferredDate >= dayOf(clock.now()) ? preferredDate : null,
      topic,
      contact: accountEmail() === null ? contact : undefined,
    });
    return { request, problems: fieldProblems<TrainingRequestFields>(error) };
  }

  async function load() {
    const stored = await listTrainingRequests(db).catch(
      (error: unknown) => void deps.reportStorageFailure(error),
    );
    if (store.getState().current) return;
    store.setState({ sent: stored?.filter(({ status }) => status === 'sent') ?? [] });
    store.setState({ current: stored?.find(({ status }) => status !== 'sent') ?? blank() });
  }

  /** The request, unless it is sent or on its way. */
  function open() {
    const { current, sending } = store.getState();
    return sending || current?.status === 'sent' ? null : current;
  }

  async function change(fields: Partial<TrainingRequestFields>) {
    const trainingRequest = open();
    if (!trainingRequest) return;
    const current = { ...trainingRequest, ...fields };
    store.setState({ current });
    await keep(current);
  }

  /** Does nothing while `check` finds a problem. Rejects as the API does. */
  async function send() {
    const trainingRequest = open();
    const request = trainingRequest && check(trainingRequest).request;
    if (!trainingRequest || !request) return;
    const contact = request.contact ?? accountEmail() ?? '';
    let current: TrainingRequest = { ...trainingRequest, status: 'failed' };
    store.setState({ sending: true });
    // Should the app close before the answer comes, the request comes back as one to send again.
    await keep(current);
    try {
      const body = { ...request, id: trainingRequest.id };
      await (request.contact
        ? api.bookTraining(null, body)
        : withToken((token) => api.bookTraining(token, body)));
      current = { ...trainingRequest, ...body, contact, status: 'sent' };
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
