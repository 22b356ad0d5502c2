import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { AccessOptions } from '@/types/records';
import { KEY_SIZE, LETTERS, mountRows, startAccess } from '@test/scanning';

import { middleOf } from '../geometry';
import { turnOn } from '../methods';

const NOWHERE = { x: 900, y: 900 };

async function start(options: Partial<AccessOptions> = {}) {
  const app = await startAccess({ ...turnOn('pointer'), ...options });
  const placeOf = (label: string) => middleOf(app.controls[label].view()!.getBoundingClientRect());
  async function look(at: string | typeof NOWHERE | null, ms: number) {
    app.device.input.point(typeof at === 'string' ? placeOf(at) : at);
    await app.wait(ms);
  }
  return { ...app, look, placeOf };
}

test('resting on a control closes its ring and chooses it, once', async () => {
  const app = await start({ pointerDwellMs: 800 });
  await app.look('a', 799);
  expect([app.dwellMarks.get('a'), app.chosen]).toEqual([{ look: 'ring', done: 0, leftMs: 800 }, []]);
  await app.look('a', 600_000);
  expect([app.dwellMarks.get('a'), app.chosen]).toEqual([null, ['a']]);
});

test('a blink or a jitter keeps the progress, and a look elsewhere loses it', async () => {
  const app = await start();
  for (const away of [null, 'b']) {
    await app.look('a', 400);
    await app.look(away, 300);
  }
  await app.look('a', 200);
  for (const label of ['e', 'f', 'e']) await app.look(label, 900);
  expect(app.chosen).toEqual(['a']);
});

test('a control repeats only after the pointer has really left it', async () => {
  const app = await start();
  for (const [away, ms] of [
    ['a', 0],
    ['b', 200],
    [null, 5000],
  ] as const) {
    await app.look(away, ms);
    await app.look('a', 2000);
  }
  expect(app.chosen).toEqual(['a']);
  await app.look(NOWHERE, 400);
  await app.look('a', 1000);
  expect(app.chosen).toEqual(['a', 'a']);
});

test('what appears or changes under a still pointer is not chosen', async () => {
  const app = await start();
  await app.look('b', 700);
  app.selector.registry.put({ ...app.controls.b, label: 'another word' });
  await app.wait(5000);
  await app.look('a', 1000);
  const dialog = mountRows(app.selector, [['Delete', 'Cancel']], 'dialog');
  await app.wait(0);
  await app.look('a', 5000);
  await app.look('b', 1000);
  expect([app.chosen, dialog.chosen]).toEqual([['a'], ['Cancel']]);
});

test('what slides under the pointer after a choice is not chosen', async () => {
  const app = await start();
  const place = app.placeOf('a');
  await app.look(place, 1000);
  app.scroll.y = KEY_SIZE;
  await app.look(place, 5000);
  expect(app.chosen).toEqual(['a']);
});

test('scanning, turned on by a release that knows no pointer, takes its place', async () => {
  const app = await start({ scanEnabled: true });
  await app.look('e', 1000);
  expect([app.chosen, app.lit()]).toEqual([[], '[d+e+f]']);
});

test('neither the message nor what has scrolled out of sight can be dwelt on', async () => {
  const app = await start();
  const { registry } = app.selector;
  registry.put({ ...app.controls.a, safeToLookAt: true });
  const firstRow = { x: 0, y: 0, width: 3 * KEY_SIZE, height: KEY_SIZE };
  const view = () => ({ getBoundingClientRect: () => firstRow, compareDocumentPosition: () => 16 });
  registry.put({
    kind: 'scroller',
    id: 'list',
    parentId: 'screen',
    view,
    hasMore: { up: false, down: true },
    turnPage: () => undefined,
  });
  for (const label of ['a', 'e', 'c']) await app.look(label, 3000);
  expect([app.chosen, registry.reach().pages.down?.id]).toEqual([['c'], 'list']);
});

test('while resting, only Wake and Call answer, and to a longer look', async () => {
  const app = await start();
  app.selector.registry.put({ ...app.controls.i, whileResting: true, onSelect: app.selector.wake });
  app.selector.rest();
  await app.look('i', 1500);
  await app.look('a', 60_000);
  expect(app.selector.isResting()).toBe(true);
  await app.look('i', 2000);
  await app.look('b', 1000);
  expect(app.chosen).toEqual(['b']);
});

test('a switch chooses what is highlighted, also in a blink, and waiting chooses nothing', async () => {
  const app = await start({ pointerSelect: 'switch' });
  await app.look('a', 60_000);
  expect([app.dwellMarks.get('a'), app.chosen]).toEqual([{ look: 'aimed' }, []]);
  await app.press();
  await app.look(null, 100);
  await app.press();
  await app.look('b', 100);
  await app.press();
  await app.look(NOWHERE, 400);
  await app.press();
  expect(app.chosen).toEqual(['a', 'a', 'b']);
});

test('however the screen has moved, a switch chooses what is under a still pointer, and only that is lit', async () => {
  const app = await start({ pointerSelect: 'switch' });
  const letter = fc.constantFrom(...LETTERS.flat());
  const step = fc.oneof(
    fc.record({ x: fc.nat(3 * KEY_SIZE), y: fc.nat(4 * KEY_SIZE) }),
    fc.record({ rows: fc.integer({ min: -1, max: 1 }) }),
    fc.record({ redrawn: letter }),
  );
  const follows = fc.asyncProperty(fc.array(fc.tuple(step, fc.nat(400))), async (steps) => {
    let at = NOWHERE;
    await app.look(at, 0);
    for (const [change, ms] of steps) {
      if ('x' in change) app.device.input.point((at = change));
      else if ('rows' in change) app.scroll.y = change.rows * KEY_SIZE;
      else app.selector.registry.put(app.controls[change.redrawn]);
      await app.wait(ms);
    }
    await app.wait(700);
    await app.press();
    const under = app.selector.registry.controlAt(at)?.label ?? [];
    const lit = [...app.dwellMarks].filter(([, mark]) => mark).map(([label]) => label);
    expect([lit, app.chosen.splice(0)]).toEqual([[under].flat(), [under].flat()]);
  });
  await fc.assert(follows, { numRuns: 300 });
});

test('a click is not followed by a dwell, and does not count as the method for a trial', async () => {
  const app = await start();
  await app.look('a', 500);
  app.selector.touches.down('mouse', app.controls.a, app.placeOf('a'));
  app.selector.touches.up('mouse', app.placeOf('a'));
  await app.look('a', 5000);
  expect([app.chosen, app.selector.choseByMethod()]).toEqual([['a'], false]);
  await app.look('b', 1000);
  expect(app.selector.choseByMethod()).toBe(true);
});

test('a gaze that strays or blinks in one sample of four types what was meant', async () => {
  const app = await start({ pointerDwellMs: 600 });
  const stray = fc.option(fc.record({ x: fc.nat(3 * KEY_SIZE), y: fc.nat(3 * KEY_SIZE) }));
  const word = fc.array(fc.constantFrom(...LETTERS.flat()), { minLength: 1, maxLength: 4 });
  const types = fc.asyncProperty(word, fc.infiniteStream(stray), async (letters, strays) => {
    for (const letter of letters) {
      for (let turn = 0; turn < 12; turn++) {
        await app.look(letter, 90);
        await app.look(strays.next().value, 30);
      }
      await app.look(NOWHERE, 400);
    }
    expect(app.chosen.splice(0)).toEqual(letters);
  });
  await fc.assert(types, { numRuns: 25 });
});
