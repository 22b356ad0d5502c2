import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { corner, size, space, useTheme, type ColorName } from '@/theme';

import { Icon } from '../icons/Icon';
import { Row, useWindowShape } from '../layout/flex';
import { Selectable } from '../select';
import { Field } from './Field';

interface SwatchProps {
  label: string;
  color: string;
  checked: boolean;
  automatic?: boolean;
  onSelect(): void;
}

/** One colour to choose. The colour is on an inner view, so the scan highlight does not hide it. */
export function Swatch({ color, automatic, ...control }: SwatchProps) {
  const { colors, outlineWidth, surface } = useTheme();
  const icon = control.checked ? 'check' : automatic && 'restore';
  return (
    <Selectable role="radio" {...control} style={styles.swatch}>
      <View
        style={[
          styles.swatch,
          styles.disc,
          { backgroundColor: color, borderColor: colors.outline, borderWidth: outlineWidth },
        ]}
      >
        {icon && <Icon name={icon} color={surface(color).ink} />}
      </View>
    </Selectable>
  );
}

interface Props {
  label: string;
  colors: Partial<Record<ColorName, string>>;
  value: string | null;
  onChange(color: string): void;
  /** A first swatch that stands for no choice, drawn in the colour that then applies. */
  automatic?: { color: string; label?: string; onSelect(): void };
}

/** Every line has this many, so the gaps close up on a narrow phone. One more joins them if it fits. */
const ON_A_LINE = 6;

export function Swatches({ label, colors, value, onChange, automatic }: Props) {
  const { t } = useTranslation();
  const room = useWindowShape().width - 2 * space.lg;
  const count = Object.keys(colors).length + (automatic ? 1 : 0);
  const onALine = count === ON_A_LINE + 1 && count * size.target <= room ? count : ON_A_LINE;
  const gap = clamp(Math.floor((room - onALine * size.target) / (onALine - 1)), 0, space.sm);
  return (
    <Field label={label}>
      <Row
        wrap
        role="radiogroup"
        aria-label={label}
        cue={label}
        style={{ gap, maxWidth: onALine * (size.target + gap) }}
      >
        {automatic && (
          <Swatch automatic label={t('common.automatic')} checked={value === null} {...automatic} />
        )}
        {Object.entries(colors).map(([name, color]) => (
          <Swatch
            key={name}
            label={t(`common.colors.${name as ColorName}`)}
            color={color}
            checked={color === value?.toUpperCase()}
            onSelect={() => onChange(color)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Smaller than its target, so that neighbours never touch.
  disc: { width: size.target - space.xs, height: size.target - space.xs },
  swatch: {
    width: size.target,
    height: size.target,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
