import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag, Script } from '@/types/enums';

import { wordSpans } from './words';

export interface ScriptRun {
  text: string;
  lang: LanguageTag;
}

const LETTER_OF: Record<Script, RegExp> = {
  Latn: /\p{Script=Latin}/u,
  Cyrl: /\p{Script=Cyrillic}/u,
  Grek: /\p{Script=Greek}/u,
  Arab: /\p{Script=Arabic}/u,
  Hebr: /\p{Script=Hebrew}/u,
  Deva: /\p{Script=Devanagari}/u,
  Beng: /\p{Script=Bengali}/u,
  Guru: /\p{Script=Gurmukhi}/u,
  Taml: /\p{Script=Tamil}/u,
  Telu: /\p{Script=Telugu}/u,
  Thai: /\p{Script=Thai}/u,
  Hans: /\p{Script=Han}/u,
  Jpan: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  Kore: /\p{Script=Hangul}/u,
};

/**
 * Cuts a text where it passes between the scripts of two languages, so that each run gets a voice that can
 * read it. Digits, punctuation and any third script stay with the run before them. The runs join up again.
 */
export function runsByScript(text: string, main: LanguageTag, other: LanguageTag | null): ScriptRun[] {
  const candidates = other ? [main, other] : [main];
  const cuts: { start: number; lang: LanguageTag }[] = [];
  for (const word of wordSpans(text)) {
    const lang = candidates.find((tag) => LETTER_OF[LANGUAGES[tag].script].test(word.text));
    if (lang && lang !== cuts.at(-1)?.lang) cuts.push({ start: cuts.length > 0 ? word.start : 0, lang });
  }
  if (cuts.length === 0) return text ? [{ text, lang: main }] : [];
  return cuts.map(({ start, lang }, index) => ({ text: text.slice(start, cuts[index + 1]?.start), lang }));
}
