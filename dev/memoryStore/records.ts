import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BYTES } from '@/types/api';
import { mediaKeysOf, recordKey, type SyncedRecord } from '@/types/records';

import { refusal } from '../../server/refusal';
import { sizeOfAll } from '../../server/store/size';
import type { Decide, RecordStore } from '../../server/store/types';
import { dataOf, type AccountData, type AccountsById } from './accountData';

function update(
  { account, records, media, clockGaps }: Pick<AccountData, 'account' | 'records' | 'media' | 'clockGaps'>,
  keys: string[],
  now: number,
  decide: Decide,
) {
  const held = [...new Set(keys)].flatMap((key) => records.get(key) ?? []);
  if (sizeOfAll(held) > MAX_SYNC_BYTES) throw refusal('tooLarge');
  const changed = decide(
    held.map(({ record }) => record),
    sizeOfAll([...records.values()]),
  );
  if (account.sync.clock < now) clockGaps.push({ startsAt: account.sync.clock, endsAt: now });
  account.sync.clock = Math.max(account.sync.clock, now) + keys.length;
  changed.forEach((record, index) => {
    const changedAt = account.sync.clock - changed.length + 1 + index;
    records.delete(recordKey(record));
    records.set(recordKey(record), { record, json: JSON.stringify(record), changedAt });
  });
  for (const key of changed.flatMap(mediaKeysOf)) delete media.get(key)?.fromSupporter;
}

export const recordStore = (accountsById: AccountsById): RecordStore => ({
  async read(accountId, after, limit) {
    const { account, records } = dataOf(accountsById, accountId);
    const position = { ...account.sync };
    const start = after(position);
    return {
      position,
      changes: [...records.values()].filter(({ changedAt }) => changedAt > start).slice(0, limit),
    };
  },

  async tombstones(accountId, keys) {
    const { records } = dataOf(accountsById, accountId);
    return keys.flatMap((key) => records.get(key)?.record ?? []).filter(({ deleted }) => deleted);
  },

  tombstonesNaming: async (accountId, mediaKeys) =>
    [...dataOf(accountsById, accountId).records.values()]
      .filter(({ record }) => record.deleted && mediaKeysOf(record).some((key) => mediaKeys.includes(key)))
      .map(({ json }) => json),

  update: async (accountId, ...change) => update(dataOf(accountsById, accountId), ...change),

  async setAside(accountId, { id, part, records }, receivedAt, quota) {
    const { setAside } = dataOf(accountsById, accountId);
    if (sizeOfAll([...setAside.values()]) >= quota) return false;
    setAside.set(`${id}/${part}`, { json: JSON.stringify(records), receivedAt });
    return true;
  },

  async updateWhole(accountId, last, now, decideOn) {
    const data = dataOf(accountsById, accountId);
    const draft = {
      account: structuredClone(data.account),
      records: new Map(data.records),
      media: new Map([...data.media].map(([key, held]) => [key, { ...held }])),
      clockGaps: [...data.clockGaps],
    };
    for (let part = 0; part <= last.part; part++) {
      const found = data.setAside.get(`${last.id}/${part}`);
      const sent: SyncedRecord[] | undefined =
        part === last.part ? last.records : found && JSON.parse(found.json);
      if (!sent) throw refusal('notFound');
      update(draft, sent.map(recordKey), now, decideOn(sent));
    }
    Object.assign(data, draft);
  },

  async purgeSetAside(receivedBefore) {
    for (const { setAside } of accountsById.values()) {
      for (const [key, { receivedAt }] of setAside) if (receivedAt < receivedBefore) setAside.delete(key);
    }
  },

  wasSkipped: async (accountId, stamp) =>
    dataOf(accountsById, accountId).clockGaps.some(
      ({ startsAt, endsAt }) => startsAt < stamp && stamp <= endsAt,
    ),

  async purgeClockGaps(endedBefore) {
    for (const data of accountsById.values())
      data.clockGaps = data.clockGaps.filter(({ endsAt }) => endsAt >= endedBefore);
  },

  async renewGeneration(accountId) {
    for (const { account } of accountsById.values()) {
      if (accountId === undefined || accountId === account.id) account.sync.generation = randomUUID();
    }
  },

  async purgeTombstones(changedBefore) {
    for (const { account, records } of accountsById.values()) {
      for (const [key, { record, changedAt }] of records) {
        if (!record.deleted || changedAt >= changedBefore) continue;
        records.delete(key);
        account.sync.floor = Math.max(account.sync.floor, changedAt);
      }
    }
  },
});
