import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAttempt } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import { changeNote, livingNote } from '@/services/notes';
import type { FieldsOf } from '@/types/records';

/** A note, if it is there, and the edits that ask first. Each resolves to whether it was made. */
export function useNote(id: string) {
  const { t } = useTranslation();
  const { dialogs } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();

  const confirmed = async (question: { title: string; body?: string }, fields: Partial<FieldsOf<'note'>>) =>
    (await dialogs.confirm({ ...question, label: t('common.delete'), tone: 'danger' })) &&
    attempt(() => changeNote(library, id, fields));

  return {
    note: useStore(library.store, ({ note }) => livingNote(note, id)),
    remove: () =>
      confirmed({ title: t('shortcuts.notes.delete'), body: t('phrases.deleted.kept') }, { deleted: true }),
    removeDrawing: () =>
      confirmed(
        { title: t('shortcuts.notes.removeQuestion'), body: t('phrases.deleted.kept') },
        { drawingKey: null },
      ),
  };
}
