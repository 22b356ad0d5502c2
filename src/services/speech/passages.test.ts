import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { deviceVoice } from '@test/fakes/sound';

import { problemsOf } from '../substitutions';
import { MAX_PASSAGE, passagesOf, respell, shortened } from './passages';
import { rankVoices } from './ranking';

describe('pronunciations', () => {
  it.each([
    ['en', 'Siobhan, SIOBHAN and Siobhan’s', { siobhan: 'Shivawn' }, 'Shivawn, Shivawn and Shivawn’s'],
    ['en', "Don't, Don’t, Don's, 'Don'", { Don: 'Dawn', t: 'tea' }, "Don't, Don’t, Dawn's, 'Dawn'"],
    ['en', '5, 2.5, .5 or 5.2', { 5: 'fife' }, 'fife, 2.5, .5 or 5.2'],
    ['en', 'Us, us and the US', { US: 'you ess', us: 'uzz' }, 'uzz, uzz and the you ess'],
    ['fr', "Le chat d'Aoife", { Aoife: 'Ifa' }, "Le chat d'Ifa"],
    ['en', 'Al is also pal', { Al: 'Ahl' }, 'Ahl is also pal'],
    ['en', 'Take us to the US', { US: 'you ess' }, 'Take us to the you ess'],
    ['en', 'St John and John', { John: 'Jon', 'St John': 'Sinjun' }, 'Sinjun and Jon'],
    ['en', 'a b', { a: 'b', b: '$& c' }, 'b $& c'],
    ['en', 'C++ (x.y) xzy', { 'c++': 'see', 'x.y': 'why' }, 'see (why) xzy'],
    ['en', 'O’Neil', { "O'Neil": 'Oh kneel' }, 'Oh kneel'],
    ['sv', 'A\u030asa och påsa', { åsa: 'Oh-sa' }, 'Oh-sa och påsa'],
    ['tr', 'İyi İzmir', { izmir: 'izmiir' }, 'İyi izmiir'],
    ['zh', '我姓单，用PEG不用PEGS', { 单: '善', peg: '胃管' }, '我姓善，用胃管不用PEGS'],
  ])('%s: %s', (lang, text, entries, expected) => {
    const list = Object.entries(entries).map(([from, to]) => ({ lang, from, to }));
    expect(respell({ text, lang }, list)).toBe(expected);
  });

  it('are told apart by their capitals, unlike abbreviations', () => {
    const problem = (use, from) =>
      problemsOf({ id: 'b', use, lang: 'en', from, to: 'x' }, [{ id: 'a', from: 'US' }]).from;
    expect(problem('pronunciation', 'us')).toBeUndefined();
    expect([problem('pronunciation', 'US'), problem('abbreviation', 'us')]).toEqual(['taken', 'taken']);
  });

  it('belong to one language', () => {
    const list = [{ lang: 'en', from: 'Sean', to: 'Shawn' }];
    expect(passagesOf({ text: 'Hej Sean', lang: 'sv' }, 'en', list)).toEqual([
      { text: 'Hej Sean', lang: 'sv' },
    ]);
    expect(passagesOf({ text: 'أين Sean', lang: 'ar' }, 'en', list)[1]).toEqual({
      text: 'Shawn',
      lang: 'en',
    });
  });
});

it('cuts any text into short passages that lose nothing and split no character', () => {
  const unit = fc.constantFrom('word', ' ', '. ', ', ', '水', '。', '👩‍👩‍👧', 'त्रि', '\n');
  const texts = fc.oneof(
    fc.string({ unit, maxLength: 600, size: 'max' }),
    unit.map((piece) => piece.repeat(300)),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const pieces = shortened({ text, lang: 'en' }).map((piece) => piece.text);
      expect(pieces.join('')).toBe(text);
      for (const piece of pieces) {
        expect(piece.length).toBeLessThanOrEqual(MAX_PASSAGE);
        expect(piece).not.toMatch(/^(\p{M}|\u200d)|\p{Cs}/u);
      }
    }),
  );
});

describe('ranking voices', () => {
  it.each(
    Object.entries({
      sv_SE: 'sv',
      'EN-gb': 'en',
      iw: 'he',
      'in-ID': 'id',
      'no-NO': 'nb',
      cmn: 'zh',
      'deu-DEU': 'de',
      'zh-TW': 'zh',
      'zh-HK': null,
      'yue-HK': null,
      'fil-PH': null,
    }),
  )('reads %s as %s', (locale, lang) =>
    expect(rankVoices([deviceVoice('x', locale)], [])[0].lang).toBe(lang),
  );

  it('puts a natural offline voice with the user’s accent first', () => {
    const voices = [
      deviceVoice('Cloud', 'en-GB', { network: true, favoured: true }),
      deviceVoice('Grandpa (English (UK))', 'en-GB'),
      deviceVoice('Samantha', 'en-US'),
      deviceVoice('Daniel', 'en-GB'),
      deviceVoice('Daniel', 'en-GB'),
    ];
    expect(rankVoices(voices, ['en-GB']).map(({ id }) => id)).toEqual([
      'Daniel',
      'Samantha',
      'Grandpa (English (UK))',
      'Cloud',
    ]);
  });
});
