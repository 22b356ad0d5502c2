import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, legibleWidthOf, type ButtonProps } from '@/components/ui';
import { useRuntime } from '@/runtime/context';
import { size, useTheme } from '@/theme';

/** Sounds for attention. It looks the same on the Keyboard and in any screen's header. */
export function CallButton({ style, order }: Pick<ButtonProps, 'style' | 'order'>) {
  const { t } = useTranslation();
  const { access } = useRuntime();
  const theme = useTheme();
  const caption = t('access.tools.call');
  const look = {
    minWidth: Math.max(size.row, legibleWidthOf(caption, theme)),
    borderColor: theme.colors.accent,
    borderWidth: Math.max(2, theme.outlineWidth),
  };
  return (
    <Button
      shape="stacked"
      tone="danger"
      whileResting
      icon="call"
      label={t('keyboard.call')}
      caption={caption}
      order={order}
      style={[styles.ownWidth, look, style]}
      onSelect={access.call}
    />
  );
}

const styles = StyleSheet.create({ ownWidth: { flex: 0, flexGrow: 0, flexShrink: 0, flexBasis: 'auto' } });
