import { finishWord } from './capitals';
import { beforeAutoSpace, beforeCaret, rewrite, withAutoSpace } from './splice';
import type { EditOptions, Message } from './types';

// What is typed stands. The one space that is the app's to move is the one that it put after a chip.

const JOINS_WORDS = /^['’\-/·׳״]$/;
const QUOTES = /["“”„«»]/g;

export const endsAClause = (symbol: string) => /^[.,?!:;…،؛؟۔।॥。，、？！：；]$/.test(symbol);

function closes(before: string, mark: string): boolean {
  if (mark === ')') return before.lastIndexOf('(') > before.lastIndexOf(')');
  if (mark.search(QUOTES) < 0) return /[\]%]/.test(mark);
  return (before.match(QUOTES)?.length ?? 0) % 2 === 1;
}

/** Whether a key shows that the mark before it began something, as in .5, -5 or ;-), and ended nothing. */
function begins(before: string, key: string, { lang }: EditOptions): boolean {
  if (!/\p{N}/u.test(key)) return /[:;]$/.test(before) && /[-'()]/.test(key) && !closes(before, key);
  if (before.endsWith(',')) return (0.5).toLocaleString(lang).includes(',');
  return /[.-]$/.test(before) && !before.endsWith('...');
}

/**
 * The text that a key follows. A mark has taken the place of a chip's space, which is not shown until this key
 * tells where it belongs: "tea. N", "take .5", or nowhere in "mum's".
 */
export function beforeKey(message: Message, key: string, options: EditOptions): string {
  const before = beforeCaret(message);
  if (message.justAdded !== 'mark' || /\s/.test(key)) return before;
  const [word, mark] = [before.slice(0, -1), before.slice(-1)];
  if (begins(before, key, options))
    return /\p{N}{2}/u.test(word.slice(-1) + key) ? before : `${word} ${mark}`;
  return endsAClause(mark) ? `${finishWord(message, before, ' ', options)} ` : before;
}

/** Types anything but a letter. */
export function typeSymbol(message: Message, symbol: string, options: EditOptions): Message {
  const after = (before: string) => finishWord(message, before, symbol, options) + symbol;
  if (message.justAdded === 'space' || message.justAdded === 'mark') {
    const tight = beforeAutoSpace(message);
    if (/\s/.test(symbol)) return rewrite(message, after(tight));
    if (closes(tight, symbol)) return withAutoSpace(message, tight + symbol);
    const joins = JOINS_WORDS.test(symbol) && /[\p{L}\p{M}]$/u.test(tight);
    if (joins || endsAClause(symbol)) return withMark(message, after(tight));
  }
  return rewrite(message, after(beforeKey(message, symbol, options)));
}

/** In the middle of a text, the words that follow keep a space before them. */
function withMark(message: Message, before: string): Message {
  const rest = message.text.slice(message.caret);
  return {
    ...rewrite(message, before, message.justAdded === 'space' && rest ? ` ${rest}` : rest),
    justAdded: 'mark',
  };
}
