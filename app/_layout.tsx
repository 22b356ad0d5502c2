import { Slot } from 'expo-router';

import { ShellProvider } from '@/components/shell/ShellProvider';
import { createDevice } from '@/device';
import { systemClock } from '@/lib/clock';
import { createApi } from '@/services/api';

const surroundings = () => ({
  device: createDevice(),
  clock: systemClock,
  api: createApi(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
});

export default function RootLayout() {
  return (
    <ShellProvider surroundings={surroundings}>
      <Slot />
    </ShellProvider>
  );
}
