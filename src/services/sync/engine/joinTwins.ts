import { eraseRecords } from '@/db/repos/records';
import { listNeverShared, listUnsent } from '@/db/repos/sync';
import { differingFields } from '@/lib/records';
import { living, matchTwins, recordAt, type RecordChange } from '@/services/library';
import { boardOf, byOrder, keepingPlaces, ordersAfter } from '@/services/phrases';
import type { Phrase, RecordRef, SyncedRecord } from '@/types/records';
import { PLACEMENT } from '@/types/records/merging';

import type { SyncContext } from '../types';
import { commit } from './steps';

/** The account's twin keeps its place and its edits. It takes what it lacks, and what was edited only here. */
function addingTo(theirs: SyncedRecord, ours: SyncedRecord): RecordChange[] {
  const isEdited = ({ edits }: SyncedRecord, field: string) => edits?.fields[field] !== undefined;
  const taken = differingFields(ours, theirs).filter(
    (field) =>
      !PLACEMENT.includes(field) &&
      (ours[field] ?? null) !== null &&
      ((theirs[field] ?? null) === null || (isEdited(ours, field) && !isEdited(theirs, field))),
  );
  if (Number(ours.useCount) > Number(theirs.useCount)) taken.push('useCount');
  const fields = Object.fromEntries(taken.map((field) => [field, ours[field]]));
  return taken.length > 0 ? [{ kind: theirs.kind, id: theirs.id, fields }] : [];
}

/** Makes one of each category or phrase that has just `arrived`, and was also added here and never sent. */
export async function joinTwins(context: SyncContext, arrived: readonly RecordRef[]): Promise<void> {
  if (arrived.length === 0) return;
  const { db, library } = context;
  const neverShared = new Set(await listNeverShared(db, await listUnsent(db)));
  if (neverShared.size === 0) return;

  const tables = library.store.getState();
  const phrases = living(tables.phrase).sort(byOrder);
  const all = [...living(tables.category), ...phrases];
  const arrivedIds = new Set(arrived.map(({ id }) => id));
  const { twinIds, renamed } = matchTwins(
    all.filter(({ id }) => neverShared.has(id)),
    all.filter(({ id }) => arrivedIds.has(id)),
  );
  if (twinIds.size === 0) return;

  const board = boardOf(tables);
  const orders = new Map(board.map((section) => [section.id, ordersAfter(section.phrases)]));
  function followingItsCategories(phrase: Phrase, index: number): RecordChange[] {
    const { id, categoryId, opensCategoryId, position } = renamed(phrase) as Phrase;
    const fields = {
      ...(categoryId !== phrase.categoryId && {
        categoryId,
        position,
        order: orders.get(categoryId)!(index),
      }),
      ...(opensCategoryId !== phrase.opensCategoryId && { opensCategoryId }),
    };
    return Object.keys(fields).length > 0 ? [{ kind: 'phrase', id, fields }] : [];
  }

  const doubles = all.filter(({ id }) => twinIds.has(id));
  const changes = keepingPlaces(board, [
    ...doubles.map(renamed).flatMap((ours) => addingTo(recordAt(tables, ours)!, ours)),
    ...phrases.filter(({ id }) => !twinIds.has(id)).flatMap(followingItsCategories),
  ]);
  await library.save(changes.filter(({ id }) => !twinIds.has(id)));
  await commit(context, async (sql, latest) => {
    // One that has been edited meanwhile stays.
    const gone = doubles.filter((double) => recordAt(latest, double)?.editId === double.editId);
    await eraseRecords(sql, gone);
    return { gone };
  });
}
