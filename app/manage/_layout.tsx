import { Redirect, Slot } from 'expo-router';

import { WebPlatform } from '@/components/manage';
import { useShell } from '@/runtime/context';

export default function ManageLayout() {
  if (useShell().device.platform !== 'browser') return <Redirect href="/" />;
  return (
    <WebPlatform>
      <Slot />
    </WebPlatform>
  );
}
