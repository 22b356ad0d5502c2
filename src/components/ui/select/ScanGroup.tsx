import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Group } from '@/services/access';
import type { LanguageTag } from '@/types/enums';

import { ParentContext, useSelector } from './context';
import { ScanOutline } from './marks';
import { useEntry, useStop } from './useEntry';

export interface ScanGroupProps extends ViewProps {
  /** Names the group aloud. Without it, the group is named by its contents. */
  cue?: string;
  /** The cue's language, if not the interface's. */
  cueLang?: LanguageTag;
  /** Lower is scanned earlier. Equals, at 0 by default, go in tree order. */
  order?: number;
}

/** A View whose controls are scanned as one row. */
export function ScanGroup(props: ScanGroupProps) {
  const { cue: _cue, cueLang: _cueLang, order: _order, style, children, ...view } = props;
  const { ref, mark, stop } = useStop();
  const group = useMemo((): Group => ({ ...props, ...stop, kind: 'group' }), [props, stop]);
  useEntry(useSelector(), group);
  return (
    // Left to itself, a phone would move all the controls to a new parent each time the group is lit.
    <View ref={ref} collapsable={false} {...view} style={[style, mark && { zIndex: 1 }]}>
      <ParentContext value={stop.id}>{children}</ParentContext>
      {mark && <ScanOutline mark={mark} on={style} />}
    </View>
  );
}
