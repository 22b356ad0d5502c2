import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/shell/DeadEnd';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return <DeadEnd title={t('common.notFound')} />;
}
