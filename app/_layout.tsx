import { Slot } from 'expo-router';

import { AppProvider } from '@/components/shell/AppProvider';
import { useSpeechRevival } from '@/device/sound/useSpeechRevival';
import { Loading } from '@/components/ui';
import { app } from '@/entry/app';

const closeData = () => app.boot().close();

/** Shows while the code of a screen that is seldom used is fetched. */
export const SuspenseFallback = () => <Loading />;

export default function RootLayout() {
  useSpeechRevival(closeData);
  return (
    <AppProvider app={app}>
      <Slot />
    </AppProvider>
  );
}
