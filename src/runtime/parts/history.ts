import type { WithPrediction } from './prediction';

export function withHistory(base: WithPrediction) {
  return { ...base };
}

export type WithHistory = Awaited<ReturnType<typeof withHistory>>;
