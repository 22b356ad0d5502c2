import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Moves the focus into a dialog and back out again, and lets Escape close the topmost one. */
export function useDismissal(dialog: RefObject<View | null>, onClose: () => void) {
  const [opener] = useState(document.activeElement);

  useEffect(() => {
    const element = dialog.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [dialog, opener]);

  useEffect(() => {
    const element = dialog.current as unknown as HTMLElement;
    const closeOnEscape = (event: KeyboardEvent) => {
      if (event.key !== 'Escape' || event.defaultPrevented || element.closest('[inert]')) return;
      event.preventDefault();
      onClose();
    };
    document.addEventListener('keydown', closeOnEscape, true);
    return () => document.removeEventListener('keydown', closeOnEscape, true);
  }, [dialog, onClose]);
}
