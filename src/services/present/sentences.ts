import { checksum, slicePassage, splitSentences, type Passage } from '@/lib/text';
import type { Talk } from '@/services/talk';

export interface Sentence extends Passage {
  /** Which paragraph it is in, from 0. Each line of a list is one. */
  paragraph: number;
}

/** A list's number or bullet, or a rule between paragraphs. It is not worth a selection of its own. */
const NOTHING_TO_SAY = /^(?:\p{Nd}{1,3}\.[ \t]+|[^\p{L}\p{N}\p{So}]*)$/u;

interface Span {
  start: number;
  end: number;
  paragraph: number;
}

/** By halves, since each slice of a passage in two languages reads all of it. `offset` is where the passage begins. */
function cutOut(passage: Passage, spans: readonly Span[], offset = 0): Sentence[] {
  if (spans.length === 0) return [];
  const [{ start, paragraph }] = spans;
  const part = slicePassage(passage, start - offset, spans[spans.length - 1].end - offset);
  if (spans.length === 1) return [{ ...part, paragraph }];
  const half = spans.length >> 1;
  return [spans.slice(0, half), spans.slice(half)].flatMap((some) => cutOut(part, some, start));
}

/** What is presented one at a time. Sentences that one recording says stay together. */
export function sentencesIn(passage: Passage, partsOf: Talk['partsOf']): Sentence[] {
  const pieces = partsOf(passage).flatMap(({ text, lang, audioKey }) =>
    audioKey ? text : splitSentences(text, lang),
  );
  const spans: Span[] = [];
  let [start, end, paragraph] = [0, 0, 0];
  for (const piece of pieces) {
    end += piece.length;
    const endsLine = piece.slice(piece.trimEnd().length).includes('\n');
    if (NOTHING_TO_SAY.test(piece) && !endsLine) continue;
    if (!NOTHING_TO_SAY.test(piece)) spans.push({ start, end, paragraph });
    if (endsLine && spans.at(-1)?.paragraph === paragraph) paragraph++;
    start = end;
  }
  return cutOut(passage, spans);
}

/** A place between two sentences. It knows them by their checksums, so it holds none of the user's words. */
export interface Place {
  at: number;
  before: string;
  after: string;
}

const sumOf = (sentence?: Passage) => (sentence ? checksum(sentence) : '');

export const placeAt = (sentences: readonly Sentence[], at: number): Place => ({
  at,
  before: sumOf(sentences[at - 1]),
  after: sumOf(sentences[at]),
});

/**
 * Finds a place again in a text that may have been edited: between the same two sentences, or else
 * after the one that was said last, or before the one that was to come. Of several, the nearest.
 */
export function findPlace(sentences: readonly Sentence[], place: Place): number {
  let best = { at: 0, fit: -1 };
  for (let at = 0; at <= sentences.length; at++) {
    const { before, after } = placeAt(sentences, at);
    const fit = 2 * Number(before === place.before) + Number(after === place.after);
    const nearer = Math.abs(at - place.at) < Math.abs(best.at - place.at);
    if (fit > best.fit || (fit === best.fit && nearer)) best = { at, fit };
  }
  return best.at;
}
