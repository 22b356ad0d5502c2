import { millisecondsInWeek } from 'date-fns/constants';

import type { SentenceRow } from '@/db/repos/history';
import { LANGUAGES } from '@/lib/languages';
import { fold, searchFold, slicePassage, stretchesOf, wordSpans, wordsOf, type Passage } from '@/lib/text';
import type { Prediction } from '@/services/prediction/types';
import type { LanguageTag } from '@/types/enums';
import type { Phrase } from '@/types/records';

/** A longer message could not be read in its row before it is chosen. */
const MAX_SUGGESTION = 160;
/** Bystanders can read the row, so a message that was said only once waits for this many of its words. */
const WORDS_OF_A_ONE_OFF = 3;
/** Only the likeliest few matches are read closely, however many there are. */
const MOST_TRIED = 12;
/** Fewer letters are in the middle of too many phrases. One Han character is about three. */
const ENOUGH_TO_FIND = /\S{3}|\S \S|\p{Script=Han}/u;
/** The last two words and what is typed of the next, after at least one other. */
const LAST_WORDS = /\S( \S+ \S+ \S*)$/;

/** What is still to be written of a phrase or an earlier message. */
export interface Completion extends Passage {
  /** How much of the typed text it takes the place of. */
  replaces: number;
  /** How much of it must be taken so that nothing typed is lost. */
  found: number;
}

/** A use counts half after a week, and a third after two. */
const merit = (uses: number, ageMs: number) => uses / (1 + Math.max(0, ageMs) / millisecondsInWeek);

/** The stored fold drops every accent, but in Swedish, say, "a" is no way to start "är". */
const ownFold = (text: string, lang: LanguageTag) => fold(text, lang).replace(/\s+/g, ' ');

/** The length of the shortest beginning of a text that holds what was typed, or 0. */
function endOfMatch(text: string, typed: string, lang: LanguageTag, atStart: boolean): number {
  const wanted = ownFold(typed, lang);
  const place = ownFold(text, lang).indexOf(wanted);
  if (place < 0 || (atStart && place > 0)) return 0;
  let end = 1;
  while (ownFold(text.slice(0, end), lang).length < place + wanted.length) end++;
  return end;
}

/** The rest of a sentence from `end`, with the word that is under way there. */
function restOf(sentence: Passage, end: number, typed: string, lang: LanguageTag): Completion | null {
  const { text } = sentence;
  // Adding only a full stop saves nothing.
  if (end === 0 || !/[\p{L}\p{N}]/u.test(text.slice(end))) return null;
  const gap = text.slice(end).search(/\S/);
  const underWay = (part: string) =>
    gap === 0 && LANGUAGES[lang].spaced ? part.split(/\s/).at(-1)!.length : 0;
  const start = end + gap - underWay(text.slice(0, end));
  return { ...slicePassage(sentence, start), replaces: underWay(typed), found: 0 };
}

/** Finds the items that hold a text. While that text only grows, it looks only among those it found last time. */
function createSearch<Item>(holds: (item: Item, text: string) => boolean) {
  let last: { items: unknown; text: string; found: Item[] } | undefined;
  return (items: { values(): Iterable<Item> }, text: string) => {
    const among = last?.items === items && text.startsWith(last.text) ? last.found : [...items.values()];
    last = { items, text, found: among.filter((item) => holds(item, text)) };
    return last.found;
  };
}

export type WordChecks = Pick<Prediction, 'isUnknown' | 'isWithheld' | 'isForgotten' | 'segment'>;

/** Picks the one earlier message or saved phrase that is most likely to be what is being typed. */
export function createSuggester(prediction: WordChecks) {
  const phraseFolds = new WeakMap<Phrase, string>();

  const hasWord = (passage: Passage, test: (word: string, lang: LanguageTag) => boolean) =>
    stretchesOf(passage).some(({ text, lang }) =>
      wordsOf(text, lang, (run) => prediction.segment(run, lang)).some((word) => test(word, lang)),
    );

  function foldOf(phrase: Phrase) {
    let folded = phraseFolds.get(phrase);
    if (folded === undefined) phraseFolds.set(phrase, (folded = searchFold(phrase.text.trim())));
    return folded;
  }

  const saidStartingWith = createSearch<SentenceRow>((row, text) => row[1].startsWith(text));
  const phrasesWith = createSearch<Phrase>((phrase, text) => foldOf(phrase).includes(text));

  return (
    typed: string,
    lang: LanguageTag,
    said: readonly SentenceRow[],
    phrases: ReadonlyMap<string, Phrase>,
    now: number,
  ): Completion | null => {
    const { spaced } = LANGUAGES[lang];
    const segment = (run: string) => prediction.segment(run, lang);
    // This much of a long text already fits no sentence.
    const opening = typed.slice(0, MAX_SUGGESTION + 1);
    const loose = searchFold(opening);
    const middle = ENOUGH_TO_FIND.test(opening) ? (spaced ? ` ${opening}` : opening).trimEnd() : '';
    const last = LAST_WORDS.exec(typed.slice(-MAX_SUGGESTION))?.[1] ?? '';
    const [looseMiddle, looseLast] = [middle, last].map(searchFold);
    /** A match at the start beats one in the middle, which beats one of the last words, whatever their merit. */
    const matches: { rank: number; merit: number; complete(): Completion | null }[] = [];
    const goOn = (sentence: Passage, from: string) =>
      restOf(sentence, endOfMatch(sentence.text, from, lang, from === typed), from, lang);

    function fromHistory([text, , , uses, , stretches]: SentenceRow) {
      const awaited = wordSpans(text, segment).at(WORDS_OF_A_ONE_OFF - 1)?.end ?? Infinity;
      if (uses === 1 && endOfMatch(text, typed, lang, true) < awaited) return null;
      const rest = goOn({ text, lang, stretches }, typed);
      // What the models lack is a typo, or a word that was taken back.
      return rest && !hasWord(rest, prediction.isUnknown) ? rest : null;
    }

    for (const row of saidStartingWith(said, loose)) {
      if (row[2] !== lang || row[0].length > MAX_SUGGESTION) continue;
      // Most messages that begin with the first letters typed were said once, and must not crowd out the rest.
      if (row[3] === 1 && spaced && !loose.includes(' ', loose.indexOf(' ') + 1)) continue;
      matches.push({ rank: 0, merit: merit(row[3], now - row[4]), complete: () => fromHistory(row) });
    }

    function matchOf(phrase: Phrase, rank: number) {
      function complete() {
        const sentence = { text: phrase.text.trim(), lang, stretches: phrase.stretches };
        if (rank !== 1)
          return rank === 0 ? goOn(sentence, typed) : goOn({ ...sentence, text: ` ${sentence.text}` }, last);
        const found = endOfMatch(sentence.text, middle, lang, false);
        const cutsAWord = /\s$/.test(typed) && /[\p{L}\p{M}']/u.test(sentence.text.charAt(found));
        return found > 0 && !cutsAWord ? { ...sentence, replaces: typed.length, found } : null;
      }
      // A phrase has no time of last use, and was saved so that it would not fade.
      return { rank, merit: merit(phrase.useCount + 1, millisecondsInWeek), complete };
    }

    for (const phrase of phrasesWith(phrases, (looseLast || loose).trim())) {
      if (phrase.deleted || phrase.opensOnly || phrase.lang !== lang || phrase.text.length > MAX_SUGGESTION)
        continue;
      const folded = foldOf(phrase);
      if (folded.startsWith(loose)) matches.push(matchOf(phrase, 0));
      else if (looseMiddle && folded.includes(looseMiddle)) matches.push(matchOf(phrase, 1));
      else if (looseLast && ` ${folded}`.includes(looseLast)) matches.push(matchOf(phrase, 2));
    }

    for (const { rank, complete } of matches
      .sort((a, b) => a.rank - b.rank || b.merit - a.merit)
      .slice(0, MOST_TRIED)) {
      const rest = complete();
      // The user's own sentence may hold any word. Its end, joined to another beginning, is not their sentence.
      if (rest && !hasWord(rest, rank < 2 ? prediction.isForgotten : prediction.isWithheld)) return rest;
    }
    return null;
  };
}
