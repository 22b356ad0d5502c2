import { LANGUAGES } from '@/lib/languages';
import { passageOf, stretchesOf, wordAround, type Passage } from '@/lib/text';
import type { LanguageTag } from '@/types/enums';

import { differenceOf } from './splice';
import type { Edit, LanguageStart, Message } from './types';

const IN_A_WORD = /[\p{L}\p{N}]/u;

/** The language of the character at `position`. A message that has none yet is in its writer's. */
export const languageAt = ({ langs }: Pick<Message, 'langs'>, position: number): LanguageTag | undefined =>
  langs.findLast(({ start }) => start <= Math.max(0, position))?.lang;

const sameScript = (a: LanguageTag, b: LanguageTag) => LANGUAGES[a].script === LANGUAGES[b].script;

/** The message as others get it. Letters that were typed in front of a word go with that word. */
export function passageIn({ text, langs }: Message, lang: LanguageTag): Passage {
  if (langs.length === 0) return { text, lang };
  let last = 0;
  const starts = langs.map((run, index) => {
    const word = index > 0 && sameScript(run.lang, langs[index - 1].lang) && wordAround(text, run.start);
    return (last = word && word.end > run.start ? Math.max(last, word.start) : run.start);
  });
  return passageOf(
    langs.map((run, index) => ({ lang: run.lang, text: text.slice(starts[index], starts[index + 1]) })),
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
  const { start } = wordAround(next.text, from + 1);
  const own = languageAt(next, from - 1) ?? lang;
  if (start >= from || !sameScript(own, lang)) return assign(next.langs, from, to, lang);
  return IN_A_WORD.test(next.text.slice(to))
    ? assign(next.langs, from, to, own)
    : assign(next.langs, start, to, lang);
}

/** A chip or an inserted text stands just before the caret, and brings its own languages. */
function assignPlaced({ langs, caret, composing, justAdded }: Message, placed: Passage): LanguageStart[] {
  let end = Math.max(0, caret - composing - (justAdded === 'space' ? 1 : 0) - placed.text.length);
  return stretchesOf(placed).reduce(
    (assigned, { text, lang }) => assign(assigned, end, (end += text.length), lang),
    langs,
  );
}

/** Any other edit can only recompose a word, as a space makes "i" a capital. */
const writesLetters = (edit: Edit) => edit.type === 'press' || ('text' in edit && IN_A_WORD.test(edit.text));

/** Gives what an edit added its language, and keeps that of every other word. */
export function withLanguages(previous: Message, edited: Message, edit: Edit, lang: LanguageTag): Message {
  const { at, added, removed } = differenceOf(previous, edited);
  const moved = (start: number) => (start <= at ? start : Math.max(at, start - removed.length) + added);
  const earlier = previous.langs.length > 0 ? previous.langs : [{ start: 0, lang }];
  const next = { ...edited, langs: earlier.map((run) => ({ ...run, start: moved(run.start) })) };

  if (edit.type === 'language') next.langs = [{ start: 0, lang: edit.lang }];
  else if (edit.type === 'chip' || edit.type === 'insert' || edit.type === 'replace')
    next.langs = assignPlaced(next, { ...edit, lang: edit.lang ?? lang });
  else if (writesLetters(edit) && IN_A_WORD.test(next.text.slice(at, at + added)))
    next.langs = assignTyped(next, at, at + added, lang);

  const langs = tidy(next.text, next.langs);
  return {
    ...next,
    langs: JSON.stringify(langs) === JSON.stringify(previous.langs) ? previous.langs : langs,
  };
}
