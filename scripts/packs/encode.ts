import {
  FIRST_LETTER_BYTE,
  FIRST_WIDE_BYTE,
  NARROW_LETTERS,
  WORDS_PER_BLOCK,
  writePackData,
  type Level,
  type WordData,
} from '@/services/prediction/pack/format';

const MOST_LETTERS = NARROW_LETTERS + (256 - FIRST_WIDE_BYTE) * 256;
/** An n-gram that gains less is left out even when there is room. */
const LOWEST_PRICE = 1e-9;
const NEAR_ENOUGH = 0.99;
const MOST_TRIES = 40;

/** Each word is written as the number of letters that it shares with the one before, then the rest. */
export function encodeWords(words: readonly string[]): WordData {
  const uses = new Map<string, number>();
  for (const unit of words.join('').split('')) uses.set(unit, (uses.get(unit) ?? 0) + 1);
  const alphabet = [...uses].sort((a, b) => b[1] - a[1]).map(([unit]) => unit);
  if (alphabet.length > MOST_LETTERS) throw new Error(`A pack can hold ${MOST_LETTERS} different letters`);
  const codes = new Map(alphabet.map((unit, code) => [unit, code]));

  const text: number[] = [];
  const blocks: number[] = [];
  words.forEach((word, id) => {
    let shared = 0;
    if (id % WORDS_PER_BLOCK === 0) blocks.push(text.length);
    else {
      const most = Math.min(word.length, FIRST_LETTER_BYTE - 1);
      while (shared < most && word[shared] === words[id - 1][shared]) shared++;
    }
    text.push(shared);
    for (const unit of word.slice(shared).split('')) {
      const code = codes.get(unit) ?? 0;
      const wide = code - NARROW_LETTERS;
      if (wide < 0) text.push(FIRST_LETTER_BYTE + code);
      else text.push(FIRST_WIDE_BYTE + (wide >> 8), wide & 0xff);
    }
  });
  return {
    alphabet: Uint16Array.from(alphabet, (unit) => unit.charCodeAt(0)),
    text: Uint8Array.from(text),
    blocks: Uint32Array.from(blocks),
  };
}

/** Looks for the price of an n-gram at which the pack just fits. */
export function fitToBudget(words: WordData, levelsAt: (price: number) => Level[], budget: number): Uint8Array {
  let [tooLow, highEnough] = [LOWEST_PRICE, 1];
  let price = 0.5 / budget;
  let best: Uint8Array | undefined;
  for (let tries = 0; tries < MOST_TRIES && tooLow < NEAR_ENOUGH * highEnough; tries++) {
    const file = writePackData({ words, levels: levelsAt(price) });
    if (file.length > budget) tooLow = price;
    else [best, highEnough] = [file, price];
    if (best && best.length >= NEAR_ENOUGH * budget) break;
    // Size falls about as the price to the power of 2/3. Where that guess is off, halve the range.
    const guess = price * (file.length / budget / Math.sqrt(NEAR_ENOUGH)) ** 1.5;
    price = guess > tooLow && guess < highEnough ? guess : Math.sqrt(tooLow * highEnough);
  }
  if (!best) throw new Error(`The words alone take more than ${budget} bytes`);
  return best;
}
