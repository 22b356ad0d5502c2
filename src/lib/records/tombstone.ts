import { recordSchema, type RecordKind, type SyncedRecord } from '@/types/records';
import { PLACEMENT } from '@/types/records/merging';

import { fingerprint } from './fields';
import { editsOf, stampOf } from './stamps';

/** What each schema insists on, even in a tombstone. */
const PLACEHOLDERS: Partial<Record<RecordKind, object>> = {
  category: { name: '-', color: '#000000' },
  phrase: { text: '-', lang: 'en' },
  note: { text: '' },
  substitution: { use: 'abbreviation', lang: 'en', from: '-', to: '-' },
};

const KEPT = ['deleted', ...PLACEMENT];

const onlyKept = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => KEPT.includes(field)));

export const isBlank = (record: SyncedRecord) => record.deleted && record.edits?.blank === true;

/** False of a placeholder. */
export const hasSay = (record: SyncedRecord, field: string) => !isBlank(record) || KEPT.includes(field);

/** A deletion as a device tells it: which record, where and when, and nothing of what it held. */
export function blankTombstone(record: SyncedRecord): SyncedRecord {
  const { kind, id, updatedAt, editId } = record;
  if (!record.deleted || !PLACEHOLDERS[kind]) return record;
  const edits = editsOf(record);
  // Release 1.0.0 stamps no fields. Without a stamp, its deletion would lose to any living copy.
  const deletion = edits !== record.edits && {
    deleted: { ...stampOf(record, 'deleted'), first: fingerprint({ ...record, deleted: false }, 'deleted') },
  };
  return recordSchema.parse({
    ...{ kind, id, updatedAt, editId },
    ...PLACEHOLDERS[kind],
    ...onlyKept(record),
    edits: { ...edits, fields: { ...onlyKept(edits.fields), ...deletion }, blank: true },
  });
}

/** A tombstone with this `id` that keeps what a record's fields held, and its media, until it is purged. */
export const keptCopy = (
  { id, record, lost, fields }: { id: string; record: SyncedRecord; lost: string; fields: string[] },
  stamp: Pick<SyncedRecord, 'updatedAt' | 'editId'>,
) =>
  recordSchema.parse({
    ...record,
    ...stamp,
    id,
    edits: undefined,
    deleted: true,
    copyOf: { id: record.id, lost, fields },
  });
