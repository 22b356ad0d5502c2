import { lte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { rateWindows } from './schema';
import type { RateStore } from './types';

export const rateStore = (db: Database): RateStore => ({
  async count(key, now, windowMs) {
    const ended = lte(rateWindows.resetsAt, now);
    const [window] = await db
      .insert(rateWindows)
      .values({ key, count: 1, resetsAt: now + windowMs })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          count: sql`case when ${ended} then 1 else ${rateWindows.count} + 1 end`,
          resetsAt: sql`case when ${ended} then excluded.resets_at else ${rateWindows.resetsAt} end`,
        },
      })
      .returning({ count: rateWindows.count, resetsAt: rateWindows.resetsAt });
    return window;
  },

  async purge(now) {
    await db.delete(rateWindows).where(lte(rateWindows.resetsAt, now));
  },
});
