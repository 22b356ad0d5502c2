import { StyleSheet, View } from 'react-native';

import {
  FitText,
  flex,
  Icon,
  Selectable,
  Text,
  useBox,
  useTextStyle,
  useWindowShape,
  type IconName,
} from '@/components/ui';
import { corner, fittedSize, size, space, useTheme } from '@/theme';

interface Props {
  label: string;
  /** A small second line. */
  detail?: string;
  icon: IconName;
  onSelect(): void;
}

const TABLET_GROWTH = 1.3;
const DETAIL_HEIGHT = 20;
/** The icon goes sooner than shrink the label under this share of its size. */
const LEAST_SHARE = 0.83;

/** The composer's main action. Its label fits itself to the button, so that Speak turning to Stop moves nothing. */
export function MainButton({ label, detail, icon, onSelect }: Props) {
  const { colors } = useTheme();
  const [box, onLayout] = useBox();
  const { fontSize, lineHeight } = useTextStyle({ preset: 'action' });
  const largest = fontSize * (useWindowShape().tablet ? TABLET_GROWTH : 1);
  const iconSize = Math.max(size.icon, largest);

  const fittedBeside = (taken: number) =>
    box
      ? fittedSize(label, {
          height: box.height - (detail ? DETAIL_HEIGHT : 0),
          width: box.width - taken - space.sm,
          largest,
          leading: lineHeight / fontSize,
          maxLines: 2,
        })
      : largest;
  const alone = fittedBeside(0);
  const besideIcon = fittedBeside(iconSize + space.md);
  const withIcon = besideIcon >= Math.min(alone, fontSize * LEAST_SHARE);

  return (
    <View style={styles.room} onLayout={onLayout}>
      <Selectable
        label={label}
        cue={detail && `${label}, ${detail}`}
        onSelect={onSelect}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        {({ lit }) => {
          const color = lit ? colors.onScanFill : colors.onAccent;
          return (
            <>
              <View style={styles.line}>
                {withIcon && <Icon name={icon} size={iconSize} color={color} />}
                <Text
                  preset="action"
                  size={withIcon ? besideIcon : alone}
                  color={color}
                  align="center"
                  style={flex.shrink}
                >
                  {label}
                </Text>
              </View>
              {detail && (
                <FitText preset="label" color={color} style={styles.detail}>
                  {detail}
                </FitText>
              )}
            </>
          );
        }}
      </Selectable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: size.action },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  detail: { alignSelf: 'stretch', height: DETAIL_HEIGHT },
  button: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
});
