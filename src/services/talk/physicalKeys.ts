import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { type Edit } from '@/services/typing';

import type { Writer } from './writer';

/** The part of a browser's keyboard event that matters here. */
export interface PhysicalKey {
  key: string;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
}

function editOf({ key, ctrlKey, metaKey, altKey }: PhysicalKey, rightward: 1 | -1): Edit | null {
  // Windows reports AltGr, which types letters, as Ctrl with Alt.
  const command = metaKey || (ctrlKey && !altKey);
  const by = ctrlKey || altKey ? 'word' : 'character';
  switch (key) {
    case 'Backspace':
      return { type: by === 'word' ? 'deleteWord' : 'backspace' };
    case 'ArrowRight':
      return { type: 'move', by, step: rightward };
    case 'ArrowLeft':
      return { type: 'move', by, step: rightward > 0 ? -1 : 1 };
    case 'Home':
      return { type: 'moveTo', position: 0 };
    case 'End':
      return { type: 'moveTo', position: Infinity };
    case 'Enter':
      return { type: 'key', text: '\n' };
  }
  if (command) return key === 'z' ? { type: 'undo' } : null;
  return [...key].length === 1 ? { type: 'physical', text: key } : null;
}

/** Does what a key on a real keyboard does in any text field. Returns whether it meant anything. */
export function typePhysicalKey(writer: Writer, pressed: PhysicalKey): boolean {
  const { lang, message, offers } = writer.store.getState();
  const numbered = message.composedIn !== null && isTypedByReading(lang) && /^[1-9]$/.test(pressed.key);
  const candidate = numbered && offers.at(Number(pressed.key) - 1);
  if (candidate) {
    writer.pick(candidate);
    return true;
  }
  if (pressed.key === 'Delete' && message.caret < message.text.length) {
    writer.edit({ type: 'move', by: 'character', step: 1 });
    writer.edit({ type: 'backspace' });
    return true;
  }
  const edit = editOf(pressed, LANGUAGES[lang].direction === 'rtl' ? -1 : 1);
  if (edit) writer.edit(edit);
  return edit !== null;
}
