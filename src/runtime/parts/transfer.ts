import type { Outcome, Personal } from '@/services/backup';
import { createLongJob } from '@/stores/longJob';

import type { WithLock } from './lock';

/** After the Keyboard is up, and before anyone could have picked a file. */
const TIDY_AFTER_MS = 1000;

export function withTransfer(base: WithLock) {
  const { access, clock, device, history, prediction } = base;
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
  base.onClose(clock.after(TIDY_AFTER_MS, () => void device.files.tidy().catch(() => undefined)));
  const incoming = createLongJob<Outcome>();
  base.onClose(incoming.cancel);
  return { ...base, transfer: { personal, incoming } };
}

export type WithTransfer = ReturnType<typeof withTransfer>;
