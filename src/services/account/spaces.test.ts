import { describe, expect, test } from 'vitest';

import { failureOf } from '@/services/api';
import { repairSpace } from '@/services/rescue';
import { DEFAULT_SETTINGS } from '@/types/records';
import { phrase } from '@test/contract/records';
import { PASSWORD } from '@test/server';
import { photo, startWorld, until } from '@test/sync';

async function changeTo(phone, account) {
  await phone.app.account.signOut();
  await phone.signIn(account, 'apart');
}

async function startScanning({ app }) {
  const keys = { first: 'KeyA', second: 'KeyB', back: null, previous: null };
  await app.access.propose({
    options: { ...app.access.method.getState().options, scanEnabled: true, intervalMs: 2500 },
    keys,
  });
  app.access.keep();
  return app.access.method.getState();
}

test('another account sees none of the first one’s phrases, files or history, which wait for their owner', async () => {
  const { server, account, signedInPhone, onServer } = await startWorld();
  const phone = await signedInPhone();
  const imageKey = await phone.app.media.add(photo());
  await phone.add('Mine, unsent', { imageKey });
  await phone.app.history.add('A private matter', 'en');
  const holdings = async () => [
    phone.texts(),
    await phone.app.media.keys(),
    (await phone.app.history.list()).length,
  ];

  const visitor = await server.signUp();
  await server.api.push(visitor.token, [phrase({ text: 'Theirs' })]);
  await changeTo(phone, visitor);
  await phone.restart();
  expect(phone.asked).toEqual(['Change to another account?', 'Signed in']);
  expect(await holdings()).toEqual([['Theirs'], [], 0]);
  expect(await onServer(visitor.token)).toHaveLength(1);

  await changeTo(phone, account);
  expect(await holdings()).toEqual([['Mine, unsent'], [imageKey], 1]);
  expect(await onServer()).toMatchObject([{ text: 'Mine, unsent' }]);
});

test('cancelling the question leaves the device signed out, with nothing sent', async () => {
  const { account, newPhone, onServer } = await startWorld();
  const phone = await newPhone();
  await phone.add('Guest');
  await phone.signIn(account, null);
  expect([phone.state().email, phone.texts(), phone.calls]).toEqual([null, ['Guest'], ['logout']]);
  expect(await onServer()).toEqual([]);
});

test('what is kept separate is not sent, and can be opened again', async () => {
  const { account, newPhone, onServer } = await startWorld();
  const phone = await newPhone();
  await phone.add('Guest');
  expect(phone.app.account.openSeparate).toBeNull();
  await phone.signIn(account, 'apart');
  expect([phone.texts(), await onServer()]).toEqual([[], []]);

  await phone.add('Member');
  await phone.app.account.signOut();
  await phone.app.account.openSeparate();
  await phone.restart();
  expect(phone.texts()).toEqual(['Guest']);
  await phone.signIn(account, 'apart');
  expect(phone.texts()).toEqual(['Member']);
});

test('what was kept separate can join the account later, with its pictures and history', async () => {
  const { account, newPhone, onServer } = await startWorld();
  const phone = await newPhone();
  const imageKey = await phone.app.media.add(photo());
  await phone.add('Guest', { imageKey });
  await phone.app.history.add('As a guest', 'en');
  await phone.signIn(account, 'apart');
  await phone.add('Member');
  await phone.app.history.add('As a member', 'en');

  await phone.app.account.signOut();
  await phone.app.account.openSeparate();
  await phone.signIn(account, 'here');
  await until(async () => (await phone.app.history.list()).length === 2);
  await phone.sync();
  expect([phone.texts(), await phone.app.media.keys()]).toEqual([['Guest', 'Member'], [imageKey]]);
  expect((await onServer()).filter(({ kind }) => kind === 'phrase')).toHaveLength(2);
});

describe('the data of an account that was deleted elsewhere', () => {
  async function orphaned() {
    const world = await startWorld();
    const phone = await world.signedInPhone();
    await phone.add('My voice');
    await phone.sync();
    await world.server.api.deleteAccount(world.account.token, { password: PASSWORD });
    await phone.sync();
    return { ...world, phone, email: world.account.email, next: await world.server.signUp() };
  }

  test('joins a new account, after a second question', async () => {
    const { phone, next, onServer } = await orphaned();
    await phone.signIn(next, 'here');
    expect(phone.asked).toEqual(['Change to another account?', 'Are both accounts the same person’s?']);
    expect(await onServer(next.token)).toMatchObject([{ text: 'My voice' }]);
  });

  test('once hidden, opens only with its own email and password, and can then join the new account', async () => {
    const { phone, next, email } = await orphaned();
    await phone.signIn(next, 'apart');
    await phone.app.account.signOut();
    expect(phone.app.account.openSeparate).toBeNull();
    for (const wrong of [
      { email, password: 'a guess' },
      { email: next.email, password: PASSWORD },
    ])
      expect(await phone.app.account.openHidden(wrong).catch(failureOf)).toBe('wrongCredentials');

    await phone.app.account.openHidden({ email, password: PASSWORD });
    await phone.restart();
    expect([phone.texts(), phone.state().status]).toEqual([['My voice'], 'signedOut']);
    await phone.signIn(next, 'here');
    await until(() => phone.texts().includes('My voice'));
    expect(phone.state().email).toBe(next.email);
  });

  /** As a sign-in on 1.0.0 leaves it. Gives `password` when asked for one. */
  async function withNoPasswordKept(phone, password) {
    await phone.device.secrets.remove('sayleaf.password');
    phone.app.account.passwordQuestion.subscribe((question) => question?.answer(password));
  }

  test.each([true, false])(
    'stays hidden from whoever registers its address (password kept: %s)',
    async (kept) => {
      const { phone, next, email, server } = await orphaned();
      if (!kept) await withNoPasswordKept(phone, '');
      await phone.signIn(next, 'apart');
      await changeTo(phone, await server.signUp(email));
      expect(phone.texts()).toEqual([]);
      await phone.app.account.noteNewPassword('their own');
      const opening = phone.app.account.openHidden({ email, password: 'their own' });
      expect(await opening.catch(failureOf)).toBe('wrongCredentials');
    },
  );

  test('with no password kept, is given one as it is hidden, which then opens it', async () => {
    const { phone, next, email } = await orphaned();
    await withNoPasswordKept(phone, 'chosen on leaving');
    await phone.signIn(next, 'apart');
    expect(phone.texts()).toEqual([]);
    await phone.app.account.openHidden({ email, password: 'chosen on leaving' });
    await phone.restart();
    expect(phone.texts()).toEqual(['My voice']);
  });

  test('stays open if the question about its password is closed', async () => {
    const { phone, next } = await orphaned();
    await withNoPasswordKept(phone, null);
    await phone.signIn(next, 'apart');
    expect([phone.texts(), phone.state().status]).toEqual([['My voice'], 'signedOut']);
  });
});

test('a switch user goes on scanning in a new space, and in an old one that was worked by touch', async () => {
  const { server, account, signedInPhone, now } = await startWorld();
  const phone = await signedInPhone();
  await phone.app.onboarded.set(true);
  await changeTo(phone, await server.signUp());
  const method = await startScanning(phone);
  await phone.app.library.saveSettings('appearance', { fontScale: 2 });

  const third = await server.signUp();
  await changeTo(phone, third);
  expect([phone.app.access.method.getState(), phone.app.access.trial.getState()]).toEqual([method, null]);
  expect([phone.app.onboarded.getState(), phone.app.library.settings('appearance').fontScale]).toEqual([
    true,
    2,
  ]);

  async function expectTrialToGoBack() {
    expect(phone.app.access.trial.getState()).not.toBeNull();
    await phone.clock.advance(30_000);
    await phone.atRest();
    expect(phone.app.access.method.getState()).toEqual(method);
  }
  await server.api.push(third.token, [{ ...DEFAULT_SETTINGS.access, updatedAt: now(), editId: 'touch' }]);
  await phone.sync();
  await expectTrialToGoBack();
  await changeTo(phone, account);
  await expectTrialToGoBack();
});

test('the settings that a new space starts with do not join those of its account', async () => {
  const { server, signedInPhone, newPhone } = await startWorld();
  const [phone, atHome, visitor] = [await signedInPhone(), await newPhone(), await server.signUp()];
  await startScanning(phone);
  await phone.app.library.saveSettings('profile', { secondaryLang: 'ar' });
  atHome.app.access.adopt({ holdMs: 300 });
  await atHome.app.library.saveSettings('profile', { speechRate: 0.8 });
  await atHome.signIn(visitor);

  await changeTo(phone, visitor);
  await atHome.sync();
  expect(atHome.app.library.settings('profile')).toMatchObject({ secondaryLang: null, speechRate: 0.8 });
  expect(atHome.app.access.trial.getState()).toBeNull();
});

test('a browser with no room for a fifth space says so, and still opens the other four', async () => {
  const { server, account, signedInPhone } = await startWorld();
  const phone = await signedInPhone();
  phone.device.platform = 'browser';
  await phone.add('First');
  for (let space = 2; space <= 5; space++) await changeTo(phone, await server.signUp());
  expect(phone.asked.filter((title) => title === 'Not signed in')).toHaveLength(1);
  expect(phone.state().status).toBe('signedOut');
  await changeTo(phone, account);
  expect(phone.texts()).toEqual(['First']);
});

test('a database that will not close does not keep the next account from opening', async () => {
  const { server, signedInPhone } = await startWorld();
  const phone = await signedInPhone();
  const file = await phone.device.sqlite.open('sayleaf.db');
  file.closeAsync = () => Promise.reject(new Error('unable to close due to unfinalized statements'));
  const other = await server.signUp();
  await changeTo(phone, other);
  expect(phone.state()).toMatchObject({ email: other.email, status: 'idle' });
});

test('after a repair, the account brings back the phrases that the damage took', async () => {
  const { signedInPhone } = await startWorld();
  const phone = await signedInPhone();
  const id = await phone.add('Lost');
  await phone.sync();
  await phone.add('Unsent');
  await phone.app.db.write((sql) =>
    sql.runAsync('UPDATE records SET data = substr(data, 9) WHERE id = ?', [id]),
  );
  await repairSpace(phone.device, 'sayleaf', 0);
  await phone.restart();
  expect(phone.texts()).toEqual(['Unsent']);
  await phone.sync();
  expect(phone.texts()).toEqual(['Lost', 'Unsent']);
});

test('hidden data opens only with the email and password as they were last changed here', async () => {
  const { signedInPhone, server, account } = await startWorld();
  const phone = await signedInPhone();
  await phone.add('My voice');
  const changed = { email: 'moved@example.org', password: 'another password' };
  await phone.app.account.noteNewEmail(changed.email, PASSWORD);
  await phone.app.account.noteNewPassword(changed.password);
  await changeTo(phone, await server.signUp());
  for (const email of [account.email, changed.email])
    expect(await phone.app.account.openHidden({ email, password: PASSWORD }).catch(failureOf)).toBe(
      'wrongCredentials',
    );
  await phone.app.account.openHidden(changed);
  await phone.restart();
  expect(phone.texts()).toEqual(['My voice']);
});
