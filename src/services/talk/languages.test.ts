import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { passageOf, slicePassage, stretchesOf, wordsOf } from '@/lib/text';
import { createNoteSaver } from '@/services/notes';
import { applyEdit, EMPTY_MESSAGE, messageSchema, passageIn } from '@/services/typing';
import { startTalking } from '@test/talk';

const sv = (text) => ({ text, lang: 'sv' });
const en = (text) => ({ text, lang: 'en' });
const MIXED = [sv('Jag vill titta på '), en('The Crown')];

async function startMixed() {
  const app = await startTalking({ langs: ['sv', 'en'] });
  app.type('jag vill titta på');
  app.languages.toggle();
  app.type(' The Crown');
  const learned = async (lang) =>
    (await app.prediction.listWords(lang)).map(({ word }) => word.toLowerCase()).sort();
  return { ...app, learned, stretches: () => stretchesOf(app.talk.current()) };
}

describe('a message in two languages', () => {
  test('is said by two voices, and each learns its own words', async () => {
    const app = await startMixed();
    await app.speak();
    await app.clock.advance(5000);
    expect(app.said()).toEqual(['Jag vill titta på', 'The Crown']);
    expect(await app.learned('en')).toEqual(['crown', 'the']);
    expect(await app.learned('sv')).toEqual(['jag', 'på', 'titta', 'vill']);
    const openings = (await app.prediction.exportNGrams()).filter(({ context }) => context === '^');
    expect(openings).toMatchObject([{ lang: 'sv', word: 'jag' }]);
  });

  test('keeps them through Undo, History and Put in message', async () => {
    const app = await startMixed();
    await app.speak();
    app.type('x');
    app.writer.edit({ type: 'undo' });
    expect(app.stretches()).toEqual(MIXED);
    const [entry] = await app.history.list();
    app.writer.edit({ type: 'clear' });
    app.talk.insert(entry.text, entry);
    expect(app.stretches()).toEqual(MIXED);
    await app.history.remove(entry, { forget: true });
    expect(await app.prediction.exportNGrams()).toEqual([]);
  });

  test('keeps them through a correction further back', async () => {
    const app = await startMixed();
    app.writer.edit({ type: 'moveTo', position: 14 });
    app.type('r');
    expect(app.stretches()).toEqual([sv('Jag vill tittar på '), en('The Crown')]);
  });

  test('gives a word the language that finishes it, and a sign that of its number', async () => {
    const app = await startMixed();
    app.type(' i');
    app.languages.toggle();
    app.type('kväll i');
    app.languages.toggle();
    app.type(' $5');
    expect(app.stretches().slice(2)).toEqual([sv('ikväll i '), en('$5')]);
  });

  test('is corrected to one language in one step, with what it taught and its History entry', async () => {
    const app = await startMixed();
    await app.speak();
    app.writer.edit({ type: 'language', lang: 'sv' });
    await expect.poll(() => app.learned('sv')).toContain('crown');
    expect(await app.learned('en')).toEqual([]);
    expect((await app.history.list()).flatMap(stretchesOf)).toEqual([sv('Jag vill titta på The Crown')]);
    app.writer.edit({ type: 'undo' });
    expect(app.stretches()).toEqual(MIXED);
    await expect.poll(() => app.learned('en')).toContain('crown');
  });
});

test('every word has the language that it was written in, wherever it was put', () => {
  const word = fc.record({
    text: fc.constantFrom('ta', 'tak', 'att', 'a', '7'),
    lang: fc.constantFrom('sv', 'en', 'ar'),
    how: fc.constantFrom('keys', 'chip', 'insert'),
    place: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(word), (words) => {
      let message = EMPTY_MESSAGE;
      const expected = [];
      for (const { text, lang, how, place } of words) {
        const index = place % (expected.length + 1);
        const position = expected.slice(0, index).reduce((sum, [earlier]) => sum + earlier.length + 1, 0);
        const edits =
          how === 'keys'
            ? [...`${text} `].map((key) => ({ type: 'key', text: key }))
            : [{ type: how, text, replaces: 0 }];
        for (const edit of [{ type: 'moveTo', position }, ...edits])
          message = applyEdit(message, edit, { lang });
        expected.splice(index, 0, [text, lang]);
      }
      const found = stretchesOf(passageIn(message, 'fi')).flatMap(({ text, lang }) =>
        wordsOf(text.toLowerCase(), lang).map((written) => [written, lang]),
      );
      expect(found).toEqual(expected);
    }),
  );
});

test('stored stretches survive trimming and slicing, and are ignored once an older release edits the text', () => {
  const passage = passageOf([sv('  '), ...MIXED, en('\n')]);
  const trimmed = { ...passage, text: passage.text.trim() };
  expect(stretchesOf(trimmed)).toEqual(MIXED);
  expect(stretchesOf(slicePassage(trimmed, 15, 21))).toEqual([sv('på '), en('The')]);
  expect(slicePassage(trimmed, 22)).toEqual(en('Crown'));
  expect(stretchesOf({ ...passage, text: 'Jag vill titta på nyheterna' })).toHaveLength(1);
  expect(stretchesOf({ ...passage, lang: 'da' })).toHaveLength(1);
});

test('a note keeps its languages when a plain field changes it', async () => {
  const { library, clock } = await startTalking();
  const id = crypto.randomUUID();
  await library.save([{ kind: 'note', id, fields: passageOf(MIXED) }]);
  const saver = createNoteSaver({ library, clock, uuid: () => crypto.randomUUID(), pauseMs: 0 }, id);
  saver.write({ text: 'Jag vill se The Crown' });
  await saver.flush();
  expect(stretchesOf(library.store.getState().note.get(id))).toEqual([sv('Jag vill se '), en('The Crown')]);
});

test("a draft that 1.0.0 stored opens in the keyboard's language, with its Undo", () => {
  const cursor = { composing: 0, composedIn: null, presses: [], justAdded: null, inWord: false };
  const past = [{ ...cursor, caret: 3, at: 3, added: 3, removed: '' }];
  const message = messageSchema.parse({ ...cursor, text: 'Hej då', caret: 6, past });
  expect(passageIn(message, 'sv')).toEqual(sv('Hej då'));
  expect(passageIn(applyEdit(message, { type: 'undo' }, { lang: 'sv' }), 'sv')).toEqual(sv('Hej'));
});
