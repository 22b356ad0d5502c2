import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

/** Every route file as an address, with its parameters still in brackets: `/phrases/[id]`. */
const ROUTE_PATTERNS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !/(^|\/)(_|\+html|\+native)/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?index\.tsx$|\.tsx$/, '')}`);

export const WEB_PLATFORM_ROUTES = ROUTE_PATTERNS.filter((route) => route.startsWith('/manage'));
export const COMMUNICATOR_ROUTES = ROUTE_PATTERNS.filter((route) => !WEB_PLATFORM_ROUTES.includes(route));

// Source text, because tsx adds helpers to a function that the page would not have.
const AT_REST = `(async () => {
  let last;
  for (let calm = 0, frame = 0; calm < 4 && frame < 300; frame++) {
    await document.fonts.ready;
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
    const now = document.body.innerHTML;
    const loading = document.querySelector('[role=progressbar]:not([aria-valuenow])')?.checkVisibility();
    calm = now === last && !loading && document.body.innerText.trim() ? calm + 1 : 0;
    last = now;
  }
})()`;

/** Waits until nothing is loading and the page has stayed the same for a few frames, or clearly never will. */
export const settle = (page: Page) => page.evaluate(AT_REST);

/** Opens an address as the browser's Forward button would, which is much quicker than a reload. */
export async function visit(page: Page, address: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await settle(page);
}
