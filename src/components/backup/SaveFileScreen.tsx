import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobProgress, StoppageNote, useJobState } from '@/components/import/JobProgress';
import { Totals } from '@/components/import/Totals';
import { Button, Callout, Screen, useAttempt, useSystemUiWarning, type IconName } from '@/components/ui';
import { RuntimeContext, useShell } from '@/runtime/context';
import type * as Backups from '@/services/backup';
import type { Job } from '@/services/import';
import { createLongJob } from '@/stores/longJob';

/** Writes a file and hands it over. Leaving cancels it, so that no share sheet opens over the Keyboard. */
export function useWriting() {
  const [job] = useState(createLongJob<Backups.Written>);
  const { attempt, busy } = useAttempt();
  const { device } = useShell();
  const mayOpenSheet = useSystemUiWarning();
  useEffect(() => job.cancel, [job]);

  async function handOver(way: () => Promise<void>) {
    // A download opens nothing that a switch user would have to find a way out of.
    if (device.platform === 'browser' || (await mayOpenSheet())) await attempt(way);
  }

  async function write(work: (backups: typeof Backups, steps: Job) => Promise<Backups.Written>) {
    const written = await job.run(async (steps) => {
      const result = await work(await import('@/services/backup'), steps);
      if (steps.signal?.aborted) throw new Error('Cancelled');
      return result;
    });
    if (written) await handOver(written.file.save);
  }
  return { job, write, handOver, busy };
}

interface Props {
  title: string;
  icon: IconName;
  writing: ReturnType<typeof useWriting>;
  /** What is shown until the writing starts. */
  children: ReactNode;
  footer?: ReactNode;
}

export function SaveFileScreen({ title, icon, writing: { job, handOver, busy }, children, footer }: Props) {
  const { t } = useTranslation();
  const { running, result, stoppage } = useJobState(job);
  // On the web platform, which has no runtime, it is a page of the navigation.
  const screen = { title, back: use(RuntimeContext) ? '/settings/account' : undefined } as const;

  if (running) {
    return (
      <Screen key="running" {...screen} footer={<Button label={t('common.cancel')} onSelect={job.cancel} />}>
        <JobProgress job={job} icon={icon} />
      </Screen>
    );
  }
  if (!result) {
    return (
      <Screen {...screen} footer={footer}>
        {stoppage && <StoppageNote stoppage={stoppage} />}
        {children}
      </Screen>
    );
  }

  const { name, save, share } = result.file;
  const ways = (
    <>
      <Button
        tone="primary"
        busy={busy}
        label={t('backup.written.save')}
        onSelect={() => void handOver(save)}
      />
      {share && (
        <Button disabled={busy} label={t('backup.written.share')} onSelect={() => void handOver(share)} />
      )}
    </>
  );
  return (
    <Screen {...screen} footer={ways}>
      <Totals title={t('backup.written.title')} subject={name} advice={t('backup.written.body')} />
      {result.incomplete && <Callout tone="problem" text={t('rescue.backupIncomplete')} />}
      {result.missingMedia > 0 && (
        <Callout tone="problem" text={t('backup.missingMedia', { total: result.missingMedia })} />
      )}
    </Screen>
  );
}
