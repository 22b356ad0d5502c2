import fc from 'fast-check';
import { expect, test } from 'vitest';

import { byOrder, ordersAfter, placeAt, type Ordered } from './order';

const applied = (items: Ordered[], writes: Ordered[]) =>
  items.map((item) => writes.find(({ id }) => id === item.id) ?? item).sort(byOrder);
const fresh = (length: number) =>
  Array.from({ length }, (_, index) => ({ id: `p${index}`, order: ordersAfter([])(index) }));

test('a move lands where it was asked to and keeps the rest in sequence, even among equal numbers', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1 }),
      fc.nat(),
      fc.nat(),
      (orders, from, to) => {
        const items = orders.map((order, index) => ({ id: `p${index}`, order })).sort(byOrder);
        const expected = items.map(({ id }) => id);
        const [id] = expected.splice(from % items.length, 1);
        expected.splice(to % items.length, 0, id);
        expect(applied(items, placeAt(items, id, to % items.length)).map((item) => item.id)).toEqual(
          expected,
        );
      },
    ),
  );
});

test('walking a tile from one end to the other and back writes one record a step', () => {
  let items = fresh(50);
  const outward = Array.from({ length: 49 }, (_, step) => step + 1);
  for (const index of [...outward, ...outward.map((step) => 49 - step)]) {
    const writes = placeAt(items, 'p0', index);
    expect(writes).toHaveLength(1);
    items = applied(items, writes);
  }
});

test('a move to the same place, or past either end from that end, writes nothing', () => {
  expect([placeAt(fresh(3), 'p1', 1), placeAt(fresh(3), 'p0', -1), placeAt(fresh(3), 'p2', 3)]).toEqual([
    [],
    [],
    [],
  ]);
});
