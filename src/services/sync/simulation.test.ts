import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { listDeleted } from '@/db/repos/recentlyDeleted';
import { apiError } from '@/services/api';
import { DAY } from '@test/contract/records';
import { clearLine, photo, startWorld } from '@test/sync';

// With pages this small, pulls and pushes are broken off half way, and purges fall between pages.
vi.mock('@/types/api/sync', async (original) => ({ ...(await original<object>()), MAX_SYNC_RECORDS: 2 }));

vi.setConfig({ testTimeout: 240_000 });

const HOUR = DAY / 24;
const SKEWS = [0, DAY, -DAY];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const histories = (moreActions = {}) =>
  fc.array(
    fc.record({
      device: fc.nat(2),
      action: weighted({
        add: 2,
        edit: 6,
        photo: 1,
        delete: 2,
        use: 2,
        sync: 8,
        restart: 1,
        month: 1,
        ...moreActions,
      }),
      pick: fc.nat(20),
      // What becomes of each request of a sync, in turn.
      fates: fc.array(weighted({ arrives: 5, lost: 1, replyLost: 2, afterPurge: 2 }), { maxLength: 5 }),
    }),
    { minLength: 40, maxLength: 60 },
  );

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** Plays a history, lets the devices settle and checks that they agree. Gives each phrase's last edit. */
async function play(history) {
  const world = await startWorld();
  const phones = await Promise.all(SKEWS.map((skew) => world.newPhone(skew)));
  const lastEdits = new Map();
  let written = 0;

  async function add(phone) {
    const text = `Text ${written++}`;
    lastEdits.set(await phone.add(text), { text });
  }

  async function sync(phone, [...fates]) {
    phone.line = async (send) => {
      const fate = fates.shift();
      if (fate === 'afterPurge') await world.server.purge(world.now());
      const reply = fate !== 'lost' && (await send());
      if (fate === 'lost' || fate === 'replyLost') throw apiError('noConnection');
      return reply;
    };
    await phone.sync();
    phone.line = clearLine;
  }

  // Made before any device has heard the true time.
  for (const phone of phones) await add(phone);
  for (const phone of phones) await phone.signIn(world.account);

  for (const { device, action, pick, fates } of history) {
    world.pass(1000);
    const phone = phones[device];
    const known = [...lastEdits.keys()].filter((id) => phone.phrase(id)?.deleted === false);
    const id = known[pick % known.length];
    if (action === 'sync') await sync(phone, fates);
    else if (action === 'restart') await phone.restart();
    else if (action === 'month') world.pass(31 * DAY);
    else if (action === 'jump') phone.skew = (pick - 10) * 5 * HOUR;
    else if (action === 'add' || !id) await add(phone);
    else if (action === 'use') await phone.use(id);
    else {
      const fields = action === 'delete' ? { deleted: true } : { text: `Text ${written++}` };
      if (action === 'photo') fields.imageKey = await phone.app.media.add(photo());
      await phone.edit(id, fields);
      lastEdits.set(id, { ...fields, at: world.now() });
    }
  }

  for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
  const agreed = byId((await world.onServer()).filter(({ deleted }) => !deleted));
  for (const phone of phones) {
    expect(phone.state()).toMatchObject({ status: 'idle', unsent: 0, awaitedFiles: 0 });
    expect(byId(phone.phrases())).toEqual(agreed);
    await phone.restart();
    expect(byId(phone.phrases())).toEqual(agreed);
    const pictures = phone.phrases().flatMap(({ imageKey }) => imageKey ?? []);
    expect(await phone.app.media.keys()).toEqual(expect.arrayContaining(pictures));
  }
  return { world, phones, lastEdits, agreed };
}

test('three devices, one a day fast and one a day slow, converge on the later edit', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      const { world, lastEdits, agreed } = await play(history);
      for (const [id, { text, deleted, at }] of lastEdits) {
        // Once a deletion has been purged, nothing can tell an older unsent edit that it lost.
        if (deleted && world.now() - at > 30 * DAY) continue;
        expect(agreed[id]?.text).toBe(text);
      }
    }),
    { numRuns: 15, endOnFailure: true },
  ));

test('when clocks jump about between syncs they still converge, and a later edit that lost can be restored', () =>
  fc.assert(
    fc.asyncProperty(histories({ jump: 3 }), async (history) => {
      const { phones, lastEdits, agreed } = await play(history);
      const kept = (await Promise.all(phones.map(({ app }) => listDeleted(app.db)))).flat();
      for (const [id, { text }] of lastEdits) {
        if (text) expect([agreed[id]?.text, ...kept.map(({ record }) => record.text)]).toContain(text);
      }
    }),
    { numRuns: 10, endOnFailure: true },
  ));
