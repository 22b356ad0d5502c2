import { createLock } from '@/services/lock';

import type { Needs } from '../types';

export function startLock(needs: Needs<'clock' | 'device' | 'local' | 'onClose' | 'space'>) {
  const { local, clock, device, space } = needs;
  const lock = createLock({
    local,
    clock,
    crypto: device.crypto,
    secrets: device.secrets,
    secretName: `${space.name}.pin`,
  });
  needs.onClose(lock.dispose);
  return lock;
}
