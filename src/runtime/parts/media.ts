import type { WithLanguages } from './languages';

export function withMedia(base: WithLanguages) {
  return { ...base };
}

export type WithMedia = Awaited<ReturnType<typeof withMedia>>;
