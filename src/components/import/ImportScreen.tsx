import type { Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, flex, Row, Screen, useAttempt, useSystemUiWarning } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import type { ImportOutcome, Personal } from '@/services/backup';
import { createLongJob, type LongJob } from '@/stores/longJob';

import { LimitsNote, ImportReport } from './ImportReport';
import { JobProgress, StoppageNote, useJobState } from './JobProgress';

interface Props {
  /** Chooses the wording only. What happens depends on the file. */
  purpose?: 'import' | 'restore';
  back?: Href | (() => void);
  /** Given the category, if everything went into one. */
  onShowPhrases(categoryId: string | null): void;
  /** A job that outlives the screen, so that its user can go and talk meanwhile. */
  incoming?: LongJob<ImportOutcome>;
  personal?: Personal;
  /** The files go to the server, so the room on this device does not count. */
  toServer?: boolean;
}

/** Choose a file, follow its progress, read the report. It needs a workspace and no runtime. */
export function ImportScreen({
  purpose = 'import',
  back,
  onShowPhrases,
  incoming,
  personal,
  toServer,
}: Props) {
  const { t } = useTranslation();
  const { device, dialogs, notices } = useShell();
  const { library, media } = useWorkspace();
  const { attempt } = useAttempt();
  const mayOpenPicker = useSystemUiWarning();
  const [ownJob] = useState(createLongJob<ImportOutcome>);
  const job = incoming ?? ownJob;
  const { running, result, stoppage } = useJobState(job);

  const watching = useRef(false);
  useEffect(() => {
    watching.current = true;
    return () => {
      watching.current = false;
      ownJob.cancel();
      job.dismiss();
    };
  }, [job, ownJob]);

  const wantsOlderSettings = () =>
    dialogs.confirm({
      title: t('backup.restore.askSettings'),
      body: t('backup.restore.newerSettings'),
      label: t('backup.restore.useSettings'),
      dismissLabel: t('backup.restore.keepSettings'),
    });

  async function choose() {
    if (!(await mayOpenPicker())) return;
    const file = await device.files.pick();
    if (!file) return;
    await job.run(async (steps) => {
      const { importOrRestore } = await import('@/services/backup');
      const files = toServer ? { freeSpace: async () => Infinity } : device.files;
      const destination = { library, media, personal, device: { ...device, files } };
      return importOrRestore(file, destination, { ...steps, wantsOlderSettings });
    });
    const cancelled = job.store.getState().stoppage === 'cancelled';
    if (incoming && !watching.current && !cancelled) notices.done(t('import.report.waiting'));
  }

  const categories = result?.kind === 'imported' ? result.report.categories : [];
  const succeeded = result !== null && result.kind !== 'refused';
  const footer = running ? (
    <Button label={t('common.cancel')} onSelect={job.cancel} />
  ) : (
    <Row wrap>
      {succeeded && (
        <Button
          tone="primary"
          style={flex.grow}
          label={t('import.report.show')}
          onSelect={() => onShowPhrases(categories.length === 1 ? categories[0].id : null)}
        />
      )}
      <Button
        tone={succeeded ? 'secondary' : 'primary'}
        style={flex.grow}
        label={t('import.chooseFile')}
        onSelect={() => void attempt(choose)}
      />
    </Row>
  );

  return (
    <Screen
      // Progress and each report open at their top, however far the last one was scrolled.
      key={String(running)}
      title={purpose === 'import' ? t('import.title') : t('backup.restore.title')}
      back={back}
      footer={footer}
    >
      {stoppage && <StoppageNote stoppage={stoppage} />}
      {running ? (
        <JobProgress job={job} icon={purpose} />
      ) : result ? (
        <ImportReport outcome={result} />
      ) : purpose === 'import' ? (
        <EmptyState icon="import" title={t('import.heading')} body={t('import.body')}>
          <LimitsNote />
        </EmptyState>
      ) : (
        <EmptyState icon="restore" title={t('backup.restore.detail')} body={t('backup.restore.body')} />
      )}
    </Screen>
  );
}
