import { differenceOf } from './splice';
import type { Message } from './types';

const MOST_STEPS = 200;

export const canUndo = (message: Message): boolean => message.past.length > 0;

/**
 * Records how to get back from `next` to `previous`. A step holds only the text that changed, so that the
 * draft stays small enough to store on every key. Moving the caret is no step.
 */
export function remember(previous: Message, next: Message): Message {
  const { text, langs, past, ...cursor } = previous;
  const sameLangs = langs === next.langs;
  if (text === next.text && previous.composing === next.composing && sameLangs) {
    if (previous.presses.length === next.presses.length) return next;
  }
  const step = { ...cursor, ...differenceOf(previous, next), ...(sameLangs ? {} : { langs }) };
  return { ...next, past: [...past.slice(1 - MOST_STEPS), step] };
}

export function undo(message: Message): Message {
  const step = message.past.at(-1);
  if (!step) return message;
  const { at, added, removed, ...cursor } = step;
  const text = message.text.slice(0, at) + removed + message.text.slice(at + added);
  return { langs: message.langs, ...cursor, text, past: message.past.slice(0, -1) };
}
