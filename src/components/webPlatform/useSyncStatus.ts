import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShell } from '@/runtime/context';

import { useOpenAccount } from './context';
import { useAdvice } from './useAdvice';

const ICONS = { idle: 'synced', syncing: 'sync', error: 'offline' } as const;

/** A control that says how the page stands with the server, and looks again when it is selected. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const { notices } = useShell();
  const { changesQuery, queries, savesUnderWay } = useOpenAccount().account;
  const adviceOn = useAdvice();
  const { isError, isPending } = useQuery({ ...changesQuery, enabled: false });
  // The regular refresh goes unseen. One that was asked for shows, as a save does.
  const { mutate: refresh } = useMutation({
    mutationFn: () => queries.query(changesQuery),
    retry: false,
    onError: (error) => notices.problem(adviceOn(error) ?? t('account.status.error')),
  });
  const underWay = useIsMutating() + useStore(savesUnderWay);
  const status = underWay > 0 || isPending ? 'syncing' : isError ? 'error' : 'idle';
  return { icon: ICONS[status], label: t(`account.status.${status}`), onSelect: () => refresh() };
}
