import type { Message } from './types';

export const beforeCaret = ({ text, caret }: Message) => text.slice(0, caret);
export const afterCaret = ({ text, caret }: Message) => text.slice(caret);

/** The message with new text on each side of the caret, and nothing unfinished. */
export function rewrite(message: Message, before: string, after = afterCaret(message)): Message {
  return {
    text: before + after,
    langs: message.langs,
    caret: before.length,
    composing: 0,
    ahead: 0,
    composedIn: null,
    presses: [],
    justAdded: null,
    inWord: message.inWord && /\S/.test(before.slice(-1)) && after === afterCaret(message),
    past: message.past,
  };
}

/** What changed between two messages. Where repeated letters leave the place open, it ends at the caret. */
export function differenceOf({ text }: Message, next: Message) {
  const shorter = Math.min(text.length, next.text.length);
  let at = 0;
  let kept = 0;
  function keepEnd(most: number) {
    while (kept < most && text.at(-1 - kept) === next.text.at(-1 - kept)) kept++;
  }
  keepEnd(Math.min(shorter, next.text.length - next.caret));
  while (at + kept < shorter && text[at] === next.text[at]) at++;
  keepEnd(shorter - at);
  return { at, added: next.text.length - at - kept, removed: text.slice(at, text.length - kept) };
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
