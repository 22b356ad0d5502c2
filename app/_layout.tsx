import { Slot } from 'expo-router';

import { AppProvider } from '@/components/shell/AppProvider';
import { createDevice } from '@/device';
import { useSpeechRevival } from '@/device/sound/useSpeechRevival';
import { systemClock } from '@/lib/clock';
import { createApp } from '@/runtime/app';
import { createApi } from '@/services/api';

// Made outside React: the router mounts this layout afresh when the browser goes back past a reload.
const app = createApp({
  device: createDevice(),
  clock: systemClock,
  api: createApi(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
});

// The database opens while the router starts. The web platform must leave it to the communicator's tab.
if (!globalThis.location?.pathname.startsWith('/manage')) app.boot();

export default function RootLayout() {
  useSpeechRevival();
  return (
    <AppProvider app={app}>
      <Slot />
    </AppProvider>
  );
}
