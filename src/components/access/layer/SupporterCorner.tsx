import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FitText, Selectable, useRaised, type SelectableProps } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { AccessSession } from '@/services/access';
import { corner, space, useTheme } from '@/theme';

import { CORNER } from './ToolBar';

export const HOLD_MS = 3000;
/** A hand that stays on the corner for longer is only resting there. */
const LET_GO_WITHIN_MS = 2500;
/** The user's own taps look like a supporter's, so no tap makes a turn longer than this. */
const TURN_MS = { talking: 20_000, editing: 180_000 };
const IDLE_MS = 60_000;
const EDITING_ROUTE = /^\/(settings|edit)\//;

export function Corner({ on, ...control }: Omit<SelectableProps, 'children'> & { on?: boolean }) {
  const { colors } = useTheme();
  return (
    <Selectable {...control} style={[styles.corner, useRaised(), on && { backgroundColor: colors.accent }]}>
      <FitText preset="small" color={on ? colors.onAccent : colors.ink}>
        {control.label}
      </FitText>
    </Selectable>
  );
}

/**
 * Gives a supporter direct touch while the screen is the switch. In case they forget to hand it
 * back, scanning returns by itself on the Keyboard, and when their turn is up.
 */
export function SupporterCorner({ session }: { session: AccessSession }) {
  const { t } = useTranslation();
  const { clock } = useShell();
  const [step, goTo] = useState<'hold' | 'letGo' | 'resume'>('hold');
  const open = step === 'resume';
  const choices = useStore(session.selector.choices, (count) => open && count);
  const pathname = usePathname();
  const away = pathname !== '/';
  const stepMs = {
    hold: 0,
    letGo: LET_GO_WITHIN_MS,
    resume: EDITING_ROUTE.test(pathname) ? TURN_MS.editing : TURN_MS.talking,
  }[step];

  useEffect(() => (open ? session.standAside() : undefined), [open, session]);
  useEffect(() => (stepMs > 0 ? clock.after(stepMs, () => goTo('hold')) : undefined), [stepMs, clock]);
  useEffect(() => (open ? clock.after(IDLE_MS, () => goTo('hold')) : undefined), [open, clock, choices]);
  useEffect(() => (away ? () => goTo('hold') : undefined), [away]);

  async function advance() {
    if (open) return goTo('hold');
    goTo('letGo');
    await session.selector.touches.lifted();
    goTo((now) => (now === 'letGo' ? 'resume' : now));
  }

  return (
    <Corner
      label={t(`access.supporter.${step}`)}
      holdMs={open ? 0 : HOLD_MS}
      on={step !== 'hold'}
      onSelect={advance}
    />
  );
}

const styles = StyleSheet.create({
  corner: {
    ...CORNER,
    position: 'absolute',
    bottom: space.xs,
    end: space.xs,
    padding: space.xs,
    borderRadius: corner.control,
  },
});
