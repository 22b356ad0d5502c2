import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { UNSORTED_ID } from '../src/types/records';
import { signIn } from './support/account';
import { accountWithCoreWords } from './support/boards';
import { expectMessage, messageBar, typeAnyScript } from './support/keyboard';
import { onboard } from './support/onboarding';
import { pointerUser } from './support/pointer';
import { pinnedPhrases } from './support/shortcuts';
import { passUntil, startListening, stopTime } from './support/switch';
import { button, expect, openSettings, test } from './support/test';
import { spokenTexts } from './support/voices';

const TABLET = { width: 1180, height: 820 };

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function signInWithPins(page: Page) {
  const account = await accountWithCoreWords(page);
  await account.push(...['yes', 'no'].map((id, order) => ({ kind: 'shortcut', id, enabled: true, order })), {
    kind: 'phrase',
    id: randomUUID(),
    categoryId: UNSORTED_ID,
    lang: 'en',
    text: 'Hi',
    order: 0,
    pinOrder: 0,
  });
  await signIn(page, account);
}

async function startDwelling(page: Page) {
  await onboard(page);
  await signInWithPins(page);
  await openSettings(page, 'Access');
  await button(page, 'Eye or head pointer').click();
  await page.getByRole('switch', { name: 'Eye or head pointer' }).click();
  await stopTime(page);
  await button(page, 'Use these settings').click();
  const user = pointerUser(page);
  await user.pick('Keep');
  for (const parent of ['/settings/access', '/settings']) {
    await user.pick('Back');
    await expect(page).toHaveURL(parent);
  }
  await user.pick(tab(page, 'Keyboard'));
  await passUntil(page, messageBar(page));
  return user;
}

test('on the smallest phone, held messages move no pinned phrase, and a pointer resumes any of them', async ({
  page,
}) => {
  test.slow();
  const { pick } = await startDwelling(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await typeAnyScript(page, 'first');
  await pick('Hi');
  const places = () =>
    pinnedPhrases(page).evaluateAll((pins) =>
      pins.map((pin) => [pin.ariaLabel, pin.getBoundingClientRect().x]),
    );
  const before = await places();
  await pick('Hold');
  await typeAnyScript(page, 'second');
  for (const name of ['Hold', 'No']) await pick(name);
  expect(await places()).toEqual(before);
  await pick('Messages on hold: 2');
  await pick('First');
  await expectMessage(page, 'First');
  expect(await spokenTexts(page)).toEqual(['Hi', 'No']);
});

test('on a tablet, a pointer holds, builds a sentence, resumes and works both panes', async ({ page }) => {
  test.slow();
  await page.setViewportSize(TABLET);
  const { pick } = await startDwelling(page);
  await typeAnyScript(page, 'later');
  for (const name of ['Hold', 'Yes']) await pick(name, 5000);
  for (const name of [
    tab(page, 'Phrases'),
    'Core words',
    'more',
    'Drinks',
    'tea',
    'Delete',
    'juice',
    'Speak',
  ])
    await pick(name, 5000);
  for (const name of [tab(page, 'History'), 'More: Yes']) await pick(name, 5000);
  for (const name of ['Put in message', 'Resume: Later']) await pick(name, 5000);
  await expectMessage(page, 'Later');
  expect(await spokenTexts(page)).toEqual(['Yes', 'more juice']);
  for (const name of [tab(page, 'Settings'), 'Account and Sync', 'Supporters']) await pick(name);
  await passUntil(page, page.getByText('No supporters yet'));
  for (const name of ['Invite a supporter', 'Make an invitation']) await pick(name);
  await passUntil(page, page.getByText(/^\w{4}(-\w{4}){2,3}$/));
});

test('on a tablet, cues alone lead to Hold, a pin, Resume and a board', async ({ page }) => {
  test.slow();
  await page.setViewportSize(TABLET);
  await onboard(page);
  await signInWithPins(page);
  await typeAnyScript(page, 'later');
  const { find, hear } = await startListening(page);
  await find('Hold', 'Delete or hold');
  await hear('on hold');
  await find('Hi', 'Pinned phrases');
  await find('Resume: Later', 'Delete or hold');
  await expectMessage(page, 'Later');
  await find('Phrases', 'Screens');
  for (const name of ['Core words', 'more']) await find(name);
  await find('Delete', 'Message');
  await hear('Deleted');
});
