// Photographs the app at APP_URL for the README.
import { writeFileSync } from 'node:fs';

import { chromium, type Browser, type Page } from '@playwright/test';

import { chromiumOptions } from '../../e2e/support/chromium';
import { chips, key, say, typeAnyScript } from '../../e2e/support/keyboard';
import { onboard } from '../../e2e/support/onboarding';
import { addStarters, openCategory } from '../../e2e/support/phrases';
import { settle, visit } from '../../e2e/support/routes';
import { turnOnShortcuts } from '../../e2e/support/shortcuts';
import { stringsOf } from '../../e2e/support/strings';
import { startScanning } from '../../e2e/support/switch';
import { installVoices } from '../../e2e/support/voices';
import { runCommand } from '../../server/process';

const FILE = 'docs/screenshots.png';
const MOST_BYTES = 400_000;
const PHONE = { width: 390, height: 780 };
const GAP = 20;

const SCENES: ((page: Page) => Promise<void>)[] = [
  async function midSentence(page) {
    await onboard(page, { secondary: 'sv' });
    await turnOnShortcuts(page, 'Notes', 'Draw', 'Yes', 'No', stringsOf('en').shortcuts.names.wait);
    await say(page, 'Could you open the window a little?');
    await page.getByRole('button', { name: 'Clear', exact: true }).click();
    await page.keyboard.type('Could you open the w');
    await settle(page);
  },

  async function category(page) {
    await onboard(page);
    await addStarters(page);
    await openCategory(page, 'Food');
    await page.waitForLoadState('networkidle');
    await settle(page);
  },

  async function scanning(page) {
    await onboard(page);
    await chips(page).first().waitFor();
    await page.keyboard.type('I need my g');
    const user = await startScanning(page, { moves: 'Switch' });
    await user.pick(key(page, 'l'));
    for (let row = 0; row < 2; row++) await user.move();
  },

  async function darkArabic(page) {
    const { keyboard, phrases, settings } = stringsOf('ar');
    await onboard(page, { primary: 'ar', secondary: 'en' });
    await visit(page, '/settings/appearance');
    await page.getByRole('radio', { name: settings.appearance.themes.dark, exact: true }).click();
    await visit(page, '/');
    await page.getByRole('group', { name: keyboard.suggestions }).getByRole('button').first().waitFor();
    await typeAnyScript(page, phrases.starter.position.slice(0, -3));
    await settle(page);
  },
];

async function photograph(browser: Browser, baseURL: string, scene: (typeof SCENES)[number]) {
  const page = await browser.newPage({ baseURL, viewport: PHONE, locale: 'en-GB', serviceWorkers: 'block' });
  await installVoices(page);
  await scene(page);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

async function sideBySide(browser: Browser, pictures: Buffer[]) {
  const width = pictures.length * (PHONE.width + GAP) - GAP;
  const page = await browser.newPage({ viewport: { ...PHONE, width } });
  const images = pictures.map(
    (picture) =>
      `<img style="border-radius: ${GAP}px" src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await page.setContent(`<body style="margin: 0; display: flex; gap: ${GAP}px">${images.join('')}`);
  return page.screenshot({ omitBackground: true });
}

runCommand(async () => {
  const address = process.env.APP_URL;
  if (!address) throw new Error('Set APP_URL to the address of the running web app.');
  const browser = await chromium.launch(chromiumOptions(['--disable-lcd-text']));
  try {
    const pictures: Buffer[] = [];
    for (const scene of SCENES) pictures.push(await photograph(browser, address, scene));
    const joined = await sideBySide(browser, pictures);
    if (joined.length >= MOST_BYTES)
      throw new Error(`It came to ${joined.length} bytes. Keep it under 400 kB.`);
    writeFileSync(FILE, joined);
    console.log(`${FILE}: ${joined.length} bytes`);
  } finally {
    await browser.close();
  }
});
