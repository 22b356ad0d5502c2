// Unicode gives the Indic scripts one plan, so a letter has the same place in each script's block.
const placeOf = (letter: string) => (/^[\u0900-\u0d7f]/.test(letter) ? letter.charCodeAt(0) % 0x80 : -1);

const NUKTA = 0x3c;
const LONG_VOCALIC_R = 0x44;
const SIGN_TO_VOWEL = 0x38;

export function isVowelSign(key: string): boolean {
  const place = placeOf(key);
  return place >= 0x3e && place <= 0x4c && place !== LONG_VOCALIC_R;
}

/** The letter for a vowel that stands alone: आ for ा. */
export const fullVowel = (sign: string) => String.fromCharCode(sign.charCodeAt(0) - SIGN_TO_VOWEL);

function takesSign(letter: string): boolean {
  if (letter === '\u200d') return true;
  const place = placeOf(letter);
  return (place >= 0x15 && place <= 0x39) || (place >= 0x58 && place <= 0x5f) || place === NUKTA;
}

/** Vowels that people build from a bearer and a sign, as they were taught to write them. */
// prettier-ignore
const BUILT_VOWELS: Record<string, string> = {
  'अा': 'आ', 'अो': 'ओ', 'अौ': 'औ', 'अॉ': 'ऑ', 'अॅ': 'ॲ', 'एे': 'ऐ', 'অা': 'আ',
  'ਅਾ': 'ਆ', 'ਅੈ': 'ਐ', 'ਅੌ': 'ਔ', 'ੲਿ': 'ਇ', 'ੲੀ': 'ਈ', 'ੲੇ': 'ਏ', 'ੳੁ': 'ਉ', 'ੳੂ': 'ਊ', 'ੳੋ': 'ਓ',
};

/** A vowel sign with no consonant to sit on becomes the full vowel, so one key serves for both. */
export function addIndic(before: string, key: string): string {
  const last = before.slice(-1);
  const joined = BUILT_VOWELS[last + key] ?? (last + key).normalize('NFC');
  if (last && joined.length === 1) return before.slice(0, -1) + joined;
  return before + (isVowelSign(key) && !takesSign(last) ? fullVowel(key) : key);
}
