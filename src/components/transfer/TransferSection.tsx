import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, Heading, ListRow, RowCard } from '@/components/ui';

/** The ways in and out of Sayleaf that need no account. */
export function TransferSection() {
  const { t } = useTranslation();
  const ways = [
    { name: 'import', title: t('transfer.import.title'), detail: t('transfer.import.detail') },
    { name: 'backup', title: t('transfer.backup.title'), detail: t('transfer.backup.detail') },
    { name: 'restore', title: t('transfer.restore.title'), detail: t('transfer.restore.detail') },
    { name: 'export', title: t('transfer.export.title'), detail: t('transfer.export.detail') },
  ] as const;
  return (
    <Column gap="sm">
      <Heading>{t('transfer.files')}</Heading>
      <RowCard>
        {ways.map(({ name, ...wording }) => (
          <ListRow key={name} icon={name} {...wording} onSelect={() => router.push(`/settings/${name}`)} />
        ))}
      </RowCard>
    </Column>
  );
}
