import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useShell } from '@/runtime/context';
import {
  createSelector,
  DEFAULT_METHOD,
  methodOf,
  SILENT_VOICE,
  type Reach,
  type Selector,
} from '@/services/access';

export const SelectorContext = createContext<Selector | null>(null);

/** The id of the enclosing group or scope. */
export const ParentContext = createContext<string | null>(null);

/** False where a scan runs by itself beside other things, and must not pull the page to it. */
export const RevealContext = createContext(true);

/** Where nobody has provided a selector, as on the web platform, a control takes plain touches. */
export function useSelector(): Selector {
  const provided = use(SelectorContext);
  const { clock, device, i18n } = useShell();
  return useMemo(
    () =>
      provided ??
      createSelector({
        clock,
        haptics: device.haptics,
        t: i18n.t,
        method: createStore(() => DEFAULT_METHOD),
        voice: SILENT_VOICE,
      }),
    [provided, clock, device, i18n],
  );
}

/** What the user's access method asks of a screen. */
export const useMethodNeeds = () => useStore(useSelector().method, ({ options }) => methodOf(options).needs);

/** A fact about what can be reached just now, for the tools that go with every screen. */
export const useReach = <Fact>(read: (reach: Reach) => Fact) => useStore(useSelector().surveyed, read);
