// Photographs the app at APP_URL for the README and the guide.
// With names, as in `npm run make:screenshots -- board`, it makes only those pictures.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';

import { chromiumOptions } from '../../e2e/support/chromium';
import { installVoices } from '../../e2e/support/voices';
import { runCommand } from '../../server/process';
import * as scenes from './scenes';

const PHONE = { width: 390, height: 780 };
const TABLET = { width: 1080, height: 750 };
const DESKTOP = { width: 1280, height: 750 };
const GAP = 20;
const MOST_BYTES = { readme: 400_000, guide: 90_000 };
const JPEG_QUALITIES = [90, 80, 70, 60, 50];

/** Each picture's window, and the scenes that stand side by side in it. */
const PICTURES: Record<string, [ViewportSize, ...scenes.Scene[]]> = {
  readme: [PHONE, scenes.midSentence, scenes.category, scenes.scanning, scenes.darkArabic],
  keyboard: [TABLET, scenes.withPins],
  board: [TABLET, scenes.coreWords],
  editor: [PHONE, scenes.editor],
  scanning: [PHONE, scenes.scanningBuilder],
  pointer: [TABLET, scenes.pointer],
  history: [PHONE, scenes.history],
  present: [TABLET, scenes.present],
  'my-voice': [PHONE, scenes.myVoice],
  import: [PHONE, scenes.importPreview],
  languages: [PHONE, scenes.twoLanguages, scenes.pinyin],
  'web-platform': [DESKTOP, scenes.webPlatform],
};

async function photograph(browser: Browser, baseURL: string, viewport: ViewportSize, scene: scenes.Scene) {
  const page = await browser.newPage({ baseURL, viewport, locale: 'en-GB', serviceWorkers: 'block' });
  await installVoices(page);
  await scene(page);
  const shot = await page.screenshot({ animations: 'disabled' });
  await page.close();
  return shot;
}

async function sideBySide(browser: Browser, { width, height }: ViewportSize, shots: Buffer[]) {
  const page = await browser.newPage({ viewport: { width: shots.length * (width + GAP) - GAP, height } });
  const images = shots.map(
    (shot) => `<img style="border-radius: ${GAP}px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<body style="margin: 0; display: flex; gap: ${GAP}px">${images.join('')}`);
  return page;
}

async function forReadme(page: Page) {
  const picture = await page.screenshot({ omitBackground: true });
  if (picture.length < MOST_BYTES.readme) return { file: 'docs/screenshots.png', picture };
  throw new Error(`Keep the README's picture under ${MOST_BYTES.readme} bytes.`);
}

async function forGuide(page: Page, name: string) {
  // A JPEG has no transparent corners.
  await page.addStyleTag({ content: 'img { border-radius: 0 !important }' });
  for (const quality of JPEG_QUALITIES) {
    const picture = await page.screenshot({ type: 'jpeg', quality });
    if (picture.length < MOST_BYTES.guide) return { file: `docs/guide/pictures/${name}.jpg`, picture };
  }
  throw new Error(`Keep ${name} under ${MOST_BYTES.guide} bytes.`);
}

runCommand(async () => {
  const address = process.env.APP_URL;
  if (!address) throw new Error('Set APP_URL to the address of the running web app.');
  const all = Object.keys(PICTURES);
  const names = process.argv.length > 2 ? process.argv.slice(2) : all;
  if (!names.every((name) => all.includes(name))) throw new Error(`The pictures are ${all.join(', ')}.`);

  const browser = await chromium.launch(chromiumOptions(['--disable-lcd-text']));
  try {
    for (const name of names) {
      const [viewport, ...parts] = PICTURES[name];
      const shots: Buffer[] = [];
      for (const scene of parts) shots.push(await photograph(browser, address, viewport, scene));
      const page = await sideBySide(browser, viewport, shots);
      const { file, picture } = await (name === 'readme' ? forReadme(page) : forGuide(page, name));
      await page.close();
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, picture);
      console.log(`${file}: ${picture.length} bytes`);
    }
  } finally {
    await browser.close();
  }
});
