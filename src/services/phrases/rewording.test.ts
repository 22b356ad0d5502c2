import { clip, startBoard } from '@test/phrases';
import { recording, startWorld, until } from '@test/sync';
import { expect, test } from 'vitest';

import { UNSORTED_ID } from '@/types/records';

import { savePhrase } from './rewording';

const questionsOf = (app) => app.dialogs.store.getState().open;

async function withTea(text = 'Tea, please') {
  const app = await startBoard();
  const [audioKey, newTake] = [await app.media.add(clip('tea')), await app.media.add(clip('new'))];
  const tea = await app.addPhrase(UNSORTED_ID, { text, audioKey });
  /** Saves an editor that was opened on `original`, and gives what it asked. */
  async function save(fields, answer = null, original = tea) {
    const saving = savePhrase(app, original, { ...original, ...fields });
    await app.clock.advance(0);
    const [question] = questionsOf(app);
    question?.answer(answer);
    await saving;
    return question?.body;
  }
  return { ...app, tea, newTake, save, now: () => app.phraseWith(tea.id) };
}

test('new words keep their old recording only once someone has said that it fits', async () => {
  const app = await withTea();
  expect(await app.save({ text: 'Some tea, please' })).toMatch(/“Tea, please”.*“Some tea, please”/);
  expect(app.now()).toMatchObject({ text: 'Some tea, please', audioKey: app.tea.audioKey });
});

test('a recording that does not fit is set aside, and comes back with its own words', async () => {
  const app = await withTea();
  await app.save({ text: 'Coffee' }, 'yes');
  expect(app.now()).toMatchObject({ text: 'Coffee', audioKey: null });
  const { list, restore } = app.phrases.recentlyDeleted;
  await restore((await list()).filter(({ fields }) => fields.includes('audioKey')));
  expect(app.now()).toMatchObject({ text: 'Tea, please', audioKey: app.tea.audioKey });
});

test('nothing is asked about the same words, a new take, or the first words of a recording', async () => {
  const [app, laugh] = [await withTea(), await withTea('')];
  expect(await app.save({ text: 'tea, please!', label: 'Tea', lang: 'cy' })).toBeUndefined();
  expect(await app.save({ text: 'Coffee', audioKey: app.newTake })).toBeUndefined();
  expect(await laugh.save({ text: 'Ha ha' })).toBeUndefined();
});

test('an editor that was left open asks too, if the words or the recording have changed behind it', async () => {
  const app = await withTea();
  await app.edit(app.tea, { text: 'Milk', audioKey: null });
  const unrecorded = app.now();
  expect(await app.save({ audioKey: app.newTake })).toMatch(/“Tea, please”.*“Milk”/);
  expect(await app.save({ text: 'Juice' }, 'yes', unrecorded)).toMatch(/“Milk”.*“Juice”/);
  expect(app.now()).toMatchObject({ text: 'Juice', audioKey: null });
});

test('a dose that is corrected elsewhere while it is recorded here is asked about once', async () => {
  const world = await startWorld();
  const [phone, tablet] = [await world.signedInPhone(), await world.signedInPhone()];
  const id = await phone.add('I take 5 mg');
  for (const device of [phone, tablet]) await device.sync();
  world.pass(1000);
  await (await world.supporter()).edit(id, { text: 'I take 10 mg' });
  await phone.edit(id, { audioKey: await phone.app.media.add(recording(80)) });
  for (const device of [phone, phone, tablet]) await device.sync();
  expect(questionsOf(tablet.app)).toEqual([]);
  expect(questionsOf(phone.app)).toMatchObject([{ body: expect.stringMatching(/5 mg.*10 mg/) }]);
  questionsOf(phone.app)[0].answer('yes');
  await until(() => phone.phrase(id).audioKey === null);
  expect(phone.phrase(id).text).toBe('I take 10 mg');
});
