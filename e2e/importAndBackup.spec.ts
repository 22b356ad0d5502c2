import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  chooseFile,
  confirmPreview,
  importFile,
  openFilesScreen,
  sampleBank,
} from './support/importAndBackup';
import { chip, say } from './support/keyboard';
import { onboard } from './support/onboarding';
import { openBoard, openCategory } from './support/phrases';
import { button, expect, openTab } from './support/test';
import { installVoices, spokenTexts } from './support/voices';
import { accountWithFood, goTo, openWebPlatform, test } from './support/webPlatform';

/** Selects a tile, and waits for a recording to play to its end with no voice in its place. */
async function expectClip(page: Page, tile: string) {
  const ended = await page.evaluateHandle(() => {
    const seconds: number[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => seconds.push(this.currentTime), { capture: true });
      return play.call(this);
    };
    return seconds;
  });
  await button(page, tile).click();
  await expect.poll(async () => (await ended.jsonValue()).at(-1) ?? 0).toBeGreaterThan(0);
  expect(await spokenTexts(page)).toEqual([]);
}

/** The app is stored by then, the parts that load on demand included. */
async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

async function download(page: Page, control: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, control).click()]);
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: readFileSync(await file.path()),
  };
}

test('acceptance check 10: three rows with one file missing give two phrases that play, and a report', async ({
  page,
}) => {
  await onboard(page);
  await openBoard(page);
  await page.getByRole('button', { name: /^Import/ }).click();
  await importFile(page, sampleBank('01-check-10.zip'));
  await expect(page.getByText('2 phrases added')).toBeVisible();
  await expect(page.getByText('Skipped: 1')).toBeVisible();
  await expect(page.getByText('Row 2 · tea.wav')).toBeVisible();
  await expect(page.getByText('Recording not found in the zip')).toBeVisible();

  await button(page, 'Show phrases').click();
  await expect(button(page, 'Thanks')).toBeVisible();
  await expectClip(page, 'Hello');

  await openFilesScreen(page, 'Export');
  const exported = await download(page, '01-check-10');
  await button(page, 'Back').click();
  await button(page, 'Restore').click();
  await importFile(page, exported);
  await expect(page.getByText('It is all here already')).toBeVisible();
});

test('files are judged by content, and a refusal names its cause and changes nothing', async ({ page }) => {
  await onboard(page);
  await openFilesScreen(page, 'Import file');
  for (const [name, cause] of [
    ['08-windows-1252.zip', 'Save it as “CSV UTF-8”'],
    ['22-truncated.zip', 'This file is damaged'],
    ['23-password.zip', 'This zip has a password'],
  ]) {
    await chooseFile(page, sampleBank(name));
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await page.goto('/phrases');
  await expect(page.getByText('No categories yet')).toBeVisible();

  await openFilesScreen(page, 'Import file');
  const buffer = readFileSync(sampleBank('12-macos.zip'));
  await importFile(page, { name: 'attachment', mimeType: 'text/plain', buffer });
  await expect(page.getByRole('status').filter({ hasText: 'attachment' })).toContainText('2 phrases added');
});

test('the preview asks which column has the words, plays a clip, and names the category', async ({
  page,
}) => {
  await onboard(page);
  await openFilesScreen(page, 'Import file');
  await chooseFile(page, 'test/fixtures/field/german-headings.zip');
  await expect(button(page, 'Add phrases')).toBeDisabled();
  await button(page, 'What it says').click();
  await page.getByRole('radio', { name: 'Nachricht' }).click();
  await expectClip(page, 'Play “Einen Tee, bitte”');
  await page.getByRole('textbox', { name: 'Name' }).fill('Meine Stimme');
  await confirmPreview(page);
  await expect(page.getByRole('status').filter({ hasText: 'Meine Stimme' })).toContainText('2 phrases added');
});

test('a voice note is converted and plays, and a list can be pasted', async ({ page }) => {
  await onboard(page);
  await openFilesScreen(page, 'Import file');
  await button(page, 'Paste a list').click();
  await page.getByRole('textbox').fill('• My glasses, please\n• Too warm');
  await button(page, 'Continue').click();
  await expect(button(page, 'My glasses, please')).toBeVisible();
  await confirmPreview(page);
  await expect(page.getByText('2 phrases added')).toBeVisible();

  await importFile(page, 'test/fixtures/field/voice-notes.zip');
  await page.getByText('1 phrase added').waitFor();
  await button(page, 'Show phrases').click();
  await expectClip(page, 'Happy birthday');
});

test('Cancel leaves nothing, and an import whose screen is left goes on and keeps its report', async ({
  page,
}) => {
  /** Starts an import that stands still, as on a slow disk, until it is let go. */
  async function startSlowImport() {
    const letGo = await page.evaluateHandle(() => {
      const digest = crypto.subtle.digest.bind(crypto.subtle);
      const { promise, resolve } = Promise.withResolvers<void>();
      crypto.subtle.digest = (...given) => promise.then(() => digest(...given));
      return resolve;
    });
    await importFile(page, sampleBank('17-no-manifest.zip'));
    await expect(page.getByText('0 of 3')).toBeVisible();
    return () => letGo.evaluate((resolve) => resolve());
  }

  await onboard(page);
  await openFilesScreen(page, 'Import file');
  const finishFirst = await startSlowImport();
  await button(page, 'Cancel').click();
  await finishFirst();
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();

  const finishSecond = await startSlowImport();
  await button(page, 'Back').click();
  await button(page, 'Back up').waitFor();
  await finishSecond();
  await page.getByText('Open Import file to see the report.').waitFor({ state: 'attached' });
  await button(page, 'Import file').click();
  await expect(page.getByText('3 phrases added')).toBeVisible();
});

test('what a supporter exports and backs up on the web platform opens on a device', async ({
  page,
  supporter,
}) => {
  await openWebPlatform(supporter, await accountWithFood(page));
  await goTo(supporter, 'Export');
  const boards = await download(supporter, 'Food');
  expect(boards.name).toBe('Food.obz');
  await goTo(supporter, 'Back up');
  const backup = await download(supporter, 'Back up now');

  await onboard(page);
  await openFilesScreen(page, 'Import file');
  await chooseFile(page, backup);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await importFile(page, boards);
  await expect(page.getByText('It is all here already')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });
  test.slow();

  test('offline and signed out, a backup moves phrases, recordings, settings and learned words to a fresh install', async ({
    page,
    browser,
  }) => {
    await onboard(page, { secondary: 'sv' });
    await goOffline(page);
    await say(page, 'I want rooibos');
    await openFilesScreen(page, 'Import file');
    await importFile(page, sampleBank('02-json-array.zip'));
    await page.getByText('2 phrases added').waitFor();
    await button(page, 'Back').click();
    await button(page, 'Back up').click();
    const backup = await download(page, 'Back up now');

    const fresh = await browser.newPage();
    await installVoices(fresh);
    await onboard(fresh);
    await goOffline(fresh);
    await openFilesScreen(fresh, 'Import file');
    await chooseFile(fresh, backup);
    await expect(fresh.getByText('Backup restored')).toBeVisible();

    await button(fresh, 'Show phrases').click();
    await openCategory(fresh, '02-json-array');
    await expect(fresh.getByRole('button', { name: /^(Hello|Thanks)$/ })).toContainText(['Thanks', 'Hello']);
    await expectClip(fresh, 'Hello');
    await openTab(fresh, 'History');
    await expect(fresh.getByRole('button', { name: 'I want rooibos' }).first()).toBeVisible();
    await openTab(fresh, 'Keyboard');
    await expect(fresh.getByRole('button', { name: 'Svenska' })).toBeVisible();
    await fresh.keyboard.type('I want roo');
    await expect(chip(fresh, 'rooibos')).toBeVisible();
    await fresh.close();
  });
});
