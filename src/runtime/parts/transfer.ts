import type { WithLock } from './lock';

export function withTransfer(base: WithLock) {
  return { ...base };
}

export type WithTransfer = Awaited<ReturnType<typeof withTransfer>>;
