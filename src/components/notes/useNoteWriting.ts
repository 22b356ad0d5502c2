import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBrowserExit } from '@/components/phrases/editor/useBrowserExit';
import { useShell, useWorkspace } from '@/runtime/context';
import { createNoteSaver } from '@/services/notes';
import { MAX_NOTE_TEXT } from '@/types/records';

/** Saves a note as it is written, and asks before words that could not be saved are left behind. */
export function useNoteWriting(id: string, pauseMs: number, onDone: () => void) {
  const { t } = useTranslation();
  const { clock, device, dialogs } = useShell();
  const { library } = useWorkspace();
  const [saver] = useState(() => createNoteSaver({ library, clock, pauseMs, uuid: device.crypto.uuid }, id));
  const status = useStore(saver.status);
  const problem =
    status === 'tooLong'
      ? t('shortcuts.notes.tooLong', { most: MAX_NOTE_TEXT })
      : status === 'failed'
        ? t('common.notSaved')
        : undefined;

  const mayDiscard = () =>
    dialogs.confirm({
      title: t('common.notSaved'),
      body: t('phrases.editor.discard'),
      dismissLabel: t('phrases.editor.keepEditing'),
      label: t('phrases.editor.discardChoice'),
      tone: 'danger',
    });

  async function finish() {
    if ((await saver.flush()) || (await mayDiscard())) onDone();
  }

  usePreventRemove(problem !== undefined, finish);
  useBrowserExit(saver.isUnsaved, finish);

  return { ...saver, saved: status === 'saved', problem, finish };
}
