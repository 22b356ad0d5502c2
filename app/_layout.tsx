import { Slot } from 'expo-router';

import { AppProvider } from '@/components/shell/AppProvider';
import { useSpeechRevival } from '@/device/sound/useSpeechRevival';
import { app } from '@/entry/app';

const closeData = () => app.boot().close();

export default function RootLayout() {
  useSpeechRevival(closeData);
  return (
    <AppProvider app={app}>
      <Slot />
    </AppProvider>
  );
}
