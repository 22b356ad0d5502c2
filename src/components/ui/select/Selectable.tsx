import { useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Control, DwellMark, Point, TouchMark } from '@/services/access';
import { opacity, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { useSelector } from './context';
import { DwellRing, ScanOutline, TouchOutline } from './marks';
import { TouchArea } from './TouchArea';
import { useDimming } from './useDimming';
import { useEntry, useStop } from './useEntry';

interface SelectableState {
  /** Under the scan highlight, which sets the fill: draw content in `colors.onScanFill`. */
  lit: boolean;
}

export interface SelectableProps {
  /** The accessible name. When it changes, the scan takes the control for another one. */
  label: string;
  onSelect(at?: Point): void;
  /**
   * Tells `onSelect` where the touch or pointer landed, as shares of the width and height from the top
   * left. Without this, and from a switch, a keyboard or a screen reader, it is given no argument.
   */
  locates?: boolean;
  /** What auditory preview says, if not the label. */
  cue?: string;
  /** The cue's language, if not the interface's. */
  cueLang?: LanguageTag;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  /** The current tab, or a button that is switched on. */
  selected?: boolean;
  disabled?: boolean;
  /** Lower is scanned earlier. Equals, at 0 by default, go in tree order. */
  order?: number;
  /** What the repeat guard counts as the same control, if not this component. */
  guardKey?: string;
  /** Often wanted twice running, so the scan stays here after a selection. */
  stays?: boolean;
  /** Both halves of a double tap count, as on a key. By default they do only on a control that `stays`. */
  repeats?: boolean;
  /** It is there to be read, so a pointer that rests on it chooses nothing. */
  safeToLookAt?: boolean;
  /** A pointer can choose it while resting, as it can Wake and Call. */
  whileResting?: boolean;
  /** It is the screen's own Rest, beside its own Call, so a pointer needs no bar of tools. */
  replacesTools?: boolean;
  /** A hold that this control needs, in place of the user's own touch filters. */
  holdMs?: number;
  /** Offered only while no touch filter, preview or scanning is on. */
  onLongPress?(): void;
  /** For what typing redraws: a browser draws it as a plain element, so its style must be valid CSS as it is. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((state: SelectableState) => ReactNode);
}

/** The one control. Every key, chip, tile, tab, row and dialog button is built on it. */
export function Selectable(props: SelectableProps) {
  const { label, role = 'button', checked, selected, disabled, bare, style, children } = props;
  const { colors } = useTheme();
  const selector = useSelector();
  const { ref, mark: scanMark, stop } = useStop();
  const [dimmed, dim] = useDimming(ref);
  const [touch, outline] = useState<TouchMark | null>(null);
  const [dwell, showDwell] = useState<DwellMark | null>(null);
  const control = useMemo((): Control => {
    function showTouch(next: TouchMark | null) {
      const plain = next?.look === 'pressed' && next.countdownMs === undefined;
      dim(plain);
      outline(plain ? null : next);
    }
    return { ...props, ...stop, kind: 'control', showTouch, showDwell };
  }, [props, stop, dim]);
  useEntry(selector, control);

  const mark = dwell?.look === 'aimed' ? ({ look: 'lit' } as const) : scanMark;
  const lit = mark?.look === 'lit' || mark?.look === 'member';
  const outlined = mark && mark.look !== 'member';
  // A press only dims the control, so it does not draw the content again.
  const content = useMemo(
    () => (typeof children === 'function' ? children({ lit }) : children),
    [children, lit],
  );
  return (
    <TouchArea
      ref={ref}
      selector={selector}
      control={control}
      bare={bare}
      onPress={() => disabled || selector.choose(control)}
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-checked={checked}
      aria-disabled={disabled}
      {...{
        [role === 'tab' || Platform.OS !== 'web' ? 'aria-selected' : 'aria-pressed']: selected,
        'aria-current': lit || undefined,
      }}
      style={[
        style,
        lit && { backgroundColor: colors.scanFill },
        (outlined || dwell) && styles.outlined,
        dimmed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {content}
      {outlined && <ScanOutline mark={mark} on={style} />}
      {touch && <TouchOutline mark={touch} on={style} />}
      {dwell?.look === 'ring' && <DwellRing key={`${dwell.done} ${dwell.leftMs}`} {...dwell} />}
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  outlined: { zIndex: 1 },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
