import { promisify } from 'node:util';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';
import { toKatakana } from 'wanakana';

import { JAPANESE_DICTIONARY_FOLDER } from '../../folders';

/** Particles, auxiliaries and suffixes are said in one breath with the word before. */
const leansBack = ({ pos, pos_detail_1 }: IpadicFeatures) =>
  pos === '助詞' ||
  pos === '助動詞' ||
  pos === '記号' ||
  pos_detail_1 === '接尾' ||
  pos_detail_1 === '非自立';

/** Small kana that make no syllable with the kana before, as in ナァ. */
const STRAY_SMALL_KANA =
  /(?<![キギシジチヂニヒビピミリ])[ャュョ]|(?<![フヴツ])ァ|(?<![ウフヴテデ])ィ|(?<![トド])ゥ|(?<![ウフヴシジチ])ェ|(?<![ウフヴ])ォ|ヮ/g;

/** espeak-ng says "Japanese letter" for a mark that it cannot join to a syllable, and chat is full of them. */
const tidyMarks = (katakana: string) =>
  katakana
    .replace(STRAY_SMALL_KANA, (small) => String.fromCharCode(small.charCodeAt(0) + 1))
    .replace(/( ?[ー〜~])+/g, 'ー')
    .replace(/[アイウエオ]ー/g, ' $&')
    .replace(/(?<![ァ-ヂツ-ヲヴ])ー|ッ(?![カ-ヂツ-モラ-ロ])|[々ゝゞヽヾ]/g, ' ');

function loadDictionary() {
  const builder = kuromoji.builder({ dicPath: JAPANESE_DICTIONARY_FOLDER });
  return promisify(builder.build.bind(builder))();
}

/** Rewrites Japanese as it is pronounced: espeak-ng reads kana only, and says the particle は as "ha". */
export function createKanaReader() {
  // The dictionary is large, so it is loaded only once someone speaks Japanese.
  let loading: Promise<Tokenizer<IpadicFeatures>> | undefined;

  return async (text: string) => {
    const dictionary = await (loading ??= loadDictionary());
    const kanjiAlone = (kanji: string) => dictionary.tokenize(kanji)[0].pronunciation ?? '、';
    const spoken = dictionary
      .tokenize(text.normalize('NFKC'))
      .map(
        (word) =>
          (leansBack(word) ? '' : ' ') +
          (word.pronunciation ?? word.surface_form.replace(/\p{Script=Han}/gu, kanjiAlone)),
      )
      .join('');
    return tidyMarks(toKatakana(spoken, { passRomaji: true })).trim();
  };
}
