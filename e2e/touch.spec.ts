import type { Page } from '@playwright/test';

import { doubleTap, fingersOn, middleOf } from './support/fingers';
import { chips, expectMessage, key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { addStarters } from './support/phrases';
import { settle } from './support/routes';
import { pass, passUntil, stopTime } from './support/switch';
import { button, expect, openSettings, openTab, test } from './support/test';
import { installVoices, spoken, spokenTexts } from './support/voices';

test.use({ hasTouch: true });

async function raise(page: Page, row: string, times: number) {
  for (let done = 0; done < times; done++) await button(page, `${row}: More`).tap();
}

/** Changes something in Access settings and keeps it. `touch` is how the user touches from then on. */
async function setUp(page: Page, change: () => Promise<unknown>, touch = { delay: 0, clickCount: 1 }) {
  await openSettings(page, 'Access');
  await change();
  await button(page, 'Use these settings').tap();
  await button(page, 'Keep').click(touch);
  await button(page, 'Back').click(touch);
  // The tab stands where the last button did, so a repeat guard would take a touch for a second knock.
  await page.getByRole('tab', { name: 'Keyboard' }).dispatchEvent('click');
  await chips(page).first().waitFor();
  await settle(page);
}

test('acceptance check 6: with a repeat guard of 1000 ms, two taps on "a" within 0.5 s type one', async ({
  page,
}) => {
  await onboard(page);
  await addStarters(page, ['Greetings']);
  await setUp(page, () => raise(page, 'Ignore repeats', 10));
  await stopTime(page);
  async function twice(control: ReturnType<typeof key>) {
    await passUntil(page, control);
    const { x, y } = await middleOf(control);
    await page.touchscreen.tap(x, y);
    await pass(page, 400);
    await page.touchscreen.tap(x, y);
    await pass(page, 1000);
  }

  await twice(key(page, 'a'));
  await expectMessage(page, 'A');

  // The guard also covers a chip's slot, whose word has changed, and Speak, categories and tiles.
  const word = await chips(page).first().getAttribute('aria-label');
  await twice(chips(page).first());
  await expectMessage(page, `${word} `);
  await twice(button(page, 'Speak'));
  await openTab(page, 'Phrases');
  await pass(page, 500);
  await twice(button(page, 'Greetings'));
  await twice(button(page, 'Hello'));
  expect(await spokenTexts(page)).toEqual([word, 'Hello']);
});

test('by default a double tap skips no step and stops no speech, and still types a double letter', async ({
  page,
}) => {
  await installVoices(page, { durationMs: 60_000 });
  await page.goto('/');
  await doubleTap(button(page, 'Continue'));
  await expect(page.getByText(/^Step 2 /)).toBeVisible();
  await onboard(page);
  await doubleTap(key(page, 'o'));
  await expectMessage(page, 'Oo');
  await doubleTap(button(page, 'Speak'));
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await spokenTexts(page)).toEqual(['Oo']);
});

test('a slide still types, a resting palm types nothing, and a keyboard or screen reader can press', async ({
  page,
}) => {
  await onboard(page);
  await stopTime(page);
  const fingers = await fingersOn(page);
  for (const [letter, dx, dy] of [
    ['h', 25, 0],
    ['e', 0, 25],
  ] as const) {
    await fingers.land(await middleOf(key(page, letter)));
    await fingers.slide(await middleOf(key(page, letter), dx, dy));
    await expect(key(page, letter)).not.toHaveCSS('opacity', '1');
    await fingers.lift();
    await expect(key(page, letter)).toHaveCSS('opacity', '1');
  }
  await fingers.land(await middleOf(key(page, 'm')), 1);
  await pass(page, 1000);
  await fingers.land(await middleOf(key(page, 'l')));
  await fingers.lift();
  await fingers.lift(1);
  await key(page, 'l').press('Enter');
  await key(page, 'o').dispatchEvent('click');
  await expectMessage(page, 'Hello');
});

test('touches of 50 to 3000 ms on a category each act once, and the next touch works', async ({ page }) => {
  await onboard(page);
  await addStarters(page, ['Greetings']);
  await stopTime(page);
  const fingers = await fingersOn(page);
  for (const ms of [50, 200, 1000, 3000]) {
    await fingers.land(await middleOf(button(page, 'Greetings')));
    await pass(page, ms);
    await fingers.lift();
    await passUntil(page, button(page, 'Good morning'));
    await button(page, 'Good morning').tap();
    await openTab(page, 'Phrases');
    await pass(page, 200);
    await passUntil(page, button(page, 'Greetings'));
  }
  expect(await spokenTexts(page)).toEqual(Array(4).fill('Good morning'));
});

test('a hold time can be practised before it is saved, and then ignores a brief touch', async ({ page }) => {
  await onboard(page);
  await openSettings(page, 'Access');
  await stopTime(page);
  const fingers = await fingersOn(page);
  async function hold(control: ReturnType<typeof key>, ms: number) {
    await fingers.land(await middleOf(control));
    await pass(page, ms);
    await fingers.lift();
  }

  await raise(page, 'Hold time', 5);
  await hold(button(page, '1'), 400);
  await hold(button(page, '2'), 600);
  await expect(page.getByText('Selected: 2', { exact: true })).toBeVisible();

  await button(page, 'Use these settings').tap();
  await hold(button(page, 'Keep'), 100);
  await hold(button(page, 'Keep'), 600);
  await hold(button(page, 'Back'), 100);
  await expect(page).toHaveURL('/settings/access');
  await hold(button(page, 'Back'), 600);
  await hold(page.getByRole('tab', { name: 'Keyboard' }), 600);
  await hold(key(page, 'a'), 400);
  await hold(key(page, 'b'), 3000);
  await expectMessage(page, 'B');
});

test('with release-to-select the key under the lift is typed, and scrolling selects nothing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await onboard(page);
  await setUp(page, () => page.getByRole('switch', { name: 'Select on release' }).tap());
  const fingers = await fingersOn(page);
  await fingers.land(await middleOf(key(page, 'q')));
  await fingers.slide(await middleOf(key(page, 'n')));
  await fingers.lift();
  await expectMessage(page, 'N');

  await openTab(page, 'Settings');
  const start = await middleOf(button(page, 'Appearance'));
  await fingers.land(start);
  await fingers.slide({ x: start.x, y: start.y - 100 });
  await fingers.lift();
  await expect.poll(async () => (await middleOf(button(page, 'Appearance'))).y).toBeLessThan(start.y);
  await expect(page).toHaveURL('/settings');
});

test('with auditory preview a touched key is spoken quietly before it is typed, and so is the message', async ({
  page,
}) => {
  await onboard(page);
  await setUp(page, () => page.getByRole('switch', { name: 'Auditory preview' }).tap(), {
    delay: 0,
    clickCount: 2,
  });
  await key(page, 'w').tap();
  await expect.poll(async () => (await spoken(page)).at(-1)).toMatchObject({ text: 'w', volume: 0.6 });
  await expectMessage(page, '');
  await key(page, 'w').tap();
  await expectMessage(page, 'W');
  await button(page, 'Read back').click({ position: { x: 2, y: 12 }, clickCount: 2 });
  await expect.poll(async () => (await spoken(page)).at(-1)).toMatchObject({ text: 'W', volume: 0.6 });
  await key(page, 'e').click({ clickCount: 2 });
  await expectMessage(page, 'We');
});
