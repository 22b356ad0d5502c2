import type { LanguageTag } from '@/types/enums';

import { lowerCase } from './casing';

const EVERYWHERE = 'dr prof mr mrs etc vs';

/** Everyday short forms that are not also words. Model-written. */
const SHORT_FORMS: Partial<Record<LanguageTag, string>> = {
  bg: 'г гр ул бул др напр мин ч лв стр тел бр',
  ca: 'sr sra dra aprox p núm tel av',
  cs: 'např atd apod tj tzn tzv popř resp hod min tel ul č mudr ing mgr',
  cy: 'ayb ayyb ms',
  da: 'ca kl dvs osv evt nr hr frk tlf pga inkl stk ift mht',
  de: 'z b d h u usw bzw ca evtl ggf inkl bzgl vgl nr str tel hr fr min std tägl max mind vllt bspw',
  el: 'κ π χ κλπ κτλ δηλ τηλ αρ',
  en: 'ms st jr sr approx appt dept incl tel ave rd mt',
  es: 'sr sra srta dra ud uds aprox p ej núm pág tel av avda',
  fi: 'esim jne ns mm ym yms n puh os ks',
  fr: 'm mm env p tél av bd cf',
  hr: 'npr itd tj tzv br ul tel min g sl',
  hu: 'pl stb kb ill ún tel u db',
  id: 'dll dsb dst tsb jl tgl bpk sdr',
  it: 'sig dott ecc es ca pag tel n',
  ms: 'dll dsb dst en pn tn',
  nb: 'ca kl dvs osv evt ev nr tlf pga inkl stk',
  nl: 'bijv bv enz ca evt nr tel dhr mevr mw incl ong',
  pl: 'np itd itp tj tzn tzw godz ul tel ew r',
  pt: 'sr sra dra aprox p pág tel av',
  ro: 'dl dna nr str tel aprox dvs',
  ru: 'т е д п к г ул кв др напр мин ч руб стр тел см',
  sk: 'napr atď tj tzn tzv resp hod min tel ul č mudr ing mgr',
  sv: 'ca kl dvs osv ev nr tel pga inkl st resp t ex',
  tr: 'vb örn sn tel cad mah dk',
  uk: 'т д п р м вул кв напр хв год грн тел ім',
};

/** Those that write "3." for "third". */
const DOTTED_ORDINALS: readonly LanguageTag[] = ['cs', 'da', 'de', 'fi', 'hr', 'hu', 'nb', 'pl', 'sk', 'tr'];

const LAST_WORD = /[\p{L}\p{M}\p{N}.'’]*$/u;
/** Such as a.m, z.B, t.ex and bl.a, but not an address such as bbc.co. */
const DOTTED_LETTERS = /^(?:(?:\p{L}{1,2}\.)+\p{L}|\p{L}\.\p{L}{2,3})$/u;
const LONGEST = 12;

/** Whether a full stop after this text would belong to its last word, and so end no sentence. */
export function endsInAbbreviation(text: string, lang: LanguageTag): boolean {
  const written = LAST_WORD.exec(text.slice(-LONGEST))?.[0] ?? '';
  // "I have MS." has no title in it.
  if (/^\p{Lu}{2,}$/u.test(written)) return false;
  const word = lowerCase(written, lang);
  if (/^(?:\d\d?\.)?\d\d?$/.test(word)) return DOTTED_ORDINALS.includes(lang);
  return (
    DOTTED_LETTERS.test(word) ||
    [EVERYWHERE, SHORT_FORMS[lang]].some((forms) => forms && ` ${forms} `.includes(` ${word} `))
  );
}
