const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;
/** Word's bullets are private characters of the Symbol and Wingdings fonts. */
const BULLET = /^(?:[•◦▪‣●○■\uF0B7\uF0A7]\s*|[-–*·](?:\s+|$)|o\t)/;
const NUMBER = /^(\d{1,5})[.)]\s+/;

const numberOf = (text = '') => Number(NUMBER.exec(text)?.[1]);

/**
 * The items of a list, as a word processor, an email or a spreadsheet's column gives them, without bullets
 * or numbers. Lines are counted from 1, blank ones included.
 */
export function listLines(list: string): { text: string; line: number }[] {
  const lines = list
    .split(LINE_BREAK)
    .map((text, index) => ({ text: text.trim().replace(BULLET, '').trim(), line: index + 1 }))
    .filter(({ text }) => text !== '');
  return lines.map(({ text, line }, index) => {
    // A number is a list's only if its neighbour counts on from it: "3. Mai" is a date.
    const number = numberOf(text);
    const counted =
      numberOf(lines[index - 1]?.text) === number - 1 || numberOf(lines[index + 1]?.text) === number + 1;
    return { text: counted ? text.replace(NUMBER, '') : text, line };
  });
}
