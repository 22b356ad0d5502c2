import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui';

/** Small enough to show above the keyboard. */
export function NothingFound() {
  const { t } = useTranslation();
  return <Callout icon="search" text={t('phrases.nothingFound')} />;
}
