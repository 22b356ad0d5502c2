import { createHistory } from '@/services/history';

import type { WithPrediction } from './prediction';

export function withHistory(base: WithPrediction) {
  return { ...base, history: createHistory({ ...base, uuid: base.device.crypto.uuid }) };
}

export type WithHistory = ReturnType<typeof withHistory>;
