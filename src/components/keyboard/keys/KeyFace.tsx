import { memo } from 'react';

import { Icon, type IconName } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { corner, fittedSize, size, space, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { KeyLabel, KeyBackground } from '../keyParts';
import { LETTER_HEIGHT } from './keySizes';

export interface KeyLook {
  face?: string;
  icon?: IconName;
  /** The digit in the corner of a ten-key key. */
  hint?: string;
  /** The face's language, if not the interface's. */
  lang?: LanguageTag;
  /** It types no letter, so it is drawn darker and its face smaller. */
  control?: boolean;
  on?: boolean;
  locked?: boolean;
}

export interface KeyRoom {
  /** Of its cell, which includes half of each gap. */
  width: number;
  height: number;
  gap: number;
  /** The size of a letter, where there is room. */
  largest: number;
}

const CONTROL_SHARE = 0.68;
/** Of the key's width. The digit takes no height from the letters. */
const HINT_SHARE = 0.12;
/** In ems. A lone Arabic letter hangs so low that its tail and dots would cross the key's edge. */
const ARABIC_LIFT = 0.15;
const ARABIC = /\p{Script=Arabic}/u;

/** How a key is drawn. The cell round it takes the touches, so that no gap is dead. */
export const KeyFace = memo(function KeyFace(props: KeyLook & KeyRoom & { lit?: boolean }) {
  const { face = '', icon, hint, lang, control, on, locked, lit, width, height, gap } = props;
  const { colors, outlineWidth, shadow } = useTheme();

  function paint() {
    if (lit) return [colors.scanFill, colors.onScanFill];
    if (locked) return [colors.accent, colors.onAccent];
    if (on) return [colors.accentWash, colors.ink];
    return control ? [colors.functionKey, colors.ink] : [colors.key, colors.onKey];
  }
  const [backgroundColor, color] = paint();
  const edge = on
    ? { borderColor: colors.accent, borderWidth: outlineWidth * 2 }
    : { borderColor: colors.outline, borderWidth: outlineWidth };

  const inset = gap + outlineWidth * 2;
  const hintSize = hint ? clamp(width * HINT_SHARE, space.md, size.icon) : 0;
  const iconSize = icon
    ? Math.min(Math.max(size.icon, props.largest * (face ? CONTROL_SHARE : 1)), width - inset, height / 2)
    : 0;
  const faceSize = fittedSize(face, {
    width: width - inset - hintSize - (control ? space.xs : 0),
    height: height - gap - iconSize,
    largest: props.largest * (control ? CONTROL_SHARE : 1),
    leading: LETTER_HEIGHT,
    maxLines: 1,
  });
  const lift =
    !control && ARABIC.test(face) && ({ position: 'relative', top: -faceSize * ARABIC_LIFT } as const);

  return (
    <KeyBackground
      {...edge}
      inset={gap / 2}
      borderRadius={corner.key}
      backgroundColor={backgroundColor}
      boxShadow={shadow.key}
    >
      {hint !== undefined && (
        <KeyLabel
          preset="key"
          size={hintSize}
          color={color}
          style={{ position: 'absolute', top: 0, left: space.xs }}
        >
          {hint}
        </KeyLabel>
      )}
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      {face !== '' && (
        // As wide as the cell, so that a broad letter overhangs rather than wraps.
        <KeyLabel preset="key" size={faceSize} color={color} lang={lang} style={{ width, ...lift }}>
          {face}
        </KeyLabel>
      )}
    </KeyBackground>
  );
});
