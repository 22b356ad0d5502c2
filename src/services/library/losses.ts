import type { SqlWriter } from '@/db/database';
import {
  forgetDeleted,
  listDeleted,
  putDeleted,
  type DeletedEntry,
  type Loss,
} from '@/db/repos/recentlyDeleted';
import { fingerprint, isBlank } from '@/lib/records';
import { recordKey, type Note } from '@/types/records';
import { contentFieldsOf } from '@/types/records/merging';

import type { Revision } from './types';

/** Saves of a note that are closer together than this are one spell of writing. */
const WRITING_PAUSE_MS = 10 * 60_000;
const LONGEST_TYPO = 12;

/** How much of `text` is missing from `next`, between the start and the end that they share. */
function removedLength(text: string, next: string) {
  const shorter = Math.min(text.length, next.length);
  let [start, end] = [0, 0];
  while (start < shorter && text[start] === next[start]) start++;
  while (start + end < shorter && text.at(-1 - end) === next.at(-1 - end)) end++;
  return text.length - start - end;
}

/** The one rule for loss: a record that is deleted, and any words or media that are replaced or removed. */
export function lossesIn({ before, after }: Revision): Loss[] {
  const content = contentFieldsOf(after.kind);
  if (!before || isBlank(before) || isBlank(after) || content.length === 0) return [];
  const editedAt = after.updatedAt;
  const isAddedTo = before.kind === 'note' && removedLength(before.text, (after as Note).text) === 0;
  const losses = content
    .filter((field) => before[field] && before[field] !== after[field] && !(isAddedTo && field === 'text'))
    .map((field): Loss => ({ lost: 'replaced', record: before, fields: [field], editedAt }));
  return after.deleted && !before.deleted
    ? [{ lost: 'deleted', record: { ...after, deleted: false }, fields: [], editedAt }, ...losses]
    : losses;
}

const isNoteText = (loss: Loss): loss is Loss & { record: Note } =>
  loss.record.kind === 'note' &&
  (loss.lost === 'deleted' || (loss.lost === 'replaced' && loss.fields[0] === 'text'));

/**
 * The entries to store for these losses, and those in `kept` that they make needless.
 * A note is saved at every pause, so a spell of writing keeps its fullest text and not each step:
 * one that is erased with Backspace comes back whole.
 */
export function entriesFor(
  losses: readonly Loss[],
  kept: readonly DeletedEntry[],
  { now, idOf }: { now: number; idOf(loss: Loss): string },
) {
  const lastTexts = new Map<string, DeletedEntry & { record: Note }>();
  for (const entry of [...kept].sort((a, b) => a.removedAt - b.removedAt || a.editedAt - b.editedAt)) {
    if (entry.lost === 'replaced' && isNoteText(entry) && now - entry.removedAt < WRITING_PAUSE_MS)
      lastTexts.set(entry.record.id, entry);
  }

  const needless: DeletedEntry[] = [];
  const entries = losses.map((loss): DeletedEntry => {
    const entry = { ...loss, id: idOf(loss), removedAt: now };
    const last = lastTexts.get(loss.record.id);
    if (!last || !isNoteText(loss)) return entry;
    if (removedLength(loss.record.text, last.record.text) === 0) {
      return loss.lost === 'deleted'
        ? { ...entry, record: { ...last.record, drawingKey: loss.record.drawingKey } }
        : { ...last, removedAt: now };
    }
    const wasJustWritten = last.editedAt - last.record.updatedAt < WRITING_PAUSE_MS;
    const [earlier, later] = [last.record.text, loss.record.text];
    const hadTypo = removedLength(earlier, later) < Math.min(LONGEST_TYPO, earlier.length);
    if (wasJustWritten && hadTypo && later.length >= earlier.length) needless.push(last);
    return entry;
  });
  return { entries, needless };
}

/** Each lost value has an entry of its own, so that a third take does not push out the first. */
const idOf = ({ record, fields }: Loss) =>
  [recordKey(record), ...fields.flatMap((field) => [field, fingerprint(record, field)])].join('/');

/** Puts the losses in this device's Recently deleted. */
export async function keepLosses(sql: SqlWriter, losses: readonly Loss[], now: number): Promise<void> {
  if (losses.length === 0) return;
  const kept = losses.some(isNoteText) ? await listDeleted(sql, 'note/') : [];
  const { entries, needless } = entriesFor(losses, kept, { now, idOf });
  if (needless.length > 0)
    await forgetDeleted(
      sql,
      needless.map(({ id }) => id),
    );
  await putDeleted(sql, entries);
}
