import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Invitation, Person, Rights, SavePart, Supporter } from '@/types/api';
import type { SyncedRecord } from '@/types/records';

// Times are UTC milliseconds. A change to an account that has just been deleted is refused as `signedOut`.

interface Secrets {
  passwordHash: string;
  recoveryHash: string;
}

export interface SyncPosition {
  /** No change has a later stamp, and every change to come will. */
  clock: number;
  /** The stamp of the newest purged tombstone. */
  floor: number;
  /** Changes when the server may have lost writes. */
  generation: string;
}

export interface Account extends Secrets {
  id: string;
  email: string;
  sync: SyncPosition;
}

export interface AccountStore {
  /** Undefined if the address is taken. */
  create(email: string, secrets: Secrets): Promise<Account | undefined>;
  byEmail(email: string): Promise<Account | undefined>;
  byToken(tokenHash: string): Promise<Account | undefined>;
  /** False if the password has changed since `account` was read, so no token outlives a revocation. */
  addToken(account: Account, tokenHash: string): Promise<boolean>;
  removeToken(tokenHash: string): Promise<void>;
  /** False if the secrets have changed since `account` was read. Refuses an address as `emailTaken`. */
  change(account: Account, fields: Secrets | { email: string }): Promise<boolean>;
  /** A `change` that also withdraws every invitation, and revokes every token but the one kept. */
  replaceSecrets(account: Account, secrets: Secrets, keptTokenHash?: string): Promise<boolean>;
  /** With all that it owns, and its access to other accounts. */
  remove(accountId: string): Promise<void>;
}

/** What is kept about one supporter of one account. */
export interface Support extends Rights {
  name: string;
  lastChangeAt: number | null;
}

export interface SupporterStore {
  /** False if the password has changed since `account` was read, so no invitation outlives that. */
  invite(account: Account, invitation: Invitation, codeHash: string): Promise<boolean>;
  /** Those that can still be accepted. */
  invitations(accountId: string, now: number): Promise<Invitation[]>;
  withdraw(accountId: string, invitationId: string): Promise<void>;
  /**
   * Uses the invitation up, and gives the account that it was to, as it does again for as long as the same
   * supporter has access. Refuses the account's own owner as `ownInvitation`.
   */
  accept(codeHash: string, supporterId: string, now: number): Promise<string | undefined>;
  of(accountId: string): Promise<Supporter[]>;
  people(supporterId: string): Promise<Person[]>;
  /** The account, if this supporter has access to it. */
  access(accountId: string, supporterId: string): Promise<(Account & Rights) | undefined>;
  /** False if they have no access. */
  change(accountId: string, supporterId: string, fields: Partial<Support>): Promise<boolean>;
  remove(accountId: string, supporterId: string): Promise<void>;
  purgeInvitations(now: number): Promise<void>;
}

export interface Change {
  json: string;
  changedAt: number;
}

/** Gives the records to store, at most one for each key. `heldBytes` is the size of all the account's records. */
export type Decide = (held: SyncedRecord[], heldBytes: number) => SyncedRecord[];

type Batch = SavePart & { records: SyncedRecord[] };

export interface RecordStore {
  /**
   * The position, and the oldest changes after the stamp chosen from it, in one snapshot. They may end
   * with the first that takes them past `MAX_SYNC_BYTES`.
   */
  read(
    accountId: string,
    after: (position: SyncPosition) => number,
    limit: number,
  ): Promise<{ position: SyncPosition; changes: Change[] }>;
  /** Those of the records under these keys that are deleted. */
  tombstones(accountId: string, keys: string[]): Promise<SyncedRecord[]>;
  /** The tombstones that name any of these files, as they are stored. */
  tombstonesNaming(accountId: string, mediaKeys: string[]): Promise<string[]>;
  /**
   * Shows `decide` the records held under `keys`, or refuses as `tooLarge` if they pass `MAX_SYNC_BYTES`.
   * An account's writers take turns, so stamps rise in the order that they become visible.
   */
  update(accountId: string, keys: string[], now: number, decide: Decide): Promise<void>;
  /** Keeps a batch out of sight. False if those that are waiting have reached the quota. */
  setAside(accountId: string, batch: Batch, now: number, quota: number): Promise<boolean>;
  /**
   * An `update` for each earlier batch of the save and then for this one, all or none.
   * Refuses as `notFound` if one is missing.
   */
  updateWhole(
    accountId: string,
    last: Batch,
    now: number,
    decideOn: (sent: SyncedRecord[]) => Decide,
  ): Promise<void>;
  purgeSetAside(receivedBefore: number): Promise<void>;
  /** Whether the account's clock jumped over this stamp, and so never gave it out. */
  wasSkipped(accountId: string, stamp: number): Promise<boolean>;
  purgeClockGaps(endedBefore: number): Promise<void>;
  /** Of one account, or of all. */
  renewGeneration(accountId?: string): Promise<void>;
  /** Also raises each account's floor. */
  purgeTombstones(changedBefore: number): Promise<void>;
}

export interface MediaFile {
  type: string;
  bytes: Buffer;
}

export interface MediaStore {
  /** False if it would take the account over its quota. A file that is held already costs nothing. */
  add(accountId: string, key: string, file: MediaFile, quota: number): Promise<boolean>;
  get(accountId: string, key: string): Promise<MediaFile | undefined>;
  /** Those of the keys that are held. They count as in use again, since the caller will not upload them. */
  keep(accountId: string, keys: string[]): Promise<string[]>;
  markFromSupporter(accountId: string, key: string): Promise<void>;
  /**
   * Those of the keys that the account knows, that no supporter has just uploaded, and that no living
   * record needs. Notes count only for one who `seesNotes`.
   */
  privateAmong(accountId: string, keys: string[], seesNotes: boolean): Promise<Set<string>>;
  /** Notes which files no record needs as of `now`, and removes those unused since before the cut-off. */
  purgeUnused(unusedBefore: number, now: number): Promise<void>;
}

export interface RateStore {
  /** Allows `points` uses in `duration` seconds, across every process. */
  counter(limit: { keyPrefix: string; points: number; duration: number }): RateLimiterAbstract;
  purge(now: number): Promise<void>;
}

export interface TrainingRequest {
  id: string;
  accountId: string | null;
  contact: string;
  preferredDate: string;
  topic: string;
  receivedAt: number;
}

export interface TrainingRequestStore {
  /** Replaces a request with the same id, which keeps the time that it was received. */
  add(trainingRequest: TrainingRequest): Promise<void>;
  /** Oldest first. */
  list(): Promise<TrainingRequest[]>;
}

/** All the state that the server has. */
export interface Store {
  accounts: AccountStore;
  supporters: SupporterStore;
  records: RecordStore;
  media: MediaStore;
  rates: RateStore;
  trainingRequests: TrainingRequestStore;
  /** Rejects if the store cannot be reached. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
