import {
  baseName,
  isObject,
  parseEach,
  parseJson,
  refuse,
  stopIfCancelled,
  unpackMedia,
  withMediaSink,
  type Destination,
  type Job,
  type Package,
} from '@/services/import';
import type { RecordChange } from '@/services/library';
import { BACKUP_DATA, BACKUP_VERSION, backupSchema, type Backup } from '@/types/backup';
import { mediaKeysOf } from '@/types/records';

import { isSetting, planRestore } from './planRestore';
import type { Personal, RestoreReport } from './types';

export interface RestoreJob extends Job {
  /** Asked only if settings here have been changed since the backup was made. */
  wantsOlderSettings(): Promise<boolean>;
}

/** The data of a backup, checked in full. Null if the package is something else. */
export async function readBackup(source: Package): Promise<Backup | null> {
  // Safari unzips downloads, and zipping the folder again puts everything one level down.
  const entry = source.entries.find(({ path }) => baseName(path) === BACKUP_DATA);
  if (!entry) return null;
  const [json] = await parseEach(source, [entry], parseJson);
  if (isObject(json) && Number(json.version) > BACKUP_VERSION) refuse('newer_backup');
  return backupSchema.safeParse(json).data ?? refuse('damaged');
}

export function restoreBackup(
  backup: Backup,
  source: Package,
  destination: Destination & { personal?: Personal },
  job: RestoreJob,
): Promise<RestoreReport> {
  const { library, personal } = destination;
  const needed = new Set(backup.records.flatMap(mediaKeysOf));
  const files = new Set(source.entries.filter(({ path }) => needed.has(baseName(path).split('.')[0])));

  return withMediaSink(destination, job, async (sink) => {
    const merge = () => planRestore(backup.records, library.store.getState());
    // Asked first, so that nobody has to watch a long restore for a question at its end.
    const withSettings = merge().olderSettings.length === 0 || (await job.wantsOlderSettings());

    const { audio, images } = await unpackMedia(source, { audio: files, images: files }, sink);
    const stored = new Set([...audio.values(), ...images.values()]);
    stopIfCancelled(job.signal);

    const merged = merge();
    const replacing = withSettings ? merged.olderSettings : [];
    const isWanted = (change: RecordChange) =>
      !isSetting(change) || (withSettings && !replacing.some(({ id }) => id === change.id));
    const changes = [...merged.changes.filter(isWanted), ...replacing];
    await library.save(changes);
    if (withSettings && !backup.fromWebPlatform) personal?.trySwitchKeys(backup.switchKeys);
    await personal?.merge(backup);

    return {
      phrases: changes.filter(({ kind }) => kind === 'phrase').length,
      notes: changes.filter(({ kind }) => kind === 'note').length,
      settings: changes.some(isSetting),
      personal: personal !== undefined && backup.history.length + backup.learned.length > 0,
      differences: merged.differences,
      missingMedia: [...needed].filter((key) => !stored.has(key)).length,
    };
  });
}
