import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { goBack } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { noteSchema } from '@/types/records';

import { NotePage } from './NotePage';
import { NoteWriter } from './NoteWriter';
import { useNote } from './useNote';

/** Shows the note with that id, or starts one if the id is new. */
export function NoteScreen({ id }: { id: string }) {
  const { library } = useRuntime();
  const { note, ...edits } = useNote(id);
  const [writing, setWriting] = useState(
    () => !library.store.getState().note.has(id) && noteSchema.shape.id.safeParse(id).success,
  );

  // It has been deleted, here or elsewhere, or was left empty.
  const gone = !writing && !note;
  useFocusEffect(
    useCallback(() => {
      if (gone) goBack('/notes');
    }, [gone]),
  );

  if (writing) return <NoteWriter id={id} lang={note?.lang} onDone={() => setWriting(false)} />;
  return note && <NotePage note={note} onEdit={() => setWriting(true)} {...edits} />;
}
