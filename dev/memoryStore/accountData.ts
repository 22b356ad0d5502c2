import type { Invitation } from '@/types/api';
import type { SyncedRecord } from '@/types/records';

import { refusal } from '../../server/refusal';
import type { Account, Change, MediaFile, Support } from '../../server/store/types';

/** All that one account owns. */
export interface AccountData {
  account: Account;
  tokens: Set<string>;
  /** In the order of their stamps. */
  records: Map<string, Change & { record: SyncedRecord }>;
  /** By the save's id and the part's number. */
  setAside: Map<string, { json: string; receivedAt: number }>;
  media: Map<string, { file: MediaFile; unusedSince?: number; fromSupporter?: boolean }>;
  clockGaps: { startsAt: number; endsAt: number }[];
  /** By the hash of the code. */
  invitations: Map<string, Invitation>;
  /** By the supporter's account id. */
  supporters: Map<string, Support & { codeHash: string }>;
}

/** By account id. */
export type AccountsById = Map<string, AccountData>;

export function dataOf(accountsById: AccountsById, accountId: string) {
  const data = accountsById.get(accountId);
  if (!data) throw refusal('signedOut');
  return data;
}
