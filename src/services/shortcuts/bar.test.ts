import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createLibrary, living } from '@/services/library';
import { MAX_SHORTCUTS, SHORTCUT_TYPES } from '@/types/records';

import { barOf, createBarEdits } from './bar';

function start() {
  const library = createLibrary({
    initial: [],
    persist: async () => {},
    now: () => 1,
    uuid: () => 'edit',
    author: () => 'device',
  });
  return { library, ...createBarEdits(library), bar: () => barOf(living(library.store.getState().shortcut)) };
}

test('any run of quick presses gives the bar that the same presses give one at a time', async () => {
  const press = fc.tuple(
    fc.constantFrom(...SHORTCUT_TYPES),
    fc.constantFrom(true, true, true, true, false, 1, -1),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(press, { maxLength: 60, size: 'max' }), async (presses) => {
      const { turn, move, bar } = start();
      const expected: string[] = [];
      const edits = presses.map(([type, action]) => {
        const at = expected.indexOf(type);
        if (typeof action === 'number') {
          if (at >= 0) expected.splice(Math.max(0, at + action), 0, ...expected.splice(at, 1));
          return move(type, action);
        }
        if (at >= 0) expected.splice(at, 1);
        if (action && expected.length < MAX_SHORTCUTS) expected.push(type);
        return turn(type, action);
      });
      await Promise.all(edits);
      expect(bar()).toEqual(expected);
    }),
  );
});

test('none is on at first, and a ninth is refused', async () => {
  const { turn, bar } = start();
  expect(bar()).toEqual([]);
  const accepted = await Promise.all(SHORTCUT_TYPES.map((type) => turn(type, true)));
  expect(accepted.indexOf(false)).toBe(8);
  expect(bar()).toEqual(SHORTCUT_TYPES.slice(0, 8));
});

test('when two devices have filled the bar differently, it still shows eight', async () => {
  const { library, bar } = start();
  await library.save(
    SHORTCUT_TYPES.map((id, order) => ({ kind: 'shortcut', id, fields: { enabled: true, order } })),
  );
  expect(bar()).toEqual(SHORTCUT_TYPES.slice(0, 8));
});
