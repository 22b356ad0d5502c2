import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Directional, Text } from '@/components/ui';
import { needsTwo, type Point, type Selector } from '@/services/access';
import { corner, space, useTheme } from '@/theme';

import { Surface } from './Surface';

/** Covers its parent and takes every touch on it as a press or a swipe. */
export function ScreenSwitch({ selector }: { selector: Selector }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const halved = useStore(selector.method, ({ options }) => needsTwo(options, 'tap'));
  const { down, up, cancel } = selector.screen;
  const onDown = (id: string, at: Point) => down(id, at, at.x < width / 2 ? 'first' : 'second');
  return (
    <Surface onDown={onDown} onUp={up} onCancel={cancel}>
      {halved && (
        <Directional direction="ltr" aria-hidden style={styles.halves}>
          {(['next', 'select'] as const).map((command) => (
            <View key={command} style={[styles.name, { backgroundColor: colors.ink }]}>
              <Text preset="small" color={colors.raised}>
                {t(`access.commands.${command}`)}
              </Text>
            </View>
          ))}
        </Directional>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  halves: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
  name: {
    paddingHorizontal: space.sm,
    borderBottomStartRadius: corner.key,
    borderBottomEndRadius: corner.key,
  },
});
