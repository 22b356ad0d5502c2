import { Stack, useIsFocused, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LockGate } from '@/components/lock/LockGate';
import { SettingsPanes } from '@/components/settings/SettingsHome';
import { goBack, Ground, ScanScope } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { CrashGuard } from './CrashGuard';

const GUARDED_ROUTE = /^(settings|edit)\//;

function Frame({ route, children }: { route: string; children: ReactNode }) {
  const { lock, onboarded } = useRuntime();
  const [area, page] = route.split('/');
  // Onboarding opens Restore, and must not lead on to the other pages.
  const listed = useStore(onboarded) ? page : '';
  const pathname = usePathname();
  // Back on the Keyboard, the device is the communicator's again.
  useEffect(() => {
    if (pathname === '/') lock.shut();
  }, [lock, pathname]);

  const screen = area === 'settings' ? <SettingsPanes page={listed}>{children}</SettingsPanes> : children;
  return (
    <ScanScope active={useIsFocused()}>
      <Ground />
      <CrashGuard>
        {GUARDED_ROUTE.test(route) ? <LockGate onCancel={() => goBack()}>{screen}</LockGate> : screen}
      </CrashGuard>
    </ScanScope>
  );
}

/** The communicator's stack. A screen on it is scanned and locked without knowing about either. */
export function Screens() {
  const onboarded = useStore(useRuntime().onboarded);
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}
      screenLayout={({ route, children }) => <Frame route={route.name}>{children}</Frame>}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
