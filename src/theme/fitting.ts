import { remembered } from '@/lib/remembered';

import { size as sizes } from './tokens';

/** Advance widths of the bold faces in ems, rounded up. The first match counts. */
const WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ ilj'’.,:;!|ıíì]/, 0.3],
  [/[ftrI()-]/, 0.43],
  [/[csz?]/, 0.51],
  [/[aekvxy0-9åäáàéè]/, 0.59],
  [/[mwMW@%æœжмфшщыюЖМФШЩЫЮωψφ]/, 0.96],
  [/\p{Lu}/u, 0.74],
  [/[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]/u, 0.65],
  [/[ాం]/, 0.5],
  [/[\p{Mn}\p{Cf}]/u, 0.02],
  [/[اأإآلدذرزوؤژڑڈ]/, 0.42],
  [/[سشصض]/, 1],
  [/\p{Script=Arabic}/u, 0.6],
  [/[\p{Script=Hebrew}\p{Script=Thai}]/u, 0.64],
  [/[ிு]/, 0.34],
  [/[ரடாூూ]/, 0.72],
  [/[சஈபே]/, 0.82],
  [/[எஏநதக]/, 0.88],
  [/[மழ]/, 0.91],
  [/[றஃயெ]/, 0.98],
  [/[அஞனஸஆஷ]/, 1.38],
  [/[ணஹஊொோ]/, 1.78],
  [/[ஔௌ]/, 2.3],
  [/\p{Script=Tamil}/u, 1.16],
  [/\p{Mc}/u, 0.42],
  [/[\p{Script=Devanagari}\p{Script=Bengali}\p{Script=Gurmukhi}]/u, 0.72],
  [/\p{Script=Telugu}/u, 0.86],
  [/\p{Extended_Pictographic}/u, 1.3],
  [/[^\0-\u2dff]/u, 1.02],
];
const OTHER_WIDTH = 0.66;
/** Most Arabic letters grow a tail at the end of a word. */
const ARABIC_TAIL = /(?![اأإآدذرزوؤژڑڈةه])\p{Script=Arabic}(?!\p{Script=Arabic})/gu;
const TAIL_WIDTH = 0.42;
const SMALLEST = 8;
/** A word that has to break is at least easy to read. */
const BROKEN_SIZE = 12;

/** A line may break after a space or a hyphen, and after any Chinese or Japanese character. */
const UNBREAKABLE_RUN = /[\u3000-\u9fff]|[^\s\u200b\-\u3000-\u9fff]+-?\s*|[\s-]/g;

const widthOf = remembered((character) => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH);

/** About how wide the text is drawn, in ems. */
export function widthInEms(text: string): number {
  let width = (text.match(ARABIC_TAIL)?.length ?? 0) * TAIL_WIDTH;
  for (const character of text) width += widthOf(character);
  return width;
}

interface Run {
  visible: number;
  withSpace: number;
}

const runsOf = (text: string): Run[] =>
  (text.match(UNBREAKABLE_RUN) ?? []).map((run) => ({
    visible: widthInEms(run.trimEnd()),
    withSpace: widthInEms(run),
  }));

/** Thai has no spaces, and breaks between the words of so long a run. */
const THAI_WORDS = /\p{Script=Thai}{12}/gu;

export const longestWordInEms = (text: string) =>
  runsOf(text.replace(THAI_WORDS, '$& ')).reduce((longest, { visible }) => Math.max(longest, visible), 0);

/** How many lines the runs take, and how much of the last one they use. */
function wrap(runs: readonly Run[], lineWidth: number) {
  let lines = 1;
  let used = 0;
  for (const { visible, withSpace } of runs) {
    if (visible > lineWidth) return { lines: Infinity, used: lineWidth };
    if (used + visible > lineWidth) [lines, used] = [lines + 1, 0];
    used += withSpace;
  }
  return { lines, used };
}

/** The height of the text at the smallest size that `fittedSize` gives. Infinity if a word is too wide even then. */
export const leastHeightOf = (text: string, { width, leading }: Pick<FitBox, 'width' | 'leading'>) =>
  wrap(runsOf(text), width / SMALLEST).lines * SMALLEST * leading;

export const lastLineInEms = (text: string, lineWidth: number) => wrap(runsOf(text), lineWidth).used;

export interface FitBox {
  width: number;
  height: number;
  largest: number;
  leading: number;
  maxLines: number;
}

/**
 * The largest font size at which the text fits the box with no word broken. It is worked out, not
 * measured, so that a chip is drawn once, at its final size, on every platform.
 */
export function fittedSize(text: string, { width, height, largest, leading, maxLines }: FitBox): number {
  const runs = runsOf(text);
  const fits = (size: number) => {
    const { lines } = wrap(runs, width / size);
    return lines <= maxLines && lines * size * leading <= height;
  };
  let [fitting, untried] = [SMALLEST, Math.floor(largest)];
  while (fitting < untried) {
    const size = Math.ceil((fitting + untried) / 2);
    if (fits(size)) fitting = size;
    else untried = size - 1;
  }
  return fitting;
}

/** As `fittedSize`, but a word that would be too small to read goes over several lines, if the box has them. */
export function legibleSize(text: string, box: FitBox): number {
  const whole = fittedSize(text, box);
  if (whole >= sizes.legible) return whole;
  const runs = runsOf(text);
  for (let size = BROKEN_SIZE; size >= sizes.legible; size--) {
    // Each line may end a letter short.
    const lineWidth = Math.max(1, box.width / size - OTHER_WIDTH);
    const lines = runs.reduce((sum, { visible }) => sum + Math.ceil(visible / lineWidth), 0);
    if (lines <= box.maxLines && lines * size * box.leading <= box.height) return size;
  }
  return whole;
}
