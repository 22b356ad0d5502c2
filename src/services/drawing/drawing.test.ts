import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startRuntime } from '@test/runtime';

import { afterClear, afterUndo, EMPTY_DRAWING, pathFrom, withStroke, type Drawing } from '.';

const blank = { width: 300, height: 400, strokes: [] };
const dotAt = (x: number) => (drawing: Drawing) =>
  withStroke(drawing, blank, { color: '#000000', path: pathFrom([x, 1]) });

test('Undo goes back through every stroke and the last three Clears', () => {
  const drawings = fc.array(fc.array(fc.nat(300), { minLength: 1 }), { maxLength: 3 });
  fc.assert(
    fc.property(drawings, (dots) => {
      const states = [EMPTY_DRAWING];
      for (const edit of dots.flatMap((xs) => [...xs.map(dotAt), afterClear]))
        states.push(edit(states.at(-1)!));
      expect(states.map(afterUndo)).toEqual([EMPTY_DRAWING, ...states.slice(0, -1)]);
    }),
  );
});

test('an unsaved drawing is still there after a restart', async () => {
  const first = await startRuntime();
  const drawn = dotAt(5)(EMPTY_DRAWING);
  await first.drawing.set(drawn);
  await first.close();
  expect((await startRuntime(first)).drawing.getState()).toEqual(drawn);
});
