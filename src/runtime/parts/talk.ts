import type { WithHistory } from './history';

export function withTalk(base: WithHistory) {
  return { ...base };
}

export type WithTalk = Awaited<ReturnType<typeof withTalk>>;
