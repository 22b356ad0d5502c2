import { useTranslation } from 'react-i18next';

import { ChoiceList, type IconName } from '@/components/ui';
import { KEYBOARD_TYPES, type KeyboardType } from '@/types/enums';

export interface KeyboardTypeProps {
  value: KeyboardType;
  onChange(type: KeyboardType): void;
  types?: readonly KeyboardType[];
}

const ICONS: Record<KeyboardType, IconName> = {
  qwerty: 'text',
  numeric10: 'keypad',
  system: 'systemKeyboard',
  bluetooth: 'bluetooth',
};

export function KeyboardTypeChoice({ types = KEYBOARD_TYPES, ...choice }: KeyboardTypeProps) {
  const { t } = useTranslation();
  const options = types.map((value) => ({
    value,
    icon: ICONS[value],
    title: t(`keyboard.types.${value}`),
    detail: t(`keyboard.typeDetails.${value}`),
  }));
  return <ChoiceList title={t('keyboard.type')} options={options} {...choice} />;
}
