import { AFTER_SYLLABLE } from '../pack/format';
import { branches, exactly, hasWords, narrowEach, type Lexicon, type Span } from '../ranking/lexicon';

/** How much less likely a word is for each syllable given by its first letters only, as in "nh" for 你好. */
const SHORTENED = 0.005;
/** The same, for the syllable that is still being typed. */
const UNFINISHED = 0.2;
const ENDS_IN_AN_INITIAL = /(?:^| )(?:[^aeiouv ]|[zcs]h)$/;

/** The words that a reading may begin with. */
interface Reach {
  /** At each index, the words that use exactly that many letters. */
  whole: Span[][];
  /** The words that use every letter and go on. */
  longer(): Span[];
}

/** Each step holds the letters that one press may mean. A divider, as in "xi'an", holds an empty one. */
export type Walk = (lexicon: Lexicon, steps: readonly string[][]) => Reach;

/** Each way to finish the syllables that these spans have begun, made less likely by `factor`. */
function finished(lexicon: Lexicon, spans: Span[], factor: number): Span[] {
  return spans.flatMap((span) => {
    const asTyped = span.prefix + AFTER_SYLLABLE;
    return branches(lexicon, { ...span, weight: span.weight * factor }, AFTER_SYLLABLE).filter(
      ({ prefix }) => prefix !== asTyped,
    );
  });
}

function reachOf(lexicon: Lexicon, ends: Span[][], letters: number): Reach {
  return {
    whole: ends.map((spans) => spans.map((span) => exactly(lexicon, span)).filter(hasWords)),
    longer: () =>
      (ends[letters] ?? []).map((span) => ({ ...span, start: exactly(lexicon, span).end })).filter(hasWords),
  };
}

export const walkKana: Walk = (lexicon, steps) => {
  const ends: Span[][] = [[]];
  let spans = [lexicon.all()];
  for (let at = 0; at < steps.length && spans.length > 0; at++) {
    spans = narrowEach(lexicon, spans, steps[at]);
    ends.push(spans);
  }
  return reachOf(lexicon, ends, steps.length);
};

export const walkPinyin: Walk = (lexicon, steps) => {
  const ends: Span[][] = [[]];
  let inside: Span[] = [];
  let between = [lexicon.all()];
  for (let at = 0; at < steps.length && inside.length + between.length > 0; at++) {
    if (steps[at].join('') === '') inside = [];
    else {
      inside = narrowEach(lexicon, [...inside, ...between], steps[at]);
      between = narrowEach(lexicon, inside, [AFTER_SYLLABLE]);
      const next = steps.at(at + 1);
      if (!next) between.push(...finished(lexicon, inside, UNFINISHED));
      // On a ten-key pad nearly every press could be a shortened syllable, so none is taken for one.
      else if (next.length === 1 && !/[aeiouv]/.test(next[0])) {
        const initials = inside.filter(({ prefix }) => ENDS_IN_AN_INITIAL.test(prefix));
        between.push(...finished(lexicon, initials, SHORTENED));
      }
    }
    ends.push(between);
  }
  return reachOf(lexicon, ends, steps.length);
};
