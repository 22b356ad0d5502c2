import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { goBack, Panes, useWindowShape } from '@/components/ui';
import { useRecords, useRuntime } from '@/runtime/context';
import { findNotes } from '@/services/notes';
import { noteSchema } from '@/types/records';

import { NoteList } from './NoteList';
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
  return note && <NotePage note={note} back="/notes" onEdit={onEdit} {...edits} />;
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

/** All the notes. A note opens beside them where there is room, and otherwise on a screen of its own. */
export function NotesScreen() {
  const { twoPanes } = useWindowShape();
  const notes = useRecords('note');
  const [{ id, writing }, setOpen] = useState({ id: '', writing: false });
  const exists = (wanted: string) => notes.some((note) => note.id === wanted);
  const shownId = exists(id) || !twoPanes ? id : (findNotes(notes, '')[0]?.id ?? '');
  const { note, ...edits } = useNote(shownId);

  function open(chosen: string) {
    if (twoPanes) setOpen({ id: chosen, writing: !exists(chosen) });
    else router.navigate({ pathname: '/notes/[id]', params: { id: chosen } });
  }

  if (writing) return <NoteWriter id={id} onDone={() => setOpen({ id, writing: false })} />;
  const page = note && (
    <NotePage key={note.id} note={note} onEdit={() => setOpen({ id: note.id, writing: true })} {...edits} />
  );
  return (
    <Panes aside={page} share={0.55}>
      <NoteList back="/" openId={twoPanes ? shownId : undefined} onOpen={open} />
    </Panes>
  );
}
