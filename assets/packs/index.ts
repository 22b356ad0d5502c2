import type { LanguageTag } from '@/types/enums';

import en from './en.pack';
import ja from './ja.pack';
import sv from './sv.pack';
import zh from './zh.pack';

/** Each is fetched or read only when its language is chosen. */
// prettier-ignore
export const PACK_FILES: Partial<Record<LanguageTag, number>> = {
  en, ja, sv, zh,
};
