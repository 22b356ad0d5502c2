import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTabHeight } from '@/components/shell/useTabHeight';
import { flex, ScanGroup, Scroller, useBox, useTextStyle, useWindowShape } from '@/components/ui';
import { corner, size, space, useTheme } from '@/theme';

import { useChipNeeds } from './chips/useChipGrid';
import { planComposer, type ComposerNeeds } from './composerPlan';
import { cellsStyle, rowStyle, scanRows, touchRows, type Parts } from './composerRows';
import { useEditsWidth } from './EditButtons';
import { SCAN_ORDER } from './scanOrder';

type Props = Parts & Pick<ComposerNeeds, 'keyRows' | 'keyColumns' | 'scanning'>;

/** Sets the parts out as `planComposer` says. It scrolls only if they cannot all fit. */
export function ComposerLayout({ keyRows, keyColumns, scanning, ...parts }: Props) {
  const { t } = useTranslation();
  const { conversation } = parts;
  const window = useWindowShape();
  const chipNeeds = useChipNeeds();
  const tabHeight = useTabHeight();
  const { outlineWidth } = useTheme();
  const [box, onLayout] = useBox();
  const [shortcutsBox, onShortcutsLayout] = useBox();
  const [contentHeight, setContentHeight] = useState(0);
  const freedHeight = conversation && !window.short ? size.row - tabHeight : 0;
  const twoLines = 2 * useTextStyle({ preset: 'small', size: size.legible }).lineHeight;
  const plan = planComposer({
    ...{ window, freedHeight, keyRows, keyColumns, scanning },
    height: (box?.height ?? window.height - tabHeight - outlineWidth) - freedHeight,
    barHeight: Math.max(size.action, space.xl + twoLines + 2 * (outlineWidth + 1)),
    shortcutsHeight: conversation?.shortcuts ? (shortcutsBox?.height ?? size.action) : 0,
    chips: parts.chips ? chipNeeds : null,
    sentence: Boolean(parts.sentence),
    conversation: conversation !== undefined,
    pins: conversation?.hasPins ?? false,
    width: box?.width ?? window.width,
  });
  const { gap, sideWidth } = plan;

  const shortcuts = conversation?.shortcuts && (
    <ScanGroup order={SCAN_ORDER.shortcuts} onLayout={onShortcutsLayout} style={styles.rounded}>
      {conversation.shortcuts}
    </ScanGroup>
  );
  const extras = sideWidth === 0 && (
    <>
      {plan.pinsRow && <View style={[rowStyle, { height: plan.barHeight }]}>{conversation?.pinned}</View>}
      {shortcuts}
    </>
  );
  const editsCue = conversation ? t('keyboard.correctOrHold') : t('keyboard.correct');
  const rowWidth =
    plan.shape === 'panes' ? (box ?? window).width - plan.keysWidth - space.xl : plan.keysWidth;
  const crowded = useEditsWidth() + (parts.language ? size.target : 0) + size.row + space.md > rowWidth;
  const rows = scanning
    ? scanRows(parts, { ...plan, crowded }, extras, editsCue)
    : touchRows(parts, { ...plan, crowded }, extras);
  const keysBox = { width: plan.keysWidth + space.xs, height: plan.keysHeight + space.xs };
  const chipsAndKeys = (
    <>
      {rows.chips}
      {parts.keys && <View style={[cellsStyle, { height: keysBox.height }]}>{parts.keys(keysBox)}</View>}
    </>
  );
  // What a system keyboard leaves of a phone on its side shows only the first rows.
  const chipsFirst = plan.shape === 'wide' && plan.short;

  return (
    <Scroller
      // In a browser the window's height is what a system keyboard leaves of the page.
      style={[flex.fill, { maxHeight: window.height }]}
      contentContainerStyle={[styles.composer, { paddingBottom: gap }]}
      keyboardShouldPersistTaps="always"
      scrollEnabled={box !== null && contentHeight > box.height + 1}
      onLayout={onLayout}
      onContentSizeChange={(_, height) => setContentHeight(height)}
    >
      <View style={[flex.fill, { gap }]}>
        {/* A system keyboard that opens may change the shape. Coming first in all, its field keeps the focus. */}
        <View style={[styles.top, { minHeight: plan.leastSheetHeight }]}>
          <View style={styles.sheet}>
            {parts.sheet}
            {sideWidth > 0 && !scanning && conversation?.hasHeld && (
              <View style={rowStyle}>{conversation.resume}</View>
            )}
          </View>
          {rows.besideSheet}
        </View>
        {!chipsFirst && rows.aboveKeys}
        {plan.shape !== 'panes' && chipsAndKeys}
        {chipsFirst ? rows.aboveKeys : rows.belowKeys}
      </View>
      {plan.shape === 'panes' && <View style={{ gap, width: plan.keysWidth }}>{chipsAndKeys}</View>}
      {sideWidth > 0 && (
        <View style={{ gap: space.sm, width: sideWidth }}>
          {conversation?.call}
          {conversation?.pinned}
          {shortcuts}
        </View>
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  composer: { flexGrow: 1, flexDirection: 'row', gap: space.md, padding: space.sm, paddingTop: space.md },
  top: { flexGrow: 1, flexDirection: 'row', gap: space.lg },
  sheet: { flex: 1, gap: space.xs },
  rounded: { borderRadius: corner.control },
});
