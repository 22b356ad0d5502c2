import type { RecordChange } from '@/services/library';

import type { Section } from './board';
import { ordersAfter, placeAt, type Ordered } from './order';

/** From an index to another. It is applied when it is saved, so that quick presses add up. */
export type Move = (from: number) => number;

export const canMove = (move: Move, from: number, count: number) =>
  from >= 0 && move(from) !== from && move(from) >= 0 && move(from) < count;

/** The changes that make the move, unless it leads out of the list or the item has left it. */
export function moving(
  items: readonly { id: string }[],
  id: string,
  move: Move,
  placingAt: (index: number) => RecordChange[],
): RecordChange[] {
  const from = items.findIndex((item) => item.id === id);
  return canMove(move, from, items.length) ? placingAt(move(from)) : [];
}

export const reordering = (
  kind: 'category' | 'phrase',
  siblings: readonly Ordered[],
  id: string,
  index: number,
): RecordChange[] => placeAt(siblings, id, index).map(({ id, order }) => ({ kind, id, fields: { order } }));

/** Numbers for phrases that join a category, at its end. */
export const ordersIn = (board: readonly Section[], categoryId: string) =>
  ordersAfter(board.find(({ id }) => id === categoryId)?.phrases ?? []);

export function movingPhrases(
  board: readonly Section[],
  ids: readonly string[],
  categoryId: string,
): RecordChange[] {
  const orderAt = ordersIn(board, categoryId);
  return ids.map((id, index) => ({
    kind: 'phrase',
    id,
    fields: { categoryId, order: orderAt(index), position: null },
  }));
}

export const deletingPhrases = (ids: readonly string[]): RecordChange[] =>
  ids.map((id) => ({ kind: 'phrase', id, fields: { deleted: true } }));

/**
 * Phrases that are kept are not written to: they show in Unsorted while their category is gone, and
 * go back with it if it is restored. So does one that another device is adding at this moment.
 */
export const deletingCategory = ({ id, phrases }: Section, itsPhrases: 'keep' | 'delete'): RecordChange[] => [
  { kind: 'category', id, fields: { deleted: true } },
  ...deletingPhrases(itsPhrases === 'delete' ? phrases.map((phrase) => phrase.id) : []),
];
