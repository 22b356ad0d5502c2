import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

/** Retired codes, and the three-letter ones that some Android engines report. */
// prettier-ignore
const OTHER_SPELLINGS: Record<string, LanguageTag> = {
  iw: 'he', in: 'id', no: 'nb', cmn: 'zh', arb: 'ar', pes: 'fa', swh: 'sw', zsm: 'ms', nor: 'nb',
  ara: 'ar', bul: 'bg', ben: 'bn', cat: 'ca', ces: 'cs', cym: 'cy', dan: 'da', deu: 'de', ell: 'el',
  eng: 'en', spa: 'es', fas: 'fa', fin: 'fi', fra: 'fr', heb: 'he', hin: 'hi', hrv: 'hr', hun: 'hu',
  ind: 'id', ita: 'it', jpn: 'ja', kor: 'ko', mar: 'mr', msa: 'ms', nob: 'nb', nld: 'nl', pan: 'pa',
  pol: 'pl', por: 'pt', ron: 'ro', rus: 'ru', slk: 'sk', som: 'so', swe: 'sv', swa: 'sw', tam: 'ta',
  tel: 'te', tha: 'th', tur: 'tr', ukr: 'uk', urd: 'ur', vie: 'vi', zho: 'zh',
};

/** Tagged as Chinese, but spoken as Cantonese. */
const CANTONESE = ['yue', 'hk', 'mo'];

const subtagsOf = (locale: string) => locale.toLowerCase().split(/[-_]/);

/** Which of our languages a device's or a voice's tag means, however it is spelt. */
export function languageOfLocale(locale: string): LanguageTag | null {
  const [code, ...rest] = subtagsOf(locale);
  if (code === 'zh' && rest.some((subtag) => CANTONESE.includes(subtag))) return null;
  return LANGUAGE_TAGS.find((tag) => tag === code || tag === OTHER_SPELLINGS[code]) ?? null;
}

/** The country in a tag, in lower case. */
export const regionOfLocale = (locale: string): string | undefined =>
  subtagsOf(locale).find((subtag, index) => index > 0 && subtag.length === 2);

/** The first of a device's preferred languages that Sayleaf has. */
export const preferredLanguage = (locales: readonly string[]): LanguageTag =>
  locales.map(languageOfLocale).find(Boolean) ?? 'en';
