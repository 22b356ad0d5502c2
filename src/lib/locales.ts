import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

/** Retired codes, varieties that share a written language, and the three-letter codes of some Android engines. */
// prettier-ignore
const OTHER_SPELLINGS: Record<string, LanguageTag> = {
  nn: 'nb', nno: 'nb', yue: 'zh', prs: 'fa',
  iw: 'he', in: 'id', no: 'nb', cmn: 'zh', arb: 'ar', pes: 'fa', swh: 'sw', zsm: 'ms', nor: 'nb',
  ara: 'ar', bul: 'bg', ben: 'bn', cat: 'ca', ces: 'cs', cym: 'cy', dan: 'da', deu: 'de', ell: 'el',
  eng: 'en', spa: 'es', fas: 'fa', fin: 'fi', fra: 'fr', heb: 'he', hin: 'hi', hrv: 'hr', hun: 'hu',
  ind: 'id', ita: 'it', jpn: 'ja', kor: 'ko', mar: 'mr', msa: 'ms', nob: 'nb', nld: 'nl', pan: 'pa',
  pol: 'pl', por: 'pt', ron: 'ro', rus: 'ru', slk: 'sk', som: 'so', swe: 'sv', swa: 'sw', tam: 'ta',
  tel: 'te', tha: 'th', tur: 'tr', ukr: 'uk', urd: 'ur', vie: 'vi', zho: 'zh',
};

const CANTONESE = ['yue', 'hk', 'hkg', 'mo'];

const subtagsOf = (locale: string) => locale.toLowerCase().split(/[-_]/);

/** Which of our languages a device's or a voice's tag means, however it is spelt. */
export function languageOfLocale(locale: string): LanguageTag | null {
  const [code] = subtagsOf(locale);
  const usual = OTHER_SPELLINGS[code] ?? code;
  return LANGUAGE_TAGS.find((tag) => tag === usual) ?? null;
}

/** Written as Chinese, but spoken as Cantonese. */
export const isCantonese = (locale: string) =>
  subtagsOf(locale).some((subtag) => CANTONESE.includes(subtag)) && languageOfLocale(locale) === 'zh';

/** The country in a tag, in lower case. */
export const regionOfLocale = (locale: string): string | undefined =>
  subtagsOf(locale).find((subtag, index) => index > 0 && subtag.length === 2);

/** The first of a device's preferred languages that Sayleaf has. */
export const preferredLanguage = (locales: readonly string[]): LanguageTag =>
  locales.map(languageOfLocale).find(Boolean) ?? 'en';
