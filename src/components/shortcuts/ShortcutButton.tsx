import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Button, legibleWidthOf, type ButtonProps } from '@/components/ui';
import { useTheme } from '@/theme';
import type { ShortcutType } from '@/types/records';

const captionOf = (type: ShortcutType, t: TFunction) =>
  type === 'wait' ? t('shortcuts.waitShort') : t(`shortcuts.names.${type}`);

/** The least width of each one's button. */
export function useShortcutWidths(types: readonly ShortcutType[]) {
  const { t } = useTranslation();
  const theme = useTheme();
  const levels = `${t('speech.volume')} ${t('speech.loudness.quiet')} ${t('speech.loudness.loud')}`;
  return types.map((type) => legibleWidthOf(type === 'loudness' ? levels : captionOf(type, t), theme));
}

export function ShortcutButton({ type, ...button }: Omit<ButtonProps, 'label'> & { type: ShortcutType }) {
  const { t } = useTranslation();
  return (
    <Button
      {...button}
      shape="stacked"
      even
      firm
      icon={type}
      label={t(`shortcuts.names.${type}`)}
      caption={captionOf(type, t)}
    />
  );
}
