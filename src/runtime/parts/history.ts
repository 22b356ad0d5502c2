import { createHistory } from '@/services/history';

import type { Needs } from '../types';

export function startHistory(
  needs: Needs<'clock' | 'db' | 'device' | 'library' | 'onRetry' | 'prediction' | 'reportStorageFailure'>,
) {
  return createHistory({ ...needs, uuid: needs.device.crypto.uuid });
}
