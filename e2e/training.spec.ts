import type { Page } from '@playwright/test';

import { registerAccount, signIn } from './support/account';
import { key } from './support/keyboard';
import { onboard } from './support/onboarding';
import { field } from './support/phrases';
import { passUntil, startScanning } from './support/switch';
import { button, expect, openSettings, test } from './support/test';

const TOPIC = 'What would you like help with?';

const twelfth = (page: Page) => page.getByRole('radio', { name: /\b12\b/ });
const confirmation = (page: Page) => page.getByRole('heading', { name: 'Request sent' });
const isTraining = (url: URL) => url.pathname === '/training';
const nextAnswer = (page: Page) =>
  page.waitForResponse((answer) => answer.request().method() === 'POST' && isTraining(new URL(answer.url())));

test('a request for training that failed is there after a restart, and can be sent again', async ({
  page,
}) => {
  await onboard(page);
  await openSettings(page, 'Help');
  await button(page, 'Book training').click();
  await field(page, TOPIC).fill('Two switches');
  await field(page, 'Email for the reply').fill('carer');
  await button(page, 'Send request').click();
  await expect(page.getByRole('main').getByRole('alert')).toHaveText([
    'Check this email address.',
    'Choose today or a later date.',
  ]);

  await field(page, 'Email for the reply').fill('carer@example.com');
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, 'Next month').click();
  await twelfth(page).click();
  await page.route(isTraining, (route) => route.abort());
  await button(page, 'Send request').click();
  await expect(page.getByText('This request was not sent.')).toBeVisible();

  await page.unroute(isTraining);
  await page.goto('/help');
  await expect(button(page, 'Book training')).toContainText('Not sent');
  await button(page, 'Book training').click();
  await expect(twelfth(page)).toBeChecked();
  const [answer] = await Promise.all([nextAnswer(page), button(page, 'Send again').click()]);
  expect(answer.status()).toBe(204);
  expect(answer.request().postDataJSON()).toEqual({
    id: expect.any(String),
    preferredDate: expect.stringMatching(/^\d{4}-\d\d-12$/),
    topic: 'Two switches',
    contact: 'carer@example.com',
  });
  await expect(confirmation(page)).toBeVisible();

  await button(page, 'New request').click();
  await expect(field(page, TOPIC)).toBeEmpty();
  await expect(page.getByText('Two switches')).toBeVisible();
});

test('someone who is signed in books with one switch, and is not asked for an address', async ({ page }) => {
  const account = await registerAccount(page);
  await onboard(page);
  await signIn(page, account);
  const user = await startScanning(page);
  await user.pick(page.getByRole('tab', { name: 'Settings' }));
  await user.pick('Help');
  await passUntil(page, button(page, 'Book training'));
  await user.pick('Book training');
  await passUntil(page, button(page, TOPIC));
  await expect(button(page, 'Email for the reply')).toBeHidden();

  for (const control of [TOPIC, key(page, 'a'), 'Done', 'Next month', twelfth(page), 'Send request'])
    await user.pick(control);
  await passUntil(page, confirmation(page));
  await expect(page.getByText(`The reply will go to ${account.email}.`)).toBeVisible();
});
