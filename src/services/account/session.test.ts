import { expect, test } from 'vitest';

import { apiError, failureOf } from '@/services/api';
import { phrase } from '@test/contract/records';
import { PASSWORD } from '@test/server';
import { clearLine, photo, recording, startWorld, until } from '@test/sync';

test('twenty phrases with media, made as a guest, survive sign-in to an account in use, a 401 and sign-out', async () => {
  const { server, account, newPhone, signedInPhone } = await startWorld();
  await server.api.push(account.token, [phrase({ text: 'From the account' })]);
  const phone = await newPhone();
  for (let number = 1; number <= 20; number++) {
    const [imageKey, audioKey] = await Promise.all([photo(), recording(number)].map(phone.app.media.add));
    await phone.add(`Guest ${number}`, { imageKey, audioKey });
  }
  async function expectAllOn(device) {
    await device.restart();
    await device.app.media.sweep();
    expect([device.texts().length, (await device.app.media.keys()).length]).toEqual([21, 40]);
  }

  await phone.signIn(account);
  expect(phone.asked).toEqual(['Add what is on this device?']);
  await expectAllOn(phone);

  await phone.edit(phone.phrases()[0].id, { text: 'Unsent' });
  await server.setFault('401');
  await phone.sync();
  await expectAllOn(phone);
  expect(phone.state()).toMatchObject({ status: 'signedOut', userId: null, email: account.email, unsent: 1 });

  await server.setFault('none');
  await phone.signIn(account);
  await phone.app.account.signOut();
  await expectAllOn(phone);
  expect(phone.asked).toHaveLength(1);

  const other = await signedInPhone();
  await expectAllOn(other);
  expect(other.texts()).toContain('Unsent');
});

test('signing out forgets the token and revokes it', async () => {
  const { server, signedInPhone } = await startWorld();
  const phone = await signedInPhone();
  const token = await phone.app.account.withToken(async (held) => held);
  await phone.app.account.signOut();
  expect(await phone.device.secrets.get('sayleaf.token')).toBeNull();
  expect(await phone.app.account.withToken(async () => 'called').catch(failureOf)).toBe('signedOut');
  await until(async () => (await server.api.pull(token, {}).catch(failureOf)) === 'signedOut');
});

test('a fresh install ignores a token left in the keychain, and a database without its token is signed out', async () => {
  const { signedInPhone, newPhone } = await startWorld();
  const [old, fresh] = [await signedInPhone(), await newPhone()];
  await fresh.device.secrets.set('sayleaf.token', await old.device.secrets.get('sayleaf.token'));
  await old.device.secrets.remove('sayleaf.token');
  for (const phone of [old, fresh]) {
    phone.calls = [];
    await phone.restart();
    await phone.sync();
    expect([phone.state().status, phone.calls]).toEqual(['signedOut', []]);
  }
});

test('a late 401 does not end a sign-in made since', async () => {
  const { signedInPhone, account } = await startWorld();
  const phone = await signedInPhone();
  let refuse;
  const late = phone.app.account.withToken(() => new Promise((_resolve, reject) => (refuse = reject)));
  await phone.app.account.signOut();
  await phone.signIn(account);
  refuse(apiError('signedOut'));
  await expect(late).rejects.toThrow();
  expect(phone.state().status).toBe('idle');
});

test('a change of password keeps this device signed in, and a wrong one signs nobody out', async () => {
  const { server, signedInPhone } = await startWorld();
  const phones = [await signedInPhone(), await signedInPhone()];
  const change = (password) =>
    phones[0].app.account.withToken((token) =>
      server.api.changePassword(token, { password, newPassword: 'a new password' }),
    );
  expect(await change('mistyped').catch(failureOf)).toBe('wrongPassword');
  await change(PASSWORD);
  for (const phone of phones) await phone.sync();
  expect(phones.map((phone) => phone.state().status)).toEqual(['idle', 'signedOut']);
});

test('a device learns of a new address, and signing in with it opens the same data without a question', async () => {
  const { server, account, signedInPhone } = await startWorld();
  const [told, untold] = [await signedInPhone(), await signedInPhone()];
  await untold.add('Tea');
  await untold.app.account.signOut();
  const email = 'moved@example.com';
  await server.api.changeEmail(account.token, { newEmail: email, password: PASSWORD });

  await told.app.account.refreshEmail();
  await untold.signIn({ email });
  await told.sync();
  for (const phone of [told, untold])
    expect([phone.state().email, phone.texts(), phone.asked]).toEqual([email, ['Tea'], []]);
});

test('after the account is deleted its data stays open on every device, and can join a new one', async () => {
  const { server, account, signedInPhone, newPhone } = await startWorld();
  const here = await signedInPhone();
  const imageKey = await here.app.media.add(photo());
  await here.add('Tea', { imageKey });
  await here.sync();
  const elsewhere = await signedInPhone();
  await here.app.account.deleteAccount({ password: PASSWORD });
  await elsewhere.sync();

  for (const [phone, email] of [
    [here, 'new@example.com'],
    [elsewhere, account.email],
  ]) {
    expect([phone.state().status, phone.texts()]).toEqual(['signedOut', ['Tea']]);
    const next = await server.signUp(email);
    await phone.signIn(next);
    expect(phone.asked).toEqual(['Add what is on this device?']);
    const fresh = await newPhone();
    await fresh.signIn(next);
    expect([fresh.texts(), await fresh.app.media.keys()]).toEqual([['Tea'], [imageKey]]);
  }
});

test('restarting the stand-in server costs the app nothing, even if another device gets there first', async () => {
  const { account, signedInPhone } = await startWorld();
  const phone = await signedInPhone();
  const imageKey = await phone.app.media.add(photo());
  await phone.add('Tea', { imageKey });
  await phone.sync();

  const restarted = await startWorld();
  phone.server = restarted.server.api;
  const other = await restarted.newPhone();
  await other.signIn(await restarted.server.signUp(account.email));
  await other.add('Water');
  await other.sync();
  await phone.sync();
  expect(phone.state().status).toBe('signedOut');

  await phone.signIn(account);
  await other.sync();
  expect([phone.texts(), other.texts()]).toEqual(Array(2).fill(['Tea', 'Water']));
  expect(await other.app.media.keys()).toEqual([imageKey]);
});

test('a reply to an earlier account is discarded', async () => {
  const { server, account, signedInPhone, onServer } = await startWorld();
  const phone = await signedInPhone();
  await server.api.push(account.token, [phrase({ text: 'Private' })]);
  let deliver;
  phone.line = (send) => send().then((reply) => new Promise((resolve) => (deliver = () => resolve(reply))));
  const late = phone.sync();
  await until(() => deliver);

  phone.line = clearLine;
  await phone.app.account.deleteAccount({ password: PASSWORD });
  const next = await server.signUp();
  await phone.signIn(next);
  deliver();
  await late;
  await phone.sync();
  expect([phone.texts(), await onServer(next.token)]).toEqual([[], []]);
});
