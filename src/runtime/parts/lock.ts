import type { WithAccess } from './access';

export function withLock(base: WithAccess) {
  return { ...base };
}

export type WithLock = Awaited<ReturnType<typeof withLock>>;
