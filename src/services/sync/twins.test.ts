import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { boardOf, cellsOf, targetOf } from '@/services/phrases';
import { addingStarters, STARTER_SETS } from '@/services/phrases/starters';
import { recording, startWorld } from '@test/sync';

const boardOn = ({ app }) => boardOf(app.library.store.getState());
const find = (phone, text) => phone.phrases().filter((phrase) => phrase.text === text);
const addStarters = (phone, sets = STARTER_SETS) =>
  phone.app.library.save(
    addingStarters(boardOn(phone), sets, { lang: 'en', t: phone.app.i18n.t, uuid: randomUUID }),
  );

/** Each category's tiles in their places, and where each leads. */
const layoutOn = (phone) =>
  boardOn(phone).map((section) => [
    section.category?.name,
    cellsOf(section).map((cell) => [cell.text, targetOf(cell, phone.app.library.store.getState())?.name]),
  ]);

async function startTwo() {
  const world = await startWorld();
  const [first, guest] = [await world.signedInPhone(), await world.newPhone()];
  for (const phone of [first, guest]) await addStarters(phone);
  async function meet() {
    world.pass(1000);
    await first.sync();
    await guest.signIn(world.account);
    await first.sync();
  }
  return { first, guest, meet };
}

test('starter phrases on the device and in the account are one set after signing in', async () => {
  const { first, guest, meet } = await startTwo();
  const before = layoutOn(first);
  await meet();
  expect([layoutOn(first), layoutOn(guest)]).toEqual([before, before]);
  expect([guest.state().unsent, await guest.deletedTexts()]).toEqual([0, []]);
});

test('what the guest recorded, pinned and added is kept', async () => {
  const { first, guest, meet } = await startTwo();
  const [{ id, categoryId }] = find(guest, 'Good morning');
  const audioKey = await guest.app.media.add(recording(80));
  const own = { audioKey, trim: { audioKey, startMs: 1, endMs: 9 }, pinOrder: 0, color: '#123456' };
  await guest.edit(id, own);
  await guest.add('Howdy', { categoryId });
  await guest.add('Greet', { opensCategoryId: categoryId });
  await meet();

  expect(find(first, 'Good morning')).toMatchObject([own]);
  expect(await first.app.media.keys()).toEqual([audioKey]);
  const greetings = boardOn(first).find(({ category }) => category?.name === 'Greetings');
  expect([greetings.phrases.at(-1).text, find(first, 'Greet')[0].opensCategoryId]).toEqual([
    'Howdy',
    greetings.id,
  ]);
});

test('tiles that the guest added to fixed columns follow the account’s, which stay put', async () => {
  const { first, guest, meet } = await startTwo();
  const coreOn = (phone) => boardOn(phone).find(({ category }) => category.columns);
  const tilesOn = (phone) => cellsOf(coreOn(phone)).flatMap(({ text }, cell) => (text ? [[cell, text]] : []));
  for (const phone of [first, guest]) await phone.add('Amal', { categoryId: coreOn(phone).id });
  await guest.add('Bo', { categoryId: coreOn(guest).id, position: { row: 0, column: 0 } });
  const before = tilesOn(first);
  await meet();
  expect(tilesOn(first)).toEqual([...before, [expect.any(Number), 'Bo']]);
  expect(find(first, 'Amal')).toHaveLength(1);
});

test('two recordings of the same words both stay', async () => {
  const { first, guest, meet } = await startTwo();
  const keys = [];
  for (const phone of [first, guest]) {
    keys.push(await phone.app.media.add(recording(80 + keys.length)));
    await phone.edit(find(phone, 'Good morning')[0].id, { audioKey: keys.at(-1) });
  }
  await meet();
  expect(find(first, 'Good morning').map(({ audioKey }) => audioKey)).toEqual(keys);
});

test('two signed-in devices that add one set have it once, but a phrase added twice on purpose stays', async () => {
  const { signedInPhone } = await startWorld();
  const phones = [await signedInPhone(), await signedInPhone()];
  for (const phone of phones) await addStarters(phone, STARTER_SETS.slice(0, 1));
  const once = phones[0].texts();
  for (const phone of [...phones, ...phones]) await phone.sync();
  expect(phones.map((phone) => phone.texts())).toEqual([once, once]);

  const [{ text, categoryId }] = phones[1].phrases();
  await phones[1].add(text, { categoryId });
  await phones[0].add('Tea');
  for (const phone of [...phones, ...phones]) await phone.sync();
  expect(find(phones[0], text)).toHaveLength(2);
});
