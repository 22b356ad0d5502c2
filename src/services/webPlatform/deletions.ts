import type { RecordChange, RecordTables } from '@/services/library';
import type { Category, Note, Phrase } from '@/types/records';

/** Begins the `editId` of whatever is saved on the web platform. */
export const SUPPORTER_EDIT = 'manage-';

/** The tombstones of one save. If it deleted a category, that comes first. */
export type Deletion = (Category | Phrase | Note)[];

/** What supporters have deleted, newest first. What the communicator deleted is not for them to read. */
export function deletionsIn({ category, phrase, note }: RecordTables): Deletion[] {
  const bySave = new Map<string, Deletion>();
  for (const record of [...category.values(), ...phrase.values(), ...note.values()]) {
    if (!record.deleted || !record.editId.startsWith(SUPPORTER_EDIT)) continue;
    const deletion = bySave.get(record.editId) ?? [];
    deletion.push(record);
    bySave.set(record.editId, deletion);
  }
  return [...bySave.values()].sort(([a], [b]) => b.updatedAt - a.updatedAt);
}

export const undoing = (deletion: Deletion): RecordChange[] =>
  deletion.map(({ kind, id }) => ({ kind, id, fields: { deleted: false } }));
