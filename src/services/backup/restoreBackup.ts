import {
  baseName,
  stopIfCancelled,
  unpackMedia,
  withMediaSink,
  type Destination,
  type Job,
  type Package,
} from '@/services/import';
import type { RecordChange } from '@/services/library';
import type { Backup } from '@/types/backup';
import { mediaKeysOf } from '@/types/records';

import { isSetting, planRestore } from './planRestore';
import type { Personal, RestoreReport } from './types';

export interface RestoreJob extends Job {
  /** Asked only if settings here have been changed since the backup was made. */
  wantsOlderSettings(): Promise<boolean>;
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
    if (withSettings && !backup.fromWebPlatform) personal?.tryMethod(backup);
    // The records are in by now, and a history that is damaged or full does not undo that.
    const personalFailed = personal ? !(await personal.merge(backup)) : false;

    return {
      phrases: changes.filter(({ kind }) => kind === 'phrase').length,
      notes: changes.filter(({ kind }) => kind === 'note').length,
      settings: changes.some(isSetting),
      personalFailed,
      personal:
        personal !== undefined && !personalFailed && backup.history.length + backup.learned.length > 0,
      differences: merged.differences,
      missingMedia: [...needed].filter((key) => !stored.has(key)).length,
    };
  });
}
