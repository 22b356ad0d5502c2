import { differingFields, mergeRecords, retimed } from '@/lib/records';
import {
  displacingNoTile,
  living,
  matchTwins,
  recordAt,
  type RecordChange,
  type RecordTables,
} from '@/services/library';
import { SETTINGS_KINDS, type RecordKind, type SyncedRecord } from '@/types/records';
import { contentFieldsOf, mainFieldOf, MINOR_FIELDS, withDependents } from '@/types/records/merging';

import type { Difference } from './types';

const SETTINGS: readonly RecordKind[] = [...SETTINGS_KINDS, 'shortcut'];

export const isSetting = ({ kind }: { kind: RecordKind }) => SETTINGS.includes(kind);

const usesOf = (record: SyncedRecord) => (record.kind === 'phrase' ? record.useCount : 0);

/** These fields of the record as a new edit, which wins on every device. */
const asEdit = (record: SyncedRecord, fields: readonly string[]): RecordChange => ({
  kind: record.kind,
  id: record.id,
  fields: Object.fromEntries(fields.map((field) => [field, record[field]])),
});

/** The record with its own dates, so that it cannot beat a later edit that sync has yet to bring. */
const asItWas = (record: SyncedRecord): RecordChange => ({
  ...asEdit(record, Object.keys(record)),
  stamp: { updatedAt: record.updatedAt, editId: record.editId },
});

/** Two sets of onboarding choices are equally old. The backup's were asked for, so they must win on the server too. */
const askedFor = (saved: SyncedRecord) => retimed(saved, (time) => (time === 0 ? 1 : time));

/**
 * What restoring changes. It adds what is missing, revives what was deleted, merges the rest as
 * sync would, and deletes nothing. What was changed here after the backup was made is set apart,
 * as `olderSettings` and `differences`, for the user to decide.
 */
export function planRestore(backedUp: readonly SyncedRecord[], tables: RecordTables) {
  const wanted = backedUp.filter(({ deleted }) => !deleted);
  const inBackup = new Set(wanted.map(({ id }) => id));
  const { twinIds, renamed } = matchTwins(
    wanted.filter((saved) => recordAt(tables, saved)?.deleted !== false),
    [...living(tables.category), ...living(tables.phrase)].filter(({ id }) => !inBackup.has(id)),
  );
  const twins = new Set(twinIds.values());
  const changes: RecordChange[] = [];
  const olderSettings: RecordChange[] = [];
  const differences: Difference[] = [];

  function setApart(saved: SyncedRecord, result: SyncedRecord) {
    const differing = differingFields(saved, result).filter((field) => field in saved);
    if (isSetting(saved) && differing.length > 0) olderSettings.push(asEdit(saved, Object.keys(saved)));
    const notable = differing.filter((field) => !MINOR_FIELDS.includes(field));
    const fields = [...new Set(notable.map((field) => mainFieldOf(saved.kind, field)))];
    if (!isSetting(saved) && fields.length > 0) differences.push({ lost: 'replaced', record: saved, fields });
  }

  /** Twins share no history. The one here keeps its own words, media and edits, and takes the rest. */
  function fieldsForTwin(saved: SyncedRecord, here: SyncedRecord) {
    const own = withDependents(here.kind, [
      ...contentFieldsOf(here.kind).filter((field) => here[field]),
      ...Object.keys(here.edits?.fields ?? {}),
    ]);
    return differingFields(saved, here).filter((field) => field in saved && !own.includes(field));
  }

  for (const saved of wanted.map(renamed)) {
    const here = recordAt(tables, saved);
    if (!here) changes.push(asItWas(saved));
    else if (here.deleted || twins.has(here.id)) {
      const fields = here.deleted ? differingFields(saved, here) : fieldsForTwin(saved, here);
      if (usesOf(saved) > usesOf(here)) fields.push('useCount');
      const change = asEdit(saved, fields);
      if (fields.length > 0) changes.push(change);
      setApart(saved, { ...here, ...change.fields } as SyncedRecord);
    } else {
      const merged = mergeRecords(here, askedFor(saved));
      if (differingFields(merged, here).length > 0 || usesOf(merged) > usesOf(here))
        changes.push(asItWas(merged));
      setApart(saved, merged);
    }
  }
  return { changes: displacingNoTile(changes, tables), olderSettings, differences };
}
