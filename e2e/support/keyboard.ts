import type { Page } from '@playwright/test';

import { LATE_STOP_MS } from '../../src/services/speech/types';
import { button, expect } from './test';

const KEY_NAMES: Record<string, string> = {
  ' ': 'space',
  '.': 'full stop',
  ',': 'comma',
  '?': 'question mark',
  "'": 'apostrophe',
};

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** A key by its name, as opposed to a chip with the same word. */
export const key = (page: Page, name: string) =>
  group(page, 'Keyboard').getByRole('button', { name, exact: true });

export const chips = (page: Page) => group(page, 'Suggestions').getByRole('button');

export const chip = (page: Page, name: string) =>
  group(page, 'Suggestions').getByRole('button', { name, exact: true });

/** A word of the dashed row, by all the text that it inserts. */
export const rowWord = (page: Page, name: string) =>
  group(page, 'Suggested sentence').getByRole('button', { name, exact: true });

export const messageBar = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

/** The message exactly, spaces included, on any kind of keyboard. */
const messageText = (page: Page) =>
  messageBar(page).evaluate((bar) => (bar instanceof HTMLTextAreaElement ? bar.value : bar.textContent));

export const expectMessage = (page: Page, text: string) => expect.poll(() => messageText(page)).toBe(text);

export async function pressKeys(page: Page, ...names: string[]) {
  for (const name of names) await key(page, name).click();
}

/** Types on the keys that are on show, and leaves the capitals to the app. */
export const typeText = (page: Page, text: string) =>
  pressKeys(page, ...[...text].map((letter) => KEY_NAMES[letter] ?? letter.toLowerCase()));

/** Types a message on Playwright's US keyboard, which is quick, and speaks it to the end. */
export async function say(page: Page, text: string) {
  await messageBar(page).waitFor();
  await page.keyboard.type(text);
  await button(page, 'Speak').click();
  await button(page, 'Speak').waitFor();
}

/** Speaks the same message again, once that can no longer be taken for a late Stop. */
export async function speakAgain(page: Page) {
  await button(page, 'Speak').waitFor();
  await page.waitForTimeout(LATE_STOP_MS);
  await button(page, 'Speak').click();
}

/** Types as a physical keyboard would, also letters that Playwright's US keyboard lacks. */
export const typeAnyScript = (page: Page, text: string) =>
  page.evaluate((letters) => {
    for (const key of letters)
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
  }, text);
