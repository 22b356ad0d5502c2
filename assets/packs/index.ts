import type { LanguageTag } from '@/types/enums';

import bg from './bg.pack';
import bn from './bn.pack';
import cs from './cs.pack';
import cy from './cy.pack';
import da from './da.pack';
import en from './en.pack';
import fi from './fi.pack';
import hr from './hr.pack';
import ja from './ja.pack';
import so from './so.pack';
import sv from './sv.pack';
import ta from './ta.pack';
import th from './th.pack';
import ur from './ur.pack';
import zh from './zh.pack';

/** Each is fetched or read only when its language is chosen. */
// prettier-ignore
export const PACK_FILES: Partial<Record<LanguageTag, number>> = {
  bg, bn, cs, cy, da, en, fi, hr, ja, so, sv, ta, th, ur, zh,
};
