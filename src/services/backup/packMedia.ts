import type { AddToZip } from '@/device/files/types';
import { MEDIA_EXTENSIONS, mediaTypeOf } from '@/lib/mediaType';
import { stopIfCancelled, type Job } from '@/services/import';

import type { Origin } from './types';

/** Copies media into a zip, given each key's path without an extension. Gives the paths written. */
export async function packMedia(
  stems: ReadonlyMap<string, string>,
  media: Origin['media'],
  add: AddToZip,
  { signal, onProgress }: Job,
): Promise<Map<string, string>> {
  const paths = new Map<string, string>();
  for (const [index, [key, stem]] of [...stems].entries()) {
    const file = await media.read(key);
    if (file) {
      const type = mediaTypeOf(file.bytes);
      const path = type ? `${stem}.${MEDIA_EXTENSIONS[type]}` : stem;
      await add(path, file.bytes);
      paths.set(key, path);
    }
    onProgress?.({ done: index + 1, total: stems.size });
    stopIfCancelled(signal);
  }
  return paths;
}
