import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { findSpeechModule } from './speechModule';

/**
 * For the root component, which unmounts when Android destroys the activity. The process may live on,
 * but expo-speech has shut its engine down for good. An app built without our own module has no
 * other, and only a reload makes a new one.
 */
export function useSpeechRevival(closeData: () => Promise<void>) {
  useEffect(() => {
    if (Platform.OS !== 'android' || findSpeechModule()) return;
    const reload = () => closeData().finally(() => reloadAppAsync());
    return () => void AppState.addEventListener('change', (state) => state === 'active' && reload());
  }, [closeData]);
}
