import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useReducer } from 'react';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { KeyListeners } from './keyListeners';
import type { KeySourceProps } from './types';

/** Android moves the focus on these, away from the hidden view that hears keys. */
const MOVES_FOCUS = /^(Tab|Arrow)/;

/** expo-key-event has no name for this key, and gives the system's number. */
const NUMPAD_ENTER = Platform.select({ ios: '88', android: '160' });

const OPTIONS = { listenOnMount: false, listenToRelease: true, captureModifiers: true, preventReload: true };

/** A hidden view hears keys only while it has the focus, and never takes it back by itself. */
export function useKeys({ store, offer }: KeyListeners, { place, keepsFocus }: KeySourceProps) {
  const wanted = useStore(store, (listeners) => listeners.length > 0);
  const [focusLosses, noteFocusLoss] = useReducer((count: number) => count + 1, 0);

  const { startListening, stopListening } = useKeyEventListener(({ key, eventType, repeat }) => {
    const android = Platform.OS === 'android';
    // iOS never repeats a key. Its flag means that the last key-up was lost, so this press is new.
    const edge = { code: key, down: eventType === 'press', repeat: android && repeat === true, aimed: false };
    // A switch that was set up by that number keeps it.
    const taken = offer(edge) || (key === NUMPAD_ENTER && offer({ ...edge, code: 'Enter' }));
    if (android && MOVES_FOCUS.test(key) && (taken || keepsFocus)) noteFocusLoss();
  }, OPTIONS);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => noteFocusLoss()),
      AppState.addEventListener('change', () => noteFocusLoss()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (!wanted || TextInput.State.currentlyFocusedInput()) return;
    startListening();
    return () => stopListening();
  }, [wanted, place, focusLosses, startListening, stopListening]);
}
