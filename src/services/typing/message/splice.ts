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

/** The greatest length, up to `most`, at which two texts agree. Halving keeps this quick in a long note. */
function sharedLength(most: number, agree: (from: number, to: number) => boolean): number {
  let shared = 0;
  for (let tried = most; shared < most; tried = Math.ceil((shared + most) / 2)) {
    if (agree(shared, tried)) shared = tried;
    else most = tried - 1;
  }
  return shared;
}

/** What changed between two messages. Where repeated letters leave the place open, it ends at the caret. */
export function differenceOf({ text }: Message, next: Message) {
  const shorter = Math.min(text.length, next.text.length);
  const startsAlike = (from: number, to: number) => text.slice(from, to) === next.text.slice(from, to);
  const endsAlike = (from: number, to: number) =>
    text.slice(-to, text.length - from) === next.text.slice(-to, next.text.length - from);
  const keptAfterCaret = sharedLength(Math.min(shorter, next.text.length - next.caret), endsAlike);
  const at = sharedLength(shorter - keptAfterCaret, startsAlike);
  const kept = sharedLength(shorter - at, endsAlike);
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
