import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { listDeleted } from '@/db/repos/recentlyDeleted';
import { apiError } from '@/services/api';
import { DEFAULT_SETTINGS } from '@/types/records';
import { DAY } from '@test/contract/records';
import { clearLine, photo, startWorld } from '@test/sync';

// With pages this small, pulls and pushes are broken off half way, and purges fall between pages.
vi.mock('@/types/api/sync', async (original) => ({ ...(await original<object>()), MAX_SYNC_RECORDS: 2 }));

vi.setConfig({ testTimeout: 240_000 });

const HOUR = DAY / 24;
const SKEWS = [0, DAY, -DAY];
const CONTENT = ['text', 'label', 'imageKey'];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const histories = (moreActions = {}) =>
  fc.array(
    fc.record({
      // The last is a supporter on the web platform.
      device: fc.nat(SKEWS.length),
      action: weighted({
        add: 2,
        text: 3,
        label: 2,
        color: 2,
        order: 2,
        imageKey: 1,
        deleted: 1,
        keyColor: 1,
        bgColor: 1,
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

const colour = (count) => `#${String(count).padStart(6, '0')}`;

/** Plays a history, lets the devices settle and checks that they agree. Gives the last edit of each field. */
async function play(history) {
  const world = await startWorld();
  const phones = await Promise.all(SKEWS.map((skew) => world.newPhone(skew)));
  const supporter = await world.supporter();
  const ids = [];
  const lastEdits = new Map();
  const deletedAt = new Map();
  const bySupporter = new Set();
  let written = 0;
  const note = (id, field, value) => lastEdits.set(`${id}/${field}`, { id, field, value });

  async function add(phone) {
    const text = `Text ${++written}`;
    ids.push(await phone.add(text));
    note(ids.at(-1), 'text', text);
  }

  async function edit(side, id, field) {
    const { library, media } = side.app ?? side;
    const count = ++written;
    const values = { text: `Text ${count}`, label: `Label ${count}`, order: count, deleted: true };
    const value = field === 'imageKey' ? await media.add(photo()) : (values[field] ?? colour(count));
    await library.save([{ kind: id === 'appearance' ? id : 'phrase', id, fields: { [field]: value } }]);
    note(id, field, value);
    if (side === supporter) bySupporter.add(value);
    if (CONTENT.includes(field)) note(id, 'deleted', false);
    if (field === 'deleted' && !deletedAt.has(id)) deletedAt.set(id, world.now());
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
    const phone = phones[device % phones.length];
    const side = phones[device] ?? supporter;
    if (side === supporter) await supporter.refresh();
    const known = ids.filter((id) => side.phrase(id)?.deleted === false);
    const id = action.endsWith('Color') ? 'appearance' : known[pick % known.length];
    if (action === 'sync') await sync(phone, fates);
    else if (action === 'restart') await phone.restart();
    else if (action === 'month') world.pass(31 * DAY);
    else if (action === 'jump') phone.skew = (pick - 10) * 5 * HOUR;
    else if (action === 'add' || !id) await add(phone);
    else if (action === 'use') await side.use?.(id);
    else await edit(side, id, action);
  }

  for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
  const onServer = (await world.onServer()).filter(({ deleted }) => !deleted);
  const agreed = byId(onServer.filter(({ kind }) => kind === 'phrase'));
  const { appearance = DEFAULT_SETTINGS.appearance } = byId(onServer);
  for (const phone of phones) {
    expect(phone.state()).toMatchObject({ status: 'idle', unsent: 0, awaitedFiles: 0 });
    expect(byId(phone.phrases())).toEqual(agreed);
    expect(phone.app.library.settings('appearance')).toEqual(appearance);
    await phone.restart();
    expect(byId(phone.phrases())).toEqual(agreed);
    const pictures = phone.phrases().flatMap(({ imageKey }) => imageKey ?? []);
    expect(await phone.app.media.keys()).toEqual(expect.arrayContaining(pictures));
  }
  const kept = (await Promise.all(phones.map(({ app }) => listDeleted(app.db)))).flat();
  return [...lastEdits.values()].map(({ id, field, value }) => ({
    ...{ field, value },
    outcome: field === 'deleted' ? !agreed[id] : byId(onServer)[id]?.[field],
    restorable: kept.filter(({ record }) => record.id === id).map(({ record }) => record[field]),
    bySupporter: bySupporter.has(value),
    wasDeleted: deletedAt.has(id),
    // Once a deletion has been purged, nothing can tell an older unsent edit that it lost.
    wasPurged: world.now() - deletedAt.get(id) > 30 * DAY,
  }));
}

test('with devices a day fast and a day slow, no edit vanishes unless its own field was edited later', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      for (const { field, value, outcome, restorable, bySupporter, wasDeleted, wasPurged } of await play(
        history,
      )) {
        if (field === 'deleted' ? !wasPurged : !wasDeleted) expect(outcome).toBe(value);
        // What a supporter wrote and then deleted is kept on the server, and not on a device.
        else if (CONTENT.includes(field) && !bySupporter) expect([outcome, ...restorable]).toContain(value);
      }
    }),
    { numRuns: 15, endOnFailure: true },
  ));

test('when clocks jump about between syncs they still converge, and a later edit that lost can be restored', () =>
  fc.assert(
    fc.asyncProperty(histories({ jump: 3 }), async (history) => {
      for (const { field, value, outcome, restorable, bySupporter, wasDeleted } of await play(history)) {
        if (CONTENT.includes(field) && !(bySupporter && wasDeleted))
          expect([outcome, ...restorable]).toContain(value);
      }
    }),
    { numRuns: 10, endOnFailure: true },
  ));
