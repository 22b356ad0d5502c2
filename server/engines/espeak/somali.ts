/** Somali spelling in the phonemes of espeak-ng's Arabic voice. Other letters stand for themselves. */
// prettier-ignore
const SOUNDS: Record<string, string> = {
  aa: 'a:', ee: 'e:', ii: 'i:', oo: 'o:', uu: 'u:', dh: 'd', kh: 'x', sh: 'S',
  c: 'A', j: 'dZ', r: 'R', x: 'H', y: 'j', "'": '?',
};
const LETTER = /aa|ee|ii|oo|uu|dh|kh|sh|[a-z']/g;

const UNITS = ['eber', 'kow', 'laba', 'saddex', 'afar', 'shan', 'lix', 'toddoba', 'siddeed', 'sagaal'];
// prettier-ignore
const TENS = ['toban', 'labaatan', 'soddon', 'afartan', 'konton', 'lixdan', 'toddobaatan', 'siddeetan', 'sagaashan'];
const SCALES = [
  [1_000_000, 'milyan'],
  [1000, 'kun'],
  [100, 'boqol'],
] as const;

function numberInWords(number: number): string {
  if (number < 10) return UNITS[number];
  const [size, name] = SCALES.find(([scale]) => number >= scale) ?? [10];
  const count = Math.floor(number / size);
  const round = !name ? TENS[count - 1] : count === 1 ? name : `${numberInWords(count)} ${name}`;
  return number % size === 0 ? round : `${round} iyo ${numberInWords(number % size)}`;
}

/** What looks like a telephone number or a code is read digit by digit. */
const digitsInWords = (digits: string) =>
  digits.startsWith('0') || digits.length > 7
    ? [...digits].map((digit) => UNITS[Number(digit)]).join(' ')
    : numberInWords(Number(digits));

export const spellSomaliNumbers = (text: string) =>
  text
    .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
    .replace(/(\d[\d.]*) ?%/g, ' boqolkiiba $1')
    .replace(/(?<=\d)\.(?=\d)/g, ' dhibic ')
    .replace(/\d+/g, (digits) => ` ${digitsInWords(digits)} `);

/** espeak-ng splits a longer clause wherever it likes, even inside the brackets. */
const WORDS_IN_A_CLAUSE = 10;
const LETTERS_IN_A_WORD = 24;
const WORD_OR_STOP = new RegExp(`[a-z][a-z']{0,${LETTERS_IN_A_WORD}}|[.,?!;:]`, 'g');

/** espeak-ng has no Somali. Its spelling is regular, and Arabic has nearly all of its sounds. */
export function somaliPhonemes(text: string) {
  const plain = spellSomaliNumbers(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[’ʼ]/g, "'");
  let words = 0;
  return (plain.match(WORD_OR_STOP) ?? [])
    .map((token) => {
      const letters = token.match(LETTER);
      words = letters ? words + 1 : 0;
      if (!letters) return token;
      const pause = words > 1 && words % WORDS_IN_A_CLAUSE === 1 ? ',' : '';
      return `${pause} [[${letters.map((letter) => SOUNDS[letter] ?? letter).join('')}]]`;
    })
    .join('')
    .trim();
}
