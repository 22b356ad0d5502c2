import { expect, test } from 'vitest';

import { PASSWORD } from '@test/server';

import { DAY, NOW, onBothStores, outcome, phrase } from './support';

onBothStores('invitations', (serve) => {
  async function invited() {
    const server = await serve();
    const invitation = await server.api.invite(server.token, { seesNotes: false });
    const supporter = await server.signUp();
    const accept = ({ token } = supporter) => outcome(server.api.acceptInvitation(token, invitation));
    return { ...server, invitation, supporter, accept };
  }

  test('each side sees the other once a code is accepted, as copied from paper', async () => {
    const { api, token, accountId, email, invitation, supporter } = await invited();
    const { code, ...open } = invitation;
    expect(await api.supporters(token)).toEqual({ supporters: [], invitations: [open] });

    const copied = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}`;
    const person = await api.acceptInvitation(supporter.token, { code: copied, name: ' Room 4 ' });
    expect(person).toEqual({ id: accountId, email, name: 'Room 4', seesNotes: false });
    expect(await api.account(supporter.token)).toEqual({
      email: supporter.email,
      hasRecords: false,
      people: [person],
    });
    expect(await api.supporters(token)).toEqual({
      supporters: [{ id: supporter.accountId, email: supporter.email, seesNotes: false, lastChangeAt: null }],
      invitations: [],
    });
  });

  test('a code lets one supporter in, who may send it again until their access ends', async () => {
    const { api, token, signUp, accept } = await invited();
    const rivals = [await signUp(), await signUp(), await signUp()];
    const outcomes = await Promise.all(rivals.map(accept));
    expect(outcomes.toSorted()).toEqual(['ok', 'wrongInvitation', 'wrongInvitation']);

    const winner = rivals[outcomes.indexOf('ok')];
    expect(await accept(winner)).toBe('ok');
    await api.endAccess(token, winner.accountId);
    expect(await accept(winner)).toBe('wrongInvitation');
  });

  test('an owner who opens their own link does not use it up', async () => {
    const { token, accept } = await invited();
    expect([await accept({ token }), await accept()]).toEqual(['ownInvitation', 'ok']);
  });

  test.each([
    ['two days', ({ clock }) => clock.advance(2 * DAY)],
    ['being withdrawn', ({ api, token, invitation }) => api.withdrawInvitation(token, invitation.id)],
    [
      'a change of password',
      ({ api, token }) => api.changePassword(token, { password: PASSWORD, newPassword: PASSWORD }),
    ],
    [
      'a recovery',
      ({ api, email, recoveryCode }) => api.recover({ email, recoveryCode, newPassword: PASSWORD }),
    ],
  ])('a code does not outlast %s', async (_what, happen) => {
    const server = await invited();
    await happen(server);
    expect(await server.accept()).toBe('wrongInvitation');
  });

  test('the owner sees when a supporter last changed something, and looking is no change', async () => {
    const { api, clock, token, accountId: personId, supporter, accept } = await invited();
    await accept();
    const lastChange = async () => (await api.supporters(token)).supporters[0].lastChangeAt;
    await api.pull(supporter.token, {}, { personId });
    await api.push(supporter.token, [{ kind: 'phrase' }], { personId });
    expect(await lastChange()).toBe(null);

    await api.push(supporter.token, [phrase()], { personId });
    expect(await lastChange()).toBe(NOW);
    await clock.advance(DAY);
    await api.save(
      supporter.token,
      { id: crypto.randomUUID(), part: 0, last: true, records: [phrase()] },
      { personId },
    );
    expect(await lastChange()).toBe(NOW + DAY);
  });

  test('a supporter can rename a person and leave, and deleting either account ends the access', async () => {
    const { api, token, accountId, signUp, supporter, accept } = await invited();
    await accept();
    await api.namePerson(supporter.token, accountId, { name: 'Room 5' });
    expect((await api.account(supporter.token)).people).toMatchObject([{ name: 'Room 5' }]);
    await api.stopSupporting(supporter.token, accountId);
    expect((await api.supporters(token)).supporters).toEqual([]);

    const other = await signUp();
    for (const each of [supporter, other])
      await api.acceptInvitation(each.token, await api.invite(token, { seesNotes: true }));
    await api.push(other.token, [phrase()], { personId: accountId });
    await api.deleteAccount(other.token, { password: PASSWORD });
    expect((await api.supporters(token)).supporters).toMatchObject([{ id: supporter.accountId }]);
    expect((await api.pull(token, {})).records).toHaveLength(1);
    await api.deleteAccount(token, { password: PASSWORD });
    expect((await api.account(supporter.token)).people).toEqual([]);
  });
});
