import { toKana } from 'wanakana';

const VOICING: Record<string, string> = { '゛': '\u3099', '゜': '\u309a' };
const SMALL_KEY = '小';
const LARGE = 'あいうえおつやゆよわかけ';
const SMALL = 'ぁぃぅぇぉっゃゅょゎゕゖ';

export const isKanaModifier = (key: string) => key === SMALL_KEY || key in VOICING;
export const isKanaKey = (key: string) => /^[ぁ-ゖー]$/.test(key) || isKanaModifier(key);

function modify(kana: string, key: string): string {
  if (key === SMALL_KEY) return SMALL[LARGE.indexOf(kana)] ?? LARGE[SMALL.indexOf(kana)] ?? kana;
  const [plain] = kana.normalize('NFD');
  const voiced = (plain + VOICING[key]).normalize('NFC');
  if (voiced.length > 1) return kana;
  return voiced === kana ? plain : voiced;
}

/** ゛, ゜ and 小 change the kana before them, and change it back when pressed again. */
export function addKana(before: string, key: string): string {
  return isKanaModifier(key) ? before.replace(/[ぁ-ゖ]$/, (kana) => modify(kana, key)) : before + key;
}

/** Latin letters wait at the end of the reading until they spell a kana. */
export const addRomaji = (reading: string, letter: string) => toKana(reading + letter, { IMEMode: true });

/** A last "n" was waiting to see whether a vowel would follow. */
export const finishRomaji = (reading: string) => reading.replace(/n$/, 'ん');
