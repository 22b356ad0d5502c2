import type { Locator, Page, Request } from '@playwright/test';

import { pass } from '../../e2e/support/switch';
import { draw, touchMark } from './marks';

export interface Shot {
  picture: Buffer;
  /** Its share of the caption's time, against the other shots under that caption. */
  weight: number;
}

const ANIMATION_FRAME_MS = 17;
const MOST_LOOKS = 200;

/** Takes stills of a page whose time has been stopped, so that a busy machine gives the same video. */
export function createCamera(page: Page) {
  const shots: Shot[] = [];
  // A symbol or a font that is still on its way would be missing from the picture.
  const loading = new Set<Request>();
  page.on('request', (request) => loading.add(request));
  page.on('requestfinished', (request) => loading.delete(request));
  page.on('requestfailed', (request) => loading.delete(request));

  /** A picture of the page once `sign` shows and nothing changes any more. */
  async function settled(sign?: Locator) {
    await pass(page, ANIMATION_FRAME_MS);
    let last: Buffer | undefined;
    for (let look = 0; look < MOST_LOOKS; look++) {
      await pass(page, 1);
      const ready = loading.size === 0 && ((await sign?.isVisible()) ?? true);
      const picture = await page.screenshot({ animations: 'disabled' });
      if (ready && last?.equals(picture)) return picture;
      last = ready ? picture : undefined;
    }
    throw new Error(`The page never settled on ${String(sign ?? 'a picture')}`);
  }

  async function shoot(weight: number, { marks = '', sign }: { marks?: string; sign?: Locator } = {}) {
    await draw(page, marks);
    shots.push({ picture: await settled(sign), weight });
  }

  /** Shows the control for `lead`, then a finger on it, and touches it. */
  async function touch(control: Locator, lead = 1) {
    await draw(page, '');
    await settled(control);
    await control.scrollIntoViewIfNeeded();
    if (lead > 0) await shoot(lead);
    const box = await control.boundingBox();
    if (!box) throw new Error(`${String(control)} has gone`);
    await shoot(1, { marks: touchMark(box.x + box.width / 2, box.y + box.height / 2) });
    await control.click();
  }

  /** Hands over the shots taken since the last cut. */
  const cut = () => shots.splice(0);

  return { page, shoot, touch, cut };
}

export type Camera = ReturnType<typeof createCamera>;
