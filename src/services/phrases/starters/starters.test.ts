import { startBoard } from '@test/phrases';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createI18n, stringsIn } from '@/i18n';
import { LANGUAGE_TAGS } from '@/types/enums';
import { MAX_CATEGORY_NAME } from '@/types/records';

import { addingStarters, STARTER_SETS, topicsOf } from '.';
import { cellsOf, deletingCategory, deletingPhrases } from '..';

async function start() {
  const app = await startBoard();
  const { tiles, trail } = app.phrases;
  const section = (name) => app.board().find(({ category }) => category?.name === name)!;
  return {
    ...app,
    section,
    names: () => app.outline().map(([name]) => name),
    cells: (name) => cellsOf(section(name)).map((cell) => (cell.kind === 'gap' ? null : cell.text)),
    async add(names?, lang = 'en') {
      const sets = STARTER_SETS.filter(({ name }) => names?.includes(app.i18n.t(name)) ?? true);
      const t = await stringsIn(app.i18n, lang);
      const changes = addingStarters(app.board(), sets, { lang, t, uuid: randomUUID });
      await app.library.save(changes);
      return changes;
    },
    /** Selects each tile in the category on show, and then Speak. */
    async say(name, ...texts) {
      trail.showing(section(name).id);
      for (const text of texts) {
        const { id, phrases } = app.board().find(({ id }) => id === trail.current())!;
        tiles.select(
          phrases.find((phrase) => phrase.text === text)!,
          id,
        );
        await app.clock.advance(1000);
      }
      await Promise.all([app.talk.speak(), app.clock.advance(5000)]);
      return app.device.sound.said.splice(0).map(({ text }) => text);
    },
  };
}

test('Core words say "I want more juice" with the four words, one tile to open Drinks, and Speak', async () => {
  const app = await start();
  await app.add(['Core words']);
  expect(await app.say('Core words', 'I', 'want', 'more', 'Drinks', 'juice')).toEqual(['I want more juice']);
  expect(await app.say('Core words', 'I', 'feel', 'tired')).toEqual(['I feel tired']);
});

test('Pain calls out its opening words at once, and then says where it hurts, how and how much', async () => {
  const app = await start();
  await app.add(['Pain']);
  expect(await app.say('Pain', 'It hurts in my', 'left', 'hip')).toEqual([
    'It hurts in my',
    'It hurts in my left hip',
  ]);
  expect(await app.say('Pain', 'The pain is', 'sharp')).toEqual(['The pain is', 'The pain is sharp']);
  expect(await app.say('Pain', 'Out of 10, my pain is', '7')).toEqual([
    'Out of 10, my pain is',
    'Out of 10, my pain is 7',
  ]);
  expect(app.cells('Pain from 0 to 10').filter(Boolean).join()).toBe('0,1,2,3,4,5,6,7,8,9,10');
});

test('Emergencies comes first, whenever it is added, and topics follow the chosen sets', async () => {
  const app = await start();
  await app.add(['Pain', 'Greetings']);
  await app.add(['Emergencies']);
  expect(app.names()).toEqual([
    'Emergencies',
    'Pain',
    'Greetings',
    'Body',
    'Kind of pain',
    'Pain from 0 to 10',
  ]);
});

test('adding every set again changes nothing', async () => {
  const app = await start();
  await app.add();
  expect(app.names()[0]).toBe('Emergencies');
  expect(await app.add()).toEqual([]);
});

test('a set that 1.0.0 added only gets back what it lacks, in the language that speaks it', async () => {
  const app = await start();
  await app.addPhrase(await app.addCategory('Hälsningar'), { text: 'Hej', lang: 'sv', symbol: '1F44B' });
  await app.add(['Greetings'], 'sv');
  expect(app.board().map(({ phrases }) => phrases.map(({ lang }) => lang))).toEqual([Array(8).fill('sv')]);
});

test('a deleted word returns to its place, a deleted topic is linked again, and a renamed one does not double', async () => {
  const app = await start();
  await app.add(['Core words']);
  const [cells, count] = [app.cells('Core words'), app.board().length];
  await app.library.save([
    ...deletingPhrases([app.section('Core words').phrases[1].id]),
    ...deletingCategory(app.section('Drinks'), 'delete'),
    { kind: 'category', id: app.section('People').id, fields: { name: 'My lot' } },
  ]);
  await app.add(['Core words']);
  expect([app.cells('Core words'), app.board().length]).toEqual([cells, count]);
  expect(await app.say('Core words', 'I', 'want', 'Drinks', 'tea')).toEqual(['I want tea']);
});

test('in every language each category has a name of its own, since namesakes would become one', async () => {
  const i18n = createI18n();
  const sets = [...STARTER_SETS, ...STARTER_SETS.flatMap(topicsOf)];
  for (const lang of LANGUAGE_TAGS) {
    const t = await stringsIn(i18n, lang);
    const names = sets.map(({ name }) => t(name).toLowerCase());
    const unfit = names.filter(
      (name, index) => names.indexOf(name) < index || name.length > MAX_CATEGORY_NAME,
    );
    expect(unfit, lang).toEqual([]);
  }
});
