import { describe, expect, test } from 'vitest';

import { BACKSPACE, CLEAR, COMMIT, DELETE_WORD, shown, UNDO, write } from '@test/edits';

import { applyEdit, canUndo, chipFace, inputOf, messageSchema } from '..';

const chip = (text, rest) => ({ type: 'chip', text, ...rest });
const set = (text, caret = text.length) => ({ type: 'set', text, caret });
const moveTo = (position) => ({ type: 'moveTo', position });
const move = (by, step) => ({ type: 'move', by, step });

describe('chips', () => {
  test.each([
    ['replaces the word at the caret', ['i wa', chip('want')], 'I want |'],
    ['appends to a finished word', ['i want', chip('tea', { replaces: 0 })], 'I want tea |'],
    ['follows an opening mark closely', ['a (', chip('cup', { replaces: 0 }), ')'], 'A (cup) |'],
    ['needs no second space', [chip('hello'), ' y'], 'Hello y|'],
    ['takes an apostrophe', [chip('mum'), "'s"], "Mum's|"],
    ['keeps a typed capital', ['to Ro', chip('rose')], 'To Rose |'],
    ['keeps shouting', ['to NO', chip('now')], 'To NOW |'],
    [
      'mends the whole word that the caret was put in',
      [set('a wndow now'), moveTo(3), chip('window')],
      'a window |now',
    ],
    [
      'keeps the word that it was typed in front of',
      [set('a tea'), moveTo(2), 'ho', chip('hot')],
      'a hot |tea',
    ],
    ['leaves no space before punctuation', [set('a te.'), moveTo(4), chip('tea')], 'a tea|.'],
  ])('a chip %s', (_, steps, result) => expect(shown(write('en', ...steps))).toBe(result));

  test('a chip shows the capital that it will get', () => {
    expect(chipFace(write('en', 'hi.'), { text: 'tea' }, { lang: 'en' })).toBe('Tea');
    expect(chipFace(write('en', 'hi '), { text: 'tea' }, { lang: 'en' })).toBe('tea');
  });

  test('Thai gets no spaces', () => {
    expect(write('th', 'ขอน', chip('น้ำ', { replaces: 1 }), chip('หน่อย', { replaces: 0 })).text).toBe(
      'ขอน้ำหน่อย',
    );
  });

  test('a whole text goes in between words, or in place of the message', () => {
    expect(shown(write('en', set('one two'), moveTo(1), { type: 'insert', text: 'and' }))).toBe(
      'one and |two',
    );
    expect(write('en', 'cold', { type: 'replace', text: 'I am cold.' }, 's').text).toBe('I am cold. S');
  });
});

describe('deleting', () => {
  test.each([
    ['dağ', 'da'],
    ['dag\u0306', 'da'],
    ['a👨‍👩‍👧', 'a'],
    ['🇸🇪🇸🇴', '🇸🇪'],
    ['त्रि', 'त्र'],
    ['น้ำ', 'น้'],
    ['می\u200c', 'می'],
    ['물', ''],
  ])('Backspace makes %s into "%s", whatever the keyboard', (text, rest) => {
    expect(write('en', set(text), BACKSPACE).text).toBe(rest);
  });

  test.each([
    ['I want tea. ', 'I want '],
    ["I don't", 'I '],
    ['tea 🙂 ', 'tea '],
    ['...', ''],
    ['我想喝水', '我想喝'],
  ])('Delete word makes "%s" into "%s"', (text, rest) =>
    expect(write('en', set(text), DELETE_WORD).text).toBe(rest),
  );

  test('Delete word takes the whole word around the caret, and knows Chinese words from the vocabulary', () => {
    expect(shown(write('en', set('a wndow now'), moveTo(4), DELETE_WORD))).toBe('a | now');
    const segment = (run) => run.match(/..?/g);
    expect(write({ lang: 'zh', segment }, set('我想喝水'), DELETE_WORD).text).toBe('我想');
  });
});

test('the caret moves by whole characters and to the ends of words', () => {
  const after = (...moves) => shown(write('en', set('my tea 👍🏽'), ...moves));
  expect(after(move('character', -1))).toBe('my tea |👍🏽');
  expect(after(moveTo(9), move('character', 1))).toBe('my tea 👍🏽|');
  expect(after(move('word', -1), move('word', -1))).toBe('my| tea 👍🏽');
  expect(after(moveTo(-5), move('word', -1), move('word', 1))).toBe('my| tea 👍🏽');
});

describe('Undo', () => {
  test('undoes Clear, however often it was pressed', () => {
    expect(write('en', 'tea', CLEAR, CLEAR, UNDO).text).toBe('Tea');
    expect(canUndo(write('en', 't', UNDO, UNDO))).toBe(false);
  });

  test('keeps the stored draft small in a long note', () => {
    const message = write('en', set('word '.repeat(2000)), 'a'.repeat(500));
    expect(JSON.stringify(message).length).toBeLessThan(50_000);
  });
});

describe('ten-key presses', () => {
  const options = { lang: 'en', guess: (_, presses) => ['i', 'in', 'inn', 'good'][presses.length - 1] };
  const presses = ['ghi', 'mno', 'mno', 'def'].map((letters) => ({ type: 'press', letters }));

  test('show the guess until a space, a mark or a chip settles the word', () => {
    expect(shown(write(options, ...presses))).toBe('[Good|');
    expect(shown(write(options, ...presses, ' '))).toBe('Good |');
    expect(shown(write(options, ...presses, '!'))).toBe('Good!|');
    expect(shown(write(options, 'go ', ...presses, chip('home')))).toBe('Go home |');
  });

  test('are taken back one by one, and come back after Clear', () => {
    expect(shown(write(options, ...presses, BACKSPACE, BACKSPACE))).toBe('[In|');
    expect(inputOf(write(options, 'a ', ...presses, CLEAR, UNDO))).toEqual({
      before: 'A ',
      composing: '',
      presses: ['ghi', 'mno', 'mno', 'def'],
    });
  });

  test('do not take the place of kana that were spelled', () => {
    expect(shown(write('ja', 'ゆき', { type: 'press', letters: 'さしすせそ' }))).toBe('ゆき[さ|');
  });
});

test('unfinished input survives Speak, Undo, the toggle and a restart', () => {
  const typing = write('zh', chip('我'), 'xiang');
  expect(write('zh', chip('我'), 'xiang', COMMIT).text).toBe('我xiang');
  expect(shown(write('zh', chip('我'), 'xiang', COMMIT, UNDO))).toBe('我[xiang|');
  expect(shown(applyEdit(typing, { type: 'key', text: 'a' }, { lang: 'en' }))).toBe('我xianga|');
  expect(messageSchema.parse(JSON.parse(JSON.stringify(typing)))).toEqual(typing);
  expect(messageSchema.safeParse({ ...typing, caret: 99 }).success).toBe(false);
});
