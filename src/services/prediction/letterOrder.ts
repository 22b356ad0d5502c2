import orders from '@assets/packs/letters.json';

import type { LanguageTag } from '@/types/enums';

/**
 * A language's letters and the space, most often typed first, for someone who takes a chip once it shows.
 * The pack builder works it out. It is kept apart from the pack, so that no key moves when that loads.
 */
export const lettersByUse = (lang: LanguageTag): string[] => [...orders[lang]];
