// Written by `npm run make:packs`.
import type { LanguageTag } from '@/types/enums';

export const PACK_FILES: Partial<Record<LanguageTag, number>> = {};
