import type { LanguageTag } from '@/types/enums';

// Turkish pairs I with ı and İ with i. The locale methods know that, but on Hermes each is a slow native call.

export function lowerCase(text: string, lang: LanguageTag): string {
  return (lang === 'tr' ? text.replaceAll('I', 'ı') : text).replaceAll('İ', 'i').toLowerCase();
}

/** ß becomes ẞ rather than SS, so that a key stays one letter. */
export function upperCase(text: string, lang: LanguageTag): string {
  const dotted = lang === 'tr' ? text.replaceAll('i', 'İ') : text;
  return dotted.replaceAll('ß', 'ẞ').toUpperCase().normalize('NFC');
}

/** Gives the first letter its capital. Dutch treats "ij" as one letter. */
export function capitalise(text: string, lang: LanguageTag): string {
  return text.replace(lang === 'nl' ? /^(?:ij|\p{L})/u : /^\p{L}/u, (letter) => upperCase(letter, lang));
}

export const isCapitalised = (text: string) => /^\p{Lu}/u.test(text);
