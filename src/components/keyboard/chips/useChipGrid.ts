import { useTextStyle, useWindowShape } from '@/components/ui';
import { useSettings } from '@/runtime/context';
import { PHONE_CHIPS, TABLET_CHIPS } from '@/services/talk';
import { size, space, useTheme } from '@/theme';

const TALL_PHONE = 700;
const LARGE_TEXT = 2;
/** Tamil words are about twice as wide as English ones, and its keys take two more rows. */
const TALL_FOR_TAMIL = 800;

/** How many chips there are, and how they stand. Wide words get two rows where there is the height. */
export function useChipGrid() {
  const { predictionCount } = useSettings('appearance');
  const { primaryLang } = useSettings('profile');
  const { tablet, landscape, height } = useWindowShape();
  const { fontScale } = useTheme();
  const { lineHeight } = useTextStyle({ preset: 'tile' });
  const forLargeText = fontScale >= LARGE_TEXT && height >= TALL_PHONE && !landscape;
  const forTamil = primaryLang === 'ta' && height >= TALL_FOR_TAMIL && !tablet;
  const onPhone = primaryLang === 'ta' && !forLargeText && !forTamil ? PHONE_CHIPS - 1 : PHONE_CHIPS;
  const count = predictionCount ?? (tablet ? TABLET_CHIPS : onPhone);
  const twoRows = count > 3 && (forLargeText || forTamil);
  const wanted = lineHeight + (tablet ? size.target : space.xl);
  return {
    count,
    columns: twoRows ? Math.ceil(count / 2) : count,
    height: Math.round(Math.max(size.target + space.sm, Math.min(wanted, height / (twoRows ? 13 : 9)))),
  };
}
