import { size, space } from '@/theme/tokens';

export interface ComposerNeeds {
  window: { width: number; landscape: boolean; short: boolean; tablet: boolean };
  /** What the tabs and the system leave of the window's height. */
  height: number;
  /** Of one row of buttons, with its gap. */
  barHeight: number;
  chipsHeight: number;
  shortcutsHeight: number;
  /** 0 with a system or Bluetooth keyboard. */
  keyRows: number;
  fewKeys: boolean;
  sentence: boolean;
}

const WIDE = 560;
const KEY_HEIGHT = { cramped: 40, usual: 80, large: 112 };
const SHEET_HEIGHT = {
  oneLine: size.target + space.xs,
  twoLines: size.target * 2 + space.xs,
  threeLines: size.target * 3 + space.xs,
  ample: size.target * 5,
};

function shapeOf({ window: { width, landscape, short }, keyRows }: ComposerNeeds) {
  if (width < WIDE) return 'column';
  if (keyRows === 0) return short ? 'wide' : 'column';
  if (short) return 'panes';
  return landscape ? 'wide' : 'column';
}

/**
 * How the parts share a window: in a `column` when it is upright, with the actions beside the sheet when it
 * is `wide`, and in two `panes` on a phone on its side. Short of height, the sentence suggestion gives way
 * first, then the sheet goes down to one line, and last the keys shrink.
 */
export function planComposer(needs: ComposerNeeds) {
  const { window, barHeight, chipsHeight, keyRows } = needs;
  const shape = shapeOf(needs);
  const room = needs.height - space.lg;
  const bars = (shape === 'wide' ? 0 : barHeight) + needs.shortcutsHeight;
  const besideKeys = room - chipsHeight - keyRows * size.target;
  const forSheet = (shape === 'panes' ? room : besideKeys) - bars;

  const sentence = needs.sentence && (shape === 'wide' || forSheet - barHeight >= SHEET_HEIGHT.twoLines);
  // Each of these heights lets one more tool stand in the sheet's margin, which widens the text.
  const sheetHeight = [SHEET_HEIGHT.threeLines, SHEET_HEIGHT.twoLines].find(
    (height) => height <= forSheet - (sentence ? barHeight : 0),
  );
  const lacking = Math.max(0, shape === 'panes' ? -besideKeys : SHEET_HEIGHT.oneLine - forSheet);
  const largeKeys = window.tablet || needs.fewKeys;
  return {
    shape,
    sentence,
    tight: window.short || forSheet < SHEET_HEIGHT.ample,
    sheet: {
      flexGrow: 1,
      flexBasis: sheetHeight ?? SHEET_HEIGHT.oneLine,
    },
    keys: {
      flexGrow: largeKeys ? 3 : 1.5,
      flexBasis: Math.max(keyRows * KEY_HEIGHT.cramped, keyRows * size.target - lacking),
      maxHeight: keyRows * (largeKeys ? KEY_HEIGHT.large : KEY_HEIGHT.usual),
    },
  } as const;
}
