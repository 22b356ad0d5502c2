import { expect, test } from 'vitest';

import { putLocalValue } from '@/db/repos/localValues';
import { deviceVoice } from '@test/fakes/sound';
import { startRuntime } from '@test/runtime';
import { mountRows, startAccess, startScanning } from '@test/scanning';

import { EVERY_SCOPE, PRESETS } from '..';

const isCalling = (app) =>
  app.speech.store.getState().sounding?.kind === 'call' && app.access.calling.getState();
const holding = (options = {}) => startScanning({ callBy: 'hold', scanPattern: 'linear', ...options });

test.each([
  ['in mid-scan', {}, (app) => app.wait(1200)],
  ['paused', {}, (app) => app.wait(60_000)],
  ['resting', {}, (app) => app.selector.rest()],
  ['in a dialog', {}, (app) => mountRows(app.selector, [['cancel', 'delete']], 'dialog')],
  ['while a message is spoken', {}, (app) => void app.talk.say({ text: 'Long '.repeat(50), lang: 'en' })],
  ['while repeats are ignored', { debounceMs: 2000, scanPattern: 'rowColumn' }, (app) => app.press()],
  ['by ear', { auditoryPreview: true }, () => undefined],
  ['with short and long presses', PRESETS.shortAndLong, () => undefined],
  ['with step and wait', PRESETS.stepAndWait, () => undefined],
])('a hold calls within three seconds and chooses nothing, %s', async (_, options, before) => {
  const app = await holding(options);
  const dialog = await before(app);
  await app.press('Space', 2600);
  expect([isCalling(app), app.chosen, dialog?.chosen ?? []]).toEqual([true, [], []]);
  app.speech.stop();
  expect(['waiting', 'cueing']).toContain(app.selector.scan.getState().phase);
});

test('holding the screen calls, and so does the switch of a resting pointer', async () => {
  const tapper = await holding(PRESETS.screenTap);
  tapper.selector.screen.down('hand', { x: 0, y: 0 }, 'first');
  await tapper.wait(2500);
  const gazer = await startAccess({ pointerEnabled: true, pointerSelect: 'switch', callBy: 'hold' });
  gazer.selector.rest();
  await gazer.press('Space', 2500);
  expect([isCalling(tapper), isCalling(gazer), gazer.selector.isResting()]).toEqual([true, true, false]);
});

test('a long press that selects always has time to spare before it calls', async () => {
  const app = await holding({ ...PRESETS.shortAndLong, longPressMs: 3000 });
  await app.press('Space', 4400);
  expect([isCalling(app), app.chosen]).toEqual([false, ['a']]);
});

test('a switch that is held to keep moving never calls, and the other one does', async () => {
  const app = await holding({ ...PRESETS.twoSwitches, holdToRepeat: true });
  await app.press('Space', 5000);
  expect([app.access.calling.getState(), app.lit()]).toEqual([false, 'g']);
  await app.press('Enter', 2500);
  expect([isCalling(app), app.chosen]).toEqual([true, []]);
});

test('the hold grows with the presses of a user who is tiring', async () => {
  const app = await holding();
  for (const heldMs of [1500, 1800, 2100, 2400, 2700, 3000]) await app.press('Space', heldMs);
  expect([app.access.calling.getState(), app.chosen.length]).toEqual([false, 6]);
  await app.press('Space', 4000);
  expect(isCalling(app)).toBe(true);
});

test('a press to stop a message, which ends by itself before the press does, chooses nothing', async () => {
  const app = await holding();
  void app.talk.say({ text: 'Long '.repeat(50), lang: 'en' });
  await app.wait(100);
  app.device.input.down('Space');
  app.speech.stop();
  await app.wait(800);
  app.device.input.up('Space');
  expect([app.lit(), app.chosen]).toEqual(['a', []]);
});

async function withCallFirst(options = {}) {
  const app = await startScanning({ callBy: 'firstStop', ...options });
  app.selector.registry.put({
    ...app.controls.a,
    id: 'call',
    parentId: EVERY_SCOPE,
    order: -1,
    onSelect: app.access.call,
    showScan: (mark) => app.marks.set('call', mark),
  });
  await app.wait(0);
  return app;
}

test.each(['a', 'd', 'g'])(
  'with Call first, two presses on the row of %s call and choose nothing',
  async (key) => {
    const app = await withCallFirst();
    while (!app.isOffered(key)) await app.wait(100);
    await app.press('Space', 0, 500);
    await app.press();
    expect([isCalling(app), app.chosen]).toEqual([true, []]);
  },
);

test.each([{}, { backFirst: true }, { groupLoops: 1, loops: 1 }])(
  'Call at the start of a row keeps no key out of reach on a screen that keeps changing, with %o',
  async (options) => {
    const app = await withCallFirst(options);
    for (const key of 'afi')
      for (let turn = 0; turn < 200 && !app.chosen.includes(key); turn++) {
        app.selector.registry.put(app.controls.b);
        await (app.isOffered(key) ? app.press() : app.wait(100));
      }
    expect([app.chosen.join(''), app.access.calling.getState()]).toEqual(['afi', false]);
  },
);

test('pressing on in alarm does not cut the call short', async () => {
  const app = await holding();
  app.access.call();
  await app.press();
  expect(isCalling(app)).toBe(true);
});

test('an urgent phrase is loud though the voice is quiet, waits for no question, and outlasts more presses', async () => {
  const app = await holding();
  const { sound, online } = app.device;
  sound.setVoices([deviceVoice('Anna', 'en'), deviceVoice('Cloud', 'en', { network: true })]);
  sound.durationMs = 2000;
  await app.speech.voices.choose('en', 'Cloud');
  online.set(false);
  app.speech.loudness.next();
  for (let times = 0; times < 2; times++) {
    const saying = app.talk.say({ text: 'Suction', lang: 'en' }, { tag: 'own wording', urgent: true });
    for (let presses = 0; presses < 3; presses++) await app.press('Space', 100, 600);
    expect(await saying).toBe('spoken');
  }
  expect(sound.said).toMatchObject(Array(2).fill({ text: 'Suction', voice: { id: 'Anna' }, volume: 1 }));
});

test('Call closes an open microphone, however it is chosen', async () => {
  const app = await startAccess({ pointerEnabled: true }, [['stop']]);
  app.selector.registry.put({ kind: 'scope', id: 'screen', parentId: null, view: () => null, silent: true });
  app.access.call();
  expect(app.chosen).toEqual(['stop']);
});

test('a tool with a negative order is the first stop of every screen, but not of a recording', async () => {
  const app = await withCallFirst();
  const { registry } = app.selector;
  await app.press();
  expect(isCalling(app)).toBe(true);
  registry.put({ kind: 'scope', id: 'screen', parentId: null, view: () => null, silent: true });
  expect(registry.controls()[0].id).toBe('a');
});

test('a method that 1.0.0 confirmed starts no trial, selects at once, and never calls', async () => {
  const old = await startScanning();
  const { callBy, callHoldMs, lateMs, ...options } = old.access.method.getState().options;
  await old.db.write((sql) => putLocalValue(sql, 'confirmedAccess', { options, keys: {} }));
  await old.close();
  const { access } = await startRuntime(old);
  expect([access.trial.getState(), access.changeWaiting.getState()]).toEqual([null, false]);

  const app = await startScanning({ ...access.method.getState().options, scanPattern: 'linear' });
  app.device.input.down('Space');
  expect(app.chosen).toEqual(['a']);
  await app.wait(10_000);
  expect(app.device.sound.played).toEqual([]);
});
