import { clamp } from '@/lib/clamp';
import { size, space } from '@/theme/tokens';

import { chipGridOf, enlarged, heightOf, type ChipNeeds } from './chips/chipGrid';
import { ampleKeyHeight } from './keys/keySizes';

export interface ComposerNeeds {
  window: { landscape: boolean; short: boolean; tablet: boolean };
  width: number;
  /** What the tabs and the system leave of the window's height, while the tabs have their labels. */
  height: number;
  /** What the tabs have given up for large text. */
  freedHeight: number;
  barHeight: number;
  shortcutsHeight: number;
  chips: ChipNeeds | null;
  /** 0 with a system or Bluetooth keyboard. */
  keyRows: number;
  keyColumns: number;
  scanning: boolean;
  sentence: boolean;
  /** Hold, Call and the pinned phrases are there, as they are not for a field or a note. */
  conversation: boolean;
  pins: boolean;
}

const WIDE = 480;
const KEY_HEIGHT = { cramped: 40, phone: 92, tablet: 120 };
/** Each of these heights lets one more tool stand in the sheet's margin, which widens the text. */
const SHEET_HEIGHT = {
  oneLine: size.target + space.xs,
  twoLines: size.target * 2 + space.xs,
  threeLines: size.target * 3 + space.xs,
};
const SIDE = { share: 0.21, least: 168, most: 280 };
/** Its share of the width. */
const KEYS_PANE = { least: 0.44, most: 0.58 };
const MESSAGE_PANE = size.target * 6 + space.lg;
const ROOMY_HEIGHT = 700;
/** Of the chips' row, while Speak stands in it. */
const MAIN_SHARE = 0.24;

function shapeOf({ window: { landscape, short }, width, keyRows, scanning }: ComposerNeeds) {
  if (width < WIDE) return 'column';
  if (keyRows === 0) return short ? 'wide' : 'column';
  if (short) return 'panes';
  return landscape && !scanning ? 'wide' : 'column';
}

/**
 * How the parts share a window: in a `column` when it is upright, with the actions beside the sheet when it
 * is `wide`, and in two `panes` on a phone on its side. Short of height, the pinned phrases give up their
 * own row first, then the sheet goes down to one line, then the dashed row goes, and last the keys shrink.
 *
 * The font size takes no room from any text, so a larger setting never makes text smaller: the chips grow
 * only into height that the keys' letters could not use.
 */
export function planComposer(needs: ComposerNeeds) {
  const { window, keyRows, scanning } = needs;
  const shape = shapeOf(needs);
  const gap = needs.height < ROOMY_HEIGHT ? space.xs : space.sm;
  const inside = needs.width - 2 * space.sm;
  const side = needs.conversation && window.tablet;
  const sideWidth = side ? Math.round(clamp(needs.width * SIDE.share, SIDE.least, SIDE.most)) : 0;
  const keysWidth =
    shape === 'panes'
      ? clamp(inside - MESSAGE_PANE, inside * KEYS_PANE.least, inside * KEYS_PANE.most)
      : inside - (side ? sideWidth + space.md : 0);
  const mainWidth = scanning ? Math.round(keysWidth * MAIN_SHARE) : 0;

  const bar = needs.barHeight + gap;
  const room = needs.height - space.md - gap;
  // Under scanning, Hold stands with the edits, and on a tablet on its side the dashed row does too.
  const oneBar = scanning && window.tablet && window.landscape;
  const bars =
    (shape === 'wide' ? 0 : bar) +
    (needs.conversation && !side && !scanning ? bar : 0) +
    (needs.shortcutsHeight > 0 && !side ? needs.shortcutsHeight + gap : 0);
  const aroundKeys = shape === 'panes' ? 0 : bars + SHEET_HEIGHT.oneLine + (scanning && needs.pins ? bar : 0);
  const low = room - aroundKeys - keyRows * KEY_HEIGHT.cramped < 2 * (size.target + gap);
  const grid = needs.chips && chipGridOf(needs.chips, keysWidth - mainWidth, { scanning, low });
  const underChips = room - (grid ? heightOf(grid) + gap : 0);
  const usualKeys = keyRows * size.target;
  let forSheet = (shape === 'panes' ? room : underChips - usualKeys - gap) - bars;

  const sentenceHeight = oneBar ? 0 : scanning ? bar : size.target + gap;
  const leftByPins = forSheet - bar - (needs.sentence ? sentenceHeight : 0);
  const pinsRow = needs.pins && !side && (scanning || leftByPins >= SHEET_HEIGHT.twoLines);
  if (pinsRow) forSheet -= bar;
  const sentence = needs.sentence && (shape === 'wide' || forSheet - sentenceHeight >= SHEET_HEIGHT.oneLine);
  if (sentence) forSheet -= sentenceHeight;

  const tallestKeys = keyRows * (window.tablet ? KEY_HEIGHT.tablet : KEY_HEIGHT.phone);
  const nearlyTwoLines = forSheet >= SHEET_HEIGHT.twoLines - space.md;
  const leastSheet = nearlyTwoLines ? SHEET_HEIGHT.twoLines : Math.max(forSheet, SHEET_HEIGHT.oneLine);
  const wantedSheet =
    forSheet >= SHEET_HEIGHT.threeLines + size.target ? SHEET_HEIGHT.threeLines : leastSheet;
  const forKeys = shape === 'panes' ? underChips : usualKeys + forSheet - wantedSheet;
  const keysHeight = clamp(forKeys, keyRows * KEY_HEIGHT.cramped, tallestKeys);
  const ampleKeys = keyRows * Math.max(size.target, ampleKeyHeight(keysWidth, needs.keyColumns));
  // With no keys, the chips grow only beside a sheet that has far more room than it needs.
  const spare = keyRows > 0 ? keysHeight - ampleKeys : Math.min(size.row, forSheet - 2 * wantedSheet);
  const chips = grid && enlarged(grid, Math.max(0, spare), needs.freedHeight);
  const taken = grid && chips ? heightOf(chips) - heightOf(grid) : 0;
  return {
    shape,
    short: window.short,
    gap,
    sideWidth,
    keysWidth,
    mainWidth,
    oneBar,
    pinsRow,
    sentence,
    chips,
    barHeight: needs.barHeight,
    /** The sheet takes whatever else is left. */
    leastSheetHeight: SHEET_HEIGHT.oneLine,
    keysHeight: keysHeight + needs.freedHeight - taken,
  } as const;
}

export type ComposerPlan = ReturnType<typeof planComposer>;
