import { expect, test } from 'vitest';

import { PASSWORD } from '@test/server';

import { operatorCommand } from '../../server/operatorCommands';
import { onBothStores, outcome, phrase, picture } from './support';

const newPassword = 'a new password';

onBothStores('accounts', (serve) => {
  test('signing in gives a new token for the same account, however the address is typed', async () => {
    const { api, email, token, accountId } = await serve();
    const again = await api.login({ email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect(again).toMatchObject({ accountId, email });
    expect(again.token).not.toBe(token);
  });

  test('a password with accents works from a keyboard that composes them differently', async () => {
    const { api } = await serve();
    const email = 'åsa@exempel.se';
    await api.register({ email, password: 'blåbärssoppa' });
    expect(
      await outcome(api.login({ email: email.normalize('NFD'), password: 'blåbärssoppa'.normalize('NFD') })),
    ).toBe('ok');
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { api, email } = await serve();
    expect(await outcome(api.login({ email, password: 'wrong' }))).toBe('wrongCredentials');
    expect(await outcome(api.login({ email: 'nobody@example.com', password: PASSWORD }))).toBe(
      'wrongCredentials',
    );
  });

  test('of two sign-ups at once with one address, one succeeds', async () => {
    const { signUp } = await serve();
    const outcomes = await Promise.all(
      ['twice@example.com', 'Twice@example.com'].map((email) => outcome(signUp(email))),
    );
    expect(outcomes.sort()).toEqual(['emailTaken', 'ok']);
  });

  test('a refused sign-up names the fields at fault', async () => {
    const { raw } = await serve();
    const reply = await raw('POST', '/auth/register', { body: { email: 'nobody', password: 'short' } });
    expect(await reply.json()).toEqual({ error: { code: 'invalid', fields: ['email', 'password'] } });
  });

  test('signing out revokes that token alone', async () => {
    const { api, email, token } = await serve();
    const other = await api.login({ email, password: PASSWORD });
    await api.logout(token);
    expect(await outcome(api.pull(token, {}))).toBe('signedOut');
    expect(await outcome(api.pull(other.token, {}))).toBe('ok');
  });

  test('changing the password needs the old one, and signs out every other device', async () => {
    const { api, email, token } = await serve();
    const other = await api.login({ email, password: PASSWORD });
    expect(await outcome(api.changePassword(token, { password: 'wrong', newPassword }))).toBe(
      'wrongPassword',
    );

    await api.changePassword(token, { password: PASSWORD, newPassword });
    expect(await outcome(api.pull(token, {}))).toBe('ok');
    expect(await outcome(api.pull(other.token, {}))).toBe('signedOut');
    expect(await outcome(api.login({ email, password: PASSWORD }))).toBe('wrongCredentials');
    expect(await outcome(api.login({ email, password: newPassword }))).toBe('ok');
  });

  test('a change of password voids the recovery code, and gives a new one to an app that asks', async () => {
    const { api, raw, email, token, recoveryCode: first } = await serve();
    const recover = (recoveryCode) => outcome(api.recover({ email, recoveryCode, newPassword }));
    expect(
      (await raw('POST', '/auth/password', { token, body: { password: PASSWORD, newPassword } })).status,
    ).toBe(204);
    expect(await recover(first)).toBe('wrongRecoveryCode');
    const { recoveryCode } = await api.changePassword(token, { password: newPassword, newPassword });
    expect(await recover(recoveryCode)).toBe('ok');
  });

  test('replacing the recovery code needs the password, voids the old code and signs nobody out', async () => {
    const { api, email, token, recoveryCode: old } = await serve();
    const other = await api.login({ email, password: PASSWORD });
    expect(await outcome(api.replaceRecoveryCode(token, { password: 'wrong' }))).toBe('wrongPassword');
    const { recoveryCode } = await api.replaceRecoveryCode(token, { password: PASSWORD });
    expect(await outcome(api.pull(other.token, {}))).toBe('ok');
    expect(await outcome(api.recover({ email, recoveryCode: old, newPassword }))).toBe('wrongRecoveryCode');
    expect(await outcome(api.recover({ email, recoveryCode, newPassword }))).toBe('ok');
  });

  test('changing the address needs the password and a free address, and frees the old one', async () => {
    const { api, signUp, email, token, accountId } = await serve();
    const change = (newEmail, password = PASSWORD) => outcome(api.changeEmail(token, { newEmail, password }));
    expect(await change(`new.${email}`, 'wrong')).toBe('wrongPassword');
    expect(await change((await signUp()).email)).toBe('emailTaken');
    expect([await change(` New.${email}`), await change(`new.${email}`)]).toEqual(['ok', 'ok']);

    expect(await api.account(token)).toMatchObject({ email: `new.${email}` });
    expect(await api.login({ email: `new.${email}`, password: PASSWORD })).toMatchObject({ accountId });
    expect((await signUp(email)).accountId).not.toBe(accountId);
  });

  test('a sign-in that checked the old password gets no token after the change', async () => {
    const { api, store, email, token } = await serve();
    const before = await store.accounts.byEmail(email);
    await api.changePassword(token, { password: PASSWORD, newPassword });
    expect(await store.accounts.addToken(before, 'late')).toBe(false);
  });

  test('the recovery code works once, as copied from paper, and keeps the data', async () => {
    const { api, email, token, recoveryCode } = await serve();
    await api.push(token, [phrase()]);
    expect(await outcome(api.recover({ email, recoveryCode: 'AAAA-AAAA', newPassword }))).toBe(
      'wrongRecoveryCode',
    );

    const copied = recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    const recovered = await api.recover({ email, recoveryCode: copied, newPassword });
    expect((await api.pull(recovered.token, {})).records).toHaveLength(1);
    expect(await outcome(api.pull(token, {}))).toBe('signedOut');
    expect(await outcome(api.login({ email, password: newPassword }))).toBe('ok');
    expect(await outcome(api.recover({ email, recoveryCode, newPassword }))).toBe('wrongRecoveryCode');

    const twice = [1, 2].map(() =>
      outcome(api.recover({ email, recoveryCode: recovered.recoveryCode, newPassword })),
    );
    expect((await Promise.all(twice)).sort()).toEqual(['ok', 'wrongRecoveryCode']);
  });

  test("the operator's reset locks the account until its code is used", async () => {
    const { api, store, email, token } = await serve();
    const printed = await operatorCommand(['reset-password', email.toUpperCase()])(store);
    expect(await outcome(api.pull(token, {}))).toBe('signedOut');
    expect(await outcome(api.login({ email, password: PASSWORD }))).toBe('wrongCredentials');
    expect(await outcome(api.recover({ email, recoveryCode: printed.split(' ').at(-1), newPassword }))).toBe(
      'ok',
    );
    await expect(operatorCommand(['reset-password', 'nobody'])(store)).rejects.toThrow('no account');
  });

  test('deleting the account needs the password, and takes all its data', async () => {
    const { api, store, signUp, email, token, accountId } = await serve();
    const { key, bytes } = picture();
    await api.putMedia(token, key, bytes);
    await api.push(token, [phrase({ imageKey: key })]);
    await api.bookTraining(token, { preferredDate: '2027-03-15', topic: 'Switches' });
    expect(await outcome(api.deleteAccount(token, { password: 'wrong' }))).toBe('wrongPassword');

    await api.deleteAccount(token, { password: PASSWORD });
    expect(await outcome(api.pull(token, {}))).toBe('signedOut');
    expect(await store.media.get(accountId, key)).toBeUndefined();
    expect(await store.trainingRequests.list()).toEqual([]);
    await expect(store.records.update(accountId, [], 0, () => [])).rejects.toThrow('signedOut');

    const fresh = await signUp(email);
    expect(fresh.accountId).not.toBe(accountId);
    expect((await api.pull(fresh.token, {})).records).toEqual([]);
  });
});
