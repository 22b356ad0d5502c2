import { Redirect, Slot } from 'expo-router';

import { WebPlatform } from '@/components/webPlatform';
import { useShell } from '@/runtime/context';

export default function WebPlatformLayout() {
  if (useShell().device.platform !== 'browser') return <Redirect href="/" />;
  return (
    <WebPlatform>
      <Slot />
    </WebPlatform>
  );
}
