import { expect, test } from 'vitest';

import { createI18n } from '@/i18n';
import { layoutFor, START_KEYS } from '@/services/typing';
import { LANGUAGE_TAGS } from '@/types/enums';
import { mountRows, startAccess, startScanning } from '@test/scanning';

import { EVERY_SCOPE } from '../registry';
import { cuesOf } from '../scanning/scanner';
import { PRESETS } from '../settings/presets';

async function listen(options = {}, rows?: string[][]) {
  const app = await startScanning({ auditoryPreview: true, ...options }, rows);
  const { sound } = app.device;
  /** What has been said since the last time of asking. */
  const heard = () => sound.said.splice(0).map(({ text }) => text);
  return { ...app, sound, heard };
}

test('rows are named by their contents, in the preview volume and rate', async () => {
  const app = await listen({ previewVolume: 0.3 });
  expect(app.sound.said).toMatchObject([{ text: 'a, b, c', volume: 0.3, rate: 1.2 }]);
});

test('a 2 s cue finishes at a 300 ms interval', async () => {
  const app = await listen({ intervalMs: 300 }, [['Yes'], ['A cup of tea, please'], ['No']]);
  app.sound.durationMs = 2000;
  await app.wait(800);
  await app.wait(2299);
  expect(app.lit()).toBe('A cup of tea, please');
  await app.wait(1);
  expect(app.lit()).toBe('No');
});

test('an engine that never calls back does not stop the scan', async () => {
  const app = await listen({ loops: 1 });
  app.sound.behaviourOf = () => 'dead';
  await app.wait(60_000);
  expect(app.heard()).toEqual(['a, b, c', 'd, e, f', 'g, h, i']);
  expect(app.selector.scan.getState().phase).toBe('paused');
});

test('during a 5 s message there is no cue, beep or move, and then the scan and any notice follow', async () => {
  const app = await listen({ intervalMs: 300 });
  app.heard();
  app.sound.durationMs = 5000;
  void app.speech.speak('Please open the window a little, it is warm in here', 'en');
  await app.wait(1000);
  app.sound.durationMs = 500;
  app.notices.done('Saved');
  await app.wait(3999);
  expect([app.heard().length, app.sound.played, app.lit()]).toEqual([1, [], '']);
  await app.wait(600);
  expect(app.heard()).toEqual(['Saved', 'a, b, c']);
});

test('a press during the message stops it and chooses nothing', async () => {
  const app = await listen({ scanPattern: 'linear' });
  const saying = app.speech.speak('Hello', 'en');
  await app.wait(100);
  await app.press();
  expect([await saying, app.chosen, app.lit()]).toEqual(['stopped', [], 'a']);
});

test('moving on cuts the cue short, and its late end moves nothing', async () => {
  const app = await listen(PRESETS.twoSwitches);
  await app.press('Space');
  await app.press('Space', 0, 10_000);
  expect([app.heard(), app.lit()]).toEqual([['a, b, c', 'd, e, f', 'g, h, i'], '[g+h+i]']);
});

test('someone who asked to hear the whole cue cannot select during it', async () => {
  const app = await listen({ waitForCue: true, scanPattern: 'linear' });
  await app.press('Space', 0, 500);
  expect(app.chosen).toEqual([]);
  await app.press();
  expect(app.chosen).toEqual(['a']);
});

test.each([{}, { switchHoldMs: 700 }, { actOnRelease: true }])(
  'a press 60 ms late chooses what was named, with %o',
  async (options) => {
    const app = await listen({ scanPattern: 'linear', ...options }, [['Speak', 'Clear all']]);
    while (app.lit() !== 'Clear all') await app.wait(10);
    await app.wait(60);
    await app.press('Space', 800);
    expect(app.chosen).toEqual(['Speak']);
  },
);

test('a control cannot be chosen before it has been named', async () => {
  const app = await listen({ ...PRESETS.twoSwitches, scanPattern: 'linear' });
  await app.press('Space');
  await app.press('Enter', 0, 600);
  expect([app.chosen, app.lit()]).toEqual([[], 'b']);
  await app.press('Enter');
  expect(app.chosen).toEqual(['b']);
});

test('a doubled press on Speak does not stop the message', async () => {
  const app = await startScanning({ scanPattern: 'linear' });
  app.device.sound.durationMs = 3000;
  app.controls.a.onSelect = () => void app.speech.speak('Help me now', 'en');
  await app.press('Space', 0, 200);
  await app.press('Space', 0, 500);
  expect(app.access.voice.isSpeaking()).toBe(true);
  await app.press();
  expect(app.access.voice.isSpeaking()).toBe(false);
});

test('wrapping, leaving a row and pausing each have their own tone', async () => {
  const app = await listen({ loops: 2 });
  await app.press('Space', 0, 60_000);
  expect(JSON.stringify(app.sound.played).match(/\w+(?=\.wav)/g)).toEqual(['leave', 'wrap', 'pause']);
});

test('each edit is confirmed, and the draft is read only on request and never aloud', async () => {
  const app = await listen(PRESETS.twoSwitches);
  async function after(action: () => void) {
    app.heard();
    action();
    await app.wait(5000);
    expect(app.sound.said.every(({ volume }) => volume === 0.6)).toBe(true);
    return app.heard().slice(0, -1);
  }
  const { edit } = app.talk.writer;
  expect(await after(app.access.readBack)).toEqual(['Empty']);
  expect(await after(() => edit({ type: 'chip', text: 'more' }))).toEqual(['more']);
  for (const text of 'tex') expect(await after(() => edit({ type: 'key', text }))).toEqual([text]);
  expect(await after(() => edit({ type: 'backspace' }))).toEqual(['Deleted', 'x']);
  await after(() => edit({ type: 'key', text: 'a' }));
  expect(await after(() => edit({ type: 'key', text: ' ' }))).toEqual(['tea']);
  expect(await after(app.access.spellWord)).toEqual(['t', 'e', 'a']);
  expect(await after(app.access.readBack)).toEqual(['More tea']);
  const { text, caret } = app.talk.writer.store.getState().message;
  await after(() => edit({ type: 'insert', text: 'thank you' }));
  expect(await after(() => edit({ type: 'set', text, caret }))).toEqual(['Deleted', 'thank you']);
});

test('a switch in a form says what it has become, but only when the user has changed it', async () => {
  const app = await listen(PRESETS.twoSwitches, [['Notes'], ['Share']]);
  const show = (checked: boolean) =>
    app.selector.registry.put({ ...app.controls.Notes, checked, onSelect: () => show(!checked) });
  show(false);
  for (const state of ['On', 'Off']) {
    await app.wait(5000);
    app.heard();
    await app.press('Enter', 0, 5000);
    expect(app.heard().slice(0, -1)).toEqual(['Notes', state]);
  }
  show(true);
  await app.wait(5000);
  expect(app.heard()).not.toContain('On');
});

test('a press that cuts an announcement short selects nothing unheard', async () => {
  const app = await listen({ scanPattern: 'linear' });
  app.heard();
  app.notices.problem('A long explanation');
  await app.wait(100);
  await app.press();
  expect([app.heard(), app.chosen]).toEqual([['A long explanation', 'a'], []]);
});

/** Lays a silent scope over the screen, which its one control closes. */
function openMicrophone({ selector }) {
  const { registry } = selector;
  const { chosen, controls } = mountRows(selector, [['Stop']], 'take');
  registry.put({ kind: 'scope', id: 'take', parentId: null, silent: true, view: () => null });
  const stop = { ...controls.Stop, onSelect: () => [chosen.push('Stop'), registry.remove('take')] };
  registry.put(stop);
  return { chosen, stop };
}

test.each([
  ['one switch', PRESETS.oneSwitch],
  ['one that acts on release', { actOnRelease: true }],
  ['the switch that moves', PRESETS.twoSwitches],
  ['step and wait', PRESETS.stepAndWait],
])('with %s, nothing sounds into a recording, and one press ends it', async (_, options) => {
  const app = await listen(options);
  const take = openMicrophone(app);
  app.heard();
  app.notices.done('Saved');
  await app.wait(59_000);
  expect([app.heard(), app.sound.played, take.chosen]).toEqual([[], [], []]);
  await app.press('Space', 0, 10_000);
  expect([take.chosen, app.chosen, app.heard()[0]]).toEqual([['Stop'], [], 'Saved']);
  expect(app.selector.scan.getState().held).toBe(false);
});

test('by touch, a recording ends at the first touch on any control, which is not spoken', async () => {
  const app = await startAccess({ auditoryPreview: true });
  const take = openMicrophone(app);
  const save = { ...take.stop, id: 'save', onSelect: () => take.chosen.push('Save') };
  app.selector.touches.down('finger', save, { x: 1, y: 1 });
  app.selector.touches.up('finger', { x: 1, y: 1 });
  await app.wait(1000);
  expect([take.chosen, app.device.sound.said]).toEqual([['Stop'], []]);
});

test('a screen that loads slowly is announced from its title on, and scanned from its start', async () => {
  const app = await listen(PRESETS.twoSwitches, []);
  const { registry } = app.selector;
  registry.put({
    kind: 'control',
    id: 'call',
    parentId: EVERY_SCOPE,
    label: 'Call',
    showScan() {},
    onSelect() {},
  });
  await app.wait(0);
  await app.press('Enter', 0, 5000);
  app.heard();
  mountRows(app.selector, [['Back']]);
  registry.put({ kind: 'announcement', id: 'title', parentId: '[Back]', text: 'AI Chat' });
  registry.put({ kind: 'announcement', id: 'state', parentId: 'screen', text: 'Waiting' });
  await app.wait(5000);
  expect(app.heard()).toEqual(['AI Chat', 'Waiting', 'Back']);
});

test('a countdown is said once, so that the scan can go on beside it', async () => {
  const app = await listen({ scanPattern: 'linear' });
  for (let left = 59; left > 45; left--) {
    app.selector.registry.put({
      kind: 'announcement',
      id: 'wait',
      parentId: 'screen',
      text: `Wait 0:${left}`,
    });
    await app.wait(1000);
  }
  expect(app.heard().slice(1, 5)).toEqual(['Wait 0:59', 'a', 'b', 'c']);
});

test('what has left the screen is not read to the end, though a notice behind it is', async () => {
  const app = await listen(PRESETS.twoSwitches);
  const { registry } = app.selector;
  const texts = ['Working on it', 'Keep it open'];
  app.heard();
  for (const text of texts) registry.put({ kind: 'announcement', id: text, parentId: 'screen', text });
  await app.wait(10);
  app.notices.done('Saved');
  texts.forEach(registry.remove);
  await app.wait(10);
  expect(app.heard()).toEqual(['Working on it', 'Saved']);
  await app.wait(5000);
  expect(app.heard()).toEqual(['a, b, c']);
});

test.each(LANGUAGE_TAGS)('every row of the %s scanning keyboard names all its keys', (lang) => {
  const { t } = createI18n();
  for (const keys of layoutFor(lang, 'frequency')[START_KEYS.layer]!) {
    const children = keys.map(({ id, name, spoken, face }) => ({
      id,
      cue: name ? { text: t(`keys.${name}`) } : { text: spoken ?? face, lang },
    }));
    const names = cuesOf({ id: 'row', children }).flatMap(({ text }) => text.split(', '));
    expect(names.filter((name) => /[\p{L}\p{N}]/u.test(name))).toHaveLength(keys.length);
  }
});
