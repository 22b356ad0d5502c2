import { mediaKeysOf } from '@/types/records';

import type { MediaStore } from '../../server/store/types';
import { dataOf, type AccountsById } from './accountData';

export const mediaStore = (accountsById: AccountsById): MediaStore => ({
  async add(accountId, key, file, quota) {
    const { media } = dataOf(accountsById, accountId);
    const used = [...media.values()].reduce((sum, held) => sum + held.file.bytes.length, 0);
    if (!media.has(key) && used + file.bytes.length > quota) return false;
    media.set(key, { file, fromSupporter: media.get(key)?.fromSupporter });
    return true;
  },

  get: async (accountId, key) => accountsById.get(accountId)?.media.get(key)?.file,

  async keep(accountId, keys) {
    const { media } = dataOf(accountsById, accountId);
    for (const key of keys) delete media.get(key)?.unusedSince;
    return keys.filter((key) => media.has(key));
  },

  async markFromSupporter(accountId, key) {
    const held = dataOf(accountsById, accountId).media.get(key);
    if (held) held.fromSupporter = true;
  },

  async privateAmong(accountId, keys, seesNotes) {
    const { records, media } = dataOf(accountsById, accountId);
    const [hidden, shared] = [new Set<string>(), new Set<string>()];
    for (const { record } of records.values()) {
      const isShared = !record.deleted && (seesNotes || record.kind !== 'note');
      for (const key of mediaKeysOf(record)) (isShared ? shared : hidden).add(key);
    }
    const known = keys.filter((key) => media.has(key) || hidden.has(key));
    return new Set(known.filter((key) => !shared.has(key) && !media.get(key)?.fromSupporter));
  },

  async purgeUnused(unusedBefore, now) {
    for (const { records, media } of accountsById.values()) {
      const needed = new Set([...records.values()].flatMap(({ record }) => mediaKeysOf(record)));
      for (const [key, held] of media) {
        if (needed.has(key)) delete held.unusedSince;
        else if ((held.unusedSince ??= now) < unusedBefore) media.delete(key);
      }
    }
  },
});
