import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Callout, EmptyState, ProgressBar, SpokenText, Text, type IconName } from '@/components/ui';
import { AdviceContext } from '@/components/ui/forms/useAttempt';
import { storageProblemOf } from '@/db/problems';
import type { LongJob, Stoppage } from '@/stores/longJob';

/** How a job stands. Only `JobProgress` follows each step, so the screen is not redrawn for every clip. */
export function useJobState<Result>({ store }: LongJob<Result>) {
  return {
    running: useStore(store, ({ progress }) => progress !== null),
    result: useStore(store, ({ result }) => result),
    stoppage: useStore(store, ({ stoppage }) => stoppage),
  };
}

export function JobProgress<Result>({ job, icon }: { job: LongJob<Result>; icon: IconName }) {
  const { t } = useTranslation();
  const { done = 0, total = 0 } = useStore(job.store, ({ progress }) => progress) ?? {};
  return (
    <EmptyState icon={icon} title={t('import.working')}>
      <ProgressBar label={t('import.working')} value={total > 0 ? done / total : 0} />
      <Text preset="strong" align="center">
        {total > 0 ? t('common.pageOf', { page: done, pages: total }) : t('common.loading')}
      </Text>
      <SpokenText tone="softInk" align="center">
        {t('import.keepOpen')}
      </SpokenText>
    </EmptyState>
  );
}

export function StoppageNote({ stoppage }: { stoppage: Stoppage }) {
  const { t } = useTranslation();
  const adviceOn = use(AdviceContext);
  if (stoppage === 'cancelled') return <Callout text={t('import.cancelled')} />;
  const full = storageProblemOf(stoppage.error) === 'full';
  const text = adviceOn(stoppage.error) ?? (full ? t('common.storage.full') : t('import.failed'));
  return <Callout tone="problem" text={text} />;
}
