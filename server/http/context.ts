import type { Clock } from '@/lib/clock';

import type { Store } from '../store/types';
import type { Limiter, RateLimits } from './rateLimits';

/** What every group of routes is built from. */
export interface Context extends Limiter {
  store: Store;
  clock: Clock;
  rateLimits: RateLimits;
}
