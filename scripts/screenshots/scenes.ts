// What each screenshot shows. Every scene starts from a fresh install.
import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expectSynced, newCredentials, submitCredentials } from '../../e2e/support/account';
import { chooseFile, openFilesScreen } from '../../e2e/support/importAndBackup';
import { chips, key, say, typeAnyScript } from '../../e2e/support/keyboard';
import { onboard } from '../../e2e/support/onboarding';
import { addStarters, field, openCategory } from '../../e2e/support/phrases';
import { startPointing } from '../../e2e/support/pointer';
import { settle, visit } from '../../e2e/support/routes';
import { turnOnShortcuts } from '../../e2e/support/shortcuts';
import { stringsOf } from '../../e2e/support/strings';
import { openBuilder, pass, passUntil, startScanning } from '../../e2e/support/switch';
import { button, openSettings, openTab } from '../../e2e/support/test';

export type Scene = (page: Page) => Promise<unknown>;

const REPLIES = ['Yes', 'No', stringsOf('en').shortcuts.names.wait];

/** Chooses each button in turn, and waits for the last screen and its symbols. */
async function choose(page: Page, ...names: string[]) {
  for (const name of names) await button(page, name).click();
  await page.mouse.move(0, 0);
  await settle(page);
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
}

async function write(page: Page, text: string) {
  await chips(page).first().waitFor();
  await typeAnyScript(page, text);
  await settle(page);
}

export async function midSentence(page: Page) {
  await onboard(page, { secondary: 'sv' });
  await turnOnShortcuts(page, ...REPLIES);
  await write(page, 'Could you pl');
}

export async function withPins(page: Page) {
  await onboard(page);
  await addStarters(page, ['Greetings', 'Feelings', 'Conversation', 'Positioning']);
  await turnOnShortcuts(page, 'Notes', 'Share', 'Draw');
  await choose(page, 'Pin phrases');
  for (const name of REPLIES) await page.getByRole('switch', { name }).click();
  await choose(page, 'Pin a phrase');
  for (const name of ['Thank you', 'That’s funny', 'Please sit me up', 'That’s not what I meant']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
  await choose(page, 'Close', 'Back');
  await write(page, 'Could you pl');
}

export async function category(page: Page) {
  await onboard(page);
  await addStarters(page);
  await openCategory(page, 'Food');
  await choose(page);
}

export async function coreWords(page: Page) {
  await onboard(page);
  await addStarters(page, ['Core words']);
  await choose(page, 'Core words', 'I', 'want', 'more');
}

export async function editor(page: Page) {
  await category(page);
  await choose(page, 'Edit', 'A cup of tea, please');
  await field(page, 'Short label').fill('Tea');
  await field(page, 'Short label').blur();
  await choose(page);
}

export async function scanning(page: Page) {
  await onboard(page);
  await write(page, 'I would like a ');
  const user = await startScanning(page, { moves: 'Switch' });
  await user.pick(key(page, 'c'));
  for (let row = 0; row < 2; row++) await user.move();
}

export async function scanningBuilder(page: Page) {
  await onboard(page);
  await openBuilder(page);
  await choose(page, 'One switch');
}

export async function pointer(page: Page) {
  const user = await startPointing(page);
  await user.pick('Start talking now');
  await passUntil(page, chips(page).first());
  await typeAnyScript(page, 'I would like a c');
  await user.pick(key(page, 'u'), 0);
  // The ring is drawn only between steps of the clock.
  for (let step = 0; step < 7; step++) await pass(page, 100);
}

export async function history(page: Page) {
  await page.clock.install({ time: new Date().setHours(8, 0, 0) });
  await onboard(page);
  for (const [hour, minute, message] of [
    [8, 5, 'Good morning. I slept much better.'],
    [8, 12, 'Could you open the window a little?'],
    [8, 30, 'Tea first, and then my medicine.'],
    [9, 41, 'What time is the appointment?'],
    [10, 20, "Let's go out while the sun is shining."],
  ] as const) {
    await page.clock.setSystemTime(new Date().setHours(hour, minute, 0));
    await say(page, message);
  }
  await openTab(page, 'History');
  await choose(page);
}

export async function present(page: Page) {
  await onboard(page);
  await write(
    page,
    'Good evening, everyone. Thank you all for coming. I have had a long time to write this, so get comfortable. ' +
      'It has been a hard year, and you have made it a good one. Please raise your glasses!',
  );
  await choose(page, 'Show large', 'Present', 'Next');
  await button(page, '2 of 5, Go to').waitFor();
  await choose(page);
}

export async function myVoice(page: Page) {
  await onboard(page);
  await openSettings(page, 'My voice');
  await choose(page, 'Suggested messages', 'Skip');
}

export async function importPreview(page: Page) {
  const { tea, water, hungry, smallerBites, straw, enough } = stringsOf('en').phrases.starter;
  const buffer = Buffer.from([tea, water, hungry, smallerBites, straw, enough].join('\n'));
  await onboard(page);
  await openFilesScreen(page, 'Import file');
  await chooseFile(page, { name: 'Mealtimes.txt', mimeType: 'text/plain', buffer });
  await button(page, 'Add phrases').waitFor();
  await choose(page);
}

export async function twoLanguages(page: Page) {
  await onboard(page, { secondary: 'el' });
  await write(page, 'In Greek we say ');
  await choose(page, 'Ελληνικά');
  await write(page, 'καλη');
}

export async function pinyin(page: Page) {
  await onboard(page, { secondary: 'zh' });
  await page.getByRole('button', { name: '中文' }).click();
  await settle(page);
  await write(page, 'xiexie');
}

export async function darkArabic(page: Page) {
  const { keyboard, phrases, settings } = stringsOf('ar');
  await onboard(page, { primary: 'ar', secondary: 'en' });
  await visit(page, '/settings/appearance');
  await page.getByRole('radio', { name: settings.appearance.themes.dark, exact: true }).click();
  await visit(page, '/');
  await page.getByRole('group', { name: keyboard.suggestions }).getByRole('button').first().waitFor();
  await typeAnyScript(page, phrases.starter.position.slice(0, -3));
  await settle(page);
}

/** Leaves an account on the server. */
export async function webPlatform(page: Page) {
  const credentials = { ...newCredentials(), email: `account${randomInt(10_000)}@example.com` };
  await onboard(page);
  await addStarters(page);
  await openSettings(page, 'Account and Sync');
  await choose(page, 'Create an account');
  await submitCredentials(page, credentials);
  await choose(page, 'I have saved it', 'Add to the account');
  await expectSynced(page);
  await page.goto('/manage');
  await submitCredentials(page, credentials);
  await page.getByText('Food', { exact: true }).click();
  await choose(page, 'Edit “A cup of tea, please”');
}
