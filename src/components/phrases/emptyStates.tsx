import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Callout, EmptyState } from '@/components/ui';

/** Small enough to show above the keyboard. */
export function NothingFound() {
  const { t } = useTranslation();
  return <Callout icon="search" text={t('phrases.nothingFound')} />;
}

export function NoCategories() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="thought" title={t('phrases.empty.board')} body={t('phrases.empty.advice')}>
      <Button
        tone="primary"
        icon="add"
        label={t('common.add')}
        onSelect={() => router.push('/edit/category')}
      />
      <Button label={t('phrases.empty.starters')} onSelect={() => router.push('/edit/starters')} />
      <Button label={t('phrases.empty.import')} onSelect={() => router.push('/settings/import')} />
      <Button label={t('backup.restore.offer')} onSelect={() => router.push('/settings/restore')} />
    </EmptyState>
  );
}

export function NoPhrases({ categoryId }: { categoryId: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="thought" title={t('phrases.empty.category')} body={t('phrases.empty.advice')}>
      <Button
        tone="primary"
        icon="add"
        label={t('common.add')}
        onSelect={() => router.push(`/edit/phrase?category=${categoryId}`)}
      />
    </EmptyState>
  );
}
