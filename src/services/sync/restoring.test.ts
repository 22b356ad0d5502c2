import { expect, test } from 'vitest';

import { backUp, bring } from '@test/backup';
import { startWorld } from '@test/sync';

const onboard = (phone, primaryLang) =>
  phone.app.library.saveSettings('profile', { primaryLang }, { keepStamp: true });
const languageOn = (phone) => phone.app.library.settings('profile').primaryLang;

async function backUpOnboarding({ newPhone }, lang) {
  const lost = await newPhone();
  await onboard(lost, lang);
  return backUp(lost.app);
}

test('restored onboarding choices are not undone by those that the account was given first', async () => {
  const world = await startWorld();
  const phone = await world.newPhone();
  await onboard(phone, 'de');
  await phone.signIn(world.account);

  await bring(phone.app, await backUpOnboarding(world, 'sv'));
  await phone.sync();
  expect([phone, await world.signedInPhone()].map(languageOn)).toEqual(['sv', 'sv']);
});

test('restored onboarding choices give way to a later edit that sync has yet to bring', async () => {
  const world = await startWorld();
  const other = await world.signedInPhone();
  await other.app.library.saveSettings('profile', { primaryLang: 'fi' });
  await other.sync();

  world.pass(1000);
  const phone = await world.newPhone();
  await onboard(phone, 'de');
  await bring(phone.app, await backUpOnboarding(world, 'sv'));
  await phone.signIn(world.account);
  expect(languageOn(phone)).toBe('fi');
});

test('a phrase that the account deleted after the backup comes back, or else waits in Recently deleted', async () => {
  const world = await startWorld();
  const phone = await world.signedInPhone();
  const id = await phone.add('Tea');
  const backup = await backUp(phone.app);
  await phone.sync();
  await phone.edit(id, { deleted: true });
  await phone.sync();

  const restoredFirst = await world.newPhone();
  await bring(restoredFirst.app, backup);
  await restoredFirst.signIn(world.account);
  expect([restoredFirst.texts(), await restoredFirst.deletedTexts()]).toEqual([[], ['Tea']]);

  await bring(phone.app, backup);
  await phone.sync();
  await restoredFirst.sync();
  expect(restoredFirst.texts()).toEqual(['Tea']);
});
