import { mediaKeysOf } from '@/types/records';

import type { MediaStore } from '../../server/store/types';
import { holdingOf, type Holdings } from './holdings';

export const mediaStore = (holdings: Holdings): MediaStore => ({
  async add(accountId, key, file, quota) {
    const { media } = holdingOf(holdings, accountId);
    const used = [...media.values()].reduce((sum, held) => sum + held.file.bytes.length, 0);
    if (!media.has(key) && used + file.bytes.length > quota) return false;
    media.set(key, { file });
    return true;
  },

  get: async (accountId, key) => holdings.get(accountId)?.media.get(key)?.file,

  async keep(accountId, keys) {
    const { media } = holdingOf(holdings, accountId);
    for (const key of keys) delete media.get(key)?.unusedSince;
    return keys.filter((key) => media.has(key));
  },

  async purgeUnused(unusedBefore, now) {
    for (const { records, media } of holdings.values()) {
      const needed = new Set([...records.values()].flatMap(({ record }) => mediaKeysOf(record)));
      for (const [key, held] of media) {
        if (needed.has(key)) delete held.unusedSince;
        else if ((held.unusedSince ??= now) < unusedBefore) media.delete(key);
      }
    }
  },
});
