import type { Message } from './types';

const MOST_STEPS = 200;

export const canUndo = (message: Message): boolean => message.past.length > 0;

/**
 * Records how to get back from `next` to `previous`. A step holds only the text that changed, so that the
 * draft stays small enough to store on every key. Moving the caret is no step.
 */
export function remember(previous: Message, next: Message): Message {
  const { text, past, ...cursor } = previous;
  if (text === next.text && previous.composing === next.composing) {
    if (previous.presses.length === next.presses.length) return next;
  }

  const shorter = Math.min(text.length, next.text.length);
  let at = 0;
  while (at < shorter && text[at] === next.text[at]) at++;
  let kept = 0;
  while (at + kept < shorter && text.at(-1 - kept) === next.text.at(-1 - kept)) kept++;

  const step = {
    ...cursor,
    at,
    added: next.text.length - at - kept,
    removed: text.slice(at, text.length - kept),
  };
  return { ...next, past: [...past.slice(1 - MOST_STEPS), step] };
}

export function undo(message: Message): Message {
  const step = message.past.at(-1);
  if (!step) return message;
  const { at, added, removed, ...cursor } = step;
  const text = message.text.slice(0, at) + removed + message.text.slice(at + added);
  return { ...cursor, text, past: message.past.slice(0, -1) };
}
