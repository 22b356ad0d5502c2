import { useWindowShape } from '@/components/ui';
import { size, useTheme } from '@/theme';

const LOW_PHONE = 700;
const LARGE_TEXT = 1.5;

/** On a low phone with large text, the tabs give up their labels to leave the words and keys more room. */
export function useTabHeight() {
  const { short, tablet, height } = useWindowShape();
  const crowded = useTheme().fontScale >= LARGE_TEXT && height < LOW_PHONE && !tablet;
  return short || crowded ? size.target : size.row;
}
