import { FIRST_WORD, SENTENCE_START } from '@/services/prediction/pack/format';

import { countIn, type Grams } from './table';

const MOST_CHIPS = 6;
const SPOKEN_WEIGHT = 0.8;
/** More than one step of a stored cost, so that the order survives rounding. */
const LEAD = 1.2;

/**
 * Stories open with "he" and news with "in". This lifts just above them the words with which people open
 * what they say, so that those are the chips on an empty message.
 */
export function liftOpeners(
  pairs: Grams,
  probabilities: Float32Array,
  starts: Uint32Array,
  spoken: Uint32Array,
) {
  const counts = countIn(pairs, starts, spoken);
  const meritOf = (gram: number) =>
    (SPOKEN_WEIGHT * counts[gram]) / spoken.length + (1 - SPOKEN_WEIGHT) * probabilities[gram];
  const openers = Array.from({ length: pairs.firsts[SENTENCE_START + 1] }, (_, gram) => gram)
    .filter((gram) => pairs.words[gram] >= FIRST_WORD)
    .sort((a, b) => meritOf(a) - meritOf(b));
  const total = () => openers.reduce((sum, gram) => sum + probabilities[gram], 0);
  const before = total();
  let highest = 0;
  for (const [index, gram] of openers.entries()) {
    if (index >= openers.length - MOST_CHIPS)
      probabilities[gram] = Math.max(probabilities[gram], highest * LEAD);
    highest = Math.max(highest, probabilities[gram]);
  }
  const growth = total() / before;
  for (const gram of openers) probabilities[gram] /= growth;
}
