import type { Message } from './types';

export const beforeCaret = ({ text, caret }: Message) => text.slice(0, caret);
export const afterCaret = ({ text, caret }: Message) => text.slice(caret);

/** The message with new text on each side of the caret, and nothing unfinished. */
export function rewrite(message: Message, before: string, after = afterCaret(message)): Message {
  return {
    text: before + after,
    caret: before.length,
    composing: 0,
    composedIn: null,
    presses: [],
    justAdded: null,
    inWord: message.inWord && /\S/.test(before.slice(-1)) && after === afterCaret(message),
    past: message.past,
  };
}

/** The text before the caret, less a space that was added automatically. */
export const beforeAutoSpace = (message: Message) =>
  message.text.slice(0, message.caret - (message.justAdded === 'space' ? 1 : 0));

/** Puts the caret after `before` and one space, unless punctuation that belongs to it follows. */
export function withAutoSpace(message: Message, before: string, after = afterCaret(message)): Message {
  if (/^[\n.,?!:;…)،؛؟۔।]/.test(after)) return rewrite(message, before, after);
  const spaced = rewrite(message, `${before} `, after.replace(/^ /, ''));
  return { ...spaced, justAdded: 'space' };
}
