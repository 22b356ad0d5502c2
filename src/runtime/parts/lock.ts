import { createLock } from '@/services/lock';

import type { WithAccess } from './access';

export function withLock(base: WithAccess) {
  const { local, clock, device, space } = base;
  const lock = createLock({
    local,
    clock,
    crypto: device.crypto,
    secrets: device.secrets,
    secretName: `${space.name}.pin`,
  });
  base.onClose(lock.dispose);
  return { ...base, lock };
}

export type WithLock = ReturnType<typeof withLock>;
