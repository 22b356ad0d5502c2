import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

/** Stands in for a list that the database would not give. */
export function ReadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="warning" title={t('common.storage.title')}>
      <Button tone="primary" label={t('common.tryAgain')} onSelect={onRetry} />
    </EmptyState>
  );
}
