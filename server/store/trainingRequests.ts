import { refusal } from '../refusal';
import { lockAccount } from './accounts';
import { inTransaction, type Database } from './database';
import { trainingRequests } from './schema';
import type { TrainingRequestStore } from './types';

export const trainingRequestStore = (db: Database): TrainingRequestStore => ({
  add: (trainingRequest) =>
    inTransaction(db, async (tx) => {
      if (trainingRequest.accountId && !(await lockAccount(tx, trainingRequest.accountId)))
        throw refusal('signedOut');
      const { receivedAt, ...latest } = trainingRequest;
      await tx
        .insert(trainingRequests)
        .values({ ...latest, receivedAt })
        .onConflictDoUpdate({ target: trainingRequests.id, set: latest });
    }),

  list: () => db.select().from(trainingRequests).orderBy(trainingRequests.receivedAt),
});
