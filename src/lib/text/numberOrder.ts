/** Groups of digits, as in a telephone number or a date. Right-to-left text would show them in reverse. */
const DIGIT_GROUPS =
  /(?<![\p{Nd}.,:/])\+?(?:\(\+?\p{Nd}+\)|\p{Nd}+)(?:[ \u2010-\u2013-](?:\(\p{Nd}+\) ?)?\p{Nd}+)+(?!\p{Nd}|[.,:/]\p{Nd})|\+\p{Nd}{5,}/gu;
/** With fewer digits it is a range or two numbers, which are read in the text's own direction. */
const ONE_NUMBER = /(?:\p{Nd}\P{Nd}*){5}/u;

/** An override, since an isolate would still reverse groups of Arabic-Indic digits. */
export const ORDER_MARKS = { start: '\u202d', end: '\u202c' };
const MARKS = /[\u202c\u202d]/g;

export const hasRightToLeft = (text: string) => /[\u0590-\u08ff]/.test(text);

/** Where the numbers stand that must be drawn from left to right. */
export const groupedNumbers = (text: string) =>
  [...text.matchAll(DIGIT_GROUPS)]
    .filter(([number]) => ONE_NUMBER.test(number))
    .map(({ 0: number, index }) => ({ start: index, end: index + number.length }));

/** For drawing only: the text with invisible marks around those numbers. */
export const withNumbersInOrder = (text: string) =>
  text.replace(DIGIT_GROUPS, (number) =>
    ONE_NUMBER.test(number) ? ORDER_MARKS.start + number + ORDER_MARKS.end : number,
  );

export const withoutOrderMarks = (drawn: string) => drawn.replace(MARKS, '');

/** The place in the text for one in what is drawn. */
export const textPosition = (drawn: string, position: number) =>
  position - (drawn.slice(0, position).match(MARKS)?.length ?? 0);

/** The place in what is drawn for one in the text. */
export function drawnPosition(drawn: string, position: number): number {
  let at = position;
  for (const { index } of drawn.matchAll(MARKS)) if (index < at) at++;
  return at;
}
