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
