import { router } from 'expo-router';

import { useRuntime } from '@/runtime/context';

import { ImportScreen } from './ImportScreen';

/** Import or Restore on a communicator's own device. */
export function DeviceImport({ purpose }: { purpose: 'import' | 'restore' }) {
  const { backup } = useRuntime();
  return (
    <ImportScreen
      {...backup}
      purpose={purpose}
      back="/settings/account"
      onShowPhrases={(id) => router.dismissTo(id ? `/phrases/${id}` : '/phrases')}
    />
  );
}
