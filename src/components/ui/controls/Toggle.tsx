import { StyleSheet, View } from 'react-native';

import { corner, size, space, useTheme } from '@/theme';

import { Selectable } from '../select';

export function ToggleTrack({ on }: { on: boolean }) {
  const { colors, outlineWidth } = useTheme();
  const paint = {
    backgroundColor: on ? colors.accent : colors.functionKey,
    borderColor: on ? colors.accent : colors.outline,
    borderWidth: outlineWidth,
    paddingHorizontal: space.xs - outlineWidth,
  };
  return (
    <View style={[styles.track, on && styles.on, paint]}>
      <View style={[styles.thumb, { backgroundColor: on ? colors.onAccent : colors.softInk }]} />
    </View>
  );
}

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch on its own, as in a title row. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <Selectable
      role="switch"
      label={label}
      checked={value}
      onSelect={() => onChange(!value)}
      style={styles.target}
    >
      <ToggleTrack on={value} />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
  },
  track: {
    width: size.action,
    height: space.xxl,
    borderRadius: corner.round,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
  on: { alignItems: 'flex-end' },
  thumb: { width: space.xl, height: space.xl, borderRadius: corner.round },
});
