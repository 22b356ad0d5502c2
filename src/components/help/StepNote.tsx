import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SpokenText, StickyStrip, Text, useBox, useTextStyle, useWindowShape } from '@/components/ui';
import { corner, fittedSize, space, useTheme } from '@/theme';

interface Props {
  /** All that the note will ever say. */
  texts: readonly string[];
  /** The place of the text on show. */
  place: number;
  /** How many of the texts are steps. Any after them are closing words. */
  steps: number;
  /** Leaves out the line that counts the steps. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Large text on a small phone shrinks, or it would leave no room for what it is about. */
const MOST_OF_WINDOW = { usual: 0.3, bare: 0.2 };

/** A sticky note that says one thing at a time. It is as tall as its longest text, so nothing near it moves. */
export function StepNote({ texts, place, steps, bare, style }: Props) {
  const { t } = useTranslation();
  const { colors, plain, shadow, outlineWidth } = useTheme();
  const { tablet, height } = useWindowShape();
  const [box, onLayout] = useBox();
  const preset = tablet ? 'heading' : bare ? 'label' : 'strong';
  const { fontSize: largest, lineHeight } = useTextStyle({ preset });
  const room = {
    width: box?.width ?? Infinity,
    height: height * MOST_OF_WINDOW[bare ? 'bare' : 'usual'],
    largest,
    leading: lineHeight / largest,
    maxLines: Infinity,
  };
  const paint = plain
    ? { borderColor: colors.outline, borderWidth: outlineWidth, borderRadius: corner.control }
    : { backgroundColor: colors.chip, boxShadow: shadow.paper, borderBottomEndRadius: corner.curl };
  const color = plain ? colors.ink : colors.onChip;
  const look = { preset, color, size: Math.min(...texts.map((text) => fittedSize(text, room))) } as const;
  return (
    <View style={[styles.note, bare && styles.bare, paint, style]}>
      {!bare && (
        <>
          <StickyStrip />
          <View style={styles.count}>
            <Text preset="small" color={color} style={styles.words}>
              {place < steps ? t('onboarding.step', { step: place + 1, steps }) : t('common.done')}
            </Text>
            {Array.from({ length: steps }, (_, step) => (
              <View
                key={step}
                style={[
                  styles.dot,
                  { borderColor: color },
                  step <= place && { backgroundColor: color },
                  step === place && styles.present,
                ]}
              />
            ))}
          </View>
        </>
      )}
      <View style={styles.pile} onLayout={onLayout}>
        {texts.map((text, at) => (
          <View key={at} aria-hidden style={[styles.leaf, styles.unseen]}>
            <Text {...look}>{text}</Text>
          </View>
        ))}
        <View role="status" aria-live="polite" style={styles.leaf}>
          <SpokenText {...look}>{texts[place]}</SpokenText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.paper,
  },
  bare: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.round, borderWidth: 1 },
  present: { width: space.xl },
  pile: { flexDirection: 'row', alignItems: 'center' },
  leaf: { width: '100%' },
  // It takes height and no width, so the next text lies on top of it.
  unseen: { marginEnd: '-100%', opacity: 0 },
});
