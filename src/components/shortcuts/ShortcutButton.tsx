import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui';
import type { ShortcutType } from '@/types/records';

export function ShortcutButton({ type, ...button }: Omit<ButtonProps, 'label'> & { type: ShortcutType }) {
  const { t } = useTranslation();
  return (
    <Button
      {...button}
      shape="stacked"
      even
      icon={type}
      label={t(`shortcuts.names.${type}`)}
      caption={type === 'wait' ? t('shortcuts.waitShort') : undefined}
    />
  );
}
