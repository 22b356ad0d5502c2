import type { Page } from '@playwright/test';

import { readWav, type Wav } from '../src/lib/wav';
import { LATE_STOP_MS } from '../src/services/speech/types';
import { onboard } from './support/onboarding';
import { addCategory, field, finishAdding, openCategory, record, startAdding } from './support/phrases';
import { button, expect, test } from './support/test';
import { installVoices, spokenTexts } from './support/voices';

/** The files in the browser's own storage, each replaced with rubbish if `damage` is set. */
async function storedFiles(page: Page, damage = false) {
  const files = await page.evaluate(async (damage) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find(({ name }) => name?.endsWith('-media'))!;
    const store = (await done(indexedDB.open(name!))).transaction('files', 'readwrite').objectStore('files');
    if (damage) for (const key of await done(store.getAllKeys())) store.put(new Blob(['rubbish']), key);
    const blobs: Blob[] = await done(store.getAll());
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    return Promise.all(blobs.map(async (blob) => new Uint8Array(await blob.arrayBuffer()).join()));
  }, damage);
  return files.map((numbers) => Buffer.from(numbers.split(',').map(Number)));
}

const hasBeep = (wav: Wav) =>
  Array.from(wav, (_, index) => wav.sampleAt(index)).some((sample) => sample > 0.05);

/** Counts from the page's next load. */
async function countClipsEnded(page: Page) {
  let playedToTheEnd = 0;
  await page.exposeFunction('clipEnded', () => playedToTheEnd++);
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => clipEnded(), { once: true });
      return play.call(this);
    };
  }`);
  return () => playedToTheEnd;
}

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await addCategory(page, 'Food');
  await openCategory(page, 'Food');
  await startAdding(page);
  await field(page, 'What it says').fill('A cup of tea');
});

test('acceptance check 4: a tile plays its recording, after a reload and five times running, and its text once the clip is damaged', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  const streams = await page.evaluateHandle(() => {
    const opened: MediaStream[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => opened[opened.push(await open(wanted)) - 1];
    return opened;
  });
  await record(page);
  expect(await streams.evaluate((opened) => opened.map(({ active }) => active))).toEqual([false]);
  await finishAdding(page);

  // Mono 16-bit WAV, which phones play, with the fake microphone's beep in it.
  const [clip] = await storedFiles(page);
  const wav = readWav(clip)!;
  expect(clip.length).toBe(44 + 2 * wav.length);
  expect(hasBeep(wav)).toBe(true);

  const playedToTheEnd = await countClipsEnded(page);
  await page.clock.install();
  await page.reload();
  const tile = button(page, 'A cup of tea');
  for (const times of [1, 2, 3, 4, 5]) {
    await tile.click();
    await expect.poll(playedToTheEnd).toBe(times);
    await expect(tile).toHaveAttribute('aria-pressed', 'false');
    await page.clock.runFor(LATE_STOP_MS);
  }
  expect(await spokenTexts(page)).toEqual([]);

  await storedFiles(page, true);
  await page.reload();
  await tile.click();
  await expect.poll(() => spokenTexts(page)).toEqual(['A cup of tea']);
});

test('a reworded phrase asks about its recording, and without it says its new words', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await record(page);
  for (const name of ['Save', 'A cup of tea']) await button(page, name).click();
  await field(page, 'What it says').fill('Coffee');
  await button(page, 'Save').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText('It was recorded for “A cup of tea”');
  await question.getByRole('button', { name: 'Delete recording' }).click();
  await button(page, 'Done').click();
  await button(page, 'To message').waitFor();
  await button(page, 'Coffee').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['Coffee']);
});

/** How many pieces of takes the browser holds. */
const storedPieces = (page: Page) =>
  page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'sayleaf-takes')) return 0;
    return done(
      (await done(indexedDB.open('sayleaf-takes'))).transaction('pieces').objectStore('pieces').count(),
    );
  });

test('a tab that is killed in mid-take loses neither the take nor the text', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await button(page, 'Record').click();
  await expect.poll(() => storedPieces(page), { timeout: 50_000 }).toBeGreaterThanOrEqual(8);
  const crashed = page.waitForEvent('crash');
  // Ends the page's process, so no unload handler runs.
  await page.goto('chrome://kill').catch(() => undefined);
  await crashed;
  await page.close();

  const next = await context.newPage();
  await installVoices(next);
  await next.goto('/');
  await expect(next.getByRole('dialog')).toContainText('Your interrupted recording was kept');
  await expect(next.getByRole('dialog')).toContainText('Phrases › Edit › Restore');
  await button(next, 'OK').click();
  await openCategory(next, 'Food');
  for (const name of ['Edit', 'Restore', 'A cup of tea']) await button(next, name).click();
  await expect(field(next, 'What it says')).toHaveValue('A cup of tea');
  await button(next, 'Save').click();
  await expect(next.getByText('Nothing to restore')).toBeVisible();
  expect(await storedPieces(next)).toBe(0);

  const wav = readWav((await storedFiles(next))[0])!;
  expect(wav.length).toBeGreaterThan(wav.sampleRate);
  expect(hasBeep(wav)).toBe(true);
  const playedToTheEnd = await countClipsEnded(next);
  await next.goto('/');
  await openCategory(next, 'Food');
  await button(next, 'A cup of tea').click();
  await expect.poll(playedToTheEnd).toBe(1);
  expect(await spokenTexts(next)).toEqual([]);
});

test('acceptance check 5: a denied microphone is explained with a settings link, and the phrase is saved with its text', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await button(page, 'Record').click();
  await expect(page.getByText('permission to use the microphone')).toBeVisible();
  await page.getByRole('link', { name: 'Open settings' }).click();
  await expect(page.getByRole('dialog')).toContainText('beside the web address');
  await button(page, 'OK').click();
  await button(page, 'Camera').click();
  await expect(page.getByText('permission to use the camera')).toBeVisible();

  await button(page, 'Symbol').click();
  await page.getByLabel('Search symbols').fill('tea');
  await button(page, 'tea').click();
  await finishAdding(page);
  await expect(button(page, 'A cup of tea').locator('img')).toBeVisible();
  await button(page, 'A cup of tea').click();
  await expect.poll(() => spokenTexts(page)).toEqual(['A cup of tea']);
});

test('a photo is stored upright, scaled down and without its metadata, and a file that is no picture is refused', async ({
  page,
}) => {
  async function choose(buffer: Buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }
  await choose(Buffer.from('not a picture'));
  await expect(page.getByText('The picture could not be added')).toBeVisible();

  const drawn = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 }).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(drawn.split(',')[1], 'base64');
  // Says that the camera was on its side, and where it was.
  const exif = Buffer.from(
    'Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 51.5N 0.1W',
    'latin1',
  );
  await choose(
    Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]), exif, jpeg.subarray(2)]),
  );
  await button(page, 'Remove picture').waitFor();
  await finishAdding(page);

  await page.reload();
  const picture = button(page, 'A cup of tea').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 768);
  await expect(picture).toHaveJSProperty('naturalHeight', 1024);
  const [stored] = await storedFiles(page);
  expect(stored.toString('latin1')).not.toMatch(/Exif|GPS/);
});
