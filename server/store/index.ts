import { sql } from 'drizzle-orm';

import type { Log } from '../log';
import { accountStore } from './accounts';
import { openDatabase } from './database';
import { mediaStore } from './media';
import { rateStore } from './rates';
import { recordStore } from './records';
import { supporterStore } from './supporters';
import { trainingRequestStore } from './trainingRequests';
import type { Store } from './types';

/** The store on the PostgreSQL at `url`, migrated. */
export async function openStore(url: string, log: Log): Promise<Store> {
  const db = await openDatabase(url, log);
  return {
    accounts: accountStore(db),
    supporters: supporterStore(db),
    records: recordStore(db),
    media: mediaStore(db),
    rates: rateStore(db),
    trainingRequests: trainingRequestStore(db),
    ping: async () => void (await db.execute(sql`select 1`)),
    close: () => db.$client.end(),
  };
}
