import type { PickedFile } from '@/device/files/types';
import {
  openPackage,
  openPreview,
  refusalOf,
  type Destination,
  type OpenedImport,
  type Refusal,
  type Report,
} from '@/services/import';
import { loadedTables } from '@/services/library';

import { readBackup } from './dataFiles';
import { restoreBackup, type RestoreJob } from './restoreBackup';
import type { Personal, RestoreReport } from './types';

/** An import that waits for its user. It holds the picked files until `add` ends, or until `release`. */
export interface PendingImport extends Omit<OpenedImport, 'add'> {
  add(...choices: Parameters<OpenedImport['add']>): Promise<ImportOutcome>;
  release(): void;
}

export type ImportOutcome =
  | { kind: 'preview'; pending: PendingImport }
  | { kind: 'imported'; report: Report }
  | { kind: 'restored'; report: RestoreReport }
  | { kind: 'refused'; refusal: Refusal };

/**
 * Restores a backup, and previews anything else, whichever the user set out to do.
 * Rejects if the job is cancelled or storage fails.
 */
export function importOrRestore(
  files: readonly PickedFile[],
  destination: Destination & { personal?: Personal },
  job: RestoreJob & { sharedName?: string },
): Promise<ImportOutcome> {
  const release = () => files.forEach((file) => file.release());

  async function outcomeOf(work: () => Promise<ImportOutcome>): Promise<ImportOutcome> {
    try {
      const outcome = await work();
      if (outcome.kind !== 'preview') release();
      return outcome;
    } catch (error) {
      release();
      const refusal = refusalOf(error);
      if (!refusal) throw error;
      return { kind: 'refused', refusal };
    }
  }

  return outcomeOf(async () => {
    await loadedTables(destination.library);
    const source = await openPackage(files, job);
    const backup = await readBackup(source);
    if (backup) return { kind: 'restored', report: await restoreBackup(backup, source, destination, job) };

    const preview = await openPreview(source, destination);
    const add: PendingImport['add'] = (...choices) =>
      outcomeOf(async () => ({ kind: 'imported', report: await preview.add(...choices) }));
    return { kind: 'preview', pending: { ...preview, add, release } };
  });
}
