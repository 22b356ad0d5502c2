import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  corner,
  loneIconSizeOf,
  longestWordInEms,
  size,
  space,
  useTheme,
  type TextPreset,
  type Theme,
} from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/registry';
import { Selectable, type SelectableProps } from '../select';
import { FitText } from '../text/FitText';
import { Prose } from '../text/Prose';
import { useTextStyle } from '../text/Text';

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
  /** Never lets a `stacked` button be squeezed under its legible width. Its row must have the room. */
  firm?: boolean;
  /** Shows that the action is under way, and takes no selection meanwhile. */
  busy?: boolean;
  /** The label's language, if not the interface's. */
  lang?: LanguageTag;
}

/** A label shrinks to this share of its size before it widens its button. */
const LABEL_SHARE = 0.85;

/** How wide a stacked button must be for its longest word to be read. */
export const legibleWidthOf = (text: string, { outlineWidth }: Theme, fontSize: number = size.legible) =>
  Math.max(size.target, Math.ceil(longestWordInEms(text) * fontSize) + space.xs + 2 * outlineWidth);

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
  firm,
  busy,
  lang,
  style,
  ...control
}: ButtonProps) {
  const theme = useTheme();
  const { fontSize, lineHeight } = useTextStyle({ preset: 'small' });
  const text = caption ?? control.label;
  const share = shape === 'stacked' && [
    !even && { flexBasis: legibleWidthOf(text, theme, fontSize * LABEL_SHARE) - size.target },
    firm && { minWidth: legibleWidthOf(text, theme) },
  ];
  const labelHeight = Math.max(lineHeight + space.sm, Math.ceil((2 * size.legible * lineHeight) / fontSize));
  const { box, ink } = paintOf(tone, Boolean(control.selected ?? control.checked), theme);
  const main = tone === 'primary' && shape === 'row';
  const iconSize = shape === 'icon' ? loneIconSizeOf(theme.fontScale) : size.icon;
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
              icon && <Icon name={icon} size={iconSize} color={color} />
            )}
            {shape === 'row' && (
              <Prose
                beside={space.xl + (icon ? size.icon + space.sm : 0)}
                preset={preset ?? (main ? 'action' : 'strong')}
                align="center"
                color={color}
                lang={lang}
                style={styles.label}
              >
                {text}
              </Prose>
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
  smallLabel: { flexShrink: 1, alignSelf: 'stretch', marginTop: -space.xs, marginBottom: space.xs / 2 },
});
