import { useTranslation } from 'react-i18next';

import { Text, useMethodNeeds } from '@/components/ui';

/** Tells a newcomer that pressing a switch starts scanning. */
export function SwitchHint() {
  const { t } = useTranslation();
  if (useMethodNeeds().handsFree) return null;
  return (
    <Text preset="caption" tone="softInk" align="center">
      {t('access.start.hint')}
    </Text>
  );
}
