import { describe, expect, test } from 'vitest';

import { stretchesOf } from '@/lib/text';
import { UNSORTED_ID } from '@/types/records';
import { startTalking } from '@test/talk';

async function start(options?) {
  const app = await startTalking(options);
  const rowNow = () => app.writer.rowOf(app.writer.store.getState());
  const row = () => rowNow().offers.map(({ face }) => face);
  return {
    ...app,
    row,
    take: (place) => app.writer.pick(rowNow().offers.at(place)),
    rowAfter(text) {
      app.writer.edit({ type: 'clear' });
      app.type(text);
      return row().at(-1) ?? '';
    },
    async say(...messages) {
      for (const text of messages) {
        app.writer.edit({ type: 'clear' });
        app.type(text);
        await app.speak();
      }
    },
    save: (text) =>
      app.library.save([
        {
          kind: 'phrase',
          id: app.device.crypto.uuid(),
          fields: { categoryId: UNSORTED_ID, text, lang: 'en', order: 0 },
        },
      ]),
  };
}

describe('the dashed row', () => {
  test('has words from the start, and one takes everything up to it as one step of Undo', async () => {
    const app = await start();
    expect(app.row().length).toBeGreaterThan(2);
    app.type('thank y');
    expect(app.row().slice(0, 3)).toEqual(['you', 'you for', 'you for your']);
    app.take(2);
    expect(app.text()).toBe('Thank you for your ');
    app.writer.edit({ type: 'undo' });
    expect(app.text()).toBe('Thank y');
  });

  test.each([
    ['I need my medi', /^medic\w+$/],
    ['good ni', /^night$/],
    ['I want some wa', /^water$/],
    ['I need my medicine ', /^\w+$/],
    ['please ', /^help me/],
    ['could you please ', /^get me a/],
    ['could you please get me a ', /^glass of water$/],
  ])('stops where a sentence would, after "%s"', async (typed, row) => {
    expect((await start()).rowAfter(typed)).toMatch(row);
  });

  test("goes on past a usual ending with the user's own words, as soon as they are learned", async () => {
    const app = await start();
    expect(app.rowAfter('I want some wa')).toBe('water');
    for (let times = 0; times < 3; times++) await app.prediction.learn('some water thickened', 'en');
    expect(app.rowAfter('I want some wa')).toMatch(/^water thickened/);
  });

  test.each([
    ['its start', 'ple', 'Please fetch my purple blanket from the attic, dear. '],
    ['a whole word', 'please', 'Please fetch my purple blanket from the attic, dear. '],
    ['its middle', 'purple bl', 'Please fetch my purple blanket from the attic, dear. '],
    ['the last words', 'can you get my purple ', 'Can you get my purple blanket from the attic, dear. '],
  ])('finds a phrase by %s, and gives all of it in one selection', async (_, typed, text) => {
    const app = await start();
    await app.save('Please fetch my purple blanket from the attic, dear.');
    app.type(typed);
    app.take(-1);
    expect(app.text()).toBe(text);
  });

  test('offers a saved phrase with a held-back word, but joins that word to no other sentence', async () => {
    const app = await start();
    await app.save('I would like to die at home.');
    expect(app.rowAfter('i would l')).toBe('like to die at home.');
    expect(app.rowAfter('at hom')).toBe('I would like to die at home.');
    expect(app.rowAfter('would you like to ')).not.toContain('die');
  });

  test('finds a phrase again after a letter is taken back, and one saved in mid-word', async () => {
    const app = await start();
    await app.save('Pass the purple quilt.');
    expect(app.rowAfter('pass the pux')).not.toContain('quilt');
    app.writer.edit({ type: 'backspace' });
    expect(app.row().at(-1)).toBe('purple quilt.');
    await app.save('Pass the puzzle book.');
    app.type('z');
    expect(app.row().at(-1)).toBe('puzzle book.');
  });

  test('gives away no word of a message said once until three are typed', async () => {
    const app = await start();
    await app.say('my solicitor Quillon changed the will');
    for (const typed of ['', 'm', 'my ', 'my solicitor ', 'my solicitor q'])
      expect(app.rowAfter(typed)).not.toMatch(/solicitor|Quillon|changed/);
    expect(app.rowAfter('my solicitor quillon')).toBe('changed the will');
    await app.say('yes', 'my solicitor Quillon changed the will');
    expect(app.rowAfter('')).not.toMatch(/solicitor/);
    expect(app.rowAfter('m')).toBe('My solicitor Quillon changed the will');
  });

  test.each(['Zorba', 'Margaret'])(
    '%s, once forgotten, is offered nowhere until used again',
    async (name) => {
      const app = await start();
      await app.say(`ring ${name} today`, `it is ${name}'s turn`, `ring ${name} today`);
      await app.save(`Where is ${name}?`);
      await app.prediction.forget(name, 'en');
      const offered = () =>
        ['ri', 'ring ', 'where i', 'it is ', `it is ${name.slice(0, 4)}`].flatMap((typed) => [
          app.rowAfter(typed),
          ...app.chips(),
        ]);
      expect(offered().join()).not.toContain(name);
      await app.say(`thanks ${name}`);
      expect(offered()).toEqual(expect.arrayContaining([name, `Ring ${name} today`]));
    },
  );

  test('goes on from ten-key presses and from pinyin', async () => {
    const app = await start();
    for (const letters of ['tuv', 'ghi', 'abc', 'mno', 'jkl']) app.writer.edit({ type: 'press', letters });
    app.take(1);
    expect(app.text()).toBe('Thank you ');

    const chinese = await start({ langs: ['zh'] });
    for (const text of 'xiexie') chinese.writer.edit({ type: 'key', text });
    chinese.take(1);
    expect(chinese.text()).toBe('谢谢你');
  });
});

test('an unknown word is marked once it has ended, and changes only when its correction is chosen', async () => {
  const app = await start();
  const marked = () => app.writer.unknownWords(app.writer.store.getState()).map(({ text }) => text);
  app.type('I go to skool');
  expect(marked()).toEqual([]);
  app.type(' ');
  expect([app.text(), marked()]).toEqual(['I go to skool ', ['skool']]);
  app.pick('school');
  expect([app.text(), marked()]).toEqual(['I go to school ', []]);

  app.type('becoz it is fun');
  app.writer.edit({ type: 'moveTo', position: 'I go to school b'.length });
  app.pick('because');
  expect(app.text()).toBe('I go to school because it is fun');

  app.rowAfter('not here (at skool) ');
  app.pick('school)');
  expect(app.text()).toBe('Not here (at school) ');
});

test('a word of the other language keeps its language, also when its sentence is offered again', async () => {
  const app = await start({ langs: ['en', 'es'] });
  for (let times = 0; times < 2; times++) {
    app.type('call my abue');
    app.pick('abuela');
    await app.speak();
    await app.say('yes');
  }
  app.rowAfter('ca');
  app.take(-1);
  expect(stretchesOf(app.talk.current())).toEqual([
    { text: 'Call my ', lang: 'en' },
    { text: 'abuela', lang: 'es' },
  ]);
});
