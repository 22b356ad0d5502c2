import { graphemes, searchFold, searchTermsOf } from '@/lib/text';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { FieldsOf, Note } from '@/types/records';

const OPENING_LETTERS = 60;
/** Enough UTF-16 units for that many letters of any script, so that a long note is not split whole. */
const OPENING_UNITS = OPENING_LETTERS * 16;

/** The start of a note on one line, ending at a word where there is one to end at. */
export function excerptOf(text: string): string {
  const letters = graphemes(
    text
      .trim()
      .replace(/\s+/g, (gap) => (gap.includes('\n') ? ' · ' : ' '))
      .slice(0, OPENING_UNITS),
  );
  const start = letters.slice(0, OPENING_LETTERS).join('');
  return letters.length > OPENING_LETTERS ? `${start.replace(/ \S{0,20}$/, '')}…` : start;
}

/** The notes that hold every word of the query, the last written first. */
export function findNotes(notes: readonly Note[], query: string): Note[] {
  const terms = searchTermsOf(query);
  const holdsAll = (words: string) => terms.every((term) => words.includes(term));
  return notes
    .filter(({ text }) => terms.length === 0 || holdsAll(searchFold(text)))
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

export function livingNote(notes: ReadonlyMap<string, Note>, id: string): Note | undefined {
  const note = notes.get(id);
  return note?.deleted ? undefined : note;
}

export const changeNote = (library: Library, id: string, fields: Partial<FieldsOf<'note'>>) =>
  library.save([{ kind: 'note', id, fields }]);

interface Stores {
  library: Library;
  media: MediaStore;
  uuid(): string;
}

/** Attaches a drawing to that note, or to a new one if it is gone or has one already. Gives the note's id. */
export async function saveDrawing({ library, media, uuid }: Stores, png: Uint8Array, noteId = '') {
  const drawingKey = await media.add({ bytes: png, type: 'image/png' });
  const attaches = livingNote(library.store.getState().note, noteId)?.drawingKey === null;
  const id = attaches ? noteId : uuid();
  await changeNote(library, id, attaches ? { drawingKey } : { drawingKey, text: '' });
  return id;
}
