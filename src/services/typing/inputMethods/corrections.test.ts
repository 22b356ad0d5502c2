import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/lib/languages';
import { graphemes, lowerCase, wordsOf } from '@/lib/text';
import { LANGUAGE_TAGS } from '@/types/enums';
import { BACKSPACE, COMMIT, shown, write } from '@test/edits';
import { strokesFor } from '@test/strokes';
import { startTalking } from '@test/talk';

const set = (text, caret = text.length) => ({ type: 'set', text, caret });
const moveTo = (position) => ({ type: 'moveTo', position });
const sentencesOf = (lang) => readFileSync(`scripts/packs/sentences/${lang}.txt`, 'utf8');

/** One of the words, cut around a character that is not its first. */
const anyGap = (words) =>
  fc
    .tuple(fc.constantFrom(...words.map(graphemes).filter(({ length }) => length > 1)), fc.nat())
    .map(([letters, choice]) => {
      const at = 1 + (choice % (letters.length - 1));
      return [letters.slice(0, at).join(''), letters[at], letters.slice(at + 1).join('')];
    });

const SPELLED = LANGUAGE_TAGS.filter(
  (lang) => !['pinyin', 'kana', undefined].includes(LANGUAGES[lang].inputMethod ?? undefined),
);

describe.each(SPELLED)('%s', (lang) => {
  const gaps = anyGap(wordsOf(lowerCase(sentencesOf(lang), lang), lang).slice(0, 500));
  const keysOf = (character) => [...character].map((letter) => strokesFor(letter, lang)).join('');

  test('a character that was left out can be put in', () => {
    fc.assert(
      fc.property(gaps, ([head, missing, tail]) => {
        const steps = [set(`1 ${head}${tail} 2`, head.length + 2), keysOf(missing)];
        expect(shown(write(lang, ...steps))).toBe(`1 ${head}${missing}|${tail} 2`);
      }),
    );
  });
});

test.each([
  ['vi', ['ton\u0300', moveTo(2), 'a'], 'Toà|n'],
  ['vi', ['toan', moveTo(1), '\u0300'], 'T|oàn'],
  ['vi', ['toan\u0300', BACKSPACE], 'Tòa|'],
  ['vi', [set('a ăn', 2), 'co\u0301 '], 'a có |ăn'],
  ['ko', ['ㅇㅏㅏㅇㅛ', moveTo(1), 'ㅍ'], '아파|요'],
  ['ko', ['ㅁㄹ', moveTo(1), 'ㅜ'], '물|'],
  ['ko', [set('좋ㅋㅋ', 1), 'ㅇㅏ'], '좋아|ㅋㅋ'],
  ['el', ['ποσ ', BACKSPACE, 'ο'], 'Ποσο|'],
  ['el', ['ποσ ο', moveTo(4), BACKSPACE], 'Ποσ|ο'],
  ['el', ['ναι΄ ¨,΄', COMMIT], 'Ναι ,|'],
  ['el', ['ναι΄', moveTo(1)], 'Ν|αι'],
])('%s: a correction respells its word, case %#', (lang, steps, result) => {
  expect(shown(write(lang, ...steps))).toBe(result);
});

describe.each([
  ['zh', ['woxiangheshui', 'nihao', 'xiexieni', 'qingbangwo']],
  ['ja', ['みずをください', 'ありがとう', 'あたまがいたい']],
])('%s', (lang, readings) => {
  test('a reading that is corrected inside has the candidates of one typed right', async () => {
    const { writer, chips, text } = await startTalking({ langs: [lang] });
    function after(...steps) {
      const keys = (step) => (step.type ? step : Array.from(step, (key) => ({ type: 'key', text: key })));
      [{ type: 'clear' }, ...steps].flatMap(keys).forEach((edit) => writer.edit(edit));
      const offered = chips();
      writer.pick(writer.store.getState().offers[0]);
      return [offered, text()];
    }
    fc.assert(
      fc.property(anyGap(readings), ([head, letter, tail]) => {
        const right = after(head + letter + tail);
        expect(after(head + tail, moveTo(head.length), letter)).toEqual(right);
        expect(after(head + letter + letter + tail, moveTo(head.length + 1), BACKSPACE)).toEqual(right);
      }),
      { numRuns: 25 },
    );
  });
});

test('a Thai chip inside a word replaces all of that word, and none of the next', async () => {
  const app = await startTalking({ langs: ['th'] });
  const mend = (text, caret, chip) => {
    app.writer.edit(set(text));
    app.writer.edit(moveTo(caret));
    app.writer.edit({ type: 'chip', text: chip, replaces: caret });
    return app.text();
  };
  fc.assert(
    fc.property(anyGap(['ขอบคุณ', 'สบาย', 'อร่อย', 'เหนื่อย']), (parts) => {
      const word = parts.join('');
      expect(mend(`${word}มาก`, parts[0].length, word)).toBe(`${word}มาก`);
      expect(mend(`${parts[0]}${parts[2]}มาก`, parts[0].length, word)).toBe(`${word}มาก`);
    }),
  );
  expect(mend('กิน้ำ', 2, 'กิน')).toBe('กินน้ำ');
});

test('a ten-key press inside a word is guessed with the letters around it', async () => {
  const app = await startTalking();
  app.type('go hme now');
  app.writer.edit(moveTo(4));
  app.press('tenKey', 'mno');
  expect(app.text()).toBe('Go home now');
  app.pick('homework');
  expect(app.text()).toBe('Go homework now');
});

describe('pinyin takes its first candidate', () => {
  test.each([
    ['a comma', (app) => app.type(','), '你好，'],
    ['a digit', (app) => app.press('standard', '123', '2'), '你好2'],
    ['a Latin word', (app) => app.type('Anna'), '你好Anna'],
    ['the toggle', (app) => app.languages.toggle(), '你好'],
    ['inserted text', (app) => app.talk.insert('谢谢'), '你好谢谢'],
  ])('before %s', async (_, follow, text) => {
    const app = await startTalking({ langs: ['zh', 'en'] });
    app.type('nihao');
    follow(app);
    expect(app.text()).toBe(text);
  });

  test('at Speak, from ten-key too, but not at Enter', async () => {
    const app = await startTalking({ langs: ['zh', 'en'] });
    app.type('nihao');
    await app.speak();
    app.press('tenKey', 'mno', 'ghi', 'ghi', 'abc', 'mno');
    await app.speak();
    expect(app.said()).toEqual(['你好', '你好']);
    expect(await app.timesLearned('nihao')).toBe(0);
    app.type('wifi');
    app.writer.edit({ type: 'commit', asTyped: true });
    expect(app.text()).toBe('wifi');
  });

  test('and so do ten-key kana, which have no voicing', async () => {
    const app = await startTalking({ langs: ['ja'] });
    app.press('tenKey', 'あ', 'ら', 'か', 'た', 'あ');
    await app.speak();
    expect(app.said()).toEqual(['ありがとう']);
  });
});
