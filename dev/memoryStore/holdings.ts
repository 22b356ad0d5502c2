import type { SyncedRecord } from '@/types/records';

import { refusal } from '../../server/refusal';
import type { Account, Change, MediaFile } from '../../server/store/types';

/** All that one account owns. */
export interface Holding {
  account: Account;
  tokens: Set<string>;
  /** In the order of their stamps. */
  records: Map<string, Change & { record: SyncedRecord }>;
  /** By the save's id and the part's number. */
  setAside: Map<string, { json: string; receivedAt: number }>;
  media: Map<string, { file: MediaFile; unusedSince?: number }>;
}

/** By account id. */
export type Holdings = Map<string, Holding>;

export function holdingOf(holdings: Holdings, accountId: string) {
  const holding = holdings.get(accountId);
  if (!holding) throw refusal('signedOut');
  return holding;
}
