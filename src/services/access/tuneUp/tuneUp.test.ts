import { expect, test } from 'vitest';

import { startRuntime } from '@test/runtime';
import { startAccess, startScanning } from '@test/scanning';
import { PEOPLE, simulate } from '@test/simulatedUsers';

import { DEFAULT_OPTIONS, review } from '..';

test.each([
  ['switch, a little late', 'allowLate'],
  ['switch, slow and uneven', 'slower'],
  ['switch, quicker than the scan', 'faster'],
  ['switch, doubled presses', 'longerGuard'],
  ['switch, well tuned, misspells', undefined],
  ['touch, tremor', 'longerGuard'],
  ['touch, brushes keys', 'longerHold'],
  ['touch, hold too long', 'lessFiltering'],
  ['touch, wide aim', 'largerKeys'],
  ['touch, steady, misspells', undefined],
  ['dwell, long glances', 'longerDwell'],
  ['dwell, short glances', 'shorterDwell'],
  ['dwell, well tuned, misspells', undefined],
])('%s is advised %s', async (name, reason) => {
  const user = await simulate(PEOPLE[name]);
  expect(user.advise()).toBeNull();
  await user.write();
  expect(user.advise()?.reason).toBe(reason);
  expect([user.app.access.trial.getState(), user.app.dialogs.store.getState().open]).toEqual([null, []]);
});

test('only timings are kept: through a restart and a trial that fails, but not a change that is kept', async () => {
  const { app, write } = await simulate(PEOPLE['touch, tremor']);
  await write();
  await app.close();
  const { access } = await startRuntime(app);
  expect(access.attempts()).toHaveLength(400);
  expect(new Set(access.attempts().flatMap(Object.keys))).toEqual(
    new Set(['heldMs', 'gapMs', 'meant', 'nearMiss']),
  );

  const options = { ...access.method.getState().options, repeatGuardMs: 500 };
  await access.propose({ options });
  access.goBack();
  expect(access.attempts()).toHaveLength(400);
  await access.propose({ options });
  access.keep();
  expect(access.attempts()).toEqual([]);
});

test('someone who takes most things back is not told to have every touch ignored', () => {
  const attempts = Array.from({ length: 400 }, (_, n) => ({
    heldMs: 100 + (n % 7) * 40,
    meant: n % 3 === 0,
  }));
  expect(review(attempts, DEFAULT_OPTIONS, true).advice).toBeNull();
});

test('a Backspace in a resumed message does not count the one put on hold as mistakes', async () => {
  const { access, talk, press } = await startScanning({ scanPattern: 'linear' });
  talk.writer.edit({ type: 'key', text: 'a' });
  talk.held.hold();
  for (const text of 'a long answer') {
    await press();
    talk.writer.edit({ type: 'key', text });
  }
  talk.held.resume(talk.held.store.getState()[0]);
  talk.writer.edit({ type: 'backspace' });
  expect(access.attempts().filter(({ meant }) => !meant)).toHaveLength(1);
});

test('larger keys are a trial too', async () => {
  const { access, keyboardType, wait } = await startAccess({});
  access.tryKeyboard('numeric10');
  await wait(30_000);
  expect([keyboardType.getState(), access.trial.getState()]).toEqual(['qwerty', null]);
  access.tryKeyboard('numeric10');
  access.keep();
  await wait(0);
  expect(keyboardType.getState()).toBe('numeric10');
});

test.each([
  [300, 299, 'a'],
  [300, 300, 'b'],
  [1000, 500, 'b'],
  [0, 1, 'b'],
])('with an allowance of %i ms, a press %i ms after the move chooses %s', async (lateMs, afterMs, chosen) => {
  const app = await startScanning({ lateMs, scanPattern: 'linear' });
  await app.wait(1000 + afterMs);
  await app.press();
  expect(app.chosen).toEqual([chosen]);
});
