import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { lowerCase } from '@/lib/text';
import { BACKSPACE, COMMIT, shown, write } from '@test/edits';

const chip = (text, rest) => ({ type: 'chip', text, ...rest });
const physical = (keys) => Array.from(keys, (text) => ({ type: 'physical', text }));
const ANY_KEY = fc.constantFrom(...'aeijmsX 0157 .,?!:;\'"()-/@$%\n');

describe('what is typed stands', () => {
  test.each([
    ['en', 'give me .5 mg', 'Give me .5 mg'],
    ['en', 'wake me at 7 a.m. please', 'Wake me at 7 a.m. please'],
    ['en', 'food, i.e. soup', 'Food, i.e. soup'],
    ['en', 'mail jo.bloggs@example.org', 'Mail jo.bloggs@example.org'],
    ['en', 'love you ;-)', 'Love you ;-)'],
    ['en', 'my pain is 7.', 'My pain is 7.'],
    ['en', 'my pain is 7. 10 is the worst', 'My pain is 7. 10 is the worst'],
    ['en', 'it is 7. it hurts', 'It is 7. It hurts'],
    ['en', 'well... maybe?! ok', 'Well... maybe?! Ok'],
    ['en', "so i think i'm in, am i. yes", "So I think I'm in, am I. Yes"],
    ['en', 'he said "no." "why', 'He said "no." "Why'],
    ['en', 'ask Dr. lee', 'Ask Dr. Lee'],
    ['en', 'one.\ntwo', 'One.\nTwo'],
    [
      'de',
      'evtl. später, z. B. am 3. oder 4.5. abends. gut',
      'Evtl. später, z. B. am 3. oder 4.5. abends. Gut',
    ],
    ['fi', 'se on tv:ssä', 'Se on tv:ssä'],
    ['sv', 'ont i benet t.ex. här', 'Ont i benet t.ex. här'],
    ['tr', 'iyi. ışık', 'İyi. Işık'],
    ['es', 'hola. ¿qué tal?', 'Hola. ¿Qué tal?'],
    ['fr', 'ça va?! oui ? voici: à 10:30 ;-)', 'Ça va\u00a0?! Oui\u00a0? Voici\u00a0: à 10:30 ;-)'],
    ['fr', 'sur https://a.fr/b?c', 'Sur https://a.fr/b?c'],
    ['el', 'πωσ; ναι', 'Πως; Ναι'],
    ['nl', "ijs. 's avonds. 'stop' bij", "IJs. 's Avonds. 'Stop' bij"],
    ['th', 'ค.ศ.', 'ค.ศ.'],
  ])('%s: %s', (lang, keys, text) => {
    expect(write(lang, keys).text).toBe(text);
    expect(write(lang, ...physical(keys)).text).toBe(text);
  });

  test.each(['en', 'de', 'fi', 'nl', 'tr', 'ar', 'hi', 'th'])('%s: any keys, apart from capitals', (lang) => {
    fc.assert(
      fc.property(fc.string({ unit: ANY_KEY, size: 'medium' }), (keys) => {
        expect(lowerCase(write(lang, keys, COMMIT).text, lang)).toBe(lowerCase(keys, lang));
      }),
    );
  });

  test('French adds nothing but its no-break spaces', () => {
    const closedUp = (text) => text.toLowerCase().replace(/[ \u00a0](?=[?!;:])/g, '');
    fc.assert(
      fc.property(fc.string({ unit: ANY_KEY, size: 'medium' }), (keys) => {
        expect(closedUp(write('fr', keys, COMMIT).text)).toBe(closedUp(keys));
      }),
    );
  });

  test('a password or an address gets no capital either', () => {
    expect(write({ lang: 'en', plain: true }, 'i .a@b.org, ! x').text).toBe('i .a@b.org, ! x');
  });
});

describe("a chip's space is the app's to move", () => {
  test.each([
    ['.', 'Take.'],
    ['.n', 'Take. N'],
    ['.5', 'Take .5'],
    ['. 5', 'Take. 5'],
    ['...5', 'Take... 5'],
    [',5', 'Take, 5'],
    ['-5', 'Take -5'],
    ['-away', 'Take-away'],
    [';-)', 'Take ;-)'],
    [':)', 'Take :)'],
    [':$5', 'Take: $5'],
    ['?!"n', 'Take?! "N'],
    [' .', 'Take .'],
  ])('%s', (keys, text) => expect(write('en', chip('take'), keys).text).toBe(text));

  test('a comma starts a number where it is the decimal sign', () => {
    expect(write('de', chip('nimm'), ',5').text).toBe('Nimm ,5');
  });

  test('no letter or digit takes away a space that is shown', () => {
    const step = fc.oneof(ANY_KEY, fc.constantFrom(chip('tea', { replaces: 0 }), chip('7', { replaces: 0 })));
    fc.assert(
      fc.property(fc.array(step), fc.constantFrom(...'n5'), (steps, key) => {
        const { text } = write('en', ...steps);
        if (text.endsWith(' ')) expect(write('en', ...steps, key).text.slice(0, -1)).toBe(text);
      }),
    );
  });

  test('Backspace on the mark gives it back, and on the space takes it away', () => {
    expect(write('en', chip('tea'), '..', BACKSPACE, BACKSPACE, 'n').text).toBe('Tea n');
    expect(write('en', chip('example'), BACKSPACE, '.org').text).toBe('Example.org');
  });

  test('the words after it stay apart', () => {
    const steps = [{ type: 'set', text: 'a te now', caret: 4 }, chip('tea'), ','];
    expect(shown(write('en', ...steps))).toBe('a tea,| now');
  });
});

test('the last word is finished with the message, wherever the caret is', () => {
  expect(write('en', 'so do i.', COMMIT).text).toBe('So do I.');
  expect(shown(write('el', 'ναι πωσ', { type: 'moveTo', position: 1 }, COMMIT))).toBe('Ν|αι πως');
});

test('a hardware keyboard refuses a capital by deleting it and typing the letter again', () => {
  expect(write('en', ...physical('2 tabs. d'), BACKSPACE, ...physical('daily')).text).toBe('2 tabs. daily');
  expect(write('en', ...physical('no. s'), BACKSPACE, ...physical('do')).text).toBe('No. Do');
});
