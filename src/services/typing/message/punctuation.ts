import { LANGUAGES } from '@/lib/languages';

import { finishWord } from './capitals';
import { beforeAutoSpace, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { EditOptions, Message } from './types';

const ENDS_A_CLAUSE = /^[.,?!:;…،؛؟۔।॥]$/;
const JOINS_WORDS = /^['’\-/·׳״]$/;
const QUOTES = /["“”„«»]/g;

/** French sets these off with a space, though not in "10:30" or "?!". */
const wantsFrenchSpace = (before: string, mark: string) =>
  /[?!;:]/.test(mark) && /[^\s?!]$/.test(before) && !(mark === ':' && /\d$/.test(before));

function closes(before: string, mark: string): boolean {
  if (mark.search(QUOTES) < 0) return /[)\]%]/.test(mark);
  return (before.match(QUOTES)?.length ?? 0) % 2 === 1;
}

/** Types anything but a letter, and looks after the spaces around it. */
export function typeSymbol(message: Message, symbol: string, options: EditOptions): Message {
  if (options.plain) return rewrite(message, beforeCaret(message) + symbol);

  const tight = beforeAutoSpace(message);
  if (/\p{N}/u.test(symbol)) {
    // A digit shows that the mark before it was inside a number: 3.5 or 10:30.
    const inNumber = /\p{N}[.,:]$/u.test(tight);
    return rewrite(message, (inNumber ? tight : beforeCaret(message)) + symbol);
  }

  const before = finishWord(beforeCaret(message), symbol, options);
  if (ENDS_A_CLAUSE.test(symbol) && LANGUAGES[options.lang].spaced) {
    const clause = before.replace(/ +$/, '');
    const gap = options.lang === 'fr' && wantsFrenchSpace(clause, symbol) ? ' ' : '';
    return withAutoSpace(message, clause + gap + symbol);
  }

  if (message.justAdded === 'space') {
    if (closes(tight, symbol)) return withAutoSpace(message, tight + symbol);
    const joins = JOINS_WORDS.test(symbol) && /[\p{L}\p{M}]$/u.test(tight);
    if (joins || /\s/.test(symbol)) return rewrite(message, tight + symbol);
  }
  return rewrite(message, before + symbol);
}
