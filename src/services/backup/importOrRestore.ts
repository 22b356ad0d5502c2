import type { PickedFile } from '@/device/files/types';
import {
  importPackage,
  openPackage,
  refusalOf,
  type Destination,
  type Refusal,
  type Report,
} from '@/services/import';
import { loadedTables } from '@/services/library';

import { readBackup, restoreBackup, type RestoreJob } from './restoreBackup';
import type { Personal, RestoreReport } from './types';

export type ImportOutcome =
  | { kind: 'imported'; report: Report }
  | { kind: 'restored'; report: RestoreReport }
  | { kind: 'refused'; refusal: Refusal };

/**
 * Restores a backup, and imports anything else, whichever the user set out to do.
 * Rejects if the job is cancelled or storage fails.
 */
export async function importOrRestore(
  file: PickedFile,
  destination: Destination & { personal?: Personal },
  job: RestoreJob,
): Promise<ImportOutcome> {
  try {
    await loadedTables(destination.library);
    const source = await openPackage(file, job.signal);
    const backup = await readBackup(source);
    return backup
      ? { kind: 'restored', report: await restoreBackup(backup, source, destination, job) }
      : { kind: 'imported', report: await importPackage(source, destination, job) };
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    return { kind: 'refused', refusal };
  } finally {
    file.release();
  }
}
