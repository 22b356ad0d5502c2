import { LANGUAGES } from '@/lib/languages';
import { endsSentence } from '@/lib/text';

import { languageAt } from './languages';
import type { EditOptions, Message } from './types';

/** Enough text to see how the last word or sentence ended. */
const LOOK_BACK = 40;

/** Dutch 's and 't pass a sentence's capital on: 's Avonds. */
export const DUTCH_ELISION = /(^|\s)['’][stnkm][ -]$/;

export function startsSentence(before: string, { lang, plain }: EditOptions): boolean {
  if (plain || !LANGUAGES[lang].cased) return false;
  const end = before.slice(-LOOK_BACK);
  const lead = (lang === 'nl' ? end.replace(DUTCH_ELISION, '$1') : end).replace(/(^|\s)[¿¡("'“„«΄¨]+$/, '$1');
  if (lead.trim() === '') return true;
  // People go on with the same sentence after "...", and with a name after "Dr.".
  if (!/\s$/.test(lead) || /(\.\.|…) +$/.test(lead)) return false;
  return /\b(?:Mrs?|Ms|Dra?|Sra?|Prof)\. +$/.test(lead) || endsSentence(lead, lang);
}

/** Whether a letter typed now would be a capital by itself. */
export function startsWithCapital({ text, caret, justAdded }: Message, options: EditOptions): boolean {
  const before = text.slice(0, caret);
  return startsSentence(justAdded === 'mark' ? `${before} ` : before, options);
}

/** French sets ? ! ; and : off by a space at which no line breaks, though not in 10:30, ;-) or an address. */
function withFrenchSpace(end: string, next: string): string {
  if (/[?!]/.test(next)) return end.replace(/((?:^|\s)[^\s/@]*[^\s/@?!]) ?$/, '$1\u00a0');
  return /\s/.test(next) ? end.replace(/(\S) ?([;:])$/, '$1\u00a0$2') : end;
}

/** Each gives the end of a text as it is written once `next`, which is no letter, follows. */
const ENDINGS: Partial<Record<EditOptions['lang'], (end: string, next: string) => string>> = {
  el: (end, next) => (next === "'" ? end : end.replace(/(?<=\p{L})σ$/u, 'ς')),
  // A full stop alone does not tell "I." from "i.e.".
  en: (end, next) => (/[\s'’,?!]/.test(next) ? end.replace(/(?<=^|[\s("“])i(?=[.…:;"”)]*$)/, 'I') : end),
  fr: withFrenchSpace,
  nl: (end, next) =>
    /[ -]/.test(next) ? end.replace(/(?<=^|\s)['’][STNKM]$/, (word) => word.toLowerCase()) : end,
};

/** Spelling that can be settled only once a word has ended, by the rules of that word's own language. */
export function finishWord(message: Message, before: string, next: string, options: EditOptions): string {
  const ending = !options.plain && ENDINGS[languageAt(message, before.length - 1) ?? options.lang];
  return ending ? before.slice(0, -LOOK_BACK) + ending(before.slice(-LOOK_BACK), next) : before;
}
