import type { Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, flex, Row, Screen, useAttempt, useSystemUiWarning } from '@/components/ui';
import type { PickedFile } from '@/device/files/types';
import { useShell, useWorkspace } from '@/runtime/context';
import type { ImportOutcome, Personal } from '@/services/backup';
import type { Job } from '@/services/import';
import { createLongJob, type LongJob } from '@/stores/longJob';

import { ImportPreview } from './ImportPreview';
import { LimitsNote, ImportReport } from './ImportReport';
import { JobProgress, StoppageNote, useJobState } from './JobProgress';
import { PasteSheet } from './PasteSheet';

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

/** Choose files, check the preview, follow the progress, read the report. It needs a workspace and no runtime. */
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
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');

  const watching = useRef(false);
  useEffect(() => {
    watching.current = true;
    return () => {
      watching.current = false;
      ownJob.cancel();
      // A preview waits for its user to come back.
      if (job.store.getState().result?.kind !== 'preview') job.dismiss();
    };
  }, [job, ownJob]);

  const wantsOlderSettings = () =>
    dialogs.confirm({
      title: t('backup.restore.askSettings'),
      body: t('backup.restore.newerSettings'),
      label: t('backup.restore.useSettings'),
      dismissLabel: t('backup.restore.keepSettings'),
    });

  async function run(work: (steps: Job) => Promise<ImportOutcome>) {
    const outcome = await job.run(work);
    if (outcome?.kind === 'imported') setPasted('');
    if (!incoming || watching.current || job.store.getState().stoppage === 'cancelled') return;
    notices.done(outcome?.kind === 'preview' ? t('import.preview.waiting') : t('import.report.waiting'));
  }

  const open = (picked: PickedFile[]) =>
    run(async (steps) => {
      const { importOrRestore } = await import('@/services/backup');
      const files = toServer ? { ...device.files, freeSpace: async () => Infinity } : device.files;
      const destination = { library, media, personal, device: { ...device, files } };
      return importOrRestore(picked, destination, {
        ...steps,
        wantsOlderSettings,
        sharedName: t('import.severalFilesCategory'),
      });
    });

  async function choose() {
    const picked = (await mayOpenPicker()) ? await device.files.pick() : [];
    if (picked.length > 0) await open(picked);
  }

  function openPasted() {
    const bytes = new TextEncoder().encode(pasted);
    const name = `${t('import.paste.category')}.txt`;
    setPasting(false);
    void open([
      { name, size: bytes.length, bytes: async () => bytes, openZip: async () => null, release() {} },
    ]);
  }

  if (result?.kind === 'preview') {
    const { pending } = result;
    return (
      <ImportPreview
        pending={pending}
        back={back}
        onAdd={(draft, placement) => void run((steps) => pending.add(draft, placement, steps))}
        onCancel={() => {
          pending.release();
          job.dismiss();
        }}
      />
    );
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
      {purpose === 'import' && !succeeded && (
        <Button style={flex.grow} label={t('import.paste.title')} onSelect={() => setPasting(true)} />
      )}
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
      {pasting && (
        <PasteSheet
          value={pasted}
          onChange={setPasted}
          onContinue={openPasted}
          onClose={() => setPasting(false)}
        />
      )}
    </Screen>
  );
}
