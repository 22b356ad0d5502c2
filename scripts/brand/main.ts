import { chromium } from '@playwright/test';

import { MARK } from '@/theme/mark';

import { chromiumOptions } from '../../e2e/support/chromium';

/** `share` is how much of the side the mark takes. Launchers crop up to a third of an icon away. */
const PICTURES = [
  { path: 'assets/brand/icon.png', side: 1024, share: 0.72, onGround: true },
  { path: 'assets/brand/adaptive-icon.png', side: 1024, share: 0.5, onGround: false },
  { path: 'assets/brand/splash.png', side: 512, share: 1, onGround: false },
  { path: 'assets/brand/favicon.png', side: 96, share: 1.1, onGround: false },
  { path: 'public/icon-192.png', side: 192, share: 0.66, onGround: true },
  { path: 'public/icon-512.png', side: 512, share: 0.66, onGround: true },
];

function pageOf(share: number, onGround: boolean): string {
  const view = 100 / share;
  const corner = (100 - view) / 2;
  return `<body style="margin: 0; background: ${onGround ? MARK.ground : 'none'}">
    <svg viewBox="${corner} ${corner} ${view} ${view}" display="block" stroke="${MARK.ink}"
      stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK.leaf}" fill="${MARK.fill}" /><path d="${MARK.veins}" fill="none" />
    </svg>`;
}

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, side, share, onGround } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(pageOf(share, onGround));
    await page.screenshot({ path, omitBackground: !onGround });
  }
  await browser.close();
}

void main();
