import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scope } from '@/services/access';

import { ParentContext, useSelector } from './context';
import { useEntry, useStop } from './useEntry';

const ActiveContext = createContext(true);

interface Props {
  active?: boolean;
  /** Said by auditory preview when the scope comes to the top. */
  cue?: string;
  /** For an open microphone. Nothing sounds or moves, and any press chooses the one control inside. */
  silent?: boolean;
  children: ReactNode;
}

/** A screen or a dialog. Only the topmost active scope is scanned. */
export function ScanScope({ active = true, cue, silent, children }: Props) {
  const isActive = use(ActiveContext) && active;
  const { ref, stop } = useStop();
  const scope = useMemo((): Scope => ({ ...stop, kind: 'scope', cue, silent }), [stop, cue, silent]);
  useEntry(useSelector(), isActive ? scope : null);
  return (
    <ActiveContext value={isActive}>
      <View ref={ref} style={styles.placeInTree} />
      <ParentContext value={stop.id}>{children}</ParentContext>
    </ActiveContext>
  );
}

const styles = StyleSheet.create({ placeInTree: { position: 'absolute', pointerEvents: 'none' } });
