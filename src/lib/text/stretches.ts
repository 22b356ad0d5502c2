import { LANGUAGE_TAGS, type LanguageTag } from '@/types/enums';

/** Text in one language. */
export interface Stretch {
  text: string;
  lang: LanguageTag;
}

/** Text with its languages: a message, a phrase, a note or a history entry. `lang` is the one it begins in. */
export interface Passage extends Stretch {
  /**
   * Only where the language changes: a checksum, then each stretch's language and length, as in
   * "1x3kq9 sv:18 en:9". Once the text or `lang` has been changed without it, it is ignored.
   */
  stretches?: string | null;
}

/** FNV-1a. It and the lengths leave out the space around a text, so that a passage may be trimmed. */
export function checksum({ text, lang }: Stretch): string {
  const units = lang + text.trim();
  let sum = 0x811c9dc5;
  for (let at = 0; at < units.length; at++) sum = Math.imul(sum ^ units.charCodeAt(at), 0x01000193);
  return (sum >>> 0).toString(36);
}

const indentOf = (text: string) => text.length - text.trimStart().length;

/** Joins stretches, of which there must be at least one. Blank ones go with their neighbour. */
export function passageOf(stretches: readonly Stretch[]): Passage {
  const text = stretches.map((stretch) => stretch.text).join('');
  const runs: { lang: LanguageTag; start: number }[] = [];
  let at = -indentOf(text);
  for (const { lang, text: part } of stretches) {
    if (part.trim() && lang !== runs.at(-1)?.lang) runs.push({ lang, start: Math.max(0, at) });
    at += part.length;
  }
  const whole = { text, lang: (runs.at(0) ?? stretches[0]).lang };
  if (runs.length < 2) return whole;
  const end = text.trim().length;
  const lengths = runs.map(({ lang, start }, index) => `${lang}:${(runs[index + 1]?.start ?? end) - start}`);
  return { ...whole, stretches: [checksum(whole), ...lengths].join(' ') };
}

/** Cuts a passage where its language changes. The stretches join up again, and there is always one. */
export function stretchesOf(passage: Passage): Stretch[] {
  const { text, lang } = passage;
  const [sum, ...runs] = passage.stretches?.split(' ') ?? [];
  if (runs.length === 0 || sum !== checksum(passage)) return [{ text, lang }];
  let end = indentOf(text);
  return runs.map((run, index) => {
    const [tag, length] = run.split(':');
    const start = index === 0 ? 0 : end;
    end = index === runs.length - 1 ? text.length : end + Number(length);
    return { text: text.slice(start, end), lang: LANGUAGE_TAGS.find((known) => known === tag) ?? lang };
  });
}

/** A part of a passage, such as one sentence, with the languages of its words. */
export function slicePassage(passage: Passage, start: number, end = passage.text.length): Passage {
  let at = 0;
  return passageOf(
    stretchesOf(passage).map(({ text, lang }) => {
      const part = text.slice(Math.max(0, start - at), Math.max(0, end - at));
      at += text.length;
      return { text: part, lang };
    }),
  );
}
