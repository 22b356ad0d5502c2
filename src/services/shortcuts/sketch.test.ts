import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startRuntime } from '@test/runtime';

import { afterClear, afterUndo, EMPTY_SKETCH, pathFrom, withStroke, type Sketch } from './sketch';

const blank = { width: 300, height: 400, strokes: [] };
const dotAt = (x: number) => (sketch: Sketch) =>
  withStroke(sketch, blank, { color: '#000000', path: pathFrom([x, 1]) });

test('Undo goes back through every stroke and the last three Clears', () => {
  const drawings = fc.array(fc.array(fc.nat(300), { minLength: 1 }), { maxLength: 3 });
  fc.assert(
    fc.property(drawings, (dots) => {
      const states = [EMPTY_SKETCH];
      for (const edit of dots.flatMap((xs) => [...xs.map(dotAt), afterClear]))
        states.push(edit(states.at(-1)!));
      expect(states.map(afterUndo)).toEqual([EMPTY_SKETCH, ...states.slice(0, -1)]);
    }),
  );
});

test('an unsaved drawing is still there after a restart', async () => {
  const first = await startRuntime();
  const drawn = dotAt(5)(EMPTY_SKETCH);
  await first.shortcuts.sketch.set(drawn);
  await first.close();
  expect((await startRuntime(first)).shortcuts.sketch.getState()).toEqual(drawn);
});
