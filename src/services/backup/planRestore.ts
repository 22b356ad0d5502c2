import type { RecordChange, RecordTables } from '@/services/library';
import { SETTINGS_KINDS, type RecordKind, type SyncedRecord } from '@/types/records';

const SETTINGS: readonly RecordKind[] = [...SETTINGS_KINDS, 'shortcut'];
const BOOKKEEPING = ['updatedAt', 'editId', 'useCount'];

export const isSetting = ({ kind }: { kind: RecordKind }) => SETTINGS.includes(kind);

const differs = (saved: SyncedRecord, here: SyncedRecord) =>
  Object.keys(saved).some(
    (field) => !BOOKKEEPING.includes(field) && JSON.stringify(saved[field]) !== JSON.stringify(here[field]),
  );

const usesOf = (record?: SyncedRecord) => (record?.kind === 'phrase' ? record.useCount : 0);

/** The record as a new edit, which wins on every device. */
const asEdit = ({ kind, id, updatedAt, editId, ...fields }: SyncedRecord) =>
  ({ kind, id, fields }) as RecordChange;

/** The record with its own date, so that it cannot beat a later edit that sync has yet to bring. */
const asItWas = (record: SyncedRecord): RecordChange => ({
  ...asEdit(record),
  stamp: { updatedAt: record.updatedAt, editId: record.editId },
});

/** Two sets of onboarding choices are equally old. The backup's were asked for, so they must win on the server too. */
const justAfter = (here: SyncedRecord, saved: SyncedRecord): SyncedRecord => ({
  ...saved,
  updatedAt: Math.max(saved.updatedAt, here.updatedAt + 1),
});

/**
 * What restoring changes. It adds what is missing, revives what was deleted, takes the newer of two
 * versions and the larger of two counts, and deletes nothing. Settings that were changed here after
 * the backup was made are set apart as `olderSettings`, for the user to decide.
 */
export function planRestore(records: readonly SyncedRecord[], tables: RecordTables) {
  const changes: RecordChange[] = [];
  const olderSettings: RecordChange[] = [];

  for (const saved of records.filter(({ deleted }) => !deleted)) {
    const here = tables[saved.kind].get(saved.id);
    const counted = (record: SyncedRecord) =>
      record.kind === 'phrase' ? { ...record, useCount: Math.max(usesOf(saved), usesOf(here)) } : record;

    if (!here) changes.push(asItWas(saved));
    else if (here.deleted) changes.push(asEdit(counted(saved)));
    else if (saved.updatedAt >= here.updatedAt && differs(saved, here))
      changes.push(asItWas(justAfter(here, counted(saved))));
    else if (isSetting(saved) && differs(saved, here)) olderSettings.push(asEdit(saved));
    else if (usesOf(saved) > usesOf(here)) changes.push(asItWas(counted(here)));
  }
  return { changes, olderSettings };
}
