import type { Locator, Page } from '@playwright/test';

import { settle } from './routes';
import { button, expect, openSettings } from './test';
import { spokenTexts } from './voices';

export type Mover = 'Timer' | 'Screen tap' | 'Switch' | 'Swipe';
export type Chooser = 'Screen tap' | 'Switch' | 'Swipe' | 'Waiting (dwell)';

export interface Sources {
  moves?: Mover;
  selects?: Chooser;
}

const INTERVAL_MS = 1000;
const DWELL_MS = 1500;
/** Past the debounce, and long enough for a selection's result to be drawn. */
const BREATH_MS = 110;
const MOST_TURNS = 200;

/** The controls under the highlight. */
export const lit = (page: Page) => page.locator('[aria-current="true"]');

export const litNames = (page: Page) => lit(page).evaluateAll((all) => all.map((one) => one.ariaLabel));

/** From here on the page's time passes only through `pass`. A timer that is set already stays real. */
export async function stopTime(page: Page) {
  await settle(page);
  // The fake `performance.now()` starts again from 0, and the page must not see it go back.
  const elapsedMs = Math.ceil(await page.evaluate<number>('performance.now()'));
  await page.clock.install({ time: Date.now() });
  await page.clock.pauseAt(Date.now() + Math.max(60_000, elapsedMs));
}

/** Lets some of the page's time pass, and React draw what came of it. */
export async function pass(page: Page, ms: number) {
  await page.clock.runFor(ms);
  await page.evaluate(`new Promise((drawn) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => drawn();
    port2.postMessage(0);
  })`);
}

/** Lets time pass until something shows. A page does not finish loading while its time stands still. */
export const passUntil = (page: Page, shown: Locator) =>
  expect
    .poll(() => pass(page, 20).then(() => shown.isVisible()), { intervals: [20], timeout: 60_000 })
    .toBe(true);

/** Someone who has only these inputs: by default one switch, with the timer. */
export function switchUser(page: Page, { moves = 'Timer', selects = 'Switch' }: Sources = {}) {
  const wait = (ms: number) => pass(page, ms);

  async function press(key: string) {
    await page.keyboard.press(key);
    await wait(BREATH_MS);
  }

  async function touch(across: number, dx = 0, dy = 0) {
    const { width, height } = page.viewportSize()!;
    await page.mouse.move(width * across, height / 3);
    await page.mouse.down();
    await page.mouse.move(width * across + dx, height / 3 + dy);
    await page.mouse.up();
    await wait(BREATH_MS);
  }

  const move = {
    Timer: () => wait(INTERVAL_MS),
    Switch: () => press('Space'),
    'Screen tap': () => touch(0.25),
    Swipe: () => touch(0.25, 90, 0),
  }[moves];
  const select = {
    Switch: () => press('Enter'),
    'Screen tap': () => touch(0.75),
    Swipe: () => touch(0.25, 0, 90),
    'Waiting (dwell)': () => wait(DWELL_MS),
  }[selects];

  /** Scans to a control, given as a locator or by its exact name, and selects it. */
  async function pick(control: string | Locator) {
    const target = typeof control === 'string' ? page.getByLabel(control, { exact: true }) : control;
    const shown = target.filter({ visible: true }).first();
    if (!(await shown.isVisible())) await passUntil(page, shown);
    for (let turn = 0; turn < MOST_TURNS; turn++) {
      const sight = await target.evaluateAll((wanted) => ({
        offered: wanted.some((one) => one.ariaCurrent === 'true'),
        alone: document.querySelectorAll('[aria-current="true"]').length === 1,
        paused: [...document.querySelectorAll('[role="status"]')].some((one) =>
          one.textContent.includes('Paused.'),
        ),
      }));
      await (sight.offered || sight.paused ? select() : move());
      if (sight.offered && sight.alone) return;
    }
    throw new Error(`Scanning never reached ${String(control)}`);
  }

  return { move, select, pick, wait };
}

export async function chooseOption(page: Page, row: string, option: string) {
  await button(page, row).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export async function openBuilder(page: Page) {
  await openSettings(page, 'Access');
  await button(page, 'Scanning').click();
}

/**
 * From any tab: a supporter turns scanning on, and its user keeps it and scans back to the Keyboard.
 * The page's time is stopped, and passes only while the user moves, picks or waits.
 */
export async function startScanning(page: Page, sources: Sources = {}, adjust?: () => Promise<unknown>) {
  const { moves = 'Timer', selects = 'Switch' } = sources;
  await openBuilder(page);
  await stopTime(page);
  await button(page, 'One switch').click();
  if (moves !== 'Timer') await chooseOption(page, 'Moves on with', moves);
  if (selects !== 'Switch') await chooseOption(page, 'Selects with', selects);
  await adjust?.();
  for (const key of ['Space', 'Enter']) await page.keyboard.press(key);
  await button(page, 'Use these settings').click();
  // Where the screen is a switch too, the practice area waits for Start, so the switch is asked for now.
  const switchTest = page.getByRole('dialog', { name: 'Test your switches first' });
  await switchTest.or(button(page, 'Keep')).waitFor();
  if (await switchTest.isVisible()) await page.keyboard.press('Space');
  await expect(button(page, 'Keep')).toBeVisible();

  const user = switchUser(page, sources);
  await user.pick('Keep');
  for (const parent of ['/settings/access', '/settings']) {
    await user.pick('Back');
    await expect(page).toHaveURL(parent);
  }
  await user.pick(page.getByRole('tab', { name: 'Keyboard' }));
  return user;
}

/** As `startScanning`, for someone with two switches who goes by the spoken cues alone. */
export async function startListening(page: Page) {
  const user = await startScanning(page, { moves: 'Switch' });

  /** Steps until a cue names the thing, or the group that the user knows it to be in. */
  async function find(name: string, group?: string) {
    let heardSoFar = 0;
    let entered = false;
    for (let turn = 0; turn < 40; turn++) {
      await user.wait(1500);
      const said = await spokenTexts(page);
      // After a selection, only what follows its confirmation is a cue.
      const names = said.slice(turn === 0 ? -1 : heardSoFar).flatMap((piece) => piece.split(', '));
      heardSoFar = said.length;
      const enters: boolean = !entered && group !== undefined && names[0] === group;
      entered ||= enters;
      await (enters || names.includes(name) ? user.select() : user.move());
      if (names.join() === name) return user.wait(1500);
    }
    throw new Error(`No cue led to ${name}: ${(await spokenTexts(page)).slice(-20).join(' | ')}`);
  }

  /** Waits until something has been said. */
  const hear = (text: string) =>
    expect
      .poll(() => user.wait(100).then(() => spokenTexts(page)), { intervals: [200], timeout: 60_000 })
      .toContainEqual(expect.stringContaining(text));

  await openSettings(page, 'Access');
  await page.getByRole('switch', { name: 'Auditory preview' }).click();
  await button(page, 'Use these settings').click();
  await button(page, 'Keep').waitFor();
  for (const name of ['Keep', 'Back']) await find(name);
  await hear('Settings');
  await find('Keyboard', 'Screens');
  return { ...user, find, hear };
}
