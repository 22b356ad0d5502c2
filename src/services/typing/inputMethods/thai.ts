const TONE = /[\u0e48-\u0e4b]/;
const VOWEL_ABOVE_OR_BELOW = /\u0e31|[\u0e34-\u0e39]/;

/** Pairs that look like one letter, but that a voice cannot read. */
const LOOK_LIKE: Record<string, string> = { เเ: 'แ', '\u0e4dา': 'ำ' };

/** Marks may be typed in any order. They are stored in the one that voices and the word list expect. */
export function addThai(before: string, key: string): string {
  const last = before.slice(-1);
  const rest = before.slice(0, -1);
  if (last + key in LOOK_LIKE) return rest + LOOK_LIKE[last + key];
  if (TONE.test(last) && VOWEL_ABOVE_OR_BELOW.test(key)) return addThai(rest, key) + last;
  if (last === 'ำ' && TONE.test(key)) return addThai(rest, key) + last;
  // A consonant carries one tone and one such vowel, so a second corrects the first.
  const corrects = [TONE, VOWEL_ABOVE_OR_BELOW].some((kind) => kind.test(last) && kind.test(key));
  return (corrects ? rest : before) + key;
}
