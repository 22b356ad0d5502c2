import { LANGUAGES } from '@/lib/languages';
import type { LanguageTag, Script } from '@/types/enums';

import type { Stretch } from './stretches';

const LETTERS_OF: Record<Script, RegExp> = {
  Latn: /\p{Script=Latin}+/gu,
  Cyrl: /\p{Script=Cyrillic}+/gu,
  Grek: /\p{Script=Greek}+/gu,
  Arab: /\p{Script=Arabic}+/gu,
  Hebr: /\p{Script=Hebrew}+/gu,
  Deva: /\p{Script=Devanagari}+/gu,
  Beng: /\p{Script=Bengali}+/gu,
  Guru: /\p{Script=Gurmukhi}+/gu,
  Taml: /\p{Script=Tamil}+/gu,
  Telu: /\p{Script=Telugu}+/gu,
  Thai: /\p{Script=Thai}+/gu,
  Hans: /\p{Script=Han}+/gu,
  Jpan: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]+/gu,
  Kore: /\p{Script=Hangul}+/gu,
};

/**
 * Cuts a text where it passes between the scripts of two languages, so that each run gets a voice that can
 * read it. Digits, punctuation and any third script stay with the run before them. The runs join up again.
 */
export function runsByScript(text: string, main: LanguageTag, other: LanguageTag | null): Stretch[] {
  const stretches = (other ? [main, other] : [main])
    .flatMap((lang) =>
      Array.from(text.matchAll(LETTERS_OF[LANGUAGES[lang].script]), ({ 0: letters, index }) => ({
        lang,
        start: index,
        end: index + letters.length,
      })),
    )
    // Where both could read on, the one that gets further does, and else the main language.
    .sort((a, b) => a.start - b.start || b.end - a.end || (a.lang === main ? -1 : 1));

  const cuts: { start: number; lang: LanguageTag }[] = [];
  let reached = 0;
  for (const { lang, start, end } of stretches) {
    if (start < reached) continue;
    if (lang !== cuts.at(-1)?.lang) cuts.push({ start: cuts.length > 0 ? start : 0, lang });
    reached = end;
  }
  if (cuts.length === 0) return text ? [{ text, lang: main }] : [];
  return cuts.map(({ start, lang }, index) => ({ text: text.slice(start, cuts[index + 1]?.start), lang }));
}
