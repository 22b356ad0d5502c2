import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, ListRow, Loading, PagedRows, Text } from '@/components/ui';
import { useShell, useWorkspace } from '@/runtime/context';
import { colorAt } from '@/services/phrases';

import { useWriting, SaveFileScreen } from './SaveFileScreen';

export function ExportScreen() {
  const { t } = useTranslation();
  const { device } = useShell();
  const { library, media, boardOf } = useWorkspace();
  const tables = useStore(library.store);
  const sections = boardOf(tables).filter(({ phrases }) => phrases.length > 0);
  const writing = useWriting();

  return (
    <SaveFileScreen title={t('backup.export.title')} icon="export" writing={writing}>
      {!tables.loaded && <Loading />}
      {tables.loaded && sections.length === 0 && (
        <EmptyState icon="phrases" title={t('backup.export.empty')} />
      )}
      {sections.length > 0 && <Text tone="softInk">{t('backup.export.detail')}</Text>}
      <PagedRows
        items={sections}
        renderItem={({ id, category, phrases }) => {
          const { name = t('phrases.unsorted'), icon = null, color = colorAt(0) } = category ?? {};
          const start = () =>
            void writing.write(({ exportCategory }, steps) =>
              exportCategory({ name, icon, color, phrases }, { media, device }, steps),
            );
          return (
            <ListRow
              key={id}
              title={name}
              detail={t('phrases.count', { count: phrases.length })}
              trailing="export"
              onSelect={start}
            />
          );
        }}
      />
    </SaveFileScreen>
  );
}
