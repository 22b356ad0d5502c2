import { useTextStyle, useWindowShape } from '@/components/ui';
import { useSettings } from '@/runtime/context';
import { size } from '@/theme';

import { chipGridOf, enlarged, type ChipNeeds } from './chipGrid';

export function useChipNeeds(): ChipNeeds {
  const { fontSize, lineHeight } = useTextStyle({ preset: 'tile' });
  return {
    count: useSettings('appearance').predictionCount,
    tablet: useWindowShape().tablet,
    wideWords: useSettings('profile').primaryLang === 'ta',
    fontSize,
    lineHeight,
  };
}

/** How chips stand in a width where no keys compete for the height. */
export const useChipGrid = (width: number) => enlarged(chipGridOf(useChipNeeds(), width), size.row);
