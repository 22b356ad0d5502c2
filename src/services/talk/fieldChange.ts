import type { Edit, Message } from '@/services/typing';

const SPACING = /^[ .,?!:;]$/;
const CASED_LETTER = /^[\p{Ll}\p{Lu}\p{N}']$/u;

interface Typing {
  message: Message;
  /** The whole message is selected, so that the next word replaces it. */
  finished: boolean;
  /** How much the keyboard leaves to us. Rewriting what it is composing would make it lose its place. */
  tidies: 'nothing' | 'spaces' | 'spacesAndCapitals';
}

/** The edit that a text field's new text stands for. A plain keystroke gets the same care as one of ours. */
export function editFromField(text: string, { message, finished, tidies }: Typing): Edit {
  const before = finished ? '' : message.text.slice(0, message.caret);
  const after = finished ? '' : message.text.slice(message.caret);
  const added = text.slice(before.length, text.length - after.length);

  if (text === before + added + after) {
    const ours = SPACING.test(added)
      ? tidies !== 'nothing'
      : CASED_LETTER.test(added) && tidies === 'spacesAndCapitals';
    return ours
      ? { type: 'physical', text: added }
      : { type: 'set', text, caret: text.length - after.length };
  }
  if (message.composing > 0 && text === before.slice(0, -1) + after) return { type: 'backspace' };

  // A phone may report the caret's move before the text that moved it.
  const { caret } = message;
  if (added && text.slice(0, caret - added.length) + text.slice(caret) === message.text)
    return { type: 'set', text, caret };

  let kept = 0;
  while (kept < after.length && text.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return { type: 'set', text, caret: text.length - kept };
}
