import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Denied, MediaFile } from '@/device/media/types';
import { useShell, useWorkspace } from '@/runtime/context';
import { createRecorder, type FinishedTake, type GuardedTake, type Recorded } from '@/services/media';

/** Makes takes and puts them in the media store. One that is cut short by leaving the editor still gets there. */
export function useRecording(
  onRecorded: (fields: Recorded, clip: FinishedTake) => unknown,
  startTake?: () => Promise<GuardedTake | Denied>,
) {
  const { t } = useTranslation();
  const { clock, device, dialogs } = useShell();
  const { media } = useWorkspace();
  const [recorder] = useState(() =>
    createRecorder({
      clock,
      foreground: device.foreground,
      startRecording: startTake ?? device.media.startRecording,
      restoreAudioMode: () => device.sound.restoreAudioMode().catch(() => undefined),
    }),
  );
  const [state, setState] = useState<'ready' | 'busy' | 'denied' | 'failed'>('ready');
  const take = useRef<Promise<unknown>>(undefined);
  useEffect(() => recorder.stop, [recorder]);

  /** The clip is held for as long as the user wants to go on trying. */
  async function store(file: MediaFile): Promise<string | null> {
    try {
      return await media.add(file);
    } catch {
      const discard = await dialogs.confirm({
        title: t('common.notSaved'),
        body: t('phrases.recorder.notStored'),
        dismissLabel: t('common.tryAgain'),
        label: t('phrases.editor.discardChoice'),
        tone: 'danger',
      });
      return discard ? null : store(file);
    }
  }

  async function record() {
    setState('busy');
    const clip = await recorder.record().catch(() => 'failed' as const);
    if (typeof clip === 'string') return setState(clip);
    const audioKey = clip && (await store(clip.file));
    const recorded = audioKey ? { audioKey, waveform: clip.waveform, trim: null } : null;
    if (clip && recorded) await onRecorded(recorded, clip);
    await clip?.close?.(recorded);
    setState('ready');
  }

  return {
    recorder,
    state,
    start: () => void (take.current = record()),
    /** Ends any take, and resolves once it is in the draft. */
    async finish() {
      recorder.stop();
      await take.current;
    },
  };
}

export type Recording = ReturnType<typeof useRecording>;
