import type { WithSpeech } from './speech';

export function withPrediction(base: WithSpeech) {
  return { ...base };
}

export type WithPrediction = Awaited<ReturnType<typeof withPrediction>>;
