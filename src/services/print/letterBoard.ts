import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { LANGUAGES } from '@/lib/languages';
import type { Key, Layout } from '@/services/typing';
import type { LanguageTag } from '@/types/enums';

import { fitted, ROOM, type Page } from './page';

/** Without text, it keeps the place of a key that means nothing on paper, such as Shift. */
interface PaperKey {
  text: string;
  width: number;
  isWord?: boolean;
}

const INSTRUCTIONS = ['yes', 'rows', 'letters', 'wait'] as const;
const INSTRUCTIONS_HEIGHT = 110;
const MOST_IN_A_ROW = 16;

/** The user's own keys where they have them, and then what the screen keeps on other layers. */
function rowsOf({ letters, more = [] }: Layout, rightToLeft: boolean, t: TFunction): PaperKey[][] {
  const onPaper = ({ kind, face, width }: Key): PaperKey =>
    kind === 'space' || kind === 'backspace'
      ? { text: kind === 'space' ? t('keys.space') : t('common.delete'), width, isWord: true }
      : { text: kind === 'letter' || kind === 'symbol' ? face : '', width };
  const shown = new Set(letters.flat().map(({ id }) => id));
  const others = more.flat().filter(({ id, kind }) => kind === 'letter' && !shown.has(id));
  const rowCount = Math.ceil(others.length / MOST_IN_A_ROW);
  const perRow = Math.ceil(others.length / rowCount);
  const replies = [
    t('phrases.starter.yes'),
    t('phrases.starter.no'),
    t('print.startAgain'),
    t('print.finished'),
  ];
  return [
    ...letters.map((row) => row.map(onPaper)),
    ...Array.from({ length: rowCount }, (_, row) =>
      others.slice(row * perRow, (row + 1) * perRow).map(onPaper),
    ),
    Array.from('1234567890', (text) => ({ text, width: 1 })),
    (rightToLeft ? replies.reverse() : replies).map((text) => ({ text, width: 1, isWord: true })),
  ].filter((row) => row.some(({ text }) => text));
}

/** `t` gives the strings of the board's own language. Its rows are numbered for a partner to scan. */
export function letterBoardPage(layout: Layout, lang: LanguageTag, t: TFunction): Page {
  const rows = rowsOf(layout, LANGUAGES[lang].direction === 'rtl', t);
  const height = (ROOM.height - INSTRUCTIONS_HEIGHT) / rows.length - 6;

  const drawRow = (row: PaperKey[], index: number) => {
    const unit = (ROOM.width - 40) / row.reduce((sum, { width }) => sum + width, 0);
    const keys = row.map(({ text, width, isWord }) => {
      const label = fitted(text, lang, { width: unit * width - 12, height, largest: isWord ? 24 : 48 });
      const unseen = text ? '' : ';visibility:hidden';
      return `<div class="key${isWord ? ' word' : ''}" style="flex:${width}${unseen}">${label}</div>`;
    });
    // A layout lists its keys from the left in every language.
    return `<div class="row"><div class="number">${index + 1}</div><div class="row" dir="ltr">${keys.join('')}</div></div>`;
  };

  const steps = INSTRUCTIONS.map((step) => `<li>${escapeHtml(t(`print.partner.${step}`))}</li>`);
  return {
    title: t('print.letterBoard'),
    lang,
    html: `<div class="keys">${rows.map(drawRow).join('')}</div><ol>${steps.join('')}</ol>`,
  };
}
