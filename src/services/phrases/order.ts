import { clamp } from '@/lib/clamp';

export interface Ordered {
  id: string;
  order: number;
}

/** Room for twenty moves into the same spot before any neighbour has to be renumbered. */
const GAP = 2 ** 20;

/** Two devices can pick the same number, and must still agree on the sequence. */
export const byOrder = (a: Ordered, b: Ordered) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** Numbers for new records that go last: the first gets `ordersAfter(siblings)(0)`. */
export function ordersAfter(siblings: readonly Pick<Ordered, 'order'>[]) {
  const last = siblings.reduce((highest, { order }) => Math.max(highest, order), 0);
  return (index: number) => last + (index + 1) * GAP;
}

/**
 * The numbers to write so that `id` stands at `index` among its sorted siblings. That is one record
 * unless the gap is used up, so a move does not overrule an edit of a neighbour on another device.
 */
export function placeAt(siblings: readonly Ordered[], id: string, index: number): Ordered[] {
  const others = siblings.filter((sibling) => sibling.id !== id);
  const at = clamp(index, 0, others.length);
  if (siblings[at]?.id === id) return [];
  if (at === 0) return [{ id, order: (others.at(0)?.order ?? 0) - GAP }];

  const floor = others[at - 1].order;
  const moving = [id];
  let step = GAP;
  for (const next of others.slice(at)) {
    const room = Math.floor((next.order - floor) / (moving.length + 1));
    if (room >= 1) {
      step = room;
      break;
    }
    moving.push(next.id);
  }
  return moving.map((movedId, place) => ({ id: movedId, order: floor + (place + 1) * step }));
}
