import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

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
