import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { builder, type IpadicFeatures } from 'kuromoji';
import { pinyin } from 'pinyin-pro';

import { toHiragana, type Segmenter } from '@/lib/text';
import { AFTER_READING, AFTER_SYLLABLE } from '@/services/prediction/pack/format';
import type { LanguageTag } from '@/types/enums';

import { kanjiReadings } from './kanjiReadings';

/** How the words of a script without spaces are first found. The app then splits by those words. */
export interface Splitter {
  segment: Segmenter;
  /** Entries that must be there to be typed, even if the corpus lacks them. */
  essentials: string[];
}

function icuSegmenter(lang: LanguageTag): Segmenter {
  const segmenter = new Intl.Segmenter(lang, { granularity: 'word' });
  return (run) => Array.from(segmenter.segment(run), ({ segment }) => segment);
}

/** The Han characters of a national standard, whose rows of 94 begin at 0xB0. */
function standardCharacters(encoding: string, lastRow: number): string[] {
  const bytes: number[] = [];
  for (let row = 0xb0; row <= lastRow; row++)
    for (let cell = 0xa1; cell <= 0xfe; cell++) bytes.push(row, cell);
  return new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{Script=Han}/gu) ?? [];
}

function chinese(): Splitter {
  const split = icuSegmenter('zh');
  const toneless = { toneType: 'none', type: 'array', v: true } as const;
  const entry = (word: string, syllables: string[]) =>
    syllables.every((syllable) => /^[a-z]+$/.test(syllable))
      ? syllables.join(AFTER_SYLLABLE) + AFTER_SYLLABLE + AFTER_READING + word
      : word;
  return {
    segment(run) {
      // Read as a whole, because a character's sound depends on its neighbours.
      const syllables = pinyin(run, toneless);
      return split(run).map((word) => entry(word, syllables.splice(0, [...word].length)));
    },
    essentials: standardCharacters('gb2312', 0xf7).flatMap((character) =>
      pinyin(character, { ...toneless, multiple: true }).map((syllable) => entry(character, [syllable])),
    ),
  };
}

/** Endings stay with their verb or adjective, so that a chip offers 飲みたい rather than 飲み and たい. */
function isEnding(token: IpadicFeatures, before: IpadicFeatures): boolean {
  // So does a word with its polite prefix, as in お水.
  if (before.pos === '接頭詞') return ['お', 'ご'].includes(before.surface_form);
  if (!['動詞', '形容詞', '助動詞'].includes(before.pos)) return false;
  if (token.pos === '助動詞')
    return !['です', 'らしい'].includes(token.basic_form) && token.surface_form !== 'だろ';
  if (token.pos === '動詞') return token.pos_detail_1 === '接尾' || token.basic_form === 'てる';
  return token.pos_detail_1 === '接続助詞' && ['て', 'で', 'ば'].includes(token.surface_form);
}

async function japanese(): Promise<Splitter> {
  const dicPath = join(dirname(require.resolve('kuromoji/package.json')), 'dict');
  const loader = builder({ dicPath });
  const analyser = await promisify(loader.build.bind(loader))();
  function segment(run: string): string[] {
    const words: { text: string; reading: string }[] = [];
    analyser.tokenize(run).forEach((token, index, tokens) => {
      if (index === 0 || !isEnding(token, tokens[index - 1])) words.push({ text: '', reading: '' });
      const word = words[words.length - 1];
      word.text += token.surface_form;
      word.reading += toHiragana(token.reading ?? token.surface_form);
    });
    return words.map(({ text, reading }) =>
      /^[ぁ-ゖー]+$/.test(reading) ? reading + AFTER_READING + text : text,
    );
  }
  const readingsOf = kanjiReadings(dicPath);
  const essentials = standardCharacters('euc-jp', 0xf4).flatMap((kanji) => [
    ...segment(kanji),
    ...readingsOf(kanji).map((reading) => reading + AFTER_READING + kanji),
  ]);
  return { segment, essentials };
}

export async function splitterFor(lang: LanguageTag): Promise<Splitter | undefined> {
  if (lang === 'zh') return chinese();
  if (lang === 'ja') return japanese();
  return lang === 'th' ? { segment: icuSegmenter(lang), essentials: [] } : undefined;
}
