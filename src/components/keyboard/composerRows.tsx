import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flex, ScanGroup, type Box } from '@/components/ui';
import type { Writer } from '@/services/talk';
import { corner, size, space } from '@/theme';

import type { ChipGrid } from './chips/chipGrid';
import type { ComposerPlan } from './composerPlan';
import { InWritingDirection } from './languagePair';
import { orderAmongChips, SCAN_ORDER, SCAN_TREE } from './scanOrder';

/** What the Keyboard has and a field or a note does not. */
export interface Conversation extends Record<
  'hold' | 'resume' | 'holdOrResume' | 'call' | 'pinned' | 'shortcuts',
  ReactNode
> {
  hasHeld: boolean;
  hasPins: boolean;
}

export interface Parts extends Record<'sheet' | 'language' | 'clear' | 'deleteWord' | 'undo', ReactNode> {
  /** Speak, or whatever ends the writing. */
  main: ReactNode;
  /** Names the chips and the main action aloud. */
  chipsCue: string;
  chips: false | ((grid: ChipGrid) => ReactNode);
  keys: null | ((box: Box) => ReactNode);
  writer: Writer;
  sentence?: ReactNode;
  conversation?: Conversation;
}

/** With `crowded`, the labels are too long for one row to hold all the actions. */
type RowPlan = ComposerPlan & { crowded: boolean };

/**
 * Hold's place and the one after it. Pinned phrases that have no room of their own take the second, and
 * Resume then shares the first, so that a waiting message neither hides a phrase nor moves Yes onto No.
 */
function holdPlaces(conversation: Conversation, { pinsRow, sideWidth }: ComposerPlan) {
  const { hold, resume, holdOrResume, pinned, hasHeld, hasPins } = conversation;
  const apart = pinsRow || sideWidth > 0;
  if (hasPins && !apart) return [holdOrResume, pinned];
  const waiting = <View style={styles.resume}>{resume}</View>;
  return [hold, hasHeld || apart ? waiting : pinned];
}

/** For a finger or a pointer: the actions stay by the message, and the words by the keys. */
export function touchRows(parts: Parts, plan: RowPlan, extras: ReactNode) {
  const { conversation } = parts;
  const bar = [styles.row, { height: plan.barHeight }];
  const onTablet = plan.sideWidth > 0;
  const [hold, afterHold] = conversation ? holdPlaces(conversation, plan) : [];
  const toggleAbove = plan.crowded && conversation !== undefined && !onTablet;
  const edits = (
    <>
      {!toggleAbove && parts.language}
      {parts.clear}
      {parts.deleteWord}
      {parts.undo}
      {onTablet && hold}
    </>
  );
  const actions = (
    <View style={bar}>
      {edits}
      <View style={[styles.main, plan.crowded && !toggleAbove && styles.squeezed]}>{parts.main}</View>
    </View>
  );
  const stacked = (
    <View style={styles.beside}>
      {parts.main}
      <View style={bar}>{edits}</View>
    </View>
  );
  return {
    besideSheet: plan.shape === 'wide' && (plan.short ? <View style={styles.half}>{actions}</View> : stacked),
    aboveKeys: (
      <>
        {conversation && !onTablet && (
          <View style={bar}>
            {toggleAbove && <View style={styles.row}>{parts.language}</View>}
            <View style={styles.single}>{hold}</View>
            {afterHold}
            {conversation.call}
          </View>
        )}
        {extras}
        {plan.shape !== 'wide' && actions}
        {plan.sentence && <View style={styles.sentence}>{parts.sentence}</View>}
      </>
    ),
    chips: plan.chips && parts.chips && <View style={styles.cells}>{parts.chips(plan.chips)}</View>,
    belowKeys: null,
  };
}

/** For a scan: the rows stand in the order of `SCAN_TREE`. */
export function scanRows(parts: Parts, plan: RowPlan, extras: ReactNode, editsCue: string) {
  const { conversation } = parts;
  const bar = [styles.row, { height: plan.barHeight }];
  const [hold, resume] = conversation ? holdPlaces(conversation, plan) : [];
  const members = { ...parts, hold, resume };
  const edits = (
    <ScanGroup cue={editsCue} order={SCAN_ORDER.edits} style={[styles.row, flex.fill]}>
      {SCAN_TREE.edits.map((name) => (
        <Fragment key={name}>{members[name]}</Fragment>
      ))}
    </ScanGroup>
  );
  const oneBar = plan.oneBar || !(plan.sentence || plan.crowded);
  return {
    besideSheet: null,
    aboveKeys: null,
    chips: (
      <InWritingDirection writer={parts.writer}>
        <ScanGroup cue={parts.chipsCue} order={SCAN_ORDER.chips} style={styles.row}>
          <View style={[styles.cells, flex.fill]}>
            {plan.chips && parts.chips && parts.chips(plan.chips)}
          </View>
          <ScanGroup order={orderAmongChips('main')} style={{ width: plan.mainWidth }}>
            {parts.main}
          </ScanGroup>
        </ScanGroup>
      </InWritingDirection>
    ),
    belowKeys: (
      <>
        <View style={bar}>
          <ScanGroup order={SCAN_ORDER.undo} style={styles.undo}>
            {parts.undo}
          </ScanGroup>
          {plan.sentence && <View style={flex.fill}>{parts.sentence}</View>}
          {oneBar && edits}
        </View>
        {!oneBar && <View style={bar}>{edits}</View>}
        {extras}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  // Keys and chips draw their own half gaps, which must not indent them.
  cells: { margin: -space.xs / 2 },
  row: { flexDirection: 'row', gap: space.xs, borderRadius: corner.control },
  single: { flexDirection: 'row', minWidth: size.row },
  resume: { flex: 1.5, flexDirection: 'row', minWidth: size.target },
  undo: { flexDirection: 'row', minWidth: '15%' },
  beside: { width: '38%', minWidth: size.target * 7.5, gap: space.sm },
  half: { width: '50%', alignSelf: 'flex-end' },
  // Set apart, so that a finger that misses it erases nothing.
  main: { flexGrow: 2.2, flexBasis: 0, minWidth: size.row, marginStart: space.md },
  squeezed: { minWidth: size.target, marginStart: 0 },
  sentence: { height: size.target },
});

export const { cells: cellsStyle, row: rowStyle } = styles;
