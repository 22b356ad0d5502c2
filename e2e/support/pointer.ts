import type { Locator, Page } from '@playwright/test';

import { middleOf } from './fingers';
import { pass, passUntil, stopTime } from './switch';
import { button, expect } from './test';

const DWELL_MS = 1000;
const LEAVING_MS = 400;

/** Someone who can only move a pointer. The page's time must be stopped. */
export function pointerUser(page: Page) {
  async function lookAt(target: Locator, ms: number) {
    const { x, y } = await middleOf(target);
    await page.mouse.move(x, y);
    await pass(page, ms);
  }

  /** Looks away, and then dwells on a control, given as a locator or by a button's exact name. */
  async function pick(control: string | Locator, ms = DWELL_MS) {
    const target = typeof control === 'string' ? button(page, control) : control;
    await page.mouse.move(0, 0);
    await passUntil(page, target);
    // A layout is measured in a frame, which is real, and changed by a timer, which waits for `pass`.
    await expect(async () => {
      await (await target.elementHandle())!.waitForElementState('stable');
      const place = await middleOf(target);
      await pass(page, LEAVING_MS);
      expect(await middleOf(target)).toEqual(place);
    }).toPass();
    await lookAt(target, ms);
  }

  return { lookAt, pick };
}

/** A newcomer turns dwell on and keeps it, without a click. It ends on the first screen, with time stopped. */
export async function startPointing(page: Page) {
  await page.goto('/');
  await button(page, 'Start talking now').waitFor();
  await stopTime(page);
  const user = pointerUser(page);
  await user.pick('Eye or head pointer? Hold it here.', 2 * DWELL_MS);
  await user.pick('Keep');
  return user;
}
