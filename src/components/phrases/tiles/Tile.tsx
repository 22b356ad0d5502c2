import { StyleSheet, View } from 'react-native';

import {
  flex,
  Icon,
  Selectable,
  StickyStrip,
  Text,
  useTextStyle,
  type Box,
  type IconName,
  type SelectableProps,
} from '@/components/ui';
import { corner, size, space, SURFACE_COLORS, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { fitCaption } from './geometry';
import { Picture } from './pictures';

export interface TileControl extends Omit<SelectableProps, 'label' | 'children' | 'style'> {
  box: Box;
  /** Says what selecting the tile will do, if that is not the usual thing. */
  mark?: IconName;
}

interface Props extends TileControl {
  label: string;
  lang?: LanguageTag;
  detail?: string;
  color: string;
  symbol: string | null;
  imageKey?: string | null;
  /** A taped photograph, in place of a sticky note. */
  framed?: boolean;
  badges?: readonly IconName[];
  /** It leads to a category. */
  opens?: boolean;
}

/** The most of a tile's height that its words take. */
const SHARES = { underPicture: 0.56, detail: 0.2 };
/** On a large tile the words grow to keep this proportion. */
const EMS_ACROSS = { pictured: 7.5, wordsOnly: 6.5 };
/** A tile this many times as wide as it is high has its picture beside its words. */
const SIDEWAYS_SHAPE = 2;
/** A smaller tile gives its margin to its words. */
const ROOMY_SIDE = 84;
const NARROW_MARGIN = 1;
/** On a note smaller than this the word makes way for the picture, which is all that some users read. */
const SMALL_NOTE = { side: 110, wordScale: 0.78 };

function Badge({ icon, accent }: { icon: IconName; accent?: boolean }) {
  const { colors, plain, surface } = useTheme();
  // In Dark, a disc of the paper's colour would read as ticked.
  const blank = surface(plain ? colors.raised : SURFACE_COLORS.white);
  const [fill, ink] =
    icon === 'unchosen'
      ? [blank.fill, blank.ink]
      : accent
        ? [colors.accent, colors.onAccent]
        : [colors.ink, colors.raised];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: ink }]}>
      {icon !== 'unchosen' && <Icon name={icon} size={size.smallIcon} color={ink} />}
    </View>
  );
}

export function Tile({
  box,
  mark,
  lang,
  detail,
  color,
  symbol,
  imageKey,
  framed,
  badges = [],
  opens,
  ...control
}: Props) {
  const { colors, plain, outlineWidth, shadow, surface } = useTheme();
  const { fontSize, lineHeight } = useTextStyle({ preset: 'tile', lang });
  const detailStyle = useTextStyle({ preset: 'caption' });
  const pictured = Boolean(symbol ?? imageKey);
  const on = control.selected || control.checked;
  const sign = control.checked === undefined ? mark : control.checked ? 'check' : 'unchosen';
  const { fill, ink } = plain || framed ? { fill: colors.raised, ink: colors.ink } : surface(color);

  const side = Math.min(box.width, box.height);
  const sideways = pictured && box.width >= box.height * SIDEWAYS_SHAPE;
  const smallNote = pictured && !framed && !sideways && side < SMALL_NOTE.side;
  const padding = side < ROOMY_SIDE ? space.xs : space.sm;
  const paddingHorizontal = box.width < size.row ? NARROW_MARGIN : padding;
  const outline = plain ? outlineWidth : 0;
  const corners = plain
    ? styles.plain
    : !framed && { borderBottomEndRadius: Math.min(corner.curl, side / 4) };
  const leading = lineHeight / fontSize;
  const fit = (text: string, largest: number, share: number) =>
    fitCaption(text, {
      width: box.width - 2 * (paddingHorizontal + outline) - (sideways ? side : 0),
      height: (box.height - 2 * (padding + outline)) * share,
      largest,
      leading,
    });
  const caption = fit(
    control.label,
    Math.max(fontSize, Math.sqrt(box.width * box.height) / EMS_ACROSS[pictured ? 'pictured' : 'wordsOnly']) *
      (framed ? 0.9 : smallNote ? SMALL_NOTE.wordScale : 1),
    (pictured && !sideways ? SHARES.underPicture : 1) - (detail ? SHARES.detail : 0),
  );

  return (
    <Selectable
      cueLang={lang}
      {...control}
      style={[
        styles.tile,
        corners,
        plain && { borderWidth: outlineWidth, borderColor: colors.outline },
        sideways && styles.sideways,
        {
          ...box,
          paddingVertical: padding,
          paddingHorizontal,
          backgroundColor: fill,
          boxShadow: shadow.paper,
        },
      ]}
    >
      {({ lit }) => {
        const look = { align: 'center', color: lit ? colors.onScanFill : ink } as const;
        return (
          <>
            {pictured && (
              <Picture
                {...{ symbol, imageKey, color }}
                style={
                  sideways
                    ? styles.beside
                    : framed
                      ? styles.print
                      : [styles.icon, smallNote && { maxHeight: side * 0.62 }]
                }
              />
            )}
            <View style={[styles.wording, sideways ? flex.fill : framed && styles.underPrint]}>
              <Text {...look} preset="tile" size={caption.size} lang={lang}>
                {caption.text}
              </Text>
              {detail !== undefined && (
                <Text {...look} preset="caption" size={fit(detail, detailStyle.fontSize, SHARES.detail).size}>
                  {detail}
                </Text>
              )}
            </View>
            {on && <View style={[styles.ring, corners, { borderColor: colors.accent }]} />}
            {opens && (
              <View style={[styles.opens, { top: padding / 2, end: padding }]}>
                <Icon
                  name="category"
                  size={Math.max(Math.min(size.smallIcon, side / 5), side / 9)}
                  color={look.color}
                />
              </View>
            )}
            {framed && <StickyStrip width={size.target} />}
            {(sign || badges.length > 0) && (
              <View style={[styles.badges, framed && styles.onPrint]}>
                <View style={styles.sign}>{sign && <Badge icon={sign} accent />}</View>
                {badges.map((icon) => (
                  <Badge key={icon} icon={icon} />
                ))}
              </View>
            )}
          </>
        );
      }}
    </Selectable>
  );
}

const BADGE = space.xl + space.xs;

const styles = StyleSheet.create({
  tile: { borderRadius: corner.paper, alignItems: 'center', justifyContent: 'center' },
  plain: { borderRadius: corner.control },
  print: { flex: 1, alignSelf: 'stretch' },
  icon: { flex: 1, maxHeight: '54%', aspectRatio: 1 },
  sideways: { flexDirection: 'row', gap: space.sm },
  beside: { height: '100%', aspectRatio: 1 },
  opens: { position: 'absolute', pointerEvents: 'none' },
  wording: { alignSelf: 'stretch', justifyContent: 'center' },
  underPrint: { minHeight: '30%', paddingTop: space.xs, marginBottom: -space.xs },
  ring: {
    position: 'absolute',
    inset: -space.xs / 2,
    borderWidth: space.xs,
    borderRadius: corner.paper,
    pointerEvents: 'none',
  },
  // On a sticky note they ride on the edge, clear of the words.
  badges: {
    position: 'absolute',
    top: -space.sm,
    start: -space.xs,
    end: -space.xs,
    flexDirection: 'row',
    gap: space.xs,
    pointerEvents: 'none',
  },
  onPrint: { top: space.md, start: space.md, end: space.md },
  sign: { flex: 1 },
  badge: {
    width: BADGE,
    height: BADGE,
    borderRadius: corner.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
