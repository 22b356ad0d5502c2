import type { LanguageTag } from '@/types/enums';

import { frequencyLayout } from './frequency';
import { alphabeticalLayout, standardLayout } from './standard';
import { tenKeyLayout } from './tenKey';
import type { Arrangement, Layout } from './types';

/** `frequencyOrder` is the language's `scanLetters`, most typed first, as its pack ranks them. */
export function layoutFor(
  lang: LanguageTag,
  arrangement: Arrangement,
  frequencyOrder: readonly string[] = [],
): Layout {
  switch (arrangement) {
    case 'standard':
      return standardLayout(lang);
    case 'alphabetical':
      return alphabeticalLayout(lang);
    case 'frequency':
      return frequencyLayout(lang, frequencyOrder);
    case 'tenKey':
      return tenKeyLayout(lang);
  }
}
