import type { Database } from '@/db/database';
import type { StorageProblem } from '@/db/problems';
import type { Clock } from '@/lib/clock';
import type { Api, ApiFailure, WithToken } from '@/services/api';
import type { Library } from '@/services/library';
import type { LocalValue } from '@/services/localValues';
import type { SettledTime } from '@/services/localValues/settledTime';
import type { DeviceMediaStore } from '@/services/media';
import type { Progress } from '@/types/progress';
import type { Phrase } from '@/types/records';

/** What went wrong, on the way to the server or on the device. */
export type Failure = ApiFailure | StorageProblem;

/** How much is not yet the same here and on the server. */
interface Backlog {
  /** Edits that the server lacks. A use count is no edit. */
  unsent: number;
  /** Those of them that it would not take. */
  refused: number;
  /** Whether that was for want of room in the account. */
  recordsFull: boolean;
  /** Records that only a newer app can read. */
  unreadable: number;
  refusedFiles: number;
  /** Files that a record needs, and that are neither here nor on the server. */
  awaitedFiles: number;
  uploads: Progress | null;
  downloads: Progress | null;
}

export interface SyncState extends Backlog {
  /** Null when signed out. */
  userId: string | null;
  /** Whose data this is, even when signed out. */
  email: string | null;
  lastSyncAt: number | null;
  /** Edits made here that gave way to later ones, since the app was opened. */
  overruled: number;
  status: 'signedOut' | 'idle' | 'syncing' | 'error';
  lastError: Failure | null;
}

export interface SyncParts {
  api: Api;
  clock: Clock;
  settledTime: SettledTime;
  db: Database;
  library: Library;
  media: DeviceMediaStore;
  serverTimeOffset: LocalValue<number>;
  withToken: WithToken;
  /** In bytes. */
  freeSpace(): Promise<number>;
  /** A merge has put this version's recording under words that were written without knowing of it. */
  onReworded(recorded: Phrase): void;
}

/** What the engine works with for the length of one sign-in. */
export interface SyncContext extends SyncParts {
  /** Aborted when the sign-in ends. */
  signal: AbortSignal;
  report(backlog: Partial<Backlog>): void;
  /** The records have been exchanged, though files may still be on their way. */
  onExchanged(): void;
  onOverruled(edits: number): void;
}
