import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';

import { exportBoards, exportCategory } from '@/services/backup';
import { boardOf } from '@/services/phrases';
import { addCategory, anyCategory, backUp, bring, everythingIn, savedFile } from '@test/backup';
import { clip, picture, releasedExport, sampleBank, zipOf } from '@test/packages';
import { startRuntime } from '@test/runtime';

const boardIn = (app) => boardOf(app.library.store.getState());
const wordsIn = (app) =>
  boardIn(app).map(({ category, phrases }) => [category?.name, ...phrases.map(({ text }) => text)]);
const bankOf = (words: string[], name?: string) =>
  zipOf(Object.fromEntries(words.map((word) => [`${word}.wav`, clip(word)])), { name });
const hundredClips = () => bankOf(Array.from({ length: 100 }, (_, index) => `clip ${index}`));

test('acceptance check 10: of three rows, one without its file, two become phrases and one is reported', async () => {
  const app = await startRuntime();
  expect(await bring(app, sampleBank('01-check-10.zip'))).toMatchObject({
    report: { added: 2, skipped: [{ row: 2, file: 'tea.wav', reason: 'missing_file' }] },
  });
  const restarted = await startRuntime(app);
  expect(wordsIn(restarted)).toEqual([['01-check-10', 'Hello there', 'Thank you']]);
  expect(await restarted.media.read(boardIn(restarted)[0].phrases[0].audioKey)).toMatchObject({
    type: 'audio/wav',
  });
});

describe('importing again', () => {
  test('doubles nothing, though the file, the category and a phrase have been renamed', async () => {
    const app = await startRuntime();
    await bring(app, await bankOf(['Yes', 'No']));
    const [{ id, phrases }] = boardIn(app);
    await app.library.save([
      { kind: 'category', id, fields: { name: 'My voice' } },
      { kind: 'phrase', id: phrases[0].id, fields: { text: 'Yes please' } },
    ]);
    const again = await bring(app, await bankOf(['Yes', 'No'], 'Copy of it.zip'));
    expect(again).toMatchObject({ report: { added: 0, alreadyHere: 2 } });
    expect(wordsIn(app)).toEqual([['My voice', 'Yes please', 'No']]);
  });

  test('adds what a bank has gained, and brings back what was deleted', async () => {
    const app = await startRuntime();
    await bring(app, await bankOf(['Yes', 'No']));
    await app.library.save([
      { kind: 'phrase', id: boardIn(app)[0].phrases[1].id, fields: { deleted: true } },
    ]);
    await bring(app, await bankOf(['Yes', 'No', 'Maybe'], 'bank (1).zip'));
    expect(wordsIn(app)).toEqual([['bank', 'Yes', 'No', 'Maybe']]);
  });

  test('keeps different packages apart, whether they share a name or some recordings', async () => {
    const app = await startRuntime();
    await bring(app, await bankOf(['Yes']));
    await bring(app, await bankOf(['No']));
    await bring(app, await bankOf(['Yes', 'Tea'], 'more.zip'));
    expect(wordsIn(app)).toEqual([
      ['bank', 'Yes'],
      ['bank', 'No'],
      ['more', 'Tea'],
    ]);
  });

  const SOURCES = {
    bank: bankOf,
    list: (words) => new File([words.join('\n')], 'bank.txt'),
    board: (words) => new File([JSON.stringify({ buttons: words.map((label) => ({ label })) })], 'bank.obf'),
  };

  test.each(Object.entries(SOURCES))('a %s that has grown joins its renamed category', async (_, fileOf) => {
    const app = await startRuntime();
    await bring(app, await fileOf(['Yes', 'No']));
    await app.library.save([{ kind: 'category', id: boardIn(app)[0].id, fields: { name: 'My voice' } }]);
    await bring(app, await fileOf(['Maybe', 'Yes', 'No']));
    expect(wordsIn(app)).toEqual([['My voice', 'Yes', 'No', 'Maybe']]);
  });

  test.each(Object.entries(SOURCES))('a %s that has grown leaves its moved phrases be', async (_, fileOf) => {
    const app = await startRuntime();
    await addCategory(app, { name: 'Mine', phrases: [] });
    await bring(app, await fileOf(['Yes', 'No']));
    const [{ id: categoryId }, { phrases }] = boardIn(app);
    await app.library.save(phrases.map(({ id }) => ({ kind: 'phrase', id, fields: { categoryId } })));
    await bring(app, await fileOf(['Maybe', 'Yes', 'No']));
    expect(wordsIn(app)).toEqual([
      ['Mine', 'Yes', 'No'],
      ['bank', 'Maybe'],
    ]);
  });

  test('takes a list for an earlier list by another name, but not for a category that was made here', async () => {
    const app = await startRuntime();
    await addCategory(app, { name: 'Care', phrases: [{ text: 'Yes' }, { text: 'No' }] });
    await bring(app, new File(['Yes\nNo\nMaybe'], 'Quiz.txt'));
    await bring(app, new File(['Yes\nNo\nMaybe\nPass'], 'Pub quiz.txt'));
    expect(wordsIn(app)).toEqual([
      ['Care', 'Yes', 'No'],
      ['Quiz', 'Yes', 'No', 'Maybe', 'Pass'],
    ]);
  });

  test('knows a recording whatever its id, as one that an earlier release imported', async () => {
    const app = await startRuntime();
    await addCategory(app, {
      name: 'Mine',
      phrases: [
        { text: 'Aye', audio: 'Yes' },
        { text: 'No', audio: 'No' },
      ],
    });
    const { report } = await bring(app, await bankOf(['Yes', 'No', 'Maybe']));
    expect(wordsIn(app)).toEqual([['Mine', 'Aye', 'No', 'Maybe']]);
    expect(report.warnings).toMatchObject([{ label: 'Aye', reason: 'reworded' }]);
  });

  test('keeps identical buttons and identical boards, each once', async () => {
    const app = await startRuntime();
    const board = JSON.stringify({ name: 'Chat', buttons: [{ label: 'Yes' }, { label: 'Yes' }] });
    for (let time = 0; time < 2; time++) await bring(app, await zipOf({ 'a.obf': board, 'b.obf': board }));
    expect(wordsIn(app)).toEqual([
      ['Chat', 'Yes', 'Yes'],
      ['Chat', 'Yes', 'Yes'],
    ]);
  });
});

describe('nothing is left behind', () => {
  test('when it is cancelled', async () => {
    const app = await startRuntime();
    const before = await everythingIn(app);
    const controller = new AbortController();
    const onProgress = vi.fn(({ done }) => done === 40 && controller.abort());
    await expect(bring(app, await hundredClips(), { signal: controller.signal, onProgress })).rejects.toThrow(
      'Cancelled',
    );
    expect(onProgress.mock.calls.length).toBeLessThan(100);
    expect(await everythingIn(app)).toEqual(before);
  });

  test('when the disk fills half way', async () => {
    const app = await startRuntime();
    const before = await everythingIn(app);
    let room = 50;
    const add = (file) => (room-- > 0 ? app.media.add(file) : Promise.reject(new Error('ENOSPC')));
    await expect(bring({ ...app, media: { ...app.media, add } }, await hundredClips())).rejects.toThrow(
      'ENOSPC',
    );
    expect(await everythingIn(app)).toEqual(before);
  });

  test('when there is no room, which is found before anything is unpacked', async () => {
    const app = await startRuntime();
    app.device.files.disk.free = 1000;
    const onProgress = vi.fn();
    expect(await bring(app, await hundredClips(), { onProgress })).toMatchObject({
      refusal: { reason: 'no_space' },
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('when the app is killed half way', async () => {
    const app = await startRuntime();
    const file = await hundredClips();
    await new Promise((killed) => {
      let left = 32;
      const add = (media) => (left-- > 0 ? app.media.add(media) : new Promise(() => killed(null)));
      void bring({ ...app, media: { ...app.media, add } }, file);
    });
    await app.close();
    const restarted = await startRuntime(app);
    expect(await restarted.media.keys()).toHaveLength(32);
    await restarted.clock.advance(120_000);
    expect(await restarted.media.keys()).toEqual([]);
    expect(wordsIn(restarted)).toEqual([]);
  });
});

const WRITERS = {
  bank: (category, app) => exportCategory(category, app, {}),
  board: (category, app) => exportBoards({ categories: [category] }, app, {}),
};

test.each(Object.entries(WRITERS))(
  'an exported %s gives back the same category, and doubles nothing where it came from',
  async (_, write) => {
    const content = ({ id, updatedAt, editId, categoryId, order, useCount, ...fields }) => fields;
    const contentIn = (app) =>
      boardIn(app).map(({ category, phrases }) => [category, ...phrases].map(content));
    await fc.assert(
      fc.asyncProperty(anyCategory, async (made) => {
        const [from, to] = [await startRuntime(), await startRuntime()];
        await addCategory(from, made);
        const [{ category, phrases }] = boardIn(from);
        const file = await savedFile(from, await write({ ...category, phrases }, from));
        await bring(to, file);
        expect(contentIn(to)).toEqual(contentIn(from));
        expect(await bring(from, file)).toMatchObject({ report: { added: 0 } });
      }),
      { numRuns: 20 },
    );
  },
);

test.each(Object.entries(WRITERS))(
  'an exported %s pins and rewords nothing for whoever imports it',
  async (_, write) => {
    const [from, to] = [await startRuntime(), await startRuntime()];
    await addCategory(from, {
      name: 'Mine',
      phrases: [{ text: 'Aye', pinOrder: 0, reply: 'yes', urgent: 'help' }],
    });
    const [{ category, phrases }] = boardIn(from);
    await bring(to, await savedFile(from, await write({ ...category, phrases }, from)));
    const [{ text, pinOrder, reply, urgent }] = boardIn(to)[0].phrases;
    expect({ text, pinOrder, reply, urgent }).toEqual({ text: 'Aye' });
  },
);

describe('what a release exported', () => {
  const tea = { text: 'Tea', audioKey: expect.any(String), imageKey: expect.any(String) };
  const drinks = { category: { name: 'Drinks' }, phrases: [{ ...tea, trim: { startMs: 200, endMs: 900 } }] };
  const core = {
    category: { name: 'Core', columns: 3, addsToMessage: true },
    phrases: [
      { opensOnly: true, opensCategoryId: expect.any(String), position: { row: 0, column: 2 } },
      { text: 'Please call mormor', stretches: expect.stringContaining('sv:6') },
      { text: 'Aye', label: 'Och aye' },
    ],
  };
  const inSwedish = { text: 'Kaffe', lang: 'sv', link: 'https://example.com/' };

  test.each([
    ['1.0.0.zip', [{ ...drinks, phrases: [{ ...tea, label: 'Cuppa', symbol: '1F375' }, inSwedish] }]],
    ['2.0.0.zip', [drinks]],
    ['2.0.0.obz', [core, drinks]],
  ])('imports whole: %s', async (name, board) => {
    const app = await startRuntime();
    await bring(app, releasedExport(name));
    expect(boardIn(app)).toMatchObject(board);
  });
});

test('exported boards keep their places, links and symbols, also for a reader that knows only the standard', async () => {
  const from = await startRuntime();
  const waveform = { ms: 900, levels: [1, 50] };
  await addCategory(from, {
    name: 'Drinks',
    phrases: [{ text: 'Tea', symbol: '1F375', audio: 1, waveform }],
  });
  const [{ id: opensCategoryId }] = boardIn(from);
  await addCategory(from, {
    name: 'Core',
    phrases: [
      { text: 'I want', opensCategoryId, position: { row: 0, column: 1 } },
      { text: 'Drinks', opensCategoryId, opensOnly: true, position: { row: 2, column: 0 } },
    ],
  });
  const { id } = boardIn(from).find(({ category }) => category.name === 'Core');
  await from.library.save([{ kind: 'category', id, fields: { columns: 3, addsToMessage: true, order: 0 } }]);
  const categories = boardIn(from).map(({ category, phrases }) => ({ ...category, phrases }));
  const file = await savedFile(from, await exportBoards({ categories, contentsName: 'All' }, from, {}));

  const to = await startRuntime();
  await bring(to, file);
  const kept = ({ updatedAt, editId, edits, order, ...fields }) => fields;
  const allIn = (app) => boardIn(app).map(({ category, phrases }) => [category, ...phrases].map(kept));
  expect(allIn(to)).toEqual(allIn(from));

  const parts = Object.entries(unzipSync(new Uint8Array(await file.arrayBuffer())));
  const standard = parts.map(([path, bytes]) => [
    path,
    path.endsWith('.obf') ? strFromU8(bytes).replaceAll('ext_sayleaf', 'ext_other') : bytes,
  ]);
  const other = await startRuntime();
  await bring(other, await zipOf(Object.fromEntries(standard)));
  const [contents, core, drinks] = boardIn(other);
  expect(contents.phrases.map((phrase) => phrase.opensCategoryId)).toEqual([core.id, drinks.id]);
  expect(core).toMatchObject({
    category: { columns: 3 },
    phrases: [
      { text: 'I want', opensCategoryId: drinks.id, position: { row: 0, column: 1 } },
      { opensOnly: true, opensCategoryId: drinks.id, position: { row: 2, column: 0 } },
    ],
  });
  expect(await other.media.read(drinks.phrases[0].imageKey)).toMatchObject({ type: 'image/svg+xml' });
});

test('a bank as 1.0.0 exported it arrives whole, under its own name', async () => {
  const app = await startRuntime();
  const category = { name: 'Family', icon: null, color: '#F6C9C6' };
  const message = { label: null, text: 'Hej', lang: 'sv', symbol: '2764', link: null, color: null };
  const messages = [{ ...message, file: 'audio/Hej.wav', image: null }];
  const manifest = JSON.stringify({ format: 'sayleaf-message-bank', version: 1, category, messages });
  await bring(
    app,
    await zipOf({ 'manifest.json': manifest, 'audio/Hej.wav': clip(1) }, { name: 'attachment.zip' }),
  );
  expect(boardIn(app)).toMatchObject([{ category, phrases: [{ ...message, audioKey: expect.any(String) }] }]);
});

describe('a damaged package', () => {
  const damage = fc.record({ at: fc.nat(), flip: fc.integer({ min: 1, max: 255 }), truncate: fc.boolean() });

  async function packages() {
    const from = await startRuntime();
    await addCategory(from, { name: 'Food', phrases: [{ text: 'Tea', audio: 1, image: 1 }] });
    const board = { buttons: [{ label: 'Sun', image_id: 1 }], images: [{ id: 1, path: 'sun.png' }] };
    return [
      await zipOf({ 'list.csv': 'file,text\na.wav,Yes\nb.wav,No', 'a.wav': clip(1), 'b.wav': clip(2) }),
      await zipOf({ 'home.obf': JSON.stringify(board), 'sun.png': picture(1) }),
      await backUp(from),
    ];
  }

  test('is refused with nothing changed or, if the damage missed what matters, only adds', async () => {
    let refusals = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...(await packages())),
        fc.noBias(damage),
        async (file, { at, flip, truncate }) => {
          const app = await startRuntime();
          await addCategory(app, { name: 'Mine', phrases: [{ text: 'Hello', audio: 1 }] });
          const [before, [mine]] = [await everythingIn(app), boardIn(app)];
          const bytes = new Uint8Array(await file.arrayBuffer());
          bytes[at % bytes.length] ^= flip;

          const { kind } = await bring(
            app,
            new File([truncate ? bytes.slice(0, at % bytes.length) : bytes], file.name),
          );
          expect(boardIn(app)).toContainEqual(mine);
          if (kind !== 'refused') return;
          refusals++;
          expect(await everythingIn(app)).toEqual(before);
        },
      ),
    );
    expect(refusals).toBeGreaterThan(50);
  });

  test('with any JSON for a manifest, board or backup is answered, never thrown at', async () => {
    const app = await startRuntime();
    // prettier-ignore
    const key = fc.constantFrom(
      'buttons', 'grid', 'order', 'images', 'id', 'label', 'name', 'locale', 'strings', 'data', 'image_id',
      'background_color', 'file', 'text', 'root', 'paths', 'version', 'records', '__proto__',
    );
    const { json } = fc.letrec((tie) => ({
      json: fc.oneof(
        { maxDepth: 4 },
        fc.oneof(fc.jsonValue({ maxDepth: 0 }), fc.constant('a.wav')),
        fc.array(tie('json'), { maxLength: 3 }),
        fc.dictionary(key, tie('json')),
      ),
    }));
    const name = fc.constantFrom('manifest.json', 'home.obf', 'sayleaf-backup.json');
    await fc.assert(
      fc.asyncProperty(name, fc.dictionary(key, json), async (path, value) => {
        const { kind } = await bring(app, await zipOf({ [path]: JSON.stringify(value), 'a.wav': clip(1) }));
        expect(['imported', 'refused']).toContain(kind);
      }),
    );
  });
});
