import { lightFormat } from 'date-fns/lightFormat';

import type { Clock } from '@/lib/clock';
import type { Job } from '@/services/import';
import { everyRecord, type Library } from '@/services/library';
import { loadedTables } from '@/services/library';
import { BACKUP_DATA, BACKUP_VERSION, type Backup } from '@/types/backup';
import { mediaKeysOf, switchKeysSchema } from '@/types/records';

import { packMedia } from './packMedia';
import type { Origin, Personal, Written } from './types';

interface Everything extends Origin {
  library: Library;
  personal?: Personal;
  clock: Clock;
}

/** Every record, its media, the history and the learned words. Secrets are out of its reach. */
export async function writeBackup(
  { library, media, personal, device, clock }: Everything,
  job: Job,
): Promise<Written> {
  const tables = await loadedTables(library);
  const backup: Backup = {
    format: 'sayleaf-backup',
    version: BACKUP_VERSION,
    createdAt: new Date(clock.now()).toISOString(),
    records: everyRecord(tables).filter(({ deleted }) => !deleted),
    ...(personal
      ? await personal.collect()
      : { fromWebPlatform: true, history: [], learned: [], switchKeys: switchKeysSchema.parse({}) }),
  };
  const stems = new Map(backup.records.flatMap(mediaKeysOf).map((key) => [key, `media/${key}`]));

  let missingMedia = 0;
  const name = `Sayleaf backup ${lightFormat(clock.now(), 'yyyy-MM-dd HH.mm')}.zip`;
  const file = await device.files.writeZip(name, async (add) => {
    await add(BACKUP_DATA, new TextEncoder().encode(JSON.stringify(backup)));
    missingMedia = stems.size - (await packMedia(stems, media, add, job)).size;
  });
  return { file, missingMedia };
}
