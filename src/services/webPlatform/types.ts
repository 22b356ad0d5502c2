import type { QueryClient } from '@tanstack/react-query';

import type { Crypto } from '@/device/system/types';
import type { Clock } from '@/lib/clock';
import type { Api, CallOptions } from '@/services/api';

/** Makes a call as the signed-in account. */
export type Ask = <Reply>(call: (token: string, options: CallOptions) => Promise<Reply>) => Promise<Reply>;

/** One account on the server, as the web platform reaches it. */
export interface Connection {
  api: Api;
  clock: Clock;
  crypto: Crypto;
  queries: QueryClient;
  ask: Ask;
  /** For a write, which must be safe to repeat: it is tried again if no answer comes. */
  write: Ask;
}
