import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevicePlayer } from '@/components/phrases/editor/RecordingField';
import { useShell, useWorkspace } from '@/runtime/context';
import { playableOf } from '@/services/media';
import type { Phrase } from '@/types/records';

/** Gives the way to hear a phrase's recording, which is fetched only then. Leaving stops it. */
export function usePlayRecording() {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { media } = useWorkspace();
  const { play, stop } = useDevicePlayer();
  useEffect(() => stop, [stop]);

  return async (phrase: Phrase) => {
    const source = await playableOf(media, phrase).catch(() => null);
    stop();
    if (source) await play(source);
    else notices.problem(t('phrases.notDownloaded'));
  };
}
