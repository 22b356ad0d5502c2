import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Cancel, Clock } from '@/lib/clock';
import type { Library, RecordChange } from '@/services/library';
import { reworded } from '@/services/typing';
import { noteSchema, type Note } from '@/types/records';
import { storable } from '@/types/records/fields';

import { livingNote } from './notes';

export type SaveStatus = 'untouched' | 'saved' | 'tooLong' | 'failed';
type Words = Pick<Note, 'text' | 'lang' | 'stretches'>;

interface Dependencies {
  library: Library;
  clock: Clock;
  uuid(): string;
  /** How long writing must pause before it is saved. */
  pauseMs: number;
}

/** Saves one note as it is written. A new note is stored only once it has words. */
export function createNoteSaver({ library, clock, uuid, pauseMs }: Dependencies, id: string) {
  const status = createStore<SaveStatus>(() => 'untouched');
  const inTurn = pLimit(1);
  const stored = () => livingNote(library.store.getState().note, id);
  const start: Words = stored() ?? { text: '' };
  let written = start;
  let lastKnown = start.text;
  let unsaved: Words | null = null;
  let cancelPause: Cancel | undefined;

  function changesFor(words: Words): RecordChange[] {
    const note = stored();
    const blank = words.text.trim() === '' && !note?.drawingKey;
    if (blank && !note) return [];
    // An emptied note keeps its last words, so that Recently deleted can bring them back.
    const own: RecordChange = {
      kind: 'note',
      id,
      fields: blank ? { deleted: true } : { ...words, deleted: false },
    };
    if (!note || [lastKnown, words.text, ''].includes(note.text)) return [own];
    // Someone else has written in it since it was opened. Their version becomes a note of its own.
    return [
      { kind: 'note', id: uuid(), fields: { text: note.text, lang: note.lang, stretches: note.stretches } },
      own,
    ];
  }

  async function store(words: Words): Promise<SaveStatus> {
    if (!noteSchema.shape.text.safeParse(words.text).success) return 'tooLong';
    try {
      await library.save(() => changesFor(words));
    } catch {
      return 'failed';
    }
    lastKnown = words.text;
    if (unsaved === words) unsaved = null;
    return stored() ? 'saved' : 'untouched';
  }

  /** Saves now. Resolves to whether all that was written is stored. */
  function flush(): Promise<boolean> {
    cancelPause?.();
    return inTurn(async () => {
      if (unsaved) status.setState(await store(unsaved));
      return unsaved === null;
    });
  }

  return {
    status,
    start,
    flush,
    isUnsaved: () => unsaved !== null,
    /** Words without a language, as from a plain field, keep those that the note has. */
    write(words: Words) {
      const text = storable(words.text);
      const { lang } = written;
      unsaved = written =
        !words.lang && lang && written.stretches ? reworded({ ...written, lang }, text) : { ...words, text };
      cancelPause?.();
      cancelPause = clock.after(pauseMs, flush);
    },
  };
}
