import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, Loading, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/context';

/** Phrases and notes are read after start-up. Until then their screens must not claim to be empty. */
export function WhenLoaded({ title, children }: { title?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { library, storageProblem } = useRuntime();
  const loaded = useStore(library.store, (state) => state.loaded);
  const failed = useStore(storageProblem) !== null;
  if (loaded) return children;
  return (
    <Screen wide title={title ?? t('common.tabs.phrases')} back={failed ? '/' : undefined}>
      {failed ? (
        <EmptyState icon="warning" title={t('common.storage.title')} body={t('common.storage.broken')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
