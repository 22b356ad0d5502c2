import type { Clock } from '@/lib/clock';

import type { Store } from '../store/types';
import type { Limiter } from './rateLimits';

/** What every group of routes is built from. */
export interface Context {
  store: Store;
  clock: Clock;
  limit: Limiter;
}
