import { promisify } from 'node:util';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

import { JAPANESE_DICTIONARY_FOLDER } from '../../folders';

/** Particles, auxiliaries and suffixes are said in one breath with the word before. */
const leansBack = ({ pos, pos_detail_1 }: IpadicFeatures) =>
  pos === '助詞' ||
  pos === '助動詞' ||
  pos === '記号' ||
  pos_detail_1 === '接尾' ||
  pos_detail_1 === '非自立';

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
    return dictionary
      .tokenize(text.normalize('NFKC'))
      .map(
        (word) =>
          (leansBack(word) ? '' : ' ') +
          (word.pronunciation ?? word.surface_form.replace(/\p{Script=Han}/gu, kanjiAlone)),
      )
      .join('')
      .trim();
  };
}
