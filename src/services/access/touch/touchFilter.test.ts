import { expect, test } from 'vitest';

import type { AccessOptions } from '@/types/records';
import { KEY_SIZE, mountRows, startAccess } from '@test/scanning';

async function start(options: Partial<AccessOptions> = {}) {
  const app = await startAccess(options);
  const { touches } = app.selector;
  function middleOf(label: string, dx = 0, dy = 0) {
    const { x, y } = app.controls[label].view()!.getBoundingClientRect();
    return { x: x + KEY_SIZE / 2 + dx, y: y + KEY_SIZE / 2 + dy };
  }
  const land = (label: string, finger = 'finger') =>
    touches.down(finger, app.controls[label], middleOf(label));
  async function tap(label: string, heldMs = 50, liftAt = middleOf(label)) {
    land(label);
    await app.wait(heldMs);
    touches.up('finger', liftAt);
  }
  return { ...app, touches, middleOf, land, tap };
}

test('touches of any length act once, with or without a hold time', async () => {
  const [plain, holding] = [await start(), await start({ holdMs: 200 })];
  for (const ms of [50, 200, 1000, 3000]) for (const app of [plain, holding]) await app.tap('a', ms);
  expect([plain.chosen.length, holding.chosen.length]).toEqual([4, 3]);
});

test('a hold shows its progress, and a touch that is too short shows that it was ignored', async () => {
  const app = await start({ holdMs: 500 });
  app.land('a');
  expect(app.touchMarks.get('a')).toEqual({ look: 'pressed', countdownMs: 500 });
  await app.wait(499);
  app.touches.up('finger', app.middleOf('a'));
  expect(app.touchMarks.get('a')).toEqual({ look: 'ignored' });
  await app.wait(1000);
  expect([app.touchMarks.get('a'), app.chosen]).toEqual([null, []]);
});

test('a slide of 25 points still counts, and one far off the key does not', async () => {
  const app = await start();
  await app.tap('a', 50, app.middleOf('a', 25, 25));
  await app.tap('b', 50, app.middleOf('h'));
  expect(app.chosen).toEqual(['a']);
});

test('with release-to-select the item under the lift is chosen, once it has been held', async () => {
  const app = await start({ releaseSelect: true, holdMs: 300 });
  await app.tap('a', 1000, app.middleOf('i'));
  expect(app.chosen).toEqual([]);
  app.land('a');
  app.touches.move('finger', app.middleOf('i'));
  await app.wait(300);
  expect([app.touchMarks.get('a'), app.chosen]).toEqual([null, []]);
  app.touches.up('finger', app.middleOf('i'));
  await app.tap('a', 1000, { x: 900, y: 900 });
  expect(app.chosen).toEqual(['i']);
});

test.each([{}, { releaseSelect: true }, { holdMs: 300 }])(
  'scrolling never selects, with %o',
  async (options) => {
    const app = await start(options);
    app.land('h');
    app.scroll.y = 20;
    app.touches.move('finger', app.middleOf('h'));
    await app.wait(1000);
    app.touches.up('finger', app.middleOf('h'));
    expect(app.chosen).toEqual([]);
  },
);

test('a resting palm neither blocks a finger nor types when it lifts, but two quick thumbs both count', async () => {
  const app = await start();
  app.land('i', 'palm');
  await app.wait(1000);
  await app.tap('a');
  app.touches.up('palm', app.middleOf('i'));
  app.land('c', 'thumb');
  await app.tap('b');
  app.touches.up('thumb', app.middleOf('c'));
  expect(app.chosen).toEqual(['a', 'b', 'c']);
});

test('the repeat guard ignores the same key, whatever it shows by now, and no other', async () => {
  const app = await start({ repeatGuardMs: 1000 });
  await app.tap('a');
  await app.tap('b');
  app.controls.a = { ...app.controls.a, label: 'another word' };
  await app.tap('a');
  expect([app.chosen, app.touchMarks.get('a')]).toEqual([['a', 'b'], { look: 'ignored' }]);
  await app.tap('a', 900);
  expect(app.chosen).toEqual(['a', 'b', 'a']);
});

test('a second knock does not reach what the first one opened', async () => {
  const app = await start({ repeatGuardMs: 1000 });
  await app.tap('a');
  const opened = mountRows(app.selector, [['tile']], 'category');
  app.touches.down('finger', opened.controls.tile, app.middleOf('a'));
  app.touches.up('finger', app.middleOf('a'));
  expect(opened.chosen).toEqual([]);
});

test('a double tap does not reach what its first half changed or opened, and a later tap does', async () => {
  const app = await start();
  await app.tap('a');
  app.controls.a = { ...app.controls.a, label: 'Stop' };
  await app.wait(200);
  await app.tap('a');
  expect(app.chosen).toEqual(['a']);
  await app.wait(250);
  await app.tap('a');
  expect(app.chosen).toEqual(['a', 'a']);

  const dialog = mountRows(app.selector, [['Keep separate']], 'dialog');
  Object.assign(app.controls, dialog.controls);
  await app.tap('Keep separate');
  expect(dialog.chosen).toEqual([]);
});

test('a bounce is known by the time of the touch, however late a busy device reports it', async () => {
  const { touches, controls, middleOf, wait, chosen } = await start();
  for (const [time, checked] of [
    [7000, false],
    [7150, true],
  ] as const) {
    touches.down('finger', { ...controls.a, checked, repeats: undefined }, { ...middleOf('a'), time });
    touches.up('finger', { ...middleOf('a'), time: time + 40 });
    await wait(2000);
  }
  expect(chosen).toEqual(['a']);
});

test.each([
  ['a pinned phrase', 1, { repeats: undefined }],
  ['Delete word', 1, { stays: true, repeats: false }],
  ['plus', 2, { stays: true, repeats: undefined }],
])('a double tap on %s counts as %i, though its face has not changed', async (_, times, kind) => {
  const app = await start();
  Object.assign(app.controls.a, kind);
  await app.tap('a');
  await app.wait(200);
  await app.tap('a');
  expect(app.chosen).toHaveLength(times);
  await app.wait(250);
  await app.tap('a');
  expect(app.chosen).toHaveLength(times + 1);
});

test('double letters and close neighbours type at any speed', async () => {
  const app = await start();
  for (const [label, dx] of [
    ['a', 20],
    ['a', 20],
    ['b', -20],
  ] as const) {
    app.touches.down('finger', app.controls[label], app.middleOf(label, dx));
    app.touches.up('finger', app.middleOf(label, dx));
  }
  expect(app.chosen).toEqual(['a', 'a', 'b']);
});

test('with a hold and release-to-select, neither a slide at the lift nor a wobble loses the key', async () => {
  const app = await start({ releaseSelect: true, holdMs: 500 });
  await app.tap('a', 600, app.middleOf('a', 47));
  app.land('d');
  for (const [ms, dx] of [
    [300, 30],
    [100, 0],
  ]) {
    await app.wait(ms);
    app.touches.move('finger', app.middleOf('d', dx));
  }
  await app.wait(200);
  app.touches.up('finger', app.middleOf('d'));
  await app.tap('g', 400, app.middleOf('g', 30));
  expect(app.chosen).toEqual(['a', 'd']);
});

test('with auditory preview a doubled touch does not pass the repeat guard', async () => {
  const app = await start({ auditoryPreview: true, repeatGuardMs: 800 });
  for (const chosen of [[], ['a'], ['a']]) {
    await app.tap('a');
    await app.tap('a');
    expect(app.chosen).toEqual(chosen);
    await app.wait(800);
  }
});

test('a long press is offered only while no filter is on', async () => {
  for (const [options, expected] of [
    [{}, 'long'],
    [{ repeatGuardMs: 100 }, 'a'],
  ] as const) {
    const app = await start(options);
    app.controls.a.onLongPress = () => void app.chosen.push('long');
    await app.tap('a', 3000);
    expect(app.chosen).toEqual([expected]);
  }
});

test('a slow press is no long press, which shows its progress first', async () => {
  const app = await start();
  const marks: unknown[] = [];
  app.controls.a.onLongPress = () => void app.chosen.push('long');
  app.controls.a.showTouch = (mark) => void marks.push(mark?.countdownMs);
  await app.tap('a', 700);
  expect(marks).not.toContain(1500);
  await app.tap('a', 2000);
  expect(marks).toContain(1500);
  expect(app.chosen).toEqual(['a', 'a']);
});

test('with auditory preview the first touch speaks and the second chooses', async () => {
  const app = await start({ auditoryPreview: true });
  await app.tap('a');
  await app.tap('b');
  expect(app.chosen).toEqual([]);
  await app.tap('b');
  expect(app.chosen).toEqual(['b']);
  expect(app.device.sound.said).toMatchObject([{ text: 'a', volume: 0.6 }, { text: 'b' }]);
});

test('with auditory preview and release-to-select a finger hears what it passes over', async () => {
  const app = await start({ auditoryPreview: true, releaseSelect: true });
  await app.tap('a', 50, app.middleOf('e'));
  await app.wait(0);
  expect([app.device.sound.said.map(({ text }) => text), app.chosen]).toEqual([['a', 'e'], ['e']]);
});
