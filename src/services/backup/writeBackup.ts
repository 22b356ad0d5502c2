import { lightFormat } from 'date-fns/lightFormat';

import type { Clock } from '@/lib/clock';
import type { Job } from '@/services/import';
import { everyRecord, type Library } from '@/services/library';
import { loadedTables } from '@/services/library';
import { mediaKeysOf, switchKeysSchema } from '@/types/records';

import { writeData } from './dataFiles';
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
  let incomplete = false;
  const backup = {
    format: 'sayleaf-backup' as const,
    createdAt: new Date(clock.now()).toISOString(),
    records: everyRecord(tables).filter(({ deleted }) => !deleted),
    ...(personal
      ? await personal.collect(() => (incomplete = true))
      : { fromWebPlatform: true, history: [], learned: [], switchKeys: switchKeysSchema.parse({}) }),
  };
  const stems = new Map(backup.records.flatMap(mediaKeysOf).map((key) => [key, `media/${key}`]));

  let missingMedia = 0;
  const name = `Sayleaf backup ${lightFormat(clock.now(), 'yyyy-MM-dd HH.mm')}.zip`;
  const file = await device.files.writeZip(name, async (add) => {
    if (!(await writeData(backup, add))) incomplete = true;
    missingMedia = stems.size - (await packMedia(stems, media, add, job)).size;
  });
  return { file, missingMedia, incomplete };
}
