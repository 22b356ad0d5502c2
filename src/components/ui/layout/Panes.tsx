import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanScope } from '../select';
import { PaneWidthContext, useWindowShape } from './flex';

interface Props {
  /** Stands before the main pane. */
  list?: ReactNode;
  /** Stands after it. */
  aside?: ReactNode;
  /** How much of the width the second pane takes. */
  share?: number;
  children: ReactNode;
}

/** Its children, with a second pane where there is room. Turning the device never remounts the children. */
export function Panes({ list, aside, share = list ? 0.36 : 0.44, children }: Props) {
  const { width, twoPanes } = useWindowShape();
  const second = twoPanes && (list || aside) ? share : 0;
  const pane = (part: number, content: ReactNode) =>
    part > 0 &&
    Boolean(content) && (
      <View style={{ flex: part }}>
        <PaneWidthContext value={width * part}>{content}</PaneWidthContext>
      </View>
    );
  return (
    <View style={styles.panes}>
      {pane(second, list)}
      {pane(1 - second, children)}
      {pane(second, aside)}
    </View>
  );
}

/** Shows controls as a picture: no finger, scan, pointer or screen reader reaches them. */
export function Inert({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden {...{ inert: true }} style={styles.inert}>
      <ScanScope active={false}>{children}</ScanScope>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  inert: { flex: 1, pointerEvents: 'none' },
});
