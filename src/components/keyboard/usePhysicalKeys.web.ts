import { useEffect, useEffectEvent } from 'react';

import { hasCandidates, typeStroke } from '@/services/talk';

import type { PhysicalKeys } from './physicalKeysTypes';

/** One key each, for someone who types with one finger, and none that writes anything. */
export const CHIP_KEYS: readonly string[] = ['F1', 'F2', 'F3', 'F4', 'F5', 'F6'];

const isField = (target: EventTarget | null) =>
  target instanceof HTMLElement && target.matches('input, textarea');

/** Lets a real keyboard write, whatever is on the screen and wherever the focus is. */
export function usePhysicalKeys({ writer, active, chipKeys, onEnter, onEscape }: PhysicalKeys) {
  const handle = useEffectEvent((event: KeyboardEvent): boolean => {
    const { message, lang, offers } = writer.store.getState();
    if (event.key === 'Escape' && onEscape) onEscape();
    else if (event.key === 'Enter' && message.composing > 0 && hasCandidates(lang))
      writer.edit({ type: 'commit' });
    else if (event.key === 'Enter' && onEnter && !event.shiftKey) {
      if (!event.repeat) onEnter();
    } else if (chipKeys.includes(event.key)) {
      const offer = offers.at(chipKeys.indexOf(event.key));
      if (offer && !event.repeat) writer.pick(offer);
    } else return !isField(event.target) && typeStroke(writer, event);
    return true;
  });

  useEffect(() => {
    if (!active) return;
    // Space and Enter belong to a control that was reached with Tab, but not to one that was last clicked.
    let clicked: EventTarget | null = document.querySelector(':focus:not(:focus-visible)');

    function onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Tab') clicked = null;
      const control =
        event.target instanceof HTMLElement && event.target.matches('button, [tabindex="0"]')
          ? event.target
          : null;
      const operated =
        control && !control.contains(clicked as Node | null) && [' ', 'Enter'].includes(event.key);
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
    document.addEventListener('pointerdown', ({ target }) => (clicked = target), options);
    return () => listening.abort();
  }, [active, writer]);
}
