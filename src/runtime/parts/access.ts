import type { WithPhrases } from './phrases';

export function withAccess(base: WithPhrases) {
  return { ...base };
}

export type WithAccess = Awaited<ReturnType<typeof withAccess>>;
