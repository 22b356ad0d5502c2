import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/lib/clamp';
import { size, space } from '@/theme';

import { useWindowShape } from './layout';
import { useTextStyle } from './Text';

const ROWS = { least: 3, most: 10 };

/** How many two-line rows make a page that needs no scrolling, when the rest takes `frameHeight`. */
export function useRowsThatFit(frameHeight: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowShape().height - top - bottom - frameHeight;
  const wording =
    useTextStyle({ preset: 'strong' }).lineHeight + useTextStyle({ preset: 'caption' }).lineHeight;
  const rows = Math.floor(room / (Math.max(size.row, wording + space.lg) + 1));
  return clamp(rows, ROWS.least, ROWS.most);
}
