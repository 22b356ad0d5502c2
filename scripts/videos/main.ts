// Films the app at APP_URL. With names, as in `npm run make:videos -- talking`, it makes only those videos.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import { captionsOf, VIDEO_NAMES, VIDEO_SIZE, videoFile, type VideoName } from '@/services/help/videos';

import { chromiumOptions } from '../../e2e/support/chromium';
import { chips } from '../../e2e/support/keyboard';
import { onboard } from '../../e2e/support/onboarding';
import { installVoices } from '../../e2e/support/voices';
import { VIDEO_FOLDER } from '../../server/folders';
import { runCommand } from '../../server/process';
import { createCamera } from './camera';
import { encode, type Part } from './encode';
import { SPEECH_MS, STORYBOARDS } from './storyboards';

const MOST_BYTES = 1_000_000;
/** History shows the time of day, which should be the same in every take. */
const CLOCK = { opened: new Date(2027, 0, 15, 9), filmed: new Date(2027, 0, 15, 10, 30) };

async function film(browser: Browser, baseURL: string, name: VideoName): Promise<Part[]> {
  const page = await browser.newPage({
    baseURL,
    viewport: VIDEO_SIZE,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  page.setDefaultTimeout(120_000);
  await installVoices(page, { durationMs: SPEECH_MS });
  await page.clock.install({ time: CLOCK.opened });
  await onboard(page);
  await chips(page).first().waitFor();
  await page.clock.pauseAt(CLOCK.filmed);

  const camera = createCamera(page);
  const parts: Part[] = [];
  for (const caption of captionsOf(name)) {
    await STORYBOARDS[name][caption.name]?.(camera);
    parts.push({ ...caption, shots: camera.cut() });
  }
  await page.close();
  return parts;
}

runCommand(async () => {
  const address = process.env.APP_URL;
  if (!address) throw new Error('Set APP_URL to the address of the running web app.');
  const asked = process.argv.slice(2);
  const names = VIDEO_NAMES.filter((name) => asked.length === 0 || asked.includes(name));
  if (names.length < asked.length) throw new Error(`The videos are ${VIDEO_NAMES.join(', ')}.`);

  mkdirSync(VIDEO_FOLDER, { recursive: true });
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const name of names) {
      const video = encode(await film(browser, address, name));
      if (video.length >= MOST_BYTES)
        throw new Error(`${name} came to ${video.length} bytes. Keep it under 1 MB.`);
      writeFileSync(join(VIDEO_FOLDER, videoFile(name)), video);
      console.log(`${videoFile(name)}: ${video.length} bytes`);
    }
  } finally {
    await browser.close();
  }
});
