import { DEFAULT_SETTINGS, type SettingsKind, type SyncedRecord } from '@/types/records';
import type { Edits, FieldStamp } from '@/types/records/fields';
import { contentFieldsOf } from '@/types/records/merging';

import { differingFields, fieldsIn, fingerprint } from './fields';

/** The time of a default that nobody has chosen. A choice made during onboarding has 0. */
export const NEVER = -1;

export const isLater = (one: SyncedRecord, other: SyncedRecord) =>
  one.updatedAt === other.updatedAt
    ? one.updatedAt > 0 && one.editId > other.editId
    : one.updatedAt > other.updatedAt;

/** Stamps from beyond the record's own time came with a copy, and say nothing about it. */
export const editsOf = ({ edits, updatedAt }: SyncedRecord): Edits =>
  edits && edits.upTo <= updatedAt ? edits : { since: updatedAt, upTo: updatedAt, fields: {} };

/** A field that has no stamp of its own is as old as the record. */
export function stampOf(record: SyncedRecord, field: string): FieldStamp {
  const { since, fields } = editsOf(record);
  if (fields[field]) return fields[field];
  const value = fingerprint(record, field);
  return { at: since, by: '', over: NEVER, value, first: value };
}

/** The same fields with the same stamps, as another version of the record. */
export const withStamp = (
  record: SyncedRecord,
  { updatedAt, editId }: Pick<SyncedRecord, 'updatedAt' | 'editId'>,
): SyncedRecord => ({ ...record, updatedAt, editId, edits: { ...editsOf(record), upTo: updatedAt } });

/** Moves every time in the record. */
export function retimed(record: SyncedRecord, move: (time: number) => number): SyncedRecord {
  const { edits } = record;
  if (edits !== editsOf(record)) return { ...record, updatedAt: move(record.updatedAt) };
  const stamps = Object.keys(edits.fields).map((field) => {
    const stamp = stampOf(record, field);
    return [field, { ...stamp, at: move(stamp.at), over: move(stamp.over) }] as const;
  });
  const since = move(edits.since);
  const upTo = Math.max(move(edits.upTo), since, ...stamps.map(([, { at }]) => at));
  return {
    ...record,
    updatedAt: Math.max(move(record.updatedAt), upTo + Number(edits.upTo < record.updatedAt)),
    edits: { ...edits, since, upTo, fields: Object.fromEntries(stamps) },
  };
}

/** Settings that give way to any others, as defaults do. */
export const unchosen = (settings: SyncedRecord): SyncedRecord => ({
  ...settings,
  updatedAt: 0,
  editId: '',
  edits: { since: NEVER, upTo: 0, fields: {} },
});

/**
 * Stamps the fields that an edit changes. Of those that it `names` without changing them, it stamps
 * the defaults that nobody had chosen. A record that is new needs no stamps.
 */
export function stampChanges(
  previous: SyncedRecord | undefined,
  { edits: copied, ...edited }: SyncedRecord,
  { at, by, names }: { at: number; by: string; names: readonly string[] },
): SyncedRecord {
  const after = edited as SyncedRecord;
  // One that brings stamps is being restored, and must beat a tombstone that another device still has.
  const tombstone = copied && { ...after, deleted: true };
  const before =
    previous ??
    (after.kind in DEFAULT_SETTINGS ? unchosen(DEFAULT_SETTINGS[after.kind as SettingsKind]) : tombstone);
  if (!before) return after;

  const { since, fields } = editsOf(before);
  const changed = new Set(differingFields(before, after));
  if (contentFieldsOf(after.kind).some((field) => changed.has(field))) changed.add('deleted');
  for (const field of since === NEVER ? fieldsIn(after) : []) {
    if (names.includes(field) && !fields[field]) changed.add(field);
  }
  if (changed.size === 0 && after.updatedAt === previous?.updatedAt)
    return previous.edits ? { ...after, edits: previous.edits } : after;

  const stamps = { ...fields };
  for (const field of changed) {
    const last = stampOf(before, field);
    const over = last.by === by ? last.over : last.at;
    stamps[field] = { at, by, over, value: fingerprint(after, field), first: last.first };
  }
  return { ...after, edits: { since, upTo: after.updatedAt, fields: stamps } };
}
