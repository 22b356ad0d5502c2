import { expect, test } from 'vitest';

import { startRuntime } from '@test/runtime';
import { memorySqlite } from '@test/sqlite';

async function locked() {
  const app = await startRuntime();
  await app.lock.setPin('2468');
  app.lock.shut();
  return app;
}

async function restart(app) {
  await app.close();
  return startRuntime(app);
}

test('only the right PIN opens the lock, and a restart shuts it', async () => {
  const app = await locked();
  expect(await app.lock.tryPin('1357')).toBe(false);
  expect(app.lock.opened.getState()).toBe(false);
  expect(await app.lock.tryPin('2468')).toBe(true);
  expect(app.lock.opened.getState()).toBe(true);

  const { lock } = await restart(app);
  expect([lock.status.getState().enabled, lock.opened.getState()]).toEqual([true, false]);
});

test('the same PIN is stored differently each time', async () => {
  const [one, other] = await Promise.all([locked(), locked()]);
  const hashOf = async ({ device }) => (await device.secrets.get('sayleaf.pin')).split(':')[1];
  expect(await hashOf(one)).toMatch(/^[0-9a-f]{64}$/);
  expect(await hashOf(one)).not.toBe(await hashOf(other));
});

test('five wrong attempts bring a 60 s pause that survives a restart', async () => {
  let app = await locked();
  for (let attempt = 0; attempt < 5; attempt++) {
    await app.lock.tryPin('0000');
    app = await restart(app);
  }
  await app.clock.advance(59_000);
  expect(await app.lock.tryPin('2468')).toBe(false);
  await app.clock.advance(1000);
  expect(await app.lock.tryPin('2468')).toBe(true);
});

test('a forgotten PIN clears after ten minutes, and the data stays', async () => {
  let app = await locked();
  await app.library.saveSettings('appearance', { theme: 'dark' });
  await app.lock.startForgetting();
  await app.clock.advance(9 * 60_000);
  app = await restart(app);
  expect(app.lock.status.getState().enabled).toBe(true);
  await app.clock.advance(60_000);
  expect(app.lock.status.getState().enabled).toBe(false);
  expect(app.library.settings('appearance').theme).toBe('dark');
});

test('the wait can be cancelled', async () => {
  const app = await locked();
  await app.lock.startForgetting();
  await app.lock.cancelForgetting();
  await app.clock.advance(11 * 60_000);
  expect(app.lock.status.getState().enabled).toBe(true);
});

test('a fresh install has no PIN, although the keychain was kept', async () => {
  const { clock, device } = await locked();
  const fresh = await startRuntime({ clock, device: { ...device, sqlite: memorySqlite() } });
  expect(fresh.lock.status.getState().enabled).toBe(false);
});

test('a lock whose hash is gone lets its owner in', async () => {
  const app = await locked();
  await app.device.secrets.remove('sayleaf.pin');
  expect(await app.lock.tryPin('2468')).toBe(true);
});

test('it stays open while a guarded screen is used, and shuts a minute after', async () => {
  const { lock, clock } = await locked();
  await lock.tryPin('2468');
  const release = lock.hold();
  for (let minutes = 0; minutes < 60; minutes += 2) {
    await clock.advance(120_000);
    lock.noteUse();
  }
  release();
  expect(lock.opened.getState()).toBe(true);
  await clock.advance(60_000);
  expect(lock.opened.getState()).toBe(false);
});

test('it shuts on a guarded screen that is left alone for three minutes', async () => {
  const { lock, clock } = await locked();
  lock.hold();
  await lock.tryPin('2468');
  await clock.advance(179_999);
  expect(lock.opened.getState()).toBe(true);
  await clock.advance(1);
  expect(lock.opened.getState()).toBe(false);
});

test('a keychain that has stopped working does not keep anyone out of Settings, nor remove the PIN', async () => {
  const { lock, device } = await locked();
  device.secrets.get = device.secrets.remove = () => Promise.reject(new Error('Could not decrypt'));
  expect(await lock.tryPin('2468')).toBe(true);
  expect([lock.opened.getState(), lock.status.getState().enabled]).toEqual([true, true]);
  await lock.remove();
  expect(lock.status.getState().enabled).toBe(false);
});
