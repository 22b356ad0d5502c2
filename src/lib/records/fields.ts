import * as z from 'zod';

import { recordSchema, type RecordKind, type SyncedRecord } from '@/types/records';

const BOOKKEEPING = new Set(['kind', 'id', 'updatedAt', 'editId', 'edits', 'useCount']);

const SHAPES = new Map(
  recordSchema.options.map(({ shape }) => [
    shape.kind.value,
    new Map<string, z.ZodType>(Object.entries(shape)),
  ]),
);

export const mayBeNull = (kind: RecordKind, field: string) =>
  SHAPES.get(kind)?.get(field)?.safeParse(null).success === true;

/** A field that the record is too old to have counts as its default. */
export function valueOf(record: SyncedRecord, field: string): unknown {
  if (record[field] !== undefined) return record[field];
  const schema = SHAPES.get(record.kind)?.get(field);
  return schema instanceof z.ZodDefault ? schema.def.defaultValue : null;
}

/** What an edit may set in any of these versions, including fields that only a newer release knows. */
export const fieldsIn = (...versions: SyncedRecord[]) =>
  [...new Set(versions.flatMap(Object.keys))].filter(
    (field) => !BOOKKEEPING.has(field) && !(field in Object.prototype),
  );

export function differ(one: SyncedRecord, other: SyncedRecord, field: string): boolean {
  if (one[field] === other[field]) return false;
  return JSON.stringify(valueOf(one, field)) !== JSON.stringify(valueOf(other, field));
}

export const differingFields = (one: SyncedRecord, other: SyncedRecord) =>
  fieldsIn(one, other).filter((field) => differ(one, other, field));

/** FNV-1a of a field's value. It is stored in records, so it must never change. */
export function fingerprint(record: SyncedRecord, field: string): string {
  const json = JSON.stringify(valueOf(record, field));
  let hash = 0x811c9dc5;
  for (let at = 0; at < json.length; at++) hash = Math.imul(hash ^ json.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}
