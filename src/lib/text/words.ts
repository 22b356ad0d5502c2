import type { LanguageTag } from '@/types/enums';

import { endsInAbbreviation } from './abbreviations';

export interface WordSpan {
  text: string;
  start: number;
  end: number;
}

/** Cuts a run of Chinese, Japanese or Thai letters into words, which takes a vocabulary. */
export type Segmenter = (run: string) => string[];

const UNSPACED = String.raw`\p{Script=Han}ぁ-ゟァ-ヺー-ヿ\u0e01-\u0e3a\u0e40-\u0e4e`;
const LETTERS = String.raw`(?![${UNSPACED}])[\p{L}\p{N}](?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}]|\u200c|\u200d)*`;
/** Apostrophes, Catalan l·l, Hebrew abbreviations, and the marks inside 3.5 and 10:30. */
const INSIDE_A_WORD = String.raw`['’·׳״]|(?<=[א-ת])"(?=[א-ת])|(?<=\p{N})[.,:](?=\p{N})`;
const WORD = new RegExp(`[${UNSPACED}]+|${LETTERS}(?:(?:${INSIDE_A_WORD})${LETTERS})*׳?`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');

/** A full stop ends a sentence only before a space. */
const sentenceEnd = (marks: string) =>
  new RegExp(String.raw`[.${marks}]["'’”“»)]*\s+|[؟۔।॥。！？]+[”」』）"]*\s*|\n\s*`, 'g');
const SENTENCE_END = sentenceEnd('!?…');
const GREEK_SENTENCE_END = sentenceEnd('!?…;\u037e');

function sentenceEnds(text: string, lang: LanguageTag): number[] {
  const ends = text.matchAll(lang === 'el' ? GREEK_SENTENCE_END : SENTENCE_END);
  return [...ends]
    .filter(({ 0: end, index }) => !/^\. +$/.test(end) || !endsInAbbreviation(text.slice(0, index), lang))
    .map(({ 0: end, index }) => index + end.length);
}

/** The sentences of a text, each with its punctuation and the space after it, so that they join up again. */
export function splitSentences(text: string, lang: LanguageTag): string[] {
  const cuts = [0, ...sentenceEnds(text, lang)];
  return cuts.map((start, index) => text.slice(start, cuts[index + 1])).filter(Boolean);
}

export const endsSentence = (text: string, lang: LanguageTag): boolean =>
  sentenceEnds(`${text} `, lang).at(-1) === text.length + 1;

const cutUp = (run: string, segment?: Segmenter) =>
  segment && STARTS_UNSPACED.test(run) ? segment(run) : [run];

/** Where each word stands. Without `segment`, a run of Chinese, Japanese or Thai counts as one. */
export function wordSpans(text: string, segment?: Segmenter): WordSpan[] {
  return [...text.matchAll(WORD)].flatMap(({ 0: run, index }) => {
    let end = index;
    return cutUp(run, segment).map((word) => {
      end += word.length;
      return { text: word, start: end - word.length, end };
    });
  });
}

/** Letters that other keyboards type in place of the language's own. */
const STAND_INS: Partial<Record<LanguageTag, Record<string, string>>> = {
  ar: { ی: 'ي', ک: 'ك' },
  fa: { ي: 'ی', ى: 'ی', ك: 'ک' },
  ro: { ş: 'ș', ţ: 'ț', Ş: 'Ș', Ţ: 'Ț' },
  ur: { ي: 'ی', ى: 'ی', ك: 'ک', ه: 'ہ' },
};

function oneSpelling(text: string, lang: LanguageTag): string {
  const standIns = STAND_INS[lang];
  const composed = text.normalize('NFC').replace(/[’ʼ]/g, "'");
  return standIns ? composed.replace(/[^ -~]/g, (letter) => standIns[letter] ?? letter) : composed;
}

/** The words of a text with their capitals, in the one spelling that packs and learning use. */
export function wordsOf(text: string, lang: LanguageTag, segment?: Segmenter): string[] {
  const words: string[] = oneSpelling(text, lang).match(WORD) ?? [];
  return segment ? words.flatMap((run) => cutUp(run, segment)) : words;
}

/** The words of each sentence. */
export function tokenise(text: string, lang: LanguageTag, segment?: Segmenter): string[][] {
  return splitSentences(text, lang)
    .map((sentence) => wordsOf(sentence, lang, segment))
    .filter((words) => words.length > 0);
}

/** The word that the caret is in or just after, or an empty span. "don'" counts as a word on its way. */
export function wordAround(text: string, caret: number): WordSpan {
  const from = text.lastIndexOf(' ', Math.max(0, caret - 1)) + 1;
  for (const match of text.slice(from).matchAll(WORD)) {
    const start = from + match.index;
    if (start >= caret) break;
    let end = start + match[0].length;
    if (end === caret - 1 && /['’·]/.test(text[end]) && text[start - 1] !== "'") end = caret;
    if (end >= caret) return { text: text.slice(start, end), start, end };
  }
  return { text: '', start: caret, end: caret };
}

/** Splits the text before the caret into the word being typed and the earlier words of its sentence. */
export function wordAtCaret(before: string, lang: LanguageTag, segment?: Segmenter) {
  const sentence = before.slice(sentenceEnds(before, lang).at(-1));
  const run = wordAround(sentence, sentence.length).text;
  const prefix = cutUp(run, segment).at(-1) ?? '';
  return { context: wordsOf(sentence.slice(0, sentence.length - prefix.length), lang, segment), prefix };
}

/** Words shorter than 2 letters are never learned. One Han character, kana or Hangul syllable is enough. */
export const isLearnable = (word: string): boolean =>
  /[\p{Script=Han}ぁ-ゖァ-ヺ가-힣]|\p{L}.*[\p{L}\p{M}]/u.test(word.normalize('NFC'));
