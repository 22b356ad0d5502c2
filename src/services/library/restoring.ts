import type { DeletedEntry, Loss } from '@/db/repos/recentlyDeleted';
import { differingFields } from '@/lib/records';
import { recordKey, type Phrase, type SyncedRecord } from '@/types/records';
import { withDependents } from '@/types/records/merging';

import { living, recordAt } from './tables';
import type { RecordChange, RecordTables } from './types';

/** Release 1.0.0 reads the clock for each record of a save. Nobody makes two edits this quickly. */
const ONE_ACTION_MS = 200;

/** Those of the entries that have not come back since, in the groups that one action lost. */
export function stillLost(entries: readonly DeletedEntry[], tables: RecordTables): DeletedEntry[][] {
  const noteTexts = new Set(living(tables.note).map(({ text }) => text));
  const deleted = new Map(
    entries.flatMap(({ lost, record }) => (lost === 'deleted' ? [[recordKey(record), record] as const] : [])),
  );

  function isLost({ lost, record, fields }: DeletedEntry) {
    const current = recordAt(tables, record);
    const isLiving = current?.deleted === false;
    if (lost === 'deleted') return !isLiving;
    if (record.kind === 'note' && fields.join() === 'text' && noteTexts.has(record.text)) return false;
    const latest = isLiving ? current : deleted.get(recordKey(record));
    const compared = lost === 'overruled' ? withDependents(record.kind, fields) : fields;
    return !latest || differingFields(latest, record).some((field) => compared.includes(field));
  }

  const groups: DeletedEntry[][] = [];
  const inTurn = entries
    .filter(isLost)
    .sort((a, b) => b.lost.localeCompare(a.lost) || a.editedAt - b.editedAt);
  inTurn.forEach((entry, index) => {
    const previous = index > 0 && inTurn[index - 1];
    if (previous && previous.lost === entry.lost && entry.editedAt - previous.editedAt < ONE_ACTION_MS)
      groups[groups.length - 1].push(entry);
    else groups.push([entry]);
  });
  const isCategory = ({ record }: Loss) => Number(record.kind === 'category');
  return groups
    .flatMap((group) =>
      // The text and the picture of one phrase come back separately.
      group.every(({ record }) => record.id === group[0].record.id)
        ? group.map((entry) => [entry])
        : [group.sort((a, b) => isCategory(b) - isCategory(a))],
    )
    .sort(([a], [b]) => b.removedAt - a.removedAt || b.editedAt - a.editedAt);
}

/** The losses, and the deleted categories that their phrases go back into. */
export function withCategories<Item extends Loss>(chosen: readonly Item[], all: readonly Item[]): Item[] {
  const needed = new Set(
    chosen.flatMap(({ lost, record }) => (lost === 'deleted' ? [record.categoryId] : [])),
  );
  return [...chosen, ...all.filter(({ lost, record }) => lost === 'deleted' && needed.has(record.id))];
}

const cellOf = ({ categoryId, position }: Partial<Phrase>) =>
  position ? [categoryId, position.row, position.column].join() : null;

/** The changes, except that a tile which comes back gives up a position that another has taken since. */
export function displacingNoTile(changes: readonly RecordChange[], { phrase }: RecordTables): RecordChange[] {
  const fieldsOf = new Map(changes.map(({ id, fields }) => [id, fields]));
  const cellAfter = ({ id }: { id: string }) => cellOf({ ...phrase.get(id), ...fieldsOf.get(id) });
  const taken = new Set(living(phrase).map(cellAfter).filter(Boolean));
  return changes.map((change) =>
    change.kind === 'phrase' && phrase.get(change.id)?.deleted !== false && taken.has(cellAfter(change))
      ? { ...change, fields: { ...change.fields, position: null } }
      : change,
  );
}

/** Words and a recording come back together if either alone would make a tile say other than it shows. */
function fieldsToRestore({ record, fields }: Omit<Loss, 'editedAt'>, current: SyncedRecord): string[] {
  const pair = ['text', 'audioKey'];
  const wouldPart =
    pair.some((field) => fields.includes(field)) &&
    pair.every((field) => record[field] !== current[field]) &&
    record.text &&
    (fields.includes('audioKey') ? record : current).audioKey;
  return withDependents(record.kind, wouldPart ? [...fields, ...pair] : fields);
}

/**
 * What brings the losses back. Whatever that displaces is kept in its turn. Unless asked for
 * `inPlace`, a note's earlier text becomes a note of its own, so that what was written since stays.
 */
export function restoring(
  losses: readonly Omit<Loss, 'editedAt'>[],
  tables: RecordTables,
  uuid: () => string,
  { inPlace = false } = {},
): RecordChange[] {
  const changes = new Map<string, RecordChange>();
  function change({ kind }: SyncedRecord, id: string, fields: object) {
    const key = recordKey({ kind, id });
    changes.set(key, {
      kind,
      id,
      fields: { ...changes.get(key)?.fields, ...fields, deleted: false },
    } as RecordChange);
  }

  const copied = new Set<string>();
  for (const loss of losses) {
    const { lost, record, fields } = loss;
    const current = recordAt(tables, record);
    const isNoteText = record.kind === 'note' && fields.includes('text');
    if (lost === 'deleted') change(record, record.id, record);
    else if (current?.deleted !== false || (isNoteText && !inPlace)) {
      if (!copied.has(record.id)) change(record, uuid(), record);
      copied.add(record.id);
    } else {
      const values = fieldsToRestore(loss, current).map((field) => [field, record[field]]);
      change(record, record.id, Object.fromEntries(values));
    }
  }
  return displacingNoTile([...changes.values()], tables);
}
