import { assemble, removeLastCharacter } from 'es-hangul';

const LATIN_KEYS = 'qwertyuiopasdfghjklzxcvbnmQWERTOP';
const DUBEOLSIK = 'ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔㅁㄴㅇㄹㅎㅗㅓㅏㅣㅋㅌㅊㅍㅠㅜㅡㅃㅉㄸㄲㅆㅒㅖ';

export const isJamo = (key: string) => key.length === 1 && DUBEOLSIK.includes(key);

/** The jamo printed beside a Latin letter on a Korean hardware keyboard. */
export function jamoOnKey(key: string): string {
  return DUBEOLSIK[LATIN_KEYS.indexOf(key)] ?? DUBEOLSIK[LATIN_KEYS.indexOf(key.toLowerCase())] ?? key;
}

/** Builds on the last syllable. A vowel takes its final consonant away: 물 and ㅓ make 무러. */
export function addJamo(before: string, jamo: string): string {
  const last = before.slice(-1);
  return /[가-힣]/.test(last) || isJamo(last) ? before.slice(0, -1) + assemble([last, jamo]) : before + jamo;
}

export const removeJamo = (before: string) => before.slice(0, -1) + removeLastCharacter(before.slice(-1));
