import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { goBack } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { noteSchema } from '@/types/records';

import { NotePage } from './NotePage';
import { NoteWriter } from './NoteWriter';
import { useNote } from './useNote';

/** Leaves if the note has been deleted, here or elsewhere, or was left empty. */
function StoredNote({ id, onEdit }: { id: string; onEdit(): void }) {
  const { note, ...edits } = useNote(id);
  useFocusEffect(
    useCallback(() => {
      if (!note) goBack('/notes');
    }, [note]),
  );
  return note && <NotePage note={note} onEdit={onEdit} {...edits} />;
}

/** Shows the note with that id, or starts one if the id is new. */
export function NoteScreen({ id }: { id: string }) {
  const { library } = useRuntime();
  const [writing, setWriting] = useState(
    () => !library.store.getState().note.has(id) && noteSchema.shape.id.safeParse(id).success,
  );
  return writing ? (
    <NoteWriter id={id} onDone={() => setWriting(false)} />
  ) : (
    <StoredNote id={id} onEdit={() => setWriting(true)} />
  );
}
