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
/** Or where the run after its first word is this unlikely. A chain of weak guesses can say anything. */
const LEAST_LIKELY_RUN = 0.002;
const BEYOND_THE_CHIPS = 4;
/** What a first word is worth by itself if a chip has it too, and at all if it has been on show before. */
const ON_A_CHIP = 0.1;
const PASSED_OVER = 0.1;

/**
 * The likeliest run of next words. It begins with the word that promises to save most, by itself or through the
 * word after it, and goes on with the likeliest word each time. Every letter of a word leads to the same few
 * runs, so `nextWords` keeps their steps for as long as the model stays as it is.
 */
export function predictRow(model: Model, query: RowQuery, nextWords: Map<string, Ranked[]>): Row {
  const { before, lang, count } = query;
  // Bystanders can read the row. It must not spell out a message said once, or any message before a key is pressed.
  const lookup: Lookup = { ...query, joined: true, leastUses: before.trim() ? 2 : Infinity };
  const next = (sentence: readonly string[]): Ranked | undefined => {
    const key = `${lang} ${lookup.leastUses} ${sentence.slice(-ORDER).join(' ')}`;
    const found =
      nextWords.get(key) ?? wordsFor(model, sentence, '', { ...lookup, count: 1, floor: LEAST_LIKELY });
    nextWords.set(key, found);
    return found.at(0);
  };

  const { typed } = readCaret(model, before);
  const chips = query.chips.map((word) => lowerCase(word, lang));
  let best = { worth: 0, chance: 0, replaces: 0, context: [] as string[], words: [] as string[] };
  for (const { word, replaces, score } of scoredWords(model, {
    ...lookup,
    count: chips.length + BEYOND_THE_CHIPS,
  })) {
    const lower = lowerCase(word, lang);
    const isTyped = lower === lowerCase(typed, lang);
    const passed = query.passedOver?.has(lower) && !isTyped ? PASSED_OVER : 1;
    const alone = isTyped || chips.includes(lower) ? ON_A_CHIP : 1;
    if (score * passed * (alone + 1) <= best.worth || !/[\p{L}\p{M}]$/u.test(word)) continue;
    const context = wordsBefore(model, before.slice(0, before.length - replaces));
    const second = next([...context, ...word.split(' ')]);
    const chance = second?.score ?? 0;
    const worth = score * passed * (alone + chance);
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
