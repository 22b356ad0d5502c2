import { remembered } from '@/lib/remembered';
import { lowerCase } from '@/lib/text';

import { ORDER } from '../pack/format';
import type { Model } from '../ranking/model';
import type { Ranked } from '../ranking/rank';
import type { Row, RowQuery } from '../types';
import { readCaret, wordsBefore } from './caret';
import { wordsFor, type Lookup } from './match';
import { scoredWords } from './words';

/** The row ends where the model has no better idea than this of what comes next. */
const LEAST_LIKELY = 0.015;
/** Or where the run is this unlikely beside the best first word. A chain of weak guesses can say anything. */
const LEAST_LIKELY_RUN = 0.006;
/** Or where it is this many times likelier that the sentence ends than that it goes on with its likeliest word. */
const ENDING_LEAD = 4;
const BEYOND_THE_CHIPS = 4;
/** What a first word is worth by itself if a chip has it too, and at all if it has been on show before. */
const ON_A_CHIP = 0.1;
const PASSED_OVER = 0.1;

/** What a next word must score for the sentence to be taken to go on. */
const scoreToGoOn = ({ pack }: Model, sentence: readonly string[]) =>
  Math.min(1, (pack?.oddsOfEnding(sentence) ?? 0) / ENDING_LEAD);

/** The word with which a sentence is likely to go on, if any. */
export type NextWord = (sentence: readonly string[], leastUses: number) => Ranked | undefined;

/** Every letter of a word leads to the same few runs, so the answers are kept. They hold until the model changes. */
export function nextWordIn(model: Model): NextWord {
  const likeliest = remembered((question) => {
    const [uses, ...sentence] = question.split(' ');
    const lookup = { lang: model.lang, before: '', count: 1, joined: true, floor: LEAST_LIKELY };
    const found = wordsFor(model, sentence, '', { ...lookup, leastUses: Number(uses) });
    return found.filter(({ score }) => score >= scoreToGoOn(model, sentence));
  });
  return (sentence, leastUses) => likeliest([leastUses, ...sentence.slice(-ORDER)].join(' ')).at(0);
}

/**
 * The likeliest run of next words. It begins with the word that promises to save most, by itself or through the
 * word after it, and goes on with the likeliest word each time.
 */
export function predictRow(model: Model, query: RowQuery, nextWord: NextWord): Row {
  const { before, lang, count } = query;
  // Bystanders can read the row. It must not spell out a message said once, or any message before a key is pressed.
  const leastUses = before.trim() ? 2 : Infinity;
  const lookup: Lookup = { ...query, joined: true, leastUses };
  const next = (sentence: readonly string[]) => nextWord(sentence, leastUses);

  const { typed } = readCaret(model, before);
  const chips = query.chips.map((word) => lowerCase(word, lang));
  let best = { worth: 0, chance: 0, replaces: 0, context: [] as string[], words: [] as string[] };
  const firsts = scoredWords(model, { ...lookup, count: chips.length + BEYOND_THE_CHIPS });
  for (const { word, replaces, score } of firsts) {
    const lower = lowerCase(word, lang);
    const isTyped = lower === lowerCase(typed, lang);
    const passed = query.passedOver?.has(lower) && !isTyped ? PASSED_OVER : 1;
    const alone = isTyped || chips.includes(lower) ? ON_A_CHIP : 1;
    if (score * passed * (alone + 1) <= best.worth || !/[\p{L}\p{M}]$/u.test(word)) continue;
    const context = wordsBefore(model, before.slice(0, before.length - replaces));
    // What is written may be a whole sentence already. Then one more word is offered, but nothing is built on it.
    const pastTheEnd = replaces === 0 && score < scoreToGoOn(model, context);
    const second = pastTheEnd ? undefined : next([...context, ...word.split(' ')]);
    const onward = second?.score ?? 0;
    const worth = score * passed * (alone + onward);
    const chance = (onward * score) / firsts[0].score;
    if (worth > best.worth)
      best = { worth, chance, replaces, context, words: second ? [word, second.word] : [word] };
  }

  const { words, context, replaces } = best;
  let { chance } = best;
  while (words.length > 1 && words.length < count) {
    const { word = '', score = 0 } = next([...context, ...words.flatMap((it) => it.split(' '))]) ?? {};
    chance *= score;
    // The likeliest word each time can lead round in a circle.
    const repeats = words.some((it, at) => it === word && words[at - 1] === words.at(-1));
    if (chance < LEAST_LIKELY_RUN || repeats) break;
    words.push(word);
  }
  return { words: words.slice(0, count), replaces };
}
