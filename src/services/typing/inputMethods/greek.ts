const COMBINING: Record<string, string> = { '¨': '\u0308', '΄': '\u0301' };
const WAITING = /[¨΄]{1,2}$/;

export const isDeadAccent = (key: string) => key in COMBINING;
export const withoutDeadAccent = (text: string) => text.replace(WAITING, '');

/** As on every Greek keyboard, an accent is typed first and waits for its vowel. Twice takes it back. */
export function addGreek(before: string, key: string): string {
  const settled = withoutDeadAccent(before);
  const waiting = before.slice(settled.length);
  if (isDeadAccent(key)) return settled + (waiting.includes(key) ? waiting.replace(key, '') : waiting + key);

  const marks = Object.keys(COMBINING).flatMap((accent) =>
    waiting.includes(accent) ? COMBINING[accent] : [],
  );
  const accented = (key + marks.join('')).normalize('NFC');
  return settled + (accented.length === 1 ? accented : key);
}

/** σ inside a word and ς at its end, around a caret that has `after` behind it. The last word may still grow. */
export function withSigmas(before: string, after: string): string {
  const end = before.slice(-3).replace(/ς(?=\p{L})/gu, 'σ');
  const last = /^\p{L}/u.test(after)
    ? end.replace(/ς$/, 'σ')
    : /^[^']/.test(after)
      ? end.replace(/(?<=\p{L})σ$/u, 'ς')
      : end;
  return before.slice(0, -3) + last;
}
