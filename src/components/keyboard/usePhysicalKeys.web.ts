import { useEffectEvent, useLayoutEffect } from 'react';

import { isTypedByReading } from '@/lib/languages';
import { typePhysicalKey } from '@/services/talk';

import type { PhysicalKeys } from './physicalKeysTypes';

/** One key each, for someone who types with one finger, and none that writes anything. */
export const CHIP_KEYS: readonly string[] = ['F1', 'F2', 'F3', 'F4', 'F5', 'F6'];

const isField = (target: EventTarget | null) =>
  target instanceof HTMLElement && target.matches('input, textarea');

/** Lets a real keyboard write, whatever is on the screen and wherever the focus is. */
export function usePhysicalKeys({ writer, active, chipKeys, onEnter, onEscape }: PhysicalKeys) {
  /** Returns whether the key was taken. */
  const handle = useEffectEvent((event: KeyboardEvent): boolean => {
    const { message, lang, offers } = writer.store.getState();
    const converting = message.composedIn !== null && isTypedByReading(lang);
    const commands: Record<string, (() => void) | undefined> = {
      ...Object.fromEntries(
        chipKeys.map((key, slot) => [key, () => offers[slot] && writer.pick(offers[slot])]),
      ),
      Enter: converting ? () => writer.edit({ type: 'commit', asTyped: true }) : onEnter,
      Escape: onEscape,
    };
    const command = !event.shiftKey && commands[event.key];
    if (command) {
      if (!event.repeat) command();
      return true;
    }
    // A field edits itself, but knows nothing of our Undo.
    const oursAlone = event.key === 'z' && (event.ctrlKey || event.metaKey);
    return (oursAlone || !isField(event.target)) && typePhysicalKey(writer, event);
  });

  // It listens from the moment the message bar shows, so that no first letter is lost.
  useLayoutEffect(() => {
    if (!active) return;

    function onKeyDown(event: KeyboardEvent) {
      // Space and Enter belong to a control that was reached with Tab, until writing takes the focus off it.
      const control = document.querySelector<HTMLElement>('[role][tabindex="0"]:focus');
      const operated = control && [' ', 'Enter'].includes(event.key);
      if (operated || event.isComposing || event.defaultPrevented || !handle(event)) return;
      event.preventDefault();
      event.stopPropagation();
      control?.blur();
    }

    function onPaste({ target, clipboardData }: ClipboardEvent) {
      if (!isField(target)) writer.edit({ type: 'insert', text: clipboardData?.getData('text') ?? '' });
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKeyDown, options);
    document.addEventListener('paste', onPaste, options);
    return () => listening.abort();
  }, [active, writer]);
}
