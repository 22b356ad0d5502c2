import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, Heading, ListRow, RowCard } from '@/components/ui';

/** The ways in and out of Sayleaf that need no account. */
export function FilesSection() {
  const { t } = useTranslation();
  const ways = [
    { name: 'import', title: t('import.title'), detail: t('import.detail') },
    { name: 'backup', title: t('backup.title'), detail: t('backup.detail') },
    { name: 'restore', title: t('backup.restore.title'), detail: t('backup.restore.detail') },
    { name: 'export', title: t('backup.export.title'), detail: t('backup.export.detail') },
  ] as const;
  return (
    <Column gap="sm">
      <Heading>{t('backup.files')}</Heading>
      <RowCard>
        {ways.map(({ name, ...wording }) => (
          <ListRow key={name} icon={name} {...wording} onSelect={() => router.push(`/settings/${name}`)} />
        ))}
      </RowCard>
    </Column>
  );
}
