import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test, vi } from 'vitest';

import { DEFAULT_SETTINGS, noteSchema } from '@/types/records';
import { PASSWORD } from '@test/server';

import { NOW, onBothStores, outcome, phrase, picture, pullAll } from './support';

const note = (fields = {}) =>
  noteSchema.parse({
    kind: 'note',
    id: crypto.randomUUID(),
    updatedAt: NOW - 1000,
    editId: 'm',
    text: 'Private',
    ...fields,
  });
const saving = (...records) => ({ id: crypto.randomUUID(), part: 0, last: true, records });

onBothStores('rights', (serve) => {
  /** An account with a file of every kind, and each kind of person who might ask for them. */
  async function household() {
    const server = await serve();
    const { api, token, signUp } = server;
    const files = { photo: picture(), drawing: picture(), deletedDrawing: picture(), unused: picture() };
    for (const { key, bytes } of Object.values(files)) await api.putMedia(token, key, bytes);
    const [tea, diary] = [phrase({ imageKey: files.photo.key }), note({ drawingKey: files.drawing.key })];
    await api.push(token, [tea, diary, note({ drawingKey: files.deletedDrawing.key, deleted: true })]);

    async function supporterOf(owner, seesNotes) {
      const account = await signUp();
      await api.acceptInvitation(account.token, await api.invite(owner.token, { seesNotes }));
      return account;
    }
    const [trusted, supporter, former] = [
      await supporterOf(server, true),
      await supporterOf(server, false),
      await supporterOf(server, true),
    ];
    await api.endAccess(token, former.accountId);
    // Supporting a supporter gives nothing of the people whom they support.
    const stranger = await supporterOf(trusted, true);
    return {
      ...server,
      files,
      tea,
      diary,
      trusted,
      supporter,
      former,
      stranger,
      theirs: { personId: server.accountId },
    };
  }

  test('every route to records and media, and every key, answers each person by their rights', async () => {
    const { raw, token, accountId, files, diary, trusted, supporter, former, stranger } = await household();
    const upload = picture();
    const settings = { ...DEFAULT_SETTINGS.access, updatedAt: NOW, editId: 'a' };
    // The owner, a supporter who may see notes, and one who may not.
    const routes = [
      ['GET', '/sync', undefined, [200, 200, 200]],
      ['POST', '/sync', { records: [phrase(), settings] }, [200, 200, 200]],
      ['POST', '/sync', { records: [phrase(), { ...diary, updatedAt: 1 }] }, [200, 200, 403]],
      ['POST', '/sync/save', saving(phrase(), settings), [204, 204, 204]],
      ['POST', '/sync/save', saving(note()), [204, 204, 403]],
      ['POST', '/sync/save', { ...saving(note()), last: false }, [204, 204, 403]],
      ['POST', '/media/missing', { keys: [] }, [200, 200, 200]],
      ['PUT', `/media/${upload.key}`, upload.bytes, [204, 204, 204]],
      ['GET', `/media/${upload.key}`, undefined, [200, 200, 200]],
      ['GET', `/media/${files.photo.key}`, undefined, [200, 200, 200]],
      ['GET', `/media/${files.drawing.key}`, undefined, [200, 200, 404]],
      ['GET', `/media/${files.deletedDrawing.key}`, undefined, [200, 404, 404]],
      ['GET', `/media/${files.unused.key}`, undefined, [200, 404, 404]],
    ];
    for (const [method, path, body, expected] of routes) {
      const statuses = [(await raw(method, path, { token, body })).status];
      for (const caller of [trusted, supporter, former, stranger, {}])
        statuses.push(
          (await raw(method, `/people/${accountId}${path}`, { token: caller.token, body })).status,
        );
      expect(statuses, `${method} ${path}`).toEqual([...expected, 403, 403, 401]);
    }
  });

  test('nobody but the owner reaches the account itself, or who has access to it', async () => {
    const { api, raw, token, accountId, email, recoveryCode, trusted, supporter, former, stranger } =
      await household();
    const invitation = await api.invite(token, { seesNotes: true });
    const before = await api.supporters(token);
    for (const caller of [trusted, supporter, former, stranger]) {
      const body = {
        accountId,
        password: PASSWORD,
        newPassword: PASSWORD,
        newEmail: caller.email,
        seesNotes: true,
        name: '',
      };
      for (const [method, path] of [
        ['GET', '/supporters'],
        ['PATCH', `/supporters/${supporter.accountId}`],
        ['DELETE', `/supporters/${trusted.accountId}`],
        ['POST', '/invitations'],
        ['DELETE', `/invitations/${invitation.id}`],
        ['PATCH', `/people/${accountId}`],
        ['POST', '/auth/email'],
        ['POST', '/auth/recovery-code'],
        ['POST', '/auth/password'],
      ]) {
        const call = { token: caller.token, body: method === 'GET' ? undefined : body };
        expect((await raw(method, `/people/${accountId}${path}`, call)).status, path).toBe(404);
        expect(await (await raw(method, path, call)).text()).not.toContain(invitation.id);
      }
      expect(
        (await raw('POST', `/people/${accountId}/auth/delete`, { token: caller.token, body })).status,
      ).toBe(404);
    }
    expect(await api.supporters(token)).toEqual(before);

    await raw('POST', '/auth/delete', { token: trusted.token, body: { accountId, password: PASSWORD } });
    expect(await outcome(api.recover({ email, recoveryCode, newPassword: PASSWORD }))).toBe('ok');
  });

  test('without the right, notes are not listed and no phrase can be made to show a drawing', async () => {
    const {
      api,
      files,
      tea,
      supporter: { token },
      theirs,
    } = await household();
    expect((await api.pull(token, {}, theirs)).records).toMatchObject([{ id: tea.id }]);
    const [shown, ...hidden] = Object.values(files).map(({ key }) => key);
    expect(await api.missingMedia(token, [shown, ...hidden], theirs)).toEqual(hidden);
    for (const key of hidden) {
      expect(await outcome(api.push(token, [phrase({ imageKey: key })], theirs))).toBe('noAccess');
      expect(await outcome(api.save(token, saving(phrase({ audioKey: key })), theirs))).toBe('noAccess');
      expect(await outcome(api.getMedia(token, key, theirs))).toBe('notFound');
    }
  });

  test('what a device deletes is gone for supporters, with the earlier versions that were kept for them', async () => {
    const { api, token, files, tea, trusted, theirs } = await household();
    const copyOf = { id: tea.id, lost: 'replaced', fields: ['text'] };
    const earlier = {
      ...tea,
      id: crypto.randomUUID(),
      text: 'Gin',
      editId: 'manage-1',
      deleted: true,
      copyOf,
    };
    await api.save(trusted.token, saving(earlier), theirs);
    const pulled = async () => JSON.stringify(await api.pull(trusted.token, {}, theirs));
    expect(await pulled()).toContain('Gin');

    await api.push(token, [{ ...tea, updatedAt: NOW, deleted: true }]);
    expect(await pulled()).not.toMatch(new RegExp(`Gin|${tea.text}|${files.photo.key}`));
    expect(await outcome(api.getMedia(trusted.token, files.photo.key, theirs))).toBe('notFound');
  });

  test.each([
    ['a device', 'device', 'notFound', 'noAccess'],
    ['a supporter', 'manage-1', 'ok', 'ok'],
  ])(
    'once %s deletes a phrase, only what a supporter can restore is in their reach',
    async (_, editId, fetched, reused) => {
      const { api, token, trusted, supporter, theirs } = await household();
      const { key, bytes } = picture();
      const added = phrase({ imageKey: key });
      await api.putMedia(trusted.token, key, bytes, theirs);
      await api.save(trusted.token, saving(added), theirs);
      await api.push(token, [{ ...added, updatedAt: NOW, editId, deleted: true }]);
      for (const caller of [trusted, supporter]) {
        expect(await outcome(api.getMedia(caller.token, key, theirs))).toBe(fetched);
        expect(await outcome(api.save(caller.token, saving(phrase({ imageKey: key })), theirs))).toBe(reused);
      }
    },
  );

  test('a change of rights holds from the next request, and starts the pull afresh', async () => {
    const { api, token, diary, supporter, theirs } = await household();
    let page = await api.pull(supporter.token, {}, theirs);
    async function pullWith(seesNotes) {
      await api.setRights(token, supporter.accountId, { seesNotes });
      page = await api.pull(supporter.token, { since: page.cursor, generation: page.generation }, theirs);
      return { reset: page.reset, notes: page.records.some(({ id }) => id === diary.id) };
    }
    expect(await pullWith(false)).toEqual({ reset: false, notes: false });
    expect(await pullWith(true)).toEqual({ reset: true, notes: true });
    const begun = { ...saving(note()), last: false };
    await api.save(supporter.token, begun, theirs);
    expect(await pullWith(false)).toEqual({ reset: true, notes: false });
    expect(
      await outcome(api.save(supporter.token, { ...saving(phrase()), id: begun.id, part: 1 }, theirs)),
    ).toBe('notFound');
  });

  test('a push that is still on its way when access ends is refused', async () => {
    const { api, url, store, token, accountId, trusted } = await household();
    const { next } = await pullAll(api, token);
    const access = vi.spyOn(store.supporters, 'access');
    const headers = { Authorization: `Bearer ${trusted.token}`, 'Content-Type': 'application/json' };
    const slow = request(`${url}/people/${accountId}/sync`, { method: 'POST', headers });
    slow.write('{"records":');
    await vi.waitFor(() => expect(access).toHaveResolved(), 20_000);
    access.mockRestore();

    await api.endAccess(token, trusted.accountId);
    const [reply] = await once(slow.end(`${JSON.stringify([phrase()])}}`), 'response');
    expect(reply.statusCode).toBe(403);
    expect((await api.pull(token, next)).records).toEqual([]);
  });
});
