import * as z from 'zod';

import { living, settingsIn, type Library, type LibraryState } from '@/services/library';
import type { LocalValues } from '@/services/localValues';
import { barOf } from '@/services/shortcuts/bar';

/** About 10 dB down, which sounds half as loud. */
const QUIET_SHARE = 0.3;

const normalVolume = (records: LibraryState) => settingsIn(records, 'profile').speechVolume;

/** The quiet/loud shortcut's level. It suits the room that this device is in, so it does not sync. */
export function createLoudness({ library, local }: { library: Library; local: LocalValues }) {
  const level = local.define('loudness', z.enum(['normal', 'quiet', 'loud']), 'normal');
  const normal = () => normalVolume(library.store.getState());

  // Nobody is left quiet with no button to undo it, or with a volume setting that seems to do nothing.
  library.store.subscribe((now, before) => {
    if (level.getState() === 'normal') return;
    const leftTheBar = now.shortcut !== before.shortcut && !barOf(living(now.shortcut)).includes('loudness');
    if (leftTheBar || normalVolume(now) !== normalVolume(before)) void level.set('normal');
  });

  return {
    level,
    volume: () => ({ normal: normal(), quiet: normal() * QUIET_SHARE, loud: 1 })[level.getState()],
    /** Loud is the device's own volume, so it is left out for someone who always speaks at that. */
    next() {
      const following = { normal: 'quiet', quiet: normal() < 1 ? 'loud' : 'normal', loud: 'normal' } as const;
      void level.set(following[level.getState()]);
    },
  };
}
