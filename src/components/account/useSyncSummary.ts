import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormat } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

export function useLastSync(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useStore(useRuntime().account.store, ({ lastSyncAt }) => lastSyncAt);
  return time === null ? t('account.neverSynced') : t('account.lastSync', { time: format.dateTime(time) });
}

/** One line on how sync stands. */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const lastSync = useLastSync();
  return useStore(useRuntime().account.store, ({ status, unsent }) => {
    if (status !== 'idle') return t(`account.status.${status}`);
    return unsent > 0 ? t('account.unsent', { number: unsent }) : lastSync;
  });
}
