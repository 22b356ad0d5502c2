import { shuffled } from './random';
import type { Grams } from './table';

const LESSONS_PER_EXAMPLE = 60;
const STEP = 0.02;
const FADING = 0.02;
const LONGEST = 24;

/**
 * Orders sentences by how much they are like the examples, most alike first. The judge is a logistic
 * regression that tells the two apart by their words, pairs of words and length.
 */
export function byLikeness(table: Grams[], starts: Uint32Array, examples: Uint32Array, others: Uint32Array) {
  const [singles, pairs] = table;
  const ofWord = new Float32Array(singles.size);
  const ofPair = new Float32Array(pairs.size);
  const ofLength = new Float32Array(LONGEST + 1);
  const lengthOf = (sentence: number) => Math.min(LONGEST, starts[sentence + 1] - starts[sentence]);

  function wordingOf(sentence: number): number {
    let score = 0;
    for (let position = starts[sentence] + 1; position < starts[sentence + 1]; position++) {
      score += ofWord[singles.at[position]] + ofPair[pairs.at[position]];
    }
    return score;
  }

  function teach(sentence: number, answer: number) {
    const error = answer - 1 / (1 + Math.exp(-wordingOf(sentence) - ofLength[lengthOf(sentence)]));
    const nudge = (weights: Float32Array, at: number) =>
      (weights[at] += STEP * (error - FADING * weights[at]));
    nudge(ofLength, lengthOf(sentence));
    for (let position = starts[sentence] + 1; position < starts[sentence + 1]; position++) {
      nudge(ofWord, singles.at[position]);
      nudge(ofPair, pairs.at[position]);
    }
  }

  const [alike, unlike] = [shuffled(examples), shuffled(others)];
  for (let lesson = 0; lesson < LESSONS_PER_EXAMPLE * alike.length; lesson++) {
    teach(alike[lesson % alike.length], 1);
    teach(unlike[lesson % unlike.length], 0);
  }
  const scores = new Float32Array(starts.length);
  for (const sentence of others) scores[sentence] = wordingOf(sentence) + ofLength[lengthOf(sentence)];
  return others.slice().sort((a, b) => scores[b] - scores[a]);
}
