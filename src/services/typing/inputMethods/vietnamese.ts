const TONE = /\u0300|\u0301|\u0303|\u0309|\u0323/;
const VOWELS = 'aăâeêioôơuưy';
/** The u of "qu" and the i of "gi" belong to the consonant. */
const SYLLABLE = new RegExp(`^(qu|gi|[^${VOWELS}]*)([${VOWELS}]{1,3})([^${VOWELS}]*)$`, 'i');

/** Which of a syllable's vowels carries its tone, in the traditional spelling: hòa, hoàn, người. */
function toneBearer(vowels: string, closed: boolean): number {
  const marked = vowels.search(/[ăâêôơư][^ăâêôơư]*$/i);
  if (marked >= 0) return marked;
  return closed ? vowels.length - 1 : Math.max(0, vowels.length - 2);
}

function withTone(syllable: string, tone: string): string | null {
  const parts = SYLLABLE.exec(syllable);
  if (!parts) return null;
  const [, onset, vowels, coda] = parts;
  const at = onset.length + toneBearer(vowels, coda !== '') + 1;
  return (syllable.slice(0, at) + tone + syllable.slice(at)).normalize('NFC');
}

/**
 * A tone key may come at any point after the first vowel: the tone finds its place, and moves as the
 * syllable changes. Another tone replaces it, and the same one takes it off. `tail` is the rest of the
 * syllable, after the caret, and is part of the result.
 */
export function addVietnamese(before: string, key: string, tail = ''): string {
  const head = /\p{L}*$/u.exec(before.slice(-8))?.[0] ?? '';
  const isTone = TONE.test(key) && key.length === 1;
  const typed = head + (isTone ? '' : key) + tail;
  const decomposed = typed.normalize('NFD');
  const tone = TONE.exec(decomposed)?.[0] ?? '';
  const toneless = decomposed.replace(TONE, '').normalize('NFC');
  // A letter that comes with its tone, from a hardware keyboard, has it where its writer wants it.
  const placed = isTone
    ? withTone(toneless, key === tone ? '' : key)
    : !TONE.test(key.normalize('NFD')) && withTone(toneless, tone);
  return before.slice(0, before.length - head.length) + (placed || typed);
}
