import { listDeleted } from '@/db/repos/recentlyDeleted';
import { createDeviceShelf } from '@/services/media';
import { createKeptDrafts } from '@/services/phrases';
import { mediaKeysOf } from '@/types/records';

import type { WithLanguages } from './languages';

export function withMedia(base: WithLanguages) {
  const { db, device, library, space } = base;
  const keptDrafts = createKeptDrafts(base);
  const media = createDeviceShelf({
    folder: device.media.folder(space.name),
    sha256: device.crypto.sha256,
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
  return { ...base, media, keptDrafts };
}

export type WithMedia = ReturnType<typeof withMedia>;
