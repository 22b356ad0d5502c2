import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, flex, Icon, Row, Selectable, useSpokenChange } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';

import { Picture } from '../tiles/pictures';
import { SymbolSheet } from './SymbolSheet';

interface Props {
  symbol: string | null;
  imageKey?: string | null;
  color: string;
  /** Null removes the picture, whichever kind it is. */
  onSymbol(symbol: string | null): void;
  /** Buttons for other sources. */
  children?: ReactNode;
}

/** The chosen picture, and the ways to choose another. */
export function PictureRow({ onSymbol, children, ...picture }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const [picking, setPicking] = useState(false);
  const chosen = picture.symbol ?? picture.imageKey;
  useSpokenChange(`${t('phrases.editor.picture')}. ${chosen ? t('common.on') : t('common.off')}`);
  return (
    <Row cue={t('phrases.editor.picture')} style={styles.row}>
      {chosen && (
        <Selectable
          label={t('phrases.editor.removePicture')}
          onSelect={() => onSymbol(null)}
          style={[flex.fill, styles.round, { borderColor: colors.accent, borderWidth: outlineWidth * 2 }]}
        >
          <Picture {...picture} style={[flex.fill, styles.inner]} />
          <View style={[styles.remove, { backgroundColor: colors.accent }]}>
            <Icon name="close" size={size.smallIcon} color={colors.onAccent} />
          </View>
        </Selectable>
      )}
      <Button
        shape="stacked"
        icon="symbol"
        label={t('phrases.editor.symbol')}
        onSelect={() => setPicking(true)}
      />
      {children}
      {picking && <SymbolSheet onPick={onSymbol} onClose={() => setPicking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.action },
  round: { borderRadius: corner.control },
  inner: { borderRadius: corner.control - space.xs / 2 },
  remove: {
    position: 'absolute',
    top: -space.sm,
    end: -space.sm,
    width: size.icon,
    height: size.icon,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
