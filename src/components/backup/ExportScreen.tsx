import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChoiceList, EmptyState, ListRow, Loading, PagedRows, RowCard } from '@/components/ui';
import { APP_NAME } from '@/lib/appName';
import { useShell, useWorkspace } from '@/runtime/context';
import { colorAt, reachedFrom, type Section } from '@/services/phrases';

import { useWriting, SaveFileScreen } from './SaveFileScreen';

const NAMES_SHOWN = 12;

export function ExportScreen() {
  const { t } = useTranslation();
  const { device, dialogs, symbols } = useShell();
  const { library, media, boardOf } = useWorkspace();
  const tables = useStore(library.store);
  const board = boardOf(tables);
  const sections = board.filter(({ phrases }) => phrases.length > 0);
  const [format, setFormat] = useState<'boards' | 'bank'>('boards');
  const writing = useWriting();

  const toExport = ({ category, phrases }: Section) => ({
    ...(category ?? { name: t('phrases.unsorted'), icon: null, color: colorAt(0) }),
    phrases,
  });
  const writeBoards = (chosen: readonly Section[], contentsName?: string) =>
    writing.write(({ exportBoards }, steps) =>
      exportBoards({ categories: chosen.map(toExport), contentsName }, { media, device, symbols }, steps),
    );

  async function write(section: Section) {
    if (format === 'bank')
      return writing.write(({ exportCategory }, steps) =>
        exportCategory(toExport(section), { media, device }, steps),
      );
    const reached = reachedFrom(section, board);
    const names = reached.slice(1).map((each) => toExport(each).name);
    const body = [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])].join(' · ');
    const answers = { label: t('backup.export.withLinked'), dismissLabel: t('backup.export.withoutLinked') };
    const withLinked =
      names.length > 0 && (await dialogs.confirm({ title: t('backup.export.askLinked'), body, ...answers }));
    return writeBoards(withLinked ? reached : [section]);
  }

  const row = (title: string, held: readonly Section[], start: () => Promise<void>) => (
    <ListRow
      key={held[0].id}
      title={title}
      detail={t('phrases.count', { count: held.reduce((sum, { phrases }) => sum + phrases.length, 0) })}
      trailing="export"
      onSelect={() => void start()}
    />
  );

  return (
    <SaveFileScreen title={t('backup.export.title')} icon="export" writing={writing}>
      {!tables.loaded && <Loading />}
      {tables.loaded && sections.length === 0 && (
        <EmptyState icon="phrases" title={t('backup.export.empty')} />
      )}
      {sections.length > 0 && (
        <ChoiceList<typeof format>
          title={t('backup.export.format')}
          options={[
            { value: 'boards', title: t('backup.export.boards'), detail: t('backup.export.boardsDetail') },
            { value: 'bank', title: t('backup.export.bank'), detail: t('backup.export.bankDetail') },
          ]}
          value={format}
          onChange={setFormat}
        />
      )}
      {format === 'boards' && sections.length > 1 && (
        <RowCard>{row(t('backup.export.all'), sections, () => writeBoards(board, APP_NAME))}</RowCard>
      )}
      <PagedRows
        items={sections}
        renderItem={(section) => row(toExport(section).name, [section], () => write(section))}
      />
    </SaveFileScreen>
  );
}
