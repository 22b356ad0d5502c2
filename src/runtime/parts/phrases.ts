import type { WithTalk } from './talk';

export function withPhrases(base: WithTalk) {
  return { ...base };
}

export type WithPhrases = Awaited<ReturnType<typeof withPhrases>>;
