import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The characters of a text as a reader counts them: an emoji or a conjunct is one. */
export const graphemes = (text: string): string[] => [...splitGraphemes(text)];

/** The nearest position at or before `index` that is not inside a character. */
export function snapToGrapheme(text: string, index: number): number {
  if (index >= text.length) return text.length;
  if (!(index > 0)) return 0;
  // Reading from the last space keeps this quick in a long note.
  let position = Math.max(0, text.lastIndexOf(' ', index - 1));
  for (const character of splitGraphemes(text.slice(position))) {
    if (position + character.length > index) break;
    position += character.length;
  }
  return position;
}

/** The character that ends at `index`, or '' at the start. */
export const graphemeBefore = (text: string, index = text.length): string =>
  text.slice(snapToGrapheme(text, index - 1), index);

/** The character that starts at `index`, or '' at the end. */
export const graphemeAfter = (text: string, index: number): string =>
  splitGraphemes(text.slice(index)).next().value ?? '';

/** The text, or if it is longer than `length`, its first words and an ellipsis. */
export const openingOf = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, snapToGrapheme(text, length)).replace(/\s\S*$/, '')}…` : text;
