import { expect, type Page } from '@playwright/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

export async function openBoard(page: Page) {
  await page.getByRole('tab', { name: 'Phrases' }).click();
  // The tab opens where it was left, and goes to the board when it is chosen again.
  await page.waitForURL(/\/phrases/);
  await expect(async () => {
    if (!page.url().endsWith('/phrases')) await page.getByRole('tab', { name: 'Phrases' }).click();
    await heading(page, 'Phrases').waitFor({ timeout: 2000 });
  }).toPass();
}

export async function openCategory(page: Page, name: string) {
  await openBoard(page);
  await button(page, name).click();
  await heading(page, name).waitFor();
}

/** From the board or a category, through Edit mode, to the editor of a new record. */
export async function startAdding(page: Page) {
  await button(page, 'Edit').click();
  await button(page, 'Done').waitFor();
  await button(page, 'Add').click();
}

/** Back again, having saved. */
export async function finishAdding(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await page.waitForURL(/\/phrases/);
}

/** From any tab. It ends on the board. */
export async function addCategory(page: Page, name: string) {
  await openBoard(page);
  await startAdding(page);
  await field(page, 'Name').fill(name);
  await finishAdding(page);
}

/** From an open category. It ends there. */
export async function addPhrase(page: Page, text: string, { label = '', link = '' } = {}) {
  await startAdding(page);
  await field(page, 'What it says').fill(text);
  await field(page, 'Short label').fill(label);
  await field(page, 'Link').fill(link);
  await finishAdding(page);
}

const ALL_SETS = ['Greetings', 'Care and comfort', 'Food', 'Feelings', 'Conversation', 'Emergencies'];

/** Fills an empty board, from any tab. */
export async function addStarters(page: Page, sets = ALL_SETS) {
  await openBoard(page);
  await button(page, 'Choose starter phrases').click();
  for (const name of sets) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Add').click();
  await button(page, sets[0]).waitFor();
}

/** In the Phrase Editor, records a second or two. The page needs the microphone permission. */
export async function record(page: Page) {
  await page.getByRole('button', { name: /^Record( again)?$/ }).click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /1:00|0:59/ })
    .waitFor();
  await button(page, 'Stop').click();
  await button(page, 'Play recording').waitFor();
}
