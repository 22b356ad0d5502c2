import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { registerAccount } from './support/account';
import { doubleTap, middleOf } from './support/fingers';
import { field } from './support/phrases';
import { button, expect } from './support/test';
import {
  accountWithFood,
  editorField,
  goTo,
  openWebPlatform,
  supporterOf,
  test,
} from './support/webPlatform';

const row = (page: Page, name: string) => page.getByRole('row', { name, exact: true });
const cell = (page: Page, phrase: string, name = 'What it says') =>
  row(page, phrase).getByRole('textbox', { name });
const care = () => ({ kind: 'category', id: randomUUID(), name: 'Care', color: '#F8E9A0', order: 0 });

/** Brings the page's regular look at the server forward, until it shows this. */
const untilRefreshed = (page: Page, shown: Locator) =>
  expect.poll(() => page.clock.fastForward(10_000).then(() => shown.isVisible())).toBe(true);

test('phrases are reworded in the table from the keyboard, and given a language together', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await openWebPlatform(page, account);
  await cell(page, 'A cup of tea').fill('Paned o de');
  await page.keyboard.press('Enter');
  await expect(cell(page, 'Some water')).toBeFocused();
  await page.keyboard.type('oops');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Dŵr');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Language').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Welsh');
  await page.getByRole('radio', { name: /Cymraeg/ }).click();
  await expect(button(page, 'Language: Welsh')).toHaveCount(2);
  expect(await account.texts()).toEqual(['Paned o de', 'Some water']);
  expect(await account.pull()).toContainEqual(expect.objectContaining({ label: 'Dŵr', lang: 'cy' }));
});

test('a save from the table that hangs says so, and one that fails keeps the words', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await page.clock.install();
  await openWebPlatform(page, account);
  let cutOff;
  const line = new Promise((resolve) => (cutOff = resolve));
  await page.route(/\/sync\/save$/, (route) => line.then(() => route.abort()));
  await cell(page, 'Some water').fill('Iced water');
  await Promise.all([page.waitForRequest(/\/sync\/save$/), page.keyboard.press('Enter')]);
  await page.clock.fastForward(5000);
  await expect(page.getByText('Not saved yet')).toBeVisible();

  cutOff();
  await expect(row(page, 'Some water')).toContainText('cannot be reached');
  await goTo(page, 'Notes');
  await button(page, 'Keep editing').click();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect.poll(account.texts).toEqual(['A cup of tea', 'Iced water']);
});

test('a category goes to several people, and the one that it did not reach is named', async ({
  supporter: page,
}) => {
  const rooms = [await accountWithFood(page), await registerAccount(page), await registerAccount(page)];
  await openWebPlatform(page, await supporterOf(page, rooms));
  await page.route(`**/people/${rooms[2].accountId}/**`, (route) => route.abort());
  await button(page, 'Send to others').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Send').click();
  await expect(page.getByText('Not sent to Room 3.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('2 phrases added')).toHaveCount(2);
  for (const room of rooms) expect(await room.pull()).toHaveLength(3);
});

test('a supported person’s recordings are not sent to others unasked', async ({ supporter: page }) => {
  const rooms = [await accountWithFood(page), await registerAccount(page)];
  const tea = (await rooms[0].pull()).find(({ text }) => text === 'A cup of tea');
  await rooms[0].push({ ...tea, id: randomUUID(), text: 'Thank you', audioKey: 'a'.repeat(64) });
  await openWebPlatform(page, await supporterOf(page, rooms));
  await button(page, 'Send to others').click();
  await page.getByRole('checkbox', { name: 'Room 2' }).click();
  await button(page, 'Send').click();
  await expect
    .poll(rooms[1].pull)
    .toContainEqual(expect.objectContaining({ text: 'Thank you', audioKey: null }));
});

test('a row that is being typed in stays when the device deletes it and puts another category first', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await page.clock.install();
  await openWebPlatform(page, account);
  await cell(page, 'Some water').fill('Iced wa');
  const water = (await account.pull()).find(({ text }) => text === 'Some water');
  await account.push({ ...water, deleted: true }, care());
  await untilRefreshed(page, button(page, 'Care'));
  await page.keyboard.type('ter');
  await page.keyboard.press('Enter');
  await expect.poll(account.texts).toEqual(['A cup of tea', 'Iced water']);
});

test('sending goes on when the device deletes the category meanwhile', async ({ supporter: page }) => {
  const rooms = [await accountWithFood(page), await registerAccount(page)];
  await page.clock.install();
  await openWebPlatform(page, await supporterOf(page, rooms));
  let answer;
  const line = new Promise((resolve) => (answer = resolve));
  await page.route(`**/people/${rooms[1].accountId}/**`, (route) => line.then(() => route.continue()));
  await button(page, 'Send to others').click();
  await page.getByRole('checkbox', { name: 'Room 2' }).click();
  await button(page, 'Send').click();
  const [food] = await rooms[0].pull();
  await rooms[0].push({ ...food, deleted: true }, care());
  await untilRefreshed(page, page.getByText('Care', { exact: true }).first());
  answer();
  await expect(page.getByText('2 phrases added')).toBeVisible();
});

test('each tab comes back from a reload to its own person', async ({ supporter: page }) => {
  const rooms = [await accountWithFood(page), await registerAccount(page)];
  await openWebPlatform(page, await supporterOf(page, rooms));
  const other = await page.context().newPage();
  await other.goto('/manage');
  await button(other, 'Change person: Room 1').click();
  await other.getByRole('radio', { name: 'Room 2' }).click();
  await expect(button(other, 'Change person: Room 2')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Change person: Room 1')).toBeVisible();
});

test('a take outlives its tab', async ({ supporter: page }) => {
  const account = await accountWithFood(page);
  await openWebPlatform(page, await supporterOf(page, [account]));
  await button(page, 'New phrase').click();
  await editorField(page, 'What it says').fill('Good night');
  await button(page, 'Record').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /1:00|0:5[89]/ })
    .waitFor();
  await page.close();

  const next = await page.context().newPage();
  await next.goto('/manage/deleted');
  await expect(next.getByText('Your interrupted recording was kept')).toBeVisible();
  for (const name of ['OK', 'Good night', 'Restore']) await button(next, name).press('Enter');
  await expect.poll(account.texts).toContain('Good night');
  await next.goto('/manage');
  await expect(row(next, 'Good night').getByRole('button', { name: 'Play recording' })).toContainText(/\d s/);
});

test('a supporter prints a category, and their backup holds no notes that they may not see', async ({
  supporter: page,
}) => {
  const account = await accountWithFood(page);
  await account.push({ kind: 'note', id: crypto.randomUUID(), text: 'My diary' });
  await openWebPlatform(page, await supporterOf(page, [account]));
  // Only a wide window has room for the category's own Print.
  await page.setViewportSize({ width: 1920, height: 1000 });
  await expect(button(page, 'Print')).toHaveCount(2);
  await button(page, 'Print').last().click();
  await expect(page.getByRole('checkbox', { name: 'Food' })).toBeChecked();
  await button(page, 'Back').click();
  await expect(field(page, 'What it says')).toHaveCount(2);

  await goTo(page, 'Back up');
  const download = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  await button(page, 'Save the file').click();
  const files = unzipSync(await readFile(await (await download).path()));
  const held = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(held).toContain('A cup of tea');
  expect(held).not.toContain('My diary');
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('a double tap in the menu does not reach what lies under it', async ({ page }) => {
    await openWebPlatform(page, await accountWithFood(page));
    await button(page, 'Menu').click();
    const { x, y } = await middleOf(button(page, 'Phrases'));
    await doubleTap(button(page, 'Phrases'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.mouse.click(x, y);
    await expect(page.getByRole('dialog', { name: 'Categories' })).toBeVisible();
  });
});
