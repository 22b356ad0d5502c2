import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Ground, ScanScope } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

import { CrashGuard } from './CrashGuard';

function Frame({ route, children }: { route: string; children: ReactNode }) {
  return (
    <ScanScope active={useIsFocused()} unfiltered={route.startsWith('settings')}>
      <Ground />
      <CrashGuard>{children}</CrashGuard>
    </ScanScope>
  );
}

/** The communicator's stack. Every screen on it can be scanned, without knowing about scanning. */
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
