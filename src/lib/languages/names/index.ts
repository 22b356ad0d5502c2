// Written by `npm run make:language-names`, from Unicode CLDR data.
import type { LanguageTag } from '@/types/enums';

const FILES = {
  ar: () => import('./ar.json'),
  bg: () => import('./bg.json'),
  bn: () => import('./bn.json'),
  ca: () => import('./ca.json'),
  cs: () => import('./cs.json'),
  cy: () => import('./cy.json'),
  da: () => import('./da.json'),
  de: () => import('./de.json'),
  el: () => import('./el.json'),
  en: () => import('./en.json'),
  es: () => import('./es.json'),
  fa: () => import('./fa.json'),
  fi: () => import('./fi.json'),
  fr: () => import('./fr.json'),
  he: () => import('./he.json'),
  hi: () => import('./hi.json'),
  hr: () => import('./hr.json'),
  hu: () => import('./hu.json'),
  id: () => import('./id.json'),
  it: () => import('./it.json'),
  ja: () => import('./ja.json'),
  ko: () => import('./ko.json'),
  mr: () => import('./mr.json'),
  ms: () => import('./ms.json'),
  nb: () => import('./nb.json'),
  nl: () => import('./nl.json'),
  pa: () => import('./pa.json'),
  pl: () => import('./pl.json'),
  pt: () => import('./pt.json'),
  ro: () => import('./ro.json'),
  ru: () => import('./ru.json'),
  sk: () => import('./sk.json'),
  so: () => import('./so.json'),
  sv: () => import('./sv.json'),
  sw: () => import('./sw.json'),
  ta: () => import('./ta.json'),
  te: () => import('./te.json'),
  th: () => import('./th.json'),
  tr: () => import('./tr.json'),
  uk: () => import('./uk.json'),
  ur: () => import('./ur.json'),
  vi: () => import('./vi.json'),
  zh: () => import('./zh.json'),
};

/** What each language is called in `lang`. */
export async function loadLanguageNames(lang: LanguageTag): Promise<Record<LanguageTag, string>> {
  return (await FILES[lang]()).default;
}
