import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FitText, Icon, Row, Selectable, useTextStyle, useWindowShape } from '@/components/ui';
import { buildTheme, corner, longestWordInEms, size, space, useTheme } from '@/theme';
import { THEME_NAMES, type ThemeName } from '@/types/enums';

interface Props {
  value: ThemeName;
  onChange(theme: ThemeName): void;
}

/** A sample's outline and padding together, so that all four line up however thick their outlines are. */
const INSET = 6;
/** What that and the ring take of an option's width. */
const OPTION_FRAME = 2 * (INSET + space.xs);

/** The four themes, each drawn in its own colours. */
export function ThemeChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  const current = useTheme();
  const { lineHeight } = useTextStyle({ preset: 'label' });
  const { fontSize: smallest } = useTextStyle({ preset: 'small' });
  const label = t('settings.appearance.theme');
  const names = THEME_NAMES.map((theme) => t(`settings.appearance.themes.${theme}`));
  const needed = longestWordInEms(names.join(' ')) * smallest + OPTION_FRAME;
  const inPairs = needed * names.length > useWindowShape().width - 2 * space.lg;
  return (
    <Row wrap={inPairs} style={styles.row} role="radiogroup" aria-label={label} cue={label}>
      {THEME_NAMES.map((theme, index) => {
        const { colors, outlineWidth } = buildTheme({ theme, fontScale: 1, keyColor: null, bgColor: null });
        const name = names[index];
        const checked = theme === value;
        return (
          <Selectable
            key={theme}
            role="radio"
            label={name}
            checked={checked}
            onSelect={() => onChange(theme)}
            style={[styles.option, inPairs && styles.half, checked && { borderColor: current.colors.accent }]}
          >
            <View
              style={[
                styles.sample,
                { backgroundColor: colors.paper, borderColor: colors.outline, borderWidth: outlineWidth },
                { padding: INSET - outlineWidth, paddingTop: INSET + space.xs - outlineWidth },
              ]}
            >
              <Icon name={checked ? 'chosen' : 'unchosen'} color={checked ? colors.accent : colors.ink} />
              <FitText
                preset="label"
                color={colors.ink}
                style={[styles.name, { height: lineHeight * 2 + space.xs }]}
              >
                {name}
              </FitText>
            </View>
          </Selectable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each option has room round it for its ring, which is gap enough.
  row: { gap: 0 },
  option: {
    flex: 1,
    padding: space.xs / 2,
    borderWidth: space.xs / 2,
    borderColor: 'transparent',
    borderRadius: corner.card,
  },
  half: { flexBasis: '50%' },
  sample: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    paddingBottom: space.xs / 2,
    borderRadius: corner.control,
  },
  name: { alignSelf: 'stretch' },
});
