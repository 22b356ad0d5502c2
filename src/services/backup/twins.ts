import { living, type RecordTables } from '@/services/library';
import type { SyncedRecord } from '@/types/records';

/**
 * The same starter set, added here and where the backup was made, has two sets of ids. This gives
 * the backup's records the ids of their twins here: a category of the same name, and a phrase that
 * says the same in that category.
 */
export function matchTwins(records: readonly SyncedRecord[], tables: RecordTables) {
  const inBackup = new Set(records.map(({ id }) => id));
  const ids = new Map<string, string>();
  const idHere = (id: string) => ids.get(id) ?? id;
  const likenessOf = (record: SyncedRecord) =>
    record.kind === 'phrase'
      ? [idHere(record.categoryId), record.lang, record.text || record.audioKey].join()
      : String(record.name);

  for (const kind of ['category', 'phrase'] as const) {
    const unmatched = new Map(
      living<SyncedRecord>(tables[kind]).flatMap((here) =>
        inBackup.has(here.id) ? [] : [[likenessOf(here), here.id] as const],
      ),
    );
    for (const saved of records) {
      const twinId =
        saved.kind === kind &&
        tables[kind].get(saved.id)?.deleted !== false &&
        unmatched.get(likenessOf(saved));
      if (!twinId) continue;
      unmatched.delete(likenessOf(saved));
      ids.set(saved.id, twinId);
    }
  }

  function renamed(record: SyncedRecord): SyncedRecord {
    if (record.kind === 'category') return { ...record, id: idHere(record.id) };
    if (record.kind !== 'phrase') return record;
    const { id, categoryId, opensCategoryId } = record;
    const link = opensCategoryId && { opensCategoryId: idHere(opensCategoryId) };
    return { ...record, id: idHere(id), categoryId: idHere(categoryId), ...link };
  }
  return { records: records.map(renamed), twins: new Set(ids.values()) };
}
