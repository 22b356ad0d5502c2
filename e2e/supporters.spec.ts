import { newCredentials, registerAccount, signIn, submitCredentials } from './support/account';
import { onboard } from './support/onboarding';
import { passUntil, startScanning } from './support/switch';
import { button, expect, openSettings } from './support/test';
import { accountWithFood, goTo, openWebPlatform, test } from './support/webPlatform';

const codeOn = (page) => page.getByText(/^\w{4}(-\w{4}){2,3}$/);

test('someone with one switch invites a supporter, sees their change and ends their access', async ({
  page,
  supporter,
}) => {
  test.slow();
  const account = await accountWithFood(page);
  await onboard(page);
  await signIn(page, account);
  const { pick } = await startScanning(page);
  await pick(page.getByRole('tab', { name: 'Settings' }));
  for (const name of ['Account and Sync', 'Supporters']) await pick(name);
  await passUntil(page, page.getByText('No supporters yet'));
  for (const name of ['Invite a supporter', 'Make an invitation']) await pick(name);
  await passUntil(page, codeOn(page));

  const own = newCredentials();
  await supporter.goto(`/manage/people#${await codeOn(page).innerText()}`);
  await button(supporter, 'Create an account').click();
  await submitCredentials(supporter, own);
  await button(supporter, 'I have saved it').click();
  await supporter.getByLabel('What you call this person').fill('Room 4');
  await button(supporter, 'Accept an invitation').click();
  await expect(button(supporter, 'Change person: Room 4')).toBeVisible();
  await expect(button(supporter, 'Notes')).toBeHidden();
  await button(supporter, 'Add phrases').click();
  await supporter.getByLabel('Type or paste a list').fill('More soup');
  await button(supporter, 'Save').click();
  await expect.poll(account.texts).toContain('More soup');

  await pick('Close');
  await passUntil(page, page.getByText('Last change'));
  for (const name of [own.email, 'End access', 'End access']) await pick(name);
  await passUntil(page, page.getByText('No supporters yet'));
  await expect(supporter.getByText('You no longer have access to Room 4.')).toBeVisible({ timeout: 30_000 });
  await expect(supporter.getByRole('row', { name: 'More soup' })).toBeHidden();
});

test('a supporter accepts codes made on the web platform, and moves between people', async ({
  page,
  supporter,
}) => {
  await openWebPlatform(supporter, await registerAccount(page));
  for (const name of ['Room 4', 'Room 5']) {
    await openWebPlatform(
      page,
      name === 'Room 4' ? await accountWithFood(page) : await registerAccount(page),
      '/manage/account',
    );
    for (const step of ['Supporters', 'Invite a supporter']) await button(page, step).click();
    if (name === 'Room 4') await page.getByRole('switch', { name: 'Can see notes and drawings' }).click();
    await button(page, 'Make an invitation').click();

    await supporter.goto('/manage/people');
    await supporter.getByLabel('Invitation code').fill((await codeOn(page).innerText()).toLowerCase());
    await supporter.getByLabel('What you call this person').fill(name);
    await supporter.keyboard.press('Enter');
    await button(supporter, `Change person: ${name}`).waitFor();
    await button(page, 'Close').click();
    await goTo(page, 'Sign out');
    await button(page, 'Sign in').waitFor();
  }

  await expect(supporter.getByText('Person 2 of 2')).toBeVisible();
  await expect(supporter.getByText('No categories yet')).toBeVisible();
  await button(supporter, 'Change person: Room 5').click();
  await supporter.getByRole('radio', { name: 'Room 4' }).click();
  await expect(button(supporter, 'Notes')).toBeVisible();
  await supporter.reload();
  await expect(supporter.getByRole('row', { name: 'A cup of tea' })).toBeVisible();
});

test('the address is changed and the recovery code replaced from the app', async ({ page }) => {
  const account = await registerAccount(page);
  await onboard(page);
  await signIn(page, account);
  await openSettings(page, 'Account and Sync');
  async function confirm() {
    await page.getByLabel('Password', { exact: true }).fill(account.password);
    await page.keyboard.press('Enter');
  }

  await button(page, 'Change email').click();
  await page.getByLabel('New email').fill(`New.${account.email}`);
  await confirm();
  await expect(page.getByText(`new.${account.email}`)).toBeVisible();
  await button(page, 'Get a new recovery code').click();
  await confirm();
  expect(await codeOn(page).innerText()).not.toBe(account.recoveryCode);
});
