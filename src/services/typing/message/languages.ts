import { LANGUAGES } from '@/lib/languages';
import { passageOf, stretchesOf, wordAround, type Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { differenceOf } from './splice';
import type { Edit, LanguageStart, Message } from './types';

const IN_A_WORD = /[\p{L}\p{N}]/u;

/** The language of the character at `position`. A message that has none yet is in its writer's. */
export const languageAt = ({ langs }: Pick<Message, 'langs'>, position: number): LanguageTag | undefined =>
  langs.findLast(({ start }) => start <= Math.max(0, position))?.lang;

/** The message as others get it. */
export function passageIn({ text, langs }: Message, lang: LanguageTag): Passage {
  if (langs.length === 0) return { text, lang };
  return passageOf(
    langs.map((run, index) => ({ lang: run.lang, text: text.slice(run.start, langs[index + 1]?.start) })),
  );
}

function assign(langs: LanguageStart[], from: number, to: number, lang: LanguageTag): LanguageStart[] {
  return [
    ...langs.filter(({ start }) => start < from),
    { start: from, lang },
    { start: to, lang: languageAt({ langs }, to) ?? lang },
    ...langs.filter(({ start }) => start > to),
  ];
}

/** Every stretch holds a word. It takes the marks that lead up to its first, such as a quote or a $. */
function tidy(text: string, langs: LanguageStart[]): LanguageStart[] {
  const kept: LanguageStart[] = [];
  langs.forEach(({ start, lang }, index) => {
    const word = text.slice(start, langs[index + 1]?.start).search(IN_A_WORD);
    if (word < 0 || lang === kept.at(-1)?.lang) return;
    const lead = /\s([^\s\p{L}\p{M}\p{N}]*)$/u.exec(text.slice(kept.at(-1)?.start, start + word))?.[1] ?? '';
    kept.push({ start: kept.length > 0 ? start + word - lead.length : 0, lang });
  });
  return kept;
}

/** The last word takes the language that finishes it. A correction further back keeps its word's. */
function assignTyped(next: Message, from: number, to: number, lang: LanguageTag): LanguageStart[] {
  const word = wordAround(next.text, from + 1);
  const own = languageAt(next, word.start < from ? from - 1 : to) ?? lang;
  const joins = (word.start < from || word.end > to) && LANGUAGES[own].script === LANGUAGES[lang].script;
  if (!joins) return assign(next.langs, from, to, lang);
  const end = Math.max(word.end, to);
  return assign(
    next.langs,
    Math.min(word.start, from),
    end,
    IN_A_WORD.test(next.text.slice(end)) ? own : lang,
  );
}

/** A chip or an inserted text stands just before the caret, and brings its own languages. */
function assignPlaced({ langs, caret, composing, justAdded }: Message, placed: Passage): LanguageStart[] {
  let end = Math.max(0, caret - composing - (justAdded === 'space' ? 1 : 0) - placed.text.length);
  return stretchesOf(placed).reduce(
    (assigned, { text, lang }) => assign(assigned, end, (end += text.length), lang),
    langs,
  );
}

/** Gives what an edit added its language, and keeps that of every other word. */
export function withLanguages(previous: Message, edited: Message, edit: Edit, lang: LanguageTag): Message {
  const { at, added, removed } = differenceOf(previous, edited);
  const moved = (start: number) => (start <= at ? start : Math.max(at, start - removed.length) + added);
  const earlier = previous.langs.length > 0 ? previous.langs : [{ start: 0, lang }];
  const next = { ...edited, langs: earlier.map((run) => ({ ...run, start: moved(run.start) })) };

  if (edit.type === 'language') next.langs = [{ start: 0, lang: edit.lang }];
  else if (edit.type === 'chip' || edit.type === 'insert' || edit.type === 'replace')
    next.langs = assignPlaced(next, { ...edit, lang: edit.lang ?? lang });
  else if (IN_A_WORD.test(next.text.slice(at, at + added)))
    next.langs = assignTyped(next, at, at + added, lang);

  const langs = tidy(next.text, next.langs);
  return {
    ...next,
    langs: JSON.stringify(langs) === JSON.stringify(previous.langs) ? previous.langs : langs,
  };
}
