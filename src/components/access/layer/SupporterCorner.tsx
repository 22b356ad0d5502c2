import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FitText, Selectable, useRaised } from '@/components/ui';
import { useShell } from '@/runtime/context';
import type { Session } from '@/services/access';
import { corner, space, useTheme } from '@/theme';

import { CORNER } from './ToolBar';

const HOLD_MS = 3000;
const IDLE_MS = 60_000;

/**
 * Gives a supporter direct touch while the screen is the switch. In case they forget to hand it
 * back, scanning returns by itself on the Keyboard, or after a minute with nothing chosen.
 */
export function SupporterCorner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { clock } = useShell();
  const { colors } = useTheme();
  const raised = useRaised();
  const [open, setOpen] = useState(false);
  const choices = useStore(session.selector.choices, (count) => open && count);
  const away = usePathname() !== '/';

  useEffect(() => (open ? session.standAside() : undefined), [open, session]);
  useEffect(() => (open ? clock.after(IDLE_MS, () => setOpen(false)) : undefined), [open, clock, choices]);
  useEffect(() => (away ? () => setOpen(false) : undefined), [away]);

  const label = open ? t('access.supporter.resume') : t('access.supporter.hold');
  return (
    <Selectable
      label={label}
      holdMs={open ? 0 : HOLD_MS}
      onSelect={() => setOpen(!open)}
      style={[styles.corner, raised, open && { backgroundColor: colors.accent }]}
    >
      <FitText preset="small" color={open ? colors.onAccent : colors.ink}>
        {label}
      </FitText>
    </Selectable>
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
