import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from './database';
import { rateLimits } from './schema';
import type { RateStore } from './types';

export const rateStore = (db: Database): RateStore => ({
  counter: (limit) =>
    new RateLimiterPostgres({
      ...limit,
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    }),

  async purge(now) {
    await db.delete(rateLimits).where(lte(rateLimits.expire, now));
  },
});
