import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { flex, ScanGroup, useBox, useWindowShape } from '@/components/ui';
import { corner, size, space } from '@/theme';

import { SCAN_ORDER } from './scanOrder';

interface Props {
  sheet: ReactNode;
  /** Speak, or whatever ends the writing. */
  main: ReactNode;
  editButtons: ReactNode;
  /** Names those two aloud. */
  actionsCue: string;
  chips: ReactNode;
  sentence?: ReactNode;
  shortcuts?: ReactNode;
  /** Null with a system or Bluetooth keyboard. */
  keys: ReactNode;
  keyRows: number;
  scanning: boolean;
}

const WIDE = 560;
/** About what the tabs and all but the keys take on an upright phone. */
const BESIDE_KEYS = 360;
const KEY_HEIGHT = { cramped: 40, phone: 80, tablet: 112 };

/**
 * Sets the parts out for the window: in a column on a phone, with the actions beside the sheet where it is
 * wide, and in two panes on a phone on its side. It scrolls only if they cannot all fit.
 */
export function DeskLayout({ main, editButtons, actionsCue, keyRows, scanning, ...parts }: Props) {
  const { width, height, tablet, short } = useWindowShape();
  const [box, onLayout] = useBox();
  const [contentHeight, setContentHeight] = useState(0);

  // A system keyboard changes the height, and a new arrangement would take the focus from its field.
  const shape = width < WIDE ? 'column' : short && parts.keys ? 'panes' : 'wide';
  const mainOnTop = shape === 'panes' ? width < 720 : shape === 'wide' && !short;
  const cramped = height - (short ? size.target * 3 : BESIDE_KEYS) < keyRows * size.target;
  const keysHeight = {
    flexBasis: keyRows * (cramped ? KEY_HEIGHT.cramped : size.target),
    maxHeight: keyRows * (tablet ? KEY_HEIGHT.tablet : KEY_HEIGHT.phone),
  };

  const sheet = <View style={styles.sheet}>{parts.sheet}</View>;
  const sentence = parts.sentence && <View>{parts.sentence}</View>;
  const chips = <View style={styles.cells}>{parts.chips}</View>;
  const keys = parts.keys && <View style={[styles.cells, styles.keys, keysHeight]}>{parts.keys}</View>;
  const shortcuts = parts.shortcuts && <ScanGroup order={SCAN_ORDER.shortcuts}>{parts.shortcuts}</ScanGroup>;
  const actions = (
    <ScanGroup
      cue={actionsCue}
      order={SCAN_ORDER.actions}
      style={[styles.actions, !mainOnTop && styles.row, shape === 'wide' && flex.grow]}
    >
      {mainOnTop ? (
        <>
          <View style={styles.mainOnTop}>{main}</View>
          <View style={[styles.actions, styles.row]}>{editButtons}</View>
        </>
      ) : (
        <>
          {editButtons}
          <View style={styles.mainBeside}>{main}</View>
        </>
      )}
    </ScanGroup>
  );
  const side = { width: short ? '50%' : Math.max(300, width * 0.29) } as const;
  const extras = (sentence || shortcuts) && (
    <View style={styles.panes}>
      {sentence && <View style={flex.fill}>{parts.sentence}</View>}
      {shortcuts && <View style={sentence ? styles.shortcuts : flex.fill}>{shortcuts}</View>}
    </View>
  );

  const arrangements = {
    column: (
      <>
        {sheet}
        {!scanning && actions}
        {!scanning && shortcuts}
        {!scanning && sentence}
        {chips}
        {keys}
        {scanning && sentence}
        {scanning && actions}
        {scanning && shortcuts}
      </>
    ),
    wide: (
      <>
        <View style={[styles.panes, styles.top]}>
          {sheet}
          <View style={side}>{actions}</View>
        </View>
        {!short && extras}
        {chips}
        {keys}
        {short && extras}
      </>
    ),
    panes: (
      <View style={[styles.panes, flex.grow]}>
        <View style={styles.messagePane}>
          {sheet}
          {sentence}
          {actions}
          {shortcuts}
        </View>
        <View style={styles.keysPane}>
          {chips}
          {keys}
        </View>
      </View>
    ),
  };

  return (
    <ScrollView
      // In a browser the window's height is what a system keyboard leaves of the page.
      style={[flex.fill, { maxHeight: height }]}
      contentContainerStyle={[styles.desk, tablet && styles.roomy, (cramped || short) && styles.tight]}
      keyboardShouldPersistTaps="always"
      scrollEnabled={box !== null && contentHeight > box.height + 1}
      onLayout={onLayout}
      onContentSizeChange={(_, content) => setContentHeight(content)}
    >
      {arrangements[shape]}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  desk: { flexGrow: 1, gap: space.sm, padding: space.sm, paddingTop: space.lg },
  roomy: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  tight: { gap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  sheet: { flexGrow: 1, minHeight: size.target + space.xs },
  // Keys and chips draw their own half gaps, which must not indent them.
  cells: { margin: -space.xs / 2 },
  keys: { flexGrow: 1 },
  actions: { gap: space.xs, borderRadius: corner.control },
  row: { flexDirection: 'row' },
  mainBeside: { flex: 2.2 },
  mainOnTop: { flexGrow: 1, maxHeight: size.action * 3 },
  panes: { flexDirection: 'row', gap: space.sm },
  top: { flexGrow: 1 },
  shortcuts: { width: '50%', maxWidth: size.dialog },
  messagePane: { flex: 2, gap: space.xs },
  keysPane: { flex: 3, gap: space.xs },
});
