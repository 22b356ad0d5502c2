import { useEffect, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** Lets Android's Back close a dialog, and puts the system keyboard away when one opens. */
export function useDismissal(_dialog: RefObject<View | null>, onClose: () => void) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
