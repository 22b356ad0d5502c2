import type { ImportOutcome, Personal } from '@/services/backup';
import { createLongJob } from '@/stores/longJob';

import type { Needs } from '../types';

export function startBackup(needs: Needs<'access' | 'history' | 'onClose' | 'prediction'>) {
  const { access, history, prediction } = needs;
  const personal: Personal = {
    collect: async () => ({
      history: await history.exportAll(),
      learned: await prediction.exportNGrams(),
      switchKeys: access.method.getState().keys,
    }),
    async merge(data) {
      await history.merge(data.history);
      await prediction.mergeNGrams(data.learned);
    },
    trySwitchKeys: access.trySwitchKeys,
  };
  const incoming = createLongJob<ImportOutcome>();
  needs.onClose(incoming.cancel);
  return { personal, incoming };
}
