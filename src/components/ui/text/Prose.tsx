import { longestWordInEms, size, space, TEXT_PRESETS, type TextPreset } from '@/theme';

import { useWindowShape } from '../layout/flex';
import { useSpoken } from '../select';
import { Text, useTextStyle, type TextProps } from './Text';

/** The preset's font size, or less if a word would be split on a form's line with `taken` points used up. */
export function useWholeWords(text: string, preset: TextPreset, taken: number, largest?: number): number {
  const { fontSize } = useTextStyle({ preset, size: largest });
  const room = Math.min(useWindowShape().width, size.readable) - taken;
  return Math.min(fontSize, Math.max(TEXT_PRESETS.small.size, Math.floor(room / longestWordInEms(text))));
}

/** Text that someone who cannot see it needs too, so auditory preview says it. */
export function SpokenText(props: ProseProps) {
  useSpoken(props.children, props.lang);
  return <Prose {...props} />;
}

export interface ProseProps extends TextProps {
  children: string;
  /** The width of whatever shares its line. */
  beside?: number;
}

/** The margins of a screen and of a card on it. */
const MARGINS = 4 * space.lg + space.sm;
/** Longer than a word, such as a link. It may break, or it would shrink all that is round it. */
const NO_WORD = /\S{26,}/g;

/** Running text, which gives up size where one of its words would be split. */
export function Prose({ beside = 0, ...text }: ProseProps) {
  const words = text.children.replace(NO_WORD, '');
  return <Text {...text} size={useWholeWords(words, text.preset ?? 'body', MARGINS + beside, text.size)} />;
}
