import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY, NOW, onBothStores, outcome, phrase, pullAll } from './support';

onBothStores('saving whole', (serve) => {
  async function startSave(options = {}) {
    const server = await serve(options);
    const id = randomUUID();
    const sender =
      (last) =>
      (part, records, token = server.token) =>
        outcome(server.api.save(token, { id, part, last, records }));
    const stored = async () => (await pullAll(server.api, server.token)).records;
    return { ...server, send: sender(false), finish: sender(true), stored };
  }

  test('nothing shows until the last batch, and any batch may be sent twice', async () => {
    const { send, finish, stored } = await startSave();
    const records = [phrase(), phrase(), phrase()];
    for (const part of [0, 0, 1]) expect(await send(part, [records[part]])).toBe('ok');
    expect(await stored()).toEqual([]);
    expect([await finish(2, [records[2]]), await finish(2, [records[2]])]).toEqual(['ok', 'ok']);
    expect(await stored()).toEqual(records);
  });

  test('a bad record, a lost clash or a full account in the last batch leaves nothing of the first', async () => {
    const held = phrase();
    const { api, token, send, finish, stored } = await startSave({
      recordQuota: 3 * JSON.stringify(held).length,
    });
    await api.push(token, [held]);
    await send(0, [phrase()]);
    expect(await finish(1, [{ kind: 'history' }])).toBe('invalid');
    expect(await finish(1, [{ ...held, text: 'Older', editId: 'a' }])).toBe('editedElsewhere');
    expect(await finish(1, [phrase(), phrase()])).toBe('recordsFull');
    expect(await stored()).toEqual([held]);
  });

  test('waiting batches belong to one account, have a quota and are purged', async () => {
    const { send, finish, stored, signUp, purge } = await startSave({ recordQuota: 1000 });
    await send(0, [phrase(), phrase(), phrase(), phrase()]);
    expect(await finish(1, [phrase()], (await signUp()).token)).toBe('notFound');
    expect(await send(1, [phrase()])).toBe('recordsFull');
    await purge(NOW + DAY);
    expect(await finish(1, [phrase()])).toBe('notFound');
    expect(await stored()).toEqual([]);
  });
});
