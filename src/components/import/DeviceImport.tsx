import { router } from 'expo-router';

import { useRuntime } from '@/runtime/context';

import { ImportScreen } from './ImportScreen';

/** Import or Restore on a communicator's own device. */
export function DeviceImport({ purpose }: { purpose: 'import' | 'restore' }) {
  const { backup, onboarded } = useRuntime();

  async function showPhrases(categoryId: string | null) {
    // A backup that is restored during onboarding has answered its questions.
    if (!onboarded.getState()) await onboarded.set(true);
    router.dismissTo(categoryId ? `/phrases/${categoryId}` : '/phrases');
  }

  return <ImportScreen {...backup} purpose={purpose} back="/settings/account" onShowPhrases={showPhrases} />;
}
