import { LANGUAGES } from '@/lib/languages';
import { endsSentence } from '@/lib/text';

import type { EditOptions, Message } from './types';

/** Enough text to see how the last sentence ended. */
const LOOK_BACK = 40;

export function startsSentence(before: string, { lang, plain }: EditOptions): boolean {
  if (plain || !LANGUAGES[lang].cased) return false;
  const lead = before.slice(-LOOK_BACK).replace(/(^|\s)[¿¡("'“„«΄]+$/, '$1');
  if (lead.trim() === '') return true;
  // People go on with the same sentence after "...", and with a name after "Dr.".
  if (!/\s$/.test(lead) || /(\.\.|…) +$/.test(lead)) return false;
  return /\. +$/.test(lead) || endsSentence(lead, lang);
}

/** Whether a letter typed now would be a capital by itself. */
export const startsWithCapital = (message: Message, options: EditOptions): boolean =>
  startsSentence(message.text.slice(0, message.caret), options);

/** Spelling that can be settled only once a word has ended: English "I" and the Greek final sigma. */
export function finishWord(before: string, next: string, { lang, plain }: EditOptions): string {
  if (plain) return before;
  if (lang === 'en' && next !== '-') return before.replace(/(?<=^|[\s("“])i$/, 'I');
  if (lang === 'el' && next !== "'") return before.replace(/(?<=\p{L})σ$/u, 'ς');
  return before;
}
