import type { TrainingRequest, TrainingRequestStore, RateStore, Store } from '../../server/store/types';
import type { AccountsById } from './accountData';
import { accountStore } from './accounts';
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

function trainingRequestStore(accountsById: AccountsById): TrainingRequestStore {
  const trainingRequests = new Map<string, TrainingRequest>();
  return {
    async add(trainingRequest) {
      if (!trainingRequests.has(trainingRequest.id))
        trainingRequests.set(trainingRequest.id, trainingRequest);
    },
    list: async () =>
      [...trainingRequests.values()].filter(
        ({ accountId }) => accountId === null || accountsById.has(accountId),
      ),
  };
}

/** Stands in for PostgreSQL, and forgets everything when the process ends. */
export function createMemoryStore(): Store {
  const accountsById: AccountsById = new Map();
  return {
    accounts: accountStore(accountsById),
    records: recordStore(accountsById),
    media: mediaStore(accountsById),
    rates: rateStore(),
    trainingRequests: trainingRequestStore(accountsById),
    ping: async () => {},
    close: async () => {},
  };
}
