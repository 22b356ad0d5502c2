import { memo, useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FitText, Icon, StickyStrip, useBox } from '@/components/ui';
import type { Sheet, Stroke } from '@/services/drawing';
import { size, space, useTheme } from '@/theme';
import { DRAWING_PAPER, INKS } from '@/theme/palettes';

import { usePen } from './usePen';

export interface CanvasHandle {
  toPng(): Promise<Uint8Array>;
}

interface Props {
  /** Null for a blank one, which takes all the room there is. */
  sheet: Sheet | null;
  ink: string;
  onStroke(sheet: Sheet, stroke: Stroke): void;
  ref: Ref<CanvasHandle>;
}

const PEN_WIDTH = 6;
/** The longer side of the picture. */
const PICTURE_SIDE = 1024;

const Line = memo(function Line({ color, path }: Stroke) {
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

function Paper({ sheet, scale, ink, onStroke, ref }: Props & { sheet: Sheet; scale: number }) {
  const { t } = useTranslation();
  const { colors, outlineWidth, shadow, fontScale } = useTheme();
  const svg = useRef<Svg>(null);
  const pen = usePen(scale, (path) => onStroke(sheet, { color: ink, path }));
  const { width, height, strokes } = sheet;

  useImperativeHandle(ref, () => ({
    async toPng() {
      // iOS draws at the size on screen, in the screen's own pixels, and would leave any more room blank.
      const growth = Platform.OS === 'ios' ? scale : PICTURE_SIDE / Math.max(width, height);
      const pixels = { width: Math.round(width * growth), height: Math.round(height * growth) };
      const base64 = await new Promise<string>((resolve) => svg.current!.toDataURL(resolve, pixels));
      return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    },
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('shortcuts.draw.drawing')}
      {...pen.handlers}
      style={[styles.paper, { boxShadow: shadow.paper ?? `0 0 0 ${outlineWidth}px ${colors.outline}` }]}
    >
      <StickyStrip />
      <View style={styles.untouchable}>
        <Svg ref={svg} width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          <Rect width={width} height={height} fill={DRAWING_PAPER} />
          {strokes.map((stroke, index) => (
            <Line key={index} {...stroke} />
          ))}
          {pen.path !== null && <Line color={ink} path={pen.path} />}
        </Svg>
      </View>
      {strokes.length === 0 && pen.path === null && (
        <View style={[styles.hint, styles.untouchable]}>
          <Icon name="draw" size={size.target} color={ink} />
          <FitText color={INKS.black} style={[styles.hintText, { height: size.target * (1 + fontScale) }]}>
            {t('shortcuts.draw.hint')}
          </FitText>
        </View>
      )}
    </View>
  );
}

/** A sheet to draw on with a finger, fitted whole into its parent. */
export function Canvas(props: Props) {
  const [box, onLayout] = useBox();
  const sheet = props.sheet ?? (box && { ...box, strokes: [] });
  return (
    <View style={styles.room} onLayout={onLayout}>
      {box && box.height > 0 && sheet && (
        <View style={styles.middle}>
          <Paper
            {...props}
            sheet={sheet}
            scale={Math.min(box.width / sheet.width, box.height / sheet.height)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  paper: Platform.select({ web: { touchAction: 'none', userSelect: 'none' }, default: {} }),
  untouchable: { pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    inset: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  hintText: { alignSelf: 'stretch', flexShrink: 1 },
});
