import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { lostWordsOf } from '@/components/phrases/LossRows';
import { Button, Column, Heading, ListRow, PagedRows, SpokenText, useAttempt } from '@/components/ui';
import { differingFields } from '@/lib/records';
import { useShell, useWorkspace } from '@/runtime/context';
import type { Difference } from '@/services/backup';
import { recordAt, restoring } from '@/services/library';
import { excerptOf } from '@/services/notes';
import { withDependents } from '@/types/records/merging';

const FIELD_NAMES = {
  audioKey: 'phrases.recording',
  imageKey: 'phrases.editor.picture',
  symbol: 'phrases.editor.symbol',
  drawingKey: 'phrases.deleted.drawing',
  lang: 'phrases.editor.language',
  color: 'phrases.editor.color',
} as const;

/** What a restore left as it is here, each with a way to take the backup's. A row goes once that is done. */
export function BackupDifferences({ differences }: { differences: readonly Difference[] }) {
  const { t } = useTranslation();
  const { device, dialogs, notices } = useShell();
  const { library } = useWorkspace();
  const { attempt } = useAttempt();
  const tables = useStore(library.store);
  const open = useMemo(
    () =>
      differences.flatMap((difference) => {
        const { record, fields } = difference;
        const here = recordAt(tables, record) ?? record;
        const compared = withDependents(record.kind, fields);
        const differs = differingFields(here, record).some((field) => compared.includes(field));
        return differs ? { ...difference, here } : [];
      }),
    [differences, tables],
  );
  if (open.length === 0) return null;

  async function offer(chosen: readonly Difference[], title: string, comparison = '') {
    const body = `${comparison}\n${t('phrases.deleted.displaces')}`.trim();
    const answers = {
      label: t('backup.restore.useSettings'),
      dismissLabel: t('backup.restore.keepSettings'),
    };
    if (!(await dialogs.confirm({ title, body, ...answers }))) return;
    const changes = restoring(chosen, library.store.getState(), device.crypto.uuid, { inPlace: true });
    if (await attempt(() => library.save(changes))) notices.done(t('phrases.deleted.restored'));
  }

  const heading = t('backup.restore.differences', { total: open.length });
  return (
    <Column gap="sm">
      <Heading>{heading}</Heading>
      <SpokenText tone="softInk">{t('backup.restore.differencesKept')}</SpokenText>
      <PagedRows
        items={open}
        pageSize={5}
        renderItem={(difference) => {
          const { record, here, fields } = difference;
          const [mine, saved] = [lostWordsOf({ record: here, fields }, t), lostWordsOf(difference, t)];
          const named = Object.entries(FIELD_NAMES).flatMap(([field, name]) =>
            fields.includes(field) ? t(name) : [],
          );
          const words = mine === saved ? [] : [t('backup.restore.inBackup', { text: excerptOf(saved) })];
          const [title, detail] = [excerptOf(mine), [...words, ...named].join(' · ')];
          return (
            <ListRow
              key={record.id}
              title={title}
              detail={detail || undefined}
              cue={`${title}\n${detail}`}
              trailing="restore"
              onSelect={() => offer([difference], title, detail)}
            />
          );
        }}
      />
      {open.length > 1 && <Button label={t('backup.restore.useAll')} onSelect={() => offer(open, heading)} />}
    </Column>
  );
}
