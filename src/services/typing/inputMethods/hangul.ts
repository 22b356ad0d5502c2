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

/** Lone jamo after the caret join the syllable that a correction has made for them. Laughter, ㅋㅋ, stays. */
export function joinJamo(before: string, after: string): [before: string, after: string] {
  const joined = isJamo(after.charAt(0)) && after[0] !== after[1] && addJamo(before, after[0]);
  return joined && /[가-힣]$/.test(joined) ? joinJamo(joined, after.slice(1)) : [before, after];
}

export const removeJamo = (before: string) => before.slice(0, -1) + removeLastCharacter(before.slice(-1));
