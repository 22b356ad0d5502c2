import type { SyncedRecord } from '@/types/records';
import { contentFieldsOf } from '@/types/records/merging';

/** The same words recorded twice, as in two tones of voice, are two phrases. */
const agree = (one: SyncedRecord, other: SyncedRecord) =>
  contentFieldsOf(one.kind).every((field) => !one[field] || !other[field] || one[field] === other[field]);

/**
 * The same starter set, added in two places, has two sets of ids. This finds each record's twin among
 * the `others`: a category of the same name, and a phrase that says the same in that category.
 */
export function matchTwins(records: readonly SyncedRecord[], others: readonly SyncedRecord[]) {
  const twinIds = new Map<string, string>();
  const idOf = (id: string) => twinIds.get(id) ?? id;
  const likenessOf = (record: SyncedRecord) =>
    record.kind === 'phrase'
      ? [idOf(record.categoryId), record.lang, record.text || record.audioKey].join()
      : String(record.name);

  for (const kind of ['category', 'phrase']) {
    // In order, since two tiles of one set can be the same word in some languages.
    const inOrder = (all: readonly SyncedRecord[]) =>
      all.filter((record) => record.kind === kind).sort((a, b) => Number(a.order) - Number(b.order));
    const unmatched = new Map<string, SyncedRecord[]>();
    for (const other of inOrder(others)) {
      const likeness = likenessOf(other);
      unmatched.set(likeness, [...(unmatched.get(likeness) ?? []), other]);
    }
    for (const record of inOrder(records)) {
      const alike = unmatched.get(likenessOf(record)) ?? [];
      const index = alike.findIndex((other) => agree(record, other));
      if (index >= 0) twinIds.set(record.id, alike.splice(index, 1)[0].id);
    }
  }

  /** The record, with each id in it changed to its twin's. */
  function renamed(record: SyncedRecord): SyncedRecord {
    if (record.kind === 'category') return { ...record, id: idOf(record.id) };
    if (record.kind !== 'phrase') return record;
    const { id, categoryId, opensCategoryId } = record;
    const link = opensCategoryId && { opensCategoryId: idOf(opensCategoryId) };
    return { ...record, id: idOf(id), categoryId: idOf(categoryId), ...link };
  }
  return { twinIds, renamed };
}
