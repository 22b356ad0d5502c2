import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { flex, ScanGroup, useBox, useTextStyle, useWindowShape } from '@/components/ui';
import { useRecords } from '@/runtime/context';
import { barOf } from '@/services/shortcuts';
import { corner, size, space } from '@/theme';

import { useChipGrid } from './chips/useChipGrid';
import { planComposer, type ComposerNeeds } from './composerPlan';
import { SCAN_ORDER } from './scanOrder';

interface Props extends Pick<ComposerNeeds, 'keyRows' | 'fewKeys'> {
  sheet: ReactNode;
  /** Speak, or whatever ends the writing. */
  main: ReactNode;
  editButtons: ReactNode;
  /** Names those two aloud. */
  actionsCue: string;
  chips: ReactNode;
  sentence?: ReactNode;
  shortcuts?: ReactNode;
  keys: ReactNode;
  scanning: boolean;
}

/** So many make one row that lines up with the actions beside the sheet. */
const SHORTCUTS_UNDER_ACTIONS = 5;

/** Sets the parts out as `planComposer` says. It scrolls only if they cannot all fit. */
export function ComposerLayout({
  main,
  editButtons,
  actionsCue,
  keyRows,
  fewKeys,
  scanning,
  ...parts
}: Props) {
  const window = useWindowShape();
  const chipGrid = useChipGrid();
  const shortcutCount = barOf(useRecords('shortcut')).length;
  const [box, onLayout] = useBox();
  const [shortcutsBox, onShortcutsLayout] = useBox();
  const [contentHeight, setContentHeight] = useState(0);
  const plan = planComposer({
    window,
    height: box?.height ?? window.height - size.row,
    barHeight: useTextStyle({ preset: 'small' }).lineHeight + size.icon + size.smallIcon,
    chipsHeight: parts.chips ? chipGrid.height * Math.ceil(chipGrid.count / chipGrid.columns) : 0,
    keyRows,
    fewKeys,
    sentence: Boolean(parts.sentence),
    shortcutsHeight: parts.shortcuts ? (shortcutsBox?.height ?? size.target) + space.xs : 0,
  });

  const wide = plan.shape === 'wide';
  const actions = (
    <ScanGroup
      cue={actionsCue}
      order={SCAN_ORDER.actions}
      style={[styles.actions, wide && (window.short ? styles.half : styles.beside)]}
    >
      {wide && !window.short ? (
        <>
          {main}
          <View style={styles.buttons}>{editButtons}</View>
        </>
      ) : (
        <View style={styles.buttons}>
          {editButtons}
          <View style={styles.main}>{main}</View>
        </View>
      )}
    </ScanGroup>
  );
  // A system keyboard that opens may change the shape. Coming first in both, its field keeps the focus.
  const top = (
    <View style={[styles.sideBySide, wide ? flex.grow : plan.sheet]}>
      {parts.sheet}
      {wide && actions}
    </View>
  );
  const sentence = plan.sentence && <View style={wide && flex.fill}>{parts.sentence}</View>;
  const underActions = sentence && !window.short && shortcutCount <= SHORTCUTS_UNDER_ACTIONS;
  const shortcuts = parts.shortcuts && (
    <ScanGroup
      order={SCAN_ORDER.shortcuts}
      onLayout={onShortcutsLayout}
      style={wide && (underActions ? styles.beside : flex.fill)}
    >
      {parts.shortcuts}
    </ScanGroup>
  );
  const extras = (sentence || shortcuts) && (
    <View style={styles.sideBySide}>
      {sentence}
      {shortcuts}
    </View>
  );
  const chipsAndKeys = (
    <>
      {parts.chips && <View style={styles.cells}>{parts.chips}</View>}
      {parts.keys && <View style={[styles.cells, plan.keys]}>{parts.keys}</View>}
    </>
  );

  const shapes = {
    column: scanning ? (
      <>
        {top}
        {chipsAndKeys}
        {sentence}
        {actions}
        {shortcuts}
      </>
    ) : (
      <>
        {top}
        {actions}
        {shortcuts}
        {sentence}
        {chipsAndKeys}
      </>
    ),
    wide: (
      <>
        {top}
        {!window.short && extras}
        {chipsAndKeys}
        {window.short && extras}
      </>
    ),
    panes: (
      <View style={[styles.sideBySide, flex.grow]}>
        <View style={styles.messagePane}>
          {top}
          {sentence}
          {actions}
          {shortcuts}
        </View>
        <View style={styles.keysPane}>{chipsAndKeys}</View>
      </View>
    ),
  };

  return (
    <ScrollView
      // In a browser the window's height is what a system keyboard leaves of the page.
      style={[flex.fill, { maxHeight: window.height }]}
      contentContainerStyle={[styles.composer, window.tablet && styles.roomy, plan.tight && styles.tight]}
      keyboardShouldPersistTaps="always"
      scrollEnabled={box !== null && contentHeight > box.height + 1}
      onLayout={onLayout}
      onContentSizeChange={(_, height) => setContentHeight(height)}
    >
      {shapes[plan.shape]}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  composer: { flexGrow: 1, gap: space.sm, padding: space.sm, paddingTop: space.lg },
  roomy: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  tight: { gap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  // Keys and chips draw their own half gaps, which must not indent them.
  cells: { margin: -space.xs / 2 },
  actions: { gap: space.xs, borderRadius: corner.control },
  beside: { width: '30%', minWidth: size.target * 6 },
  half: { width: '50%', alignSelf: 'flex-end' },
  buttons: { flexDirection: 'row', gap: space.xs },
  main: { flexGrow: 1, flexBasis: '20%', minWidth: size.row },
  sideBySide: { flexDirection: 'row', gap: space.sm },
  messagePane: { flex: 2, minWidth: size.target * 6, gap: space.xs },
  keysPane: { flex: 3, gap: space.xs },
});
