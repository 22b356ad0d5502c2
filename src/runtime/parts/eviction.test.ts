import { expect, test } from 'vitest';

import { fakeClock, settle } from '@test/fakes/clock';
import { fakeDevice } from '@test/fakes/device';
import { startRuntime } from '@test/runtime';

async function firstUse(keepsStorage) {
  const clock = fakeClock();
  const device = { ...fakeDevice(clock), platform: 'browser' as const };
  device.media.world.keepsStorage = keepsStorage;
  const app = await startRuntime({ clock, device });
  expect(device.media.world.storageKept).toBe(false);
  await app.onboarded.set(true);
  await settle();
  return app;
}

async function reminderAfterANote({ library, device, clock, notices }) {
  await library.save([{ kind: 'note', id: device.crypto.uuid(), fields: { text: 'Ask about the dose' } }]);
  await clock.advance(5 * 60_000);
  return notices.store.getState().latest?.text;
}

test('a browser is asked to keep the data at first use, before there is any phrase', async () => {
  const app = await firstUse(true);
  expect([app.device.media.world.storageKept, app.storageAtRisk.getState()]).toEqual([true, false]);
  expect(await reminderAfterANote(app)).toBeUndefined();
});

test('if it refuses, the user is told once there is something to lose, and not again at the next start', async () => {
  const app = await firstUse(false);
  await app.clock.advance(5 * 60_000);
  expect([app.storageAtRisk.getState(), app.notices.store.getState().latest]).toEqual([true, null]);
  expect(await reminderAfterANote(app)).toContain('Settings');
  await app.close();
  expect(await reminderAfterANote(await startRuntime(app))).toBeUndefined();
});
