import { longestWordInEms, size, TEXT_PRESETS, type TextPreset } from '@/theme';

import { useWindowShape } from './layout';
import { useTextStyle } from './Text';

/** The preset's font size, or less if a word would be split on a form's line with `taken` points used up. */
export function useWholeWords(text: string, preset: TextPreset, taken: number, largest?: number): number {
  const { fontSize } = useTextStyle({ preset, size: largest });
  const room = Math.min(useWindowShape().width, size.readable) - taken;
  return Math.min(fontSize, Math.max(TEXT_PRESETS.small.size, Math.floor(room / longestWordInEms(text))));
}
