import { useTextStyle, useWindowShape } from '@/components/ui';
import { useSettings } from '@/runtime/context';
import { size } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { chipGridOf, enlarged, type ChipNeeds } from './chipGrid';

/** The leading is read at one size, so that its rounding cannot shrink a word as the setting grows. */
export const useChipFont = (lang?: LanguageTag) => ({
  fontSize: useTextStyle({ preset: 'tile', lang }).fontSize,
  leading: useTextStyle({ preset: 'tile', lang, size: 100 }).lineHeight / 100,
});

export function useChipNeeds(): ChipNeeds {
  const { predictionCount, chipSymbols } = useSettings('appearance');
  return {
    count: predictionCount,
    symbols: chipSymbols,
    tablet: useWindowShape().tablet,
    wideWords: useSettings('profile').primaryLang === 'ta',
    ...useChipFont(),
  };
}

/** How chips stand in a width where no keys compete for the height. */
export const useChipGrid = (width: number) => enlarged(chipGridOf(useChipNeeds(), width), size.row);
