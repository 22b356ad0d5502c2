import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import type { StorageProblem } from '@/db/problems';
import type { Cancel } from '@/lib/clock';
import type { createAssistant } from '@/services/assistant';
import type { Sitting } from '@/services/banking';
import type { Drawing } from '@/services/drawing';
import type { History } from '@/services/history';
import type { Library } from '@/services/library';
import type { LocalValue, LocalValues } from '@/services/localValues';
import type { SettledTime } from '@/services/localValues/settledTime';
import type { DeviceMediaStore, MediaStore } from '@/services/media';
import type { BoardTables, KeptDrafts, Section } from '@/services/phrases';
import type { Prediction } from '@/services/prediction';
import type { Presenting } from '@/services/present';
import type { DamageStore } from '@/services/rescue';
import type { Speech } from '@/services/speech';
import type { createKeyboardType, Talk } from '@/services/talk';

import type { startAccess } from './parts/access';
import type { startAccount } from './parts/account';
import type { startBackup } from './parts/backup';
import type { startHelp } from './parts/help';
import type { startLanguages } from './parts/languages';
import type { startLock } from './parts/lock';
import type { startPhrases } from './parts/phrases';
import type { startRescue } from './parts/rescue';
import type { startShortcuts } from './parts/shortcuts';
import type { Shell } from './shell';

/** One person's data on this device: a database and a media folder of that name. */
export interface Space {
  name: string;
  db: Database;
  /** False when the user is talking without storage. Nothing may then be judged unused. */
  durable: boolean;
  /** Closes this runtime and opens another space in its place, from now on. */
  switchTo(name: string): Promise<void>;
}

/** A space that is open. */
export interface Storage {
  db: Database;
  space: Omit<Space, 'db'>;
  local: LocalValues;
  library: Library;
  serverTimeOffset: LocalValue<number>;
  settledTime: SettledTime;
  /** The file has bad pages, and needs `boot.repair`. */
  fileDamaged: StoreApi<boolean>;
  damage: DamageStore;
  storageProblem: StoreApi<StorageProblem | null>;
  /** For a write that no form is waiting for. The user is told, and can go on talking. */
  reportStorageFailure(error: unknown): void;
  /** Called a while after a failure, and on closing, to write again what is still unsaved. */
  onRetry(retry: () => void): Cancel;
  onClose(cleanUp: Cancel): void;
  close(): Promise<void>;
}

/** What the editors and settings forms work on, so that the web platform can reuse them. */
export interface Workspace {
  library: Library;
  media: MediaStore;
  boardOf(tables: BoardTables): Section[];
}

/** A communicator's services and stores. */
export interface Runtime extends Shell, Storage, Workspace {
  onboarded: LocalValue<boolean>;
  languages: ReturnType<typeof startLanguages>;
  keyboardType: ReturnType<typeof createKeyboardType>;
  keptDrafts: KeptDrafts;
  media: DeviceMediaStore;
  speech: Speech;
  prediction: Prediction;
  history: History;
  talk: Talk;
  access: ReturnType<typeof startAccess>;
  phrases: ReturnType<typeof startPhrases>;
  account: ReturnType<typeof startAccount>;
  /** A browser may clear the data, and no account holds a copy. */
  storageAtRisk: StoreApi<boolean>;
  lock: ReturnType<typeof startLock>;
  backup: ReturnType<typeof startBackup>;
  rescue: ReturnType<typeof startRescue>;
  shortcuts: ReturnType<typeof startShortcuts>;
  assistant: ReturnType<typeof createAssistant>;
  /** The drawing in progress. Like the draft, it outlasts its screen and a restart. */
  drawing: LocalValue<Drawing>;
  presenting: Presenting;
  /** The lines that My voice is recording. */
  sitting: LocalValue<Sitting>;
  help: ReturnType<typeof startHelp>;
}

/** How a service names the members of the runtime that it is built from. */
export type Needs<Name extends keyof Runtime> = Pick<Runtime, Name>;
