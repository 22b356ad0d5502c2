import { LANGUAGES } from '@/lib/languages';
import { lowerCase, runsByScript, snapToGrapheme, splitSentences, stretchesOf } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';
import type { Substitution } from '@/types/records';

import type { Passage } from './types';

export type Pronunciation = Pick<Substitution, 'lang' | 'from' | 'to'>;

/** Chrome's network voices fall silent after about 15 seconds. Every other limit is higher. */
export const MAX_PASSAGE = 200;

/** These join a name to another word with an apostrophe: d'Aoife, Aoife'ye. */
const APOSTROPHE_PARTS_WORDS: readonly LanguageTag[] = ['ca', 'fr', 'it', 'tr'];

/** Matches at a place inside a word or a number, as in "don|'t" and "2|.5", but not in "Don|'s". */
function insideAWord(lang: LanguageTag): string {
  const letter = LANGUAGES[lang].spaced ? String.raw`[\p{L}\p{M}\p{N}]` : '[a-z]';
  const ending = String.raw`(?!s(?!\p{L}))\p{L}`;
  return [
    `(?<=${letter})${letter}`,
    String.raw`(?<=\d)[.,:]?\d|(?<=\d[,:]|\.)\d`,
    ...(APOSTROPHE_PARTS_WORDS.includes(lang) ? [] : [`(?<=${letter})'${ending}|(?<=${letter}')\\p{L}`]),
  ].join('|');
}

const literally = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
/** Such an entry matches only capitals, so that "US" leaves "us" alone. */
const isAcronym = (text: string) => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

/** Respells whole words, the longest entry first. A respelling is never itself respelt. */
export function respell({ text, lang }: Passage, pronunciations: readonly Pronunciation[]): string {
  // It keeps the length, so a place in its result is the same place in the text.
  const comparable = (words: string) => lowerCase(words, lang).replaceAll('’', "'");
  const entries = pronunciations
    .filter((entry) => entry.lang === lang)
    .map(({ from, to }) => ({ from: from.trim().normalize('NFC'), to }))
    .sort((a, b) => b.from.length - a.from.length);
  if (entries.length === 0) return text;

  const anyEntry = entries.map(({ from }) => literally(comparable(from))).join('|');
  const edge = `(?!${insideAWord(lang)})`;
  const source = text.normalize('NFC');
  let result = '';
  let done = 0;
  for (const { 0: found, index } of comparable(source).matchAll(
    new RegExp(`${edge}(?:${anyEntry})${edge}`, 'gu'),
  )) {
    const written = source.slice(index, index + found.length);
    const entry =
      entries.find(({ from }) => from === written) ??
      entries.find(({ from }) => comparable(from) === found && !isAcronym(from));
    result += source.slice(done, index) + (entry?.to ?? written);
    done = index + found.length;
  }
  return result + source.slice(done);
}

/** Where to take a breath in a long text: after a sentence, else a clause, else a word, else a character. */
function breakIn(text: string, lang: LanguageTag): number {
  const head = text.slice(0, MAX_PASSAGE);
  const lastSentence = splitSentences(head, lang).at(-1) ?? head;
  const upTo = (pattern: RegExp) => pattern.exec(head)?.[0].length;
  return (
    head.length - lastSentence.length ||
    upTo(/^[^]*([,;:]\s|[،、，；])/) ||
    upTo(/^[^]*\s/) ||
    snapToGrapheme(text, MAX_PASSAGE) ||
    MAX_PASSAGE
  );
}

export function shortened({ text, lang }: Passage): Passage[] {
  const pieces: Passage[] = [];
  let rest = text;
  while (rest.length > MAX_PASSAGE) {
    const cut = breakIn(rest, lang);
    pieces.push({ text: rest.slice(0, cut), lang });
    rest = rest.slice(cut);
  }
  return [...pieces, { text: rest, lang }];
}

/** What the engine is given for a message: respelt, cut where the language or script changes, and short. */
export function passagesOf(
  message: Passage,
  other: LanguageTag | null,
  pronunciations: readonly Pronunciation[],
): Passage[] {
  return stretchesOf(message)
    .flatMap((stretch) =>
      // A stretch's own language goes first, so that it can claim a foreign name for its voice.
      runsByScript(
        respell(stretch, pronunciations),
        stretch.lang,
        stretch.lang === other ? message.lang : other,
      ).map((run) => (run.lang === stretch.lang ? run : { ...run, text: respell(run, pronunciations) })),
    )
    .flatMap(shortened)
    .map(({ text, lang }) => ({ text: text.trim(), lang }))
    .filter(({ text }) => text !== '');
}
