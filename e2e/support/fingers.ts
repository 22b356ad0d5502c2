import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/services/access/types';

import { settle } from './routes';

export async function middleOf(control: Locator, dx = 0, dy = 0): Promise<Point> {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2 + dx, y: y + height / 2 + dy };
}

/** Real touches, several at once, which the browser may turn into scrolling. The page needs `hasTouch`. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touching = new Map<number, Point & { id: number }>();
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints = [...touching.values()]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    land(at: Point, id = 0) {
      touching.set(id, { ...at, id });
      return send('touchStart');
    },
    async slide(to: Point, id = 0, moves = 6) {
      const from = touching.get(id)!;
      for (let move = 1; move <= moves; move++) {
        const share = move / moves;
        touching.set(id, { id, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
        await send('touchMove');
      }
    },
    lift(id = 0) {
      const lifted = touching.get(id)!;
      touching.delete(id);
      return send('touchEnd', [lifted]);
    },
  };
}

// Source text, because tsx adds helpers to a function that the page would not have.
const SPACE_OUT_TAPS = `for (const { prototype } of [PointerEvent, TouchEvent])
  Object.defineProperty(prototype, 'timeStamp', {
    configurable: true,
    get() {
      const waited = !window.tapsKeepTheirTime && (this.type === 'pointerdown' || this.type === 'touchstart');
      return Reflect.get(Event.prototype, 'timeStamp', this) + (waited ? 1000 : 0);
    },
  });`;

/**
 * A script taps what has just appeared sooner than anyone could read it, which Sayleaf takes for a
 * bounce. From the next page load, each tap is stamped as if a second had passed before it.
 */
export const spaceOutTaps = (page: Page) => page.context().addInitScript(SPACE_OUT_TAPS);

/** Two taps on one spot, whatever the first of them puts there. The page needs `hasTouch`. */
export async function doubleTap(control: Locator, gapMs = 150) {
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  await control.waitFor();
  await settle(page);
  const touchPoints = [await middleOf(control)];
  const start = Date.now();
  for (const ms of [0, gapMs]) {
    const timestamp = (start + ms) / 1000;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    await page.evaluate(`window.tapsKeepTheirTime = ${ms === 0}`);
    await settle(page);
  }
}
