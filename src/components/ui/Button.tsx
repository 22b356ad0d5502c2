import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, longestWordInEms, size, space, useTheme, type TextPreset, type Theme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { FitText } from './FitText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Selectable, type SelectableProps } from './select';
import { Text, useTextStyle } from './Text';

export type ButtonTone = 'primary' | 'secondary' | 'danger' | 'quiet';

export interface ButtonProps extends Omit<SelectableProps, 'children'> {
  icon?: IconName;
  /** A shorter text to draw. The label stays the name. */
  caption?: string;
  /** For the label of a `row` button, in place of the usual one. */
  preset?: TextPreset;
  /** One `primary` on a screen: its main action. */
  tone?: ButtonTone;
  /** `stacked` puts a small label under the icon and shares a row. `icon` draws no label. */
  shape?: 'row' | 'stacked' | 'icon';
  /** Keeps a `stacked` button to an equal share, as in a grid. Otherwise a long word widens it. */
  even?: boolean;
  /** Shows that the action is under way, and takes no selection meanwhile. */
  busy?: boolean;
  /** The label's language, if not the interface's. */
  lang?: LanguageTag;
}

const LEGIBLE_SIZE = 9;

/** What a stacked button needs beyond the least width for its longest word to be read. */
const extraWidthFor = (text: string) =>
  Math.max(0, longestWordInEms(text) * LEGIBLE_SIZE + space.md - size.target);

function paintOf(tone: ButtonTone, on: boolean, { colors, outlineWidth }: Theme) {
  const paint = (backgroundColor: string, borderColor: string, ink: string, borderWidth = outlineWidth) => ({
    box: { backgroundColor, borderColor, borderWidth },
    ink,
  });
  if (on) return paint(colors.accentWash, colors.accent, colors.ink, outlineWidth * 2);
  if (tone === 'primary') return paint(colors.accent, colors.accent, colors.onAccent);
  if (tone === 'quiet') return paint('transparent', 'transparent', colors.softInk);
  return paint(colors.paper, colors.outline, tone === 'danger' ? colors.accent : colors.ink);
}

export function Button({
  icon,
  caption,
  preset,
  tone = 'secondary',
  shape = 'row',
  even,
  busy,
  lang,
  style,
  ...control
}: ButtonProps) {
  const theme = useTheme();
  const { fontSize, lineHeight } = useTextStyle({ preset: 'small' });
  const text = caption ?? control.label;
  const share = shape === 'stacked' && !even && { flexBasis: extraWidthFor(text) };
  const labelHeight = Math.max(lineHeight + space.sm, (2 * LEGIBLE_SIZE * lineHeight) / fontSize);
  const { box, ink } = paintOf(tone, Boolean(control.selected ?? control.checked), theme);
  const main = tone === 'primary' && shape === 'row';
  return (
    <Selectable
      cueLang={lang}
      {...control}
      disabled={control.disabled || busy}
      style={[styles.button, styles[shape], main && styles.main, share, box, style]}
    >
      {({ lit }) => {
        const color = lit ? theme.colors.onScanFill : ink;
        return (
          <>
            {busy ? (
              <ActivityIndicator aria-hidden color={color} />
            ) : (
              icon && <Icon name={icon} color={color} />
            )}
            {shape === 'row' && (
              <Text
                preset={preset ?? (main ? 'action' : 'strong')}
                align="center"
                color={color}
                lang={lang}
                style={styles.label}
              >
                {text}
              </Text>
            )}
            {shape === 'stacked' && (
              <FitText
                preset="small"
                color={color}
                lang={lang}
                style={[styles.smallLabel, { height: labelHeight }]}
              >
                {text}
              </FitText>
            )}
          </>
        );
      }}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    borderRadius: corner.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  stacked: { flex: 1, paddingHorizontal: space.xs / 2, paddingTop: space.xs },
  icon: {},
  main: { minHeight: size.action },
  label: { flexShrink: 1, minWidth: 0 },
  smallLabel: { alignSelf: 'stretch', marginTop: -space.xs / 2 },
});
