import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Text, useSelector } from '@/components/ui';

/** Tells a newcomer that pressing a switch starts scanning. */
export function SwitchHint() {
  const { t } = useTranslation();
  if (useStore(useSelector().method, ({ options }) => options.scanEnabled)) return null;
  return (
    <Text preset="caption" tone="softInk" align="center">
      {t('access.start.hint')}
    </Text>
  );
}
