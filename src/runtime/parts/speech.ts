import type { WithMedia } from './media';

export function withSpeech(base: WithMedia) {
  return { ...base };
}

export type WithSpeech = Awaited<ReturnType<typeof withSpeech>>;
