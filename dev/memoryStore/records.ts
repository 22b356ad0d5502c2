import { randomUUID } from 'node:crypto';

import { recordKey } from '@/lib/recordKey';

import { sizeOfAll } from '../../server/store/size';
import type { RecordStore } from '../../server/store/types';
import { holdingOf, type Holdings } from './holdings';

export const recordStore = (holdings: Holdings): RecordStore => ({
  async read(accountId, after, limit) {
    const { account, records } = holdingOf(holdings, accountId);
    const position = { ...account.sync };
    const start = after(position);
    return {
      position,
      changes: [...records.values()].filter(({ changedAt }) => changedAt > start).slice(0, limit),
    };
  },

  async update(accountId, keys, now, decide) {
    const { account, records } = holdingOf(holdings, accountId);
    const held = [...new Set(keys)].flatMap((key) => records.get(key)?.record ?? []);
    const changed = decide(held, sizeOfAll([...records.values()]));
    account.sync.clock = Math.max(account.sync.clock, now) + keys.length;
    changed.forEach((record, index) => {
      const changedAt = account.sync.clock - changed.length + 1 + index;
      records.delete(recordKey(record));
      records.set(recordKey(record), { record, json: JSON.stringify(record), changedAt });
    });
  },

  async renewGeneration(accountId) {
    for (const { account } of holdings.values()) {
      if (accountId === undefined || accountId === account.id) account.sync.generation = randomUUID();
    }
  },

  async purgeTombstones(changedBefore) {
    for (const { account, records } of holdings.values()) {
      for (const [key, { record, changedAt }] of records) {
        if (!record.deleted || changedAt >= changedBefore) continue;
        records.delete(key);
        account.sync.floor = Math.max(account.sync.floor, changedAt);
      }
    }
  },
});
