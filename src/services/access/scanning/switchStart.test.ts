import { expect, test } from 'vitest';

import { startAccess } from '@test/scanning';

import { onFirstPress } from './switchStart';

async function arrive() {
  const app = await startAccess({});
  const stopListening = onFirstPress(app.device.input, (code) => {
    stopListening();
    void app.access.startBySwitch(code);
  });
  const question = () => app.dialogs.store.getState().open.at(0);
  async function answer(id) {
    question().answer(id);
    await app.wait(100);
  }
  return { ...app, question, answer, method: app.access.method.getState };
}

test.each([
  ['Digit1', 'Digit3', { first: 'Digit1', second: 'Digit3' }],
  ['Enter', 'Space', { first: 'Space', second: 'Enter' }],
  ['Enter', 'Tab', { first: 'Tab', second: 'Enter' }],
])('switches that send %s and %s are learned by pressing them', async (one, other, keys) => {
  const app = await arrive();
  await app.press(one);
  await app.answer('twoSwitches');
  await app.press(one);
  expect(app.question().title).toBe('Now press your other switch.');
  await app.press(other);
  for (const id of ['on', null]) await app.answer(id);
  expect(app.method()).toMatchObject({ keys, options: { scanEnabled: true, advanceSource: 'switch' } });
  expect(app.access.trial.getState()).not.toBeNull();
});

test('a newcomer whose second switch is dead can go back and use one', async () => {
  const app = await arrive();
  await app.press('Digit2');
  for (const id of ['twoSwitches', null, 'oneSwitch', null, null]) await app.answer(id);
  for (let presses = 0; presses < 2; presses++) await app.press('Digit2');
  expect(app.chosen).toEqual(['a']);
});

test('a stray Slower or Faster during the questions does not take the scan away', async () => {
  const app = await arrive();
  await app.press();
  for (const change of ['slower', 'faster']) app.access.adjust(change);
  await app.wait(60_000);
  expect(app.method().options).toMatchObject({ scanEnabled: true, intervalMs: 1500 });
});

test.each([
  [100, 2500],
  [2400, 4000],
])('set-up offers the quick call, and presses of %i ms make its hold %i ms', async (heldMs, callHoldMs) => {
  const app = await arrive();
  await app.press();
  for (const id of ['oneSwitch', null, 'hold']) {
    await app.press('Space', heldMs);
    await app.answer(id);
  }
  expect(app.method().options).toMatchObject({ callBy: 'hold', callHoldMs });
});

test('keys that a keyboard user needs are left to them, unless one is pressed three times running', async () => {
  const app = await arrive();
  for (const code of ['Tab', 'Tab', 'Tab', 'KeyS', 'KeyS', 'F5', 'ArrowLeft', 'ArrowLeft']) {
    expect([app.device.input.down(code), app.device.input.up(code)]).toEqual([false, false]);
  }
  expect(app.question()).toBeUndefined();
  await app.press('ArrowLeft');
  expect(app.method()).toMatchObject({ keys: { first: 'ArrowLeft' }, options: { scanEnabled: true } });
  await app.answer(null);
  expect(app.method()).toMatchObject({ keys: { first: 'Space' }, options: { scanEnabled: false } });
});
