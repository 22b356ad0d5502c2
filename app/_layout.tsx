import { Slot } from 'expo-router';

import { AppProvider } from '@/components/shell/AppProvider';
import { useSpeechRevival } from '@/device/sound/useSpeechRevival';
import { app } from '@/entry/app';

export default function RootLayout() {
  useSpeechRevival();
  return (
    <AppProvider app={app}>
      <Slot />
    </AppProvider>
  );
}
