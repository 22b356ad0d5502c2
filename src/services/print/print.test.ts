import { startBoard } from '@test/phrases';
import { expect, test } from 'vitest';

import { turnOn } from '@/services/access';
import { keysFor } from '@/services/talk';
import { LANGUAGE_TAGS, LETTER_ORDERS } from '@/types/enums';

import { countPages, preparePrintout, usualPaper, type PrintChoice } from '.';
import { letterBoardPage } from './letterBoard';

async function start() {
  const app = await startBoard();
  const deps = {
    ...app,
    symbols: { draw: async (id: string) => `<svg id="${id}"/>` },
    readFonts: async () => [],
    surface: (fill: string) => ({ fill, ink: '#000000' }),
  };
  const choose = (choice?: Partial<PrintChoice>): PrintChoice => ({
    paper: 'a4',
    letterBoards: [],
    sections: app.board(),
    ...choice,
  });
  async function print(choice?: Partial<PrintChoice>) {
    const prepared = await preparePrintout(deps, choose(choice));
    if (prepared === 'tooManyPhotos') throw new Error(prepared);
    return { ...prepared, ...prepared.printout };
  }
  return { ...app, choose, print };
}

const wordsIn = (html: string) => Array.from(html.matchAll(/<p [^>]*>([^<]+)<\/p>/g), ([, text]) => text);

test('every phrase of a long category is printed once, in order, on as many pages as were promised', async () => {
  const app = await start();
  const id = await app.addCategory('Long');
  const texts = Array.from({ length: 45 }, (_, index) => `Phrase ${index}`);
  for (const text of texts) await app.addPhrase(id, { text });
  const { html, width, height } = await app.print({ paper: 'letter' });
  expect(wordsIn(html)).toEqual(texts);
  expect([html.match(/<section/g)?.length, countPages(app.choose()), width, height]).toEqual([
    3, 3, 792, 612,
  ]);
});

test('a phrase too long for its place keeps the place, and is printed whole on the page that it names', async () => {
  const app = await start();
  const id = await app.addCategory('Dense');
  await app.library.save([{ kind: 'category', id, fields: { columns: 12 } }]);
  const text = `${'Please move my left arm a little. '.repeat(14)}Do not lift it.`;
  await app.addPhrase(id, { text });
  await app.addPhrase(id, { text: 'Yes' });
  const { html } = await app.print();
  expect(wordsIn(html)).toEqual([expect.stringMatching(/^Please move.*…$/), 'Turn to page 2', 'Yes', text]);
  expect(countPages(app.choose())).toBe(2);
});

test('the user’s words stay text, and a label comes with what it stands for', async () => {
  const app = await start();
  await app.addPhrase(await app.addCategory('<b>Fish</b>'), { text: 'Fish & <i>chips', label: '"Tea"' });
  const { html } = await app.print();
  expect(wordsIn(html)).toEqual(['&quot;Tea&quot;', 'Fish &amp; &lt;i&gt;chips']);
  expect(html).toContain('&lt;b&gt;Fish');
});

test('pictures are inside the printout, and one that has not arrived is reported', async () => {
  const app = await start();
  const id = await app.addCategory('People');
  const imageKey = await app.media.add({ type: 'image/png', bytes: Uint8Array.of(1, 2, 3) });
  await app.addPhrase(id, { text: 'Mum', imageKey });
  await app.addPhrase(id, { text: 'Nurse', symbol: 'E302' });
  const { html, picturesMissing } = await app.print();
  expect(html).toMatch(/src="data:image\/png;base64,AQID".*src="data:image\/svg\+xml,.*E302/);
  expect(picturesMissing).toBe(false);
  await app.addPhrase(id, { text: 'Dad', imageKey: 'a'.repeat(64) });
  expect((await app.print()).picturesMissing).toBe(true);
});

test('the letter board has the order of the user’s own keys', async () => {
  const app = await start();
  const letters = async () =>
    wordsIn((await app.print({ letterBoards: ['en'] })).html).filter((text) => /^[a-z]$/.test(text));
  expect((await letters()).join('')).toMatch(/^qwerty/);
  await app.library.saveSettings('access', turnOn('scanning'));
  const keys = keysFor('en', 'frequency').letters.flat();
  expect(await letters()).toEqual(keys.filter(({ kind }) => kind === 'letter').map(({ face }) => face));
  app.access.goBack();
  expect((await letters()).join('')).toMatch(/^qwerty/);
});

test('no letter of any keyboard is missing on paper', async () => {
  const { i18n } = await start();
  for (const lang of LANGUAGE_TAGS) {
    for (const order of LETTER_ORDERS) {
      const layout = keysFor(lang, order);
      const printed = wordsIn(letterBoardPage(layout, lang, i18n.t).html);
      const keys = [...layout.letters, ...(layout.more ?? [])].flat();
      expect(keys.filter(({ kind, face }) => kind === 'letter' && !printed.includes(face))).toEqual([]);
    }
  }
});

test('the paper starts as the one that the region uses', () => {
  expect(['en-US', 'fr-CA', 'en-GB', 'ca', undefined].map(usualPaper)).toEqual([
    'letter',
    'letter',
    'a4',
    'a4',
    'a4',
  ]);
});
