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

test('Settings, and a sheet over it, take a plain touch', async () => {
  const app = await start({ holdMs: 2000, repeatGuardMs: 2000 });
  mountRows(app.selector, [], 'settings', true);
  mountRows(app.selector, [], 'sheet');
  await app.tap('a');
  await app.tap('a');
  expect(app.chosen).toEqual(['a', 'a']);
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
