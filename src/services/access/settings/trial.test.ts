import { expect, test, vi } from 'vitest';

import { createFallbackAccess } from '@/runtime/fallbackAccess';
import { createShell } from '@/runtime/shell';
import type { AccessSettings } from '@/types/records';
import { startRuntime } from '@test/runtime';
import { memorySqlite } from '@test/sqlite';

import { DEFAULT_METHOD, DEFAULT_OPTIONS, trialLengthMs, wentBack } from '..';

type App = Awaited<ReturnType<typeof startRuntime>>;

const inForce = ({ access }: App) => access.method.getState().options;
const onTrial = ({ access }: App) => access.trial.getState() !== null;
const stored = ({ library }: App) => library.settings('access');
const arrive = (app: App, fields: Partial<AccessSettings>) =>
  app.library.exclusively(async (publish) => publish([{ ...stored(app), ...fields }]));

const propose = (app: App, changes) => app.access.propose({ options: { ...inForce(app), ...changes } });

async function restart(app: App) {
  await app.clock.advance(0);
  await app.close();
  return startRuntime(app);
}

test('a change that nobody confirms goes back after 30 s, and the record says so', async () => {
  const app = await startRuntime();
  await propose(app, { holdMs: 2000 });
  await app.clock.advance(29_999);
  expect([inForce(app).holdMs, stored(app).holdMs, onTrial(app)]).toEqual([2000, 0, true]);
  await app.clock.advance(1);
  expect([inForce(app).holdMs, stored(app).holdMs, onTrial(app), wentBack(stored(app))]).toEqual([
    0,
    0,
    false,
    true,
  ]);
  expect(stored(app).wentBackFrom?.holdMs).toBe(2000);
  await propose(app, { holdMs: 500 });
  app.access.keep();
  await app.clock.advance(0);
  expect([stored(app).holdMs, wentBack(stored(app))]).toEqual([500, false]);
});

test('a slow scan gets three whole passes', () => {
  expect(trialLengthMs({ ...DEFAULT_OPTIONS, scanEnabled: true, intervalMs: 5000 })).toBe(46_500);
});

test('a restart keeps what was confirmed and takes back what was not, keys included', async () => {
  let app = await startRuntime();
  const keys = { ...DEFAULT_METHOD.keys, first: 'Digit1' };
  await app.access.propose({ options: { ...DEFAULT_OPTIONS, scanEnabled: true }, keys });
  app.access.keep();
  await propose(app, { intervalMs: 300 });
  await app.access.propose({ keys: { ...keys, first: 'F7' } });
  expect(app.access.method.getState()).toMatchObject({ options: { intervalMs: 300 }, keys: { first: 'F7' } });

  app = await restart(app);
  expect(app.access.method.getState()).toEqual({ options: { ...DEFAULT_OPTIONS, scanEnabled: true }, keys });
  expect([stored(app).intervalMs, onTrial(app)]).toEqual([1000, false]);
  expect((await restart(app)).notices.store.getState().latest).toBeNull();
});

test('a remote change waits until the message has been written and spoken', async () => {
  const app = await startRuntime();
  app.talk.insert('I would like');
  await arrive(app, { scanEnabled: true });
  await app.clock.advance(90_000);
  app.device.sound.durationMs = 2000;
  void app.talk.speak();
  await app.clock.advance(1900);
  expect([inForce(app).scanEnabled, onTrial(app)]).toEqual([false, false]);
  expect(app.access.changeWaiting.getState()).toBe(true);
  await app.clock.advance(1200);
  expect(app.access.changeWaiting.getState()).toBe(false);
  expect([inForce(app).scanEnabled, onTrial(app)]).toEqual([true, true]);
});

test('a remote change still reaches someone who is stuck in mid-message', async () => {
  const app = await startRuntime();
  app.talk.insert('Help');
  await arrive(app, { scanEnabled: true });
  await app.clock.advance(121_000);
  expect(onTrial(app)).toBe(true);
});

test('a spare device that goes back does not undo what the user has confirmed on their own', async () => {
  const [own, spare] = [await startRuntime(), await startRuntime()];
  await own.library.saveSettings('access', { scanEnabled: true });
  own.access.keep();
  await arrive(spare, stored(own));
  await spare.clock.advance(60_000);
  await arrive(own, stored(spare));
  expect([stored(own).scanEnabled, inForce(own).scanEnabled, onTrial(own)]).toEqual([true, true, false]);

  await arrive(spare, { intervalMs: 2000 });
  expect([inForce(spare).scanEnabled, onTrial(await restart(spare))]).toEqual([false, false]);
});

test('a change that was turned down is tried again when the supporter applies it again', async () => {
  const app = await startRuntime();
  await arrive(app, { scanEnabled: true });
  await app.clock.advance(60_000);
  await arrive(app, { wentBackTo: null });
  expect([inForce(app).scanEnabled, onTrial(app)]).toEqual([true, true]);
});

test('when a device on 1.0.0 goes back, neither that nor the next remote edit takes scanning away', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true });
  await arrive(app, { scanEnabled: false, wentBackTo: Object.values(DEFAULT_OPTIONS).join() });
  expect([inForce(app).scanEnabled, onTrial(app)]).toEqual([true, false]);
  await arrive(app, { intervalMs: 2000, wentBackTo: null });
  expect(inForce(app)).toMatchObject({ scanEnabled: true, intervalMs: 2000 });
});

test('Slower leaves alone a supporter’s tuning that is still waiting', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true });
  app.talk.insert('Help');
  await arrive(app, { debounceMs: 400 });
  app.access.adjust('slower');
  await app.clock.advance(0);
  expect(stored(app)).toMatchObject({ intervalMs: 1200, debounceMs: 400 });
});

test('Slower is stored without a trial, and Faster once it is kept, up to the end of the range', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true });
  const change = app.access.adjust;
  change('slower');
  change('slower');
  await app.clock.advance(0);
  expect([stored(app).intervalMs, onTrial(app)]).toEqual([1400, false]);
  for (let times = 0; times < 20; times++) {
    change('faster');
    app.access.keep();
    await app.clock.advance(0);
  }
  const again = await restart(app);
  expect([inForce(again).intervalMs, onTrial(again)]).toEqual([300, false]);
});

test('a change made before the last one has been stored keeps the method that was just confirmed', async () => {
  const app = await startRuntime();
  await propose(app, { pointerEnabled: true });
  app.access.keep();
  void propose(app, { pointerSelect: 'switch' });
  expect(inForce(app)).toMatchObject({ pointerEnabled: true, pointerSelect: 'switch' });
});

test('scanning that could not be stored stays on through Faster, and is stored on the next try', async () => {
  const app = await startRuntime();
  const full = vi.spyOn(app.db, 'write').mockRejectedValue(new Error('database or disk is full'));
  app.access.adopt({ scanEnabled: true });
  await app.clock.advance(0);
  app.access.adjust('faster');
  expect(inForce(app)).toMatchObject({ scanEnabled: true, intervalMs: 800 });
  app.access.keep();
  await app.clock.advance(0);
  full.mockRestore();
  await app.clock.advance(600_000);
  expect([stored(app).scanEnabled, stored(app).intervalMs, onTrial(app)]).toEqual([true, 800, false]);
});

test('a kept change that cannot work beside a declined option is stored with the options that it needs', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true, advanceSource: 'switch' });
  await arrive(app, { advanceSource: 'timer' });
  await app.clock.advance(60_000);
  await propose(app, { selectSource: 'dwell' });
  app.access.keep();
  await app.clock.advance(0);
  expect(stored(app)).toMatchObject({ advanceSource: 'switch', selectSource: 'dwell' });
});

test('Go back, just after the trial has ended by itself, leaves the changes for Try again', async () => {
  const app = await startRuntime();
  await propose(app, { holdMs: 2000 });
  await app.clock.advance(30_000);
  app.access.goBack();
  await app.clock.advance(0);
  expect(stored(app).wentBackFrom?.holdMs).toBe(2000);
});

test('a remote change waits while the microphone is open', async () => {
  const app = await startRuntime();
  const { registry } = app.access.selector;
  registry.put({ kind: 'scope', id: 'recorder', parentId: null, view: () => null, silent: true });
  await arrive(app, { scanEnabled: true });
  expect(onTrial(app)).toBe(false);
  registry.remove('recorder');
  await app.clock.advance(1000);
  expect(onTrial(app)).toBe(true);
});

test('a resting pointer is woken for a trial, since it could not reach Keep', async () => {
  const { access } = await startRuntime();
  access.adopt({ pointerEnabled: true });
  access.selector.rest();
  access.tryKeyboard('numeric10');
  expect(access.selector.isResting()).toBe(false);
});

test('settings that are not in use change without a trial', async () => {
  const app = await startRuntime();
  await app.library.saveSettings('access', { intervalMs: 2000, previewVoiceId: 'en-voice' });
  expect([inForce(app).intervalMs, onTrial(app)]).toEqual([2000, false]);
});

test('the confirmed method is at hand when the database will not open', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true, selectSource: 'tap' });
  const spare = await createFallbackAccess(createShell(app));
  expect(spare.selector.method.getState()).toEqual(app.access.method.getState());
});

test('the confirmed method is offered again on the empty database of another account', async () => {
  const app = await startRuntime();
  app.access.adopt({ scanEnabled: true });
  const other = await startRuntime({ ...app, device: { ...app.device, sqlite: memorySqlite() } });
  expect([inForce(other).scanEnabled, onTrial(other), stored(other).updatedAt]).toEqual([true, true, 0]);
});

test.each(['faster', 'quieter'] as const)(
  'five presses on %s, as in a spasm, leave nothing behind',
  async (change) => {
    const app = await startRuntime();
    app.access.adopt({ scanEnabled: true, auditoryPreview: true });
    await app.clock.advance(0);
    for (let presses = 0; presses < 5; presses++) app.access.adjust(change);
    expect(inForce(app)).toMatchObject(change === 'faster' ? { intervalMs: 800 } : { previewVolume: 0.5 });
    await app.clock.advance(60_000);
    for (const options of [inForce(app), stored(app)])
      expect(options).toMatchObject({ intervalMs: 1000, previewVolume: 0.6 });
  },
);
