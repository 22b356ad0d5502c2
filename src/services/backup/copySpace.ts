import { listHistory } from '@/db/repos/history';
import { listNGrams } from '@/db/repos/ngrams';
import { listRecords } from '@/db/repos/records';
import type { Device } from '@/device/types';
import type { History } from '@/services/history';
import { loadedTables, type Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { Prediction } from '@/services/prediction';
import { openSpaceFile } from '@/services/rescue';
import { mediaKeysOf } from '@/types/records';

import { planRestore } from './planRestore';

interface Destination {
  device: Device;
  history: History;
  library: Library;
  media: MediaStore;
  prediction: Prediction;
}

/** Adds all but the settings of another space on this device, as a backup of it would. That space keeps its copy. */
export async function copySpace(space: string, { device, history, library, media, prediction }: Destination) {
  const from = await openSpaceFile(device, space);
  const [records, said, learned] = await Promise.all([
    listRecords(from, ['category', 'phrase', 'note', 'substitution']),
    listHistory(from),
    listNGrams(from),
  ]).finally(from.close);

  const folder = device.media.folder(space);
  for (const key of new Set(records.filter(({ deleted }) => !deleted).flatMap(mediaKeysOf))) {
    const file = await folder.read(key);
    if (file) await media.add(file);
  }
  await library.save(planRestore(records, await loadedTables(library)).changes);
  await history.merge(said.reverse());
  await prediction.mergeNGrams(learned);
}
