import escapeHtml from 'escape-html';

import { APP_NAME } from '@/lib/appName';
import { LANGUAGES } from '@/lib/languages';
import { fittedSize, leastHeightOf } from '@/theme/fitting';
import type { LanguageTag } from '@/types/enums';

/** On their side, in points. */
export const PAPERS = { a4: { width: 842, height: 595 }, letter: { width: 792, height: 612 } };
export type Paper = keyof typeof PAPERS;

const LETTER_REGIONS = /-(US|CA|MX|PH|PR|CL|CO|CR|GT|NI|PA|SV|VE|BZ)\b/;

export const usualPaper = (locale = ''): Paper => (LETTER_REGIONS.test(locale) ? 'letter' : 'a4');

export interface Page {
  title: string;
  /** Of the title and the order of columns. */
  lang: LanguageTag;
  html: string;
}

/** Lengths are in thousandths of the page's width, since print engines disagree on the size of a pixel. */
const length = (units: number) => `${(units / 10).toFixed(2)}cqw`;

/** What the margins and the title leave on either paper. */
export const ROOM = { width: 920, height: 570 };

const LEADING = 1.45;

/** With a space wherever a line may end. A script without spaces still breaks, and so does a word wider than its box. */
function withBreaks(text: string, lang: LanguageTag, width: number) {
  const isTooWide = (word: string) => leastHeightOf(word, { width, leading: LEADING }) === Infinity;
  const halved = (letters: string[]): string =>
    letters.length > 1 && isTooWide(letters.join(''))
      ? `${halved(letters.slice(0, letters.length / 2))} ${halved(letters.slice(letters.length / 2))}`
      : letters.join('');
  const spaced = LANGUAGES[lang].spaced ? text : text.replace(/\S{8}/gu, '$& ');
  return spaced.replace(/\S+/g, (word) => halved([...word]));
}

/** The lowest box of this width that `fitted` can fit the text in. */
export const leastHeight = (text: string, lang: LanguageTag, width: number) =>
  leastHeightOf(withBreaks(text, lang, width), { width, leading: LEADING });

/** Text at the largest size that fits the box. */
export function fitted(
  text: string,
  lang: LanguageTag,
  box: { width: number; height: number; largest: number },
) {
  const breakable = withBreaks(text, lang, box.width);
  const size = fittedSize(breakable, { ...box, leading: LEADING, maxLines: Infinity });
  return `<p lang="${lang}" dir="auto" style="font-size:${length(size)}">${escapeHtml(text)}</p>`;
}

const STYLE = `
* { box-sizing: border-box; margin: 0; min-width: 0; min-height: 0; }
body { color: #000; font-weight: 600; line-height: ${LEADING}; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
section { container-type: size; overflow: hidden; break-inside: avoid; }
section + section { break-before: page; }
.page { height: 100%; padding: 3cqw 4cqw 3.6cqw; display: flex; flex-direction: column; gap: 1cqw; }
header { display: flex; align-items: baseline; justify-content: space-between; gap: 2cqw; font-size: 1.4cqw; white-space: nowrap; }
h1 { font-size: 2.6cqw; font-weight: inherit; overflow: hidden; text-overflow: ellipsis; }
p { overflow-wrap: anywhere; flex: none; max-width: 100%; }
.tiles, .keys { flex: 1; display: grid; gap: 0.8cqw; grid-auto-rows: minmax(0, 1fr); }
.tile, .key { display: flex; flex-direction: column; align-items: center; justify-content: center; text-align: center; border: 0.15cqw solid #2B2620; border-radius: 0.8cqw; }
.tile { padding: 0.5cqw; overflow: hidden; justify-content: safe center; }
.tile img { flex: 1; height: 0; width: 100%; object-fit: contain; }
.keys, .row { gap: 0.5cqw; }
.row { display: flex; }
.row .row { flex: 1; }
.number { flex: none; width: 3.4cqw; display: grid; place-items: center; border-radius: 0.8cqw; background: #F8E9A0; font-size: 1.8cqw; }
.word { background: #F1ECDD; }
ol { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 2cqw; padding: 0.6cqw 0 0; list-style: none; font-size: 1.3cqw; flex: none; }
li { border-top: 0.3cqw solid #A8441F; padding-top: 0.4cqw; }
`;

interface Layout {
  paper: Paper;
  /** The addresses of fonts, most preferred first. The system's draw whatever they lack. */
  fonts: readonly string[];
  pageNumber(page: number): string;
}

export function documentOf(pages: readonly Page[], { paper, fonts, pageNumber }: Layout): string {
  const { width, height } = PAPERS[paper];
  const faces = fonts.map(
    (uri, index) => `@font-face { font-family: f${index}; font-weight: 600; src: url(${uri}); }`,
  );
  const sections = pages.map(
    (
      { title, lang, html },
      index,
    ) => `<section lang="${lang}" dir="${LANGUAGES[lang].direction}"><div class="page">
<header><h1 dir="auto">${escapeHtml(title)}</h1>${escapeHtml(pageNumber(index + 1))}</header>${html}</div></section>`,
  );
  // A section is a little lower than its paper, or rounding would spill it onto a blank page.
  return `<!doctype html><html><head><meta charset="utf-8"><title>${APP_NAME}</title><style>${faces.join('')}${STYLE}
@page { size: ${paper} landscape; margin: 0; }
body { font-family: ${fonts.map((_, index) => `f${index}, `).join('')}system-ui, sans-serif; }
section { aspect-ratio: ${width} / ${height - 4}; }
</style></head><body>${sections.join('')}</body></html>`;
}
