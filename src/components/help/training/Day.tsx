import { StyleSheet, View } from 'react-native';

import { FitText, Selectable, Text, useFormat, useTextStyle, type SelectableProps } from '@/components/ui';
import { corner, size, useTheme } from '@/theme';

interface Props extends Pick<SelectableProps, 'label' | 'checked' | 'disabled' | 'onSelect'> {
  number: number;
  /** For a day that does not stand under its weekday. */
  weekday?: string;
  today: boolean;
}

export function Day({ number, weekday, today, ...control }: Props) {
  const { colors, outlineWidth } = useTheme();
  const format = useFormat();
  const { lineHeight } = useTextStyle({ preset: 'small' });
  // The ring is drawn apart, so that choosing a day changes no size.
  const ring = control.checked
    ? { borderColor: colors.accent, borderWidth: outlineWidth * 2 }
    : today && ({ borderColor: colors.outline, borderWidth: outlineWidth, borderStyle: 'dashed' } as const);
  return (
    <Selectable
      {...control}
      role="radio"
      style={[styles.day, control.checked && { backgroundColor: colors.accentWash }]}
    >
      {({ lit }) => {
        const color = lit ? colors.onScanFill : undefined;
        return (
          <>
            {ring && <View style={[styles.ring, ring]} />}
            {weekday !== undefined && (
              <FitText
                preset="small"
                face="regular"
                tone="softInk"
                color={color}
                style={{ height: lineHeight }}
              >
                {weekday}
              </FitText>
            )}
            <Text preset="strong" align="center" color={color}>
              {format.number(number)}
            </Text>
          </>
        );
      }}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, minHeight: size.target, justifyContent: 'center', borderRadius: corner.control },
  ring: { position: 'absolute', inset: 0, borderRadius: corner.control },
});
