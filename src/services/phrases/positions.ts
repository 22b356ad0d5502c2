import type { RecordChange } from '@/services/library';
import type { Phrase, Position } from '@/types/records';

import type { Section } from './board';

/** A place in a category with fixed columns that holds no tile. */
export interface Gap {
  kind: 'gap';
  id: string;
  cell: number;
}

export type Cell = Phrase | Gap;

/** Cells are numbered from 0, row by row. */
export const positionAt = (cell: number, columns: number): Position => ({
  row: Math.floor(cell / columns),
  column: cell % columns,
});

/**
 * A sparse list by cell. A phrase with no position, or with one that is taken or beyond the last column,
 * follows the last tile. So an import, an older release or a second device moves no tile and fills no gap.
 */
function place(phrases: readonly Phrase[], columns: number): (Phrase | undefined)[] {
  const placed: (Phrase | undefined)[] = [];
  const unplaced: Phrase[] = [];
  for (const phrase of phrases) {
    const { position } = phrase;
    const cell = position && position.column < columns ? position.row * columns + position.column : null;
    if (cell === null || placed[cell]) unplaced.push(phrase);
    else placed[cell] = phrase;
  }
  return placed.concat(unplaced);
}

/** A category's tiles in reading order. With fixed columns these are whole rows, gaps included. */
export function cellsOf({ category, phrases }: Section, spareRows = 0): readonly Cell[] {
  const columns = category?.columns;
  if (!columns) return phrases;
  const placed = place(phrases, columns);
  const length = (Math.ceil(placed.length / columns) + spareRows) * columns;
  return Array.from({ length }, (_, cell) => placed[cell] ?? { kind: 'gap', id: `gap-${cell}`, cell });
}

/** Stores the position of each tile that is not where its record says. */
const storing = (placed: readonly (Phrase | undefined)[], columns: number) =>
  placed.flatMap((phrase, cell) => {
    const position = positionAt(cell, columns);
    const stored = phrase?.position?.row === position.row && phrase.position.column === position.column;
    return phrase && !stored ? { kind: 'phrase' as const, id: phrase.id, fields: { position } } : [];
  });

/** Moves a tile to a cell. A tile that is there already takes its old place. */
export function movingToCell({ category, phrases }: Section, id: string, cell: number): RecordChange[] {
  if (!category?.columns) return [];
  const placed = place(phrases, category.columns);
  const from = placed.findIndex((phrase) => phrase?.id === id);
  if (from < 0) return [];
  [placed[from], placed[cell]] = [placed[cell], placed[from]];
  return storing(placed, category.columns);
}

/** Tiles without gaps are laid out afresh. An arrangement with gaps keeps its rows and columns. */
export function fixingColumns({ category, phrases }: Section, columns: number): RecordChange[] {
  const before = place(phrases, category?.columns ?? columns);
  return storing(before.length > phrases.length ? place(phrases, columns) : before, columns);
}

/** The changes, with whatever positions have to be stored so that they shift no other tile. */
export function keepingPlaces(board: readonly Section[], changes: readonly RecordChange[]): RecordChange[] {
  const edited = changes.filter((change) => change.kind === 'phrase');
  const fieldsOf = new Map(edited.map(({ id, fields }) => [id, fields]));
  for (const { id: categoryId, category, phrases } of board) {
    const columns = category?.columns;
    if (!columns) continue;
    const joining = edited.filter(({ fields }) => fields.categoryId === categoryId);
    if (joining.length === 0 && !phrases.some(({ id }) => fieldsOf.has(id))) continue;

    const placed = place(phrases, columns);
    for (const { id, fields } of storing(placed, columns))
      fieldsOf.set(id, { ...fields, ...fieldsOf.get(id) });
    let last = placed.length;
    for (const { id, fields } of joining) {
      const { position: wanted } = fields;
      const free = wanted && wanted.column < columns && !placed[wanted.row * columns + wanted.column];
      fieldsOf.set(id, { ...fields, position: free ? wanted : positionAt(last++, columns) });
    }
  }
  return [
    ...changes.filter(({ kind }) => kind !== 'phrase'),
    ...Array.from(fieldsOf, ([id, fields]): RecordChange => ({ kind: 'phrase', id, fields })),
  ];
}
