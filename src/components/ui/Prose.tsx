import { space } from '@/theme';

import { Text, type TextProps } from './Text';
import { useWholeWords } from './useWholeWords';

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
