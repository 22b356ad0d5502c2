import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/**
 * For the root component, which unmounts when Android destroys the activity. The process may live on,
 * but expo-speech has shut its engine down for good, and only a reload makes a new one.
 */
export function useSpeechRevival() {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return () => void AppState.addEventListener('change', (state) => state === 'active' && reloadAppAsync());
  }, []);
}
