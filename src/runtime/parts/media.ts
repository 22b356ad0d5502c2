import { listDeleted } from '@/db/repos/recentlyDeleted';
import { createDeviceMediaStore } from '@/services/media';
import { mediaKeysOf } from '@/types/records';

import type { Needs } from '../types';

export function startMedia(
  needs: Needs<'damage' | 'db' | 'device' | 'fileDamaged' | 'keptDrafts' | 'library' | 'space'>,
) {
  const { db, device, keptDrafts, library, space } = needs;
  return createDeviceMediaStore({
    folder: device.media.folder(space.name),
    sha256: device.crypto.sha256,
    mayRemove: () => needs.damage.getState() === null && !needs.fileDamaged.getState(),
    withKeysInUse: (job) =>
      library.exclusively(async () => {
        const { loaded, phrase, note } = library.store.getState();
        // Records that could not be read may need any file.
        if (!space.durable || !loaded) return;
        const deleted = (await listDeleted(db)).map(({ record }) => record);
        const drafts = keptDrafts.store.getState().map(({ edited }) => edited);
        await job(
          new Set([...phrase.values(), ...note.values(), ...deleted, ...drafts].flatMap(mediaKeysOf)),
        );
      }),
  });
}
