import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Directional, Text, useBox, useInterfaceLang, useTextStyle } from '@/components/ui';
import { keysFor } from '@/services/talk';
import type { Arrangement } from '@/services/typing';
import { size, space, widthInEms } from '@/theme';

import { ChipFace, SymbolChipFace } from './chips/ChipFace';
import { useChipGrid } from './chips/useChipGrid';
import { capOf } from './keys/caps';
import { KeyFace } from './keys/KeyFace';
import { useKeyRoom } from './keys/useKeyRoom';
import { RuledPaper } from './message/RuledPaper';

interface Props {
  /** At most this many rows of keys. */
  keyRows?: number;
  arrangement?: Arrangement;
}

/** A picture of the Keyboard as the workspace's Appearance draws it. It needs no runtime. */
export function KeyboardPreview({ keyRows = 1, arrangement = 'standard' }: Props) {
  const { t } = useTranslation();
  const lang = useInterfaceLang();
  const [box, onLayout] = useBox();
  const { lineHeight } = useTextStyle({ preset: 'message', lang });

  const width = box?.width ?? size.dialog;
  const { count, columns, height, symbols } = useChipGrid(width);
  const Face = symbols ? SymbolChipFace : ChipFace;
  const chip = { width: Math.floor(width / columns), height };
  const state = { lang, capital: false, layer: 'letters', shift: 'off' } as const;
  const rows = keysFor(lang, arrangement)
    .letters.slice(0, keyRows)
    .map((row) => row.map((key) => capOf(key, state, t)));
  const roomOf = useKeyRoom(rows, { width, height: rows.length * size.row });
  const message = t('keyboard.preview.message');
  const words = t('keyboard.preview.words').split('|').slice(0, count);

  return (
    <View
      accessible
      role="img"
      aria-label={t('keyboard.preview.label')}
      style={styles.preview}
      onLayout={onLayout}
    >
      <View style={{ height: Math.min(lineHeight, size.target * 2) + space.lg }}>
        <RuledPaper lang={lang}>
          {(ruling) => (
            <Text
              preset="message"
              size={Math.min(ruling.fontSize, (width - size.target) / widthInEms(message))}
              numberOfLines={1}
              style={{ lineHeight: ruling.lineHeight }}
            >
              {message}
            </Text>
          )}
        </RuledPaper>
      </View>
      <View style={[styles.row, styles.wrap]}>
        {words.map((word) => (
          <View key={word} style={chip}>
            <Face word={word} lang={lang} {...chip} />
          </View>
        ))}
      </View>
      <Directional direction="ltr">
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((cap) => (
              <View key={cap.id} style={{ flex: cap.share, height: size.row }}>
                <KeyFace {...cap} {...roomOf(cap, row)} />
              </View>
            ))}
          </View>
        ))}
      </Directional>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.xs, paddingTop: space.sm },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
