import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { TrainingRequest, TrainingRequestStore, RateStore, Store } from '../../server/store/types';
import type { AccountsById } from './accountData';
import { accountStore } from './accounts';
import { mediaStore } from './media';
import { recordStore } from './records';
import { supporterStore } from './supporters';

function rateStore(): RateStore {
  const counters: Record<string, RateLimiterMemory> = {};
  return {
    counter: (limit) => (counters[JSON.stringify(limit)] ??= new RateLimiterMemory(limit)),
    // Each count removes itself.
    purge: async () => {},
  };
}

function trainingRequestStore(accountsById: AccountsById): TrainingRequestStore {
  const trainingRequests = new Map<string, TrainingRequest>();
  return {
    async add(trainingRequest) {
      const { receivedAt } = trainingRequests.get(trainingRequest.id) ?? trainingRequest;
      trainingRequests.set(trainingRequest.id, { ...trainingRequest, receivedAt });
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
    supporters: supporterStore(accountsById),
    records: recordStore(accountsById),
    media: mediaStore(accountsById),
    rates: rateStore(),
    trainingRequests: trainingRequestStore(accountsById),
    ping: async () => {},
    close: async () => {},
  };
}
