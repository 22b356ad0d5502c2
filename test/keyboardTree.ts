import type { TFunction } from 'i18next';

import { layerCaps } from '@/components/keyboard/keys/caps';
import { partOfChip, scanTreeOf } from '@/components/keyboard/scanOrder';
import type { ScanNode } from '@/services/access';
import type { WriterState } from '@/services/talk';
import { canUndo, type Layout } from '@/services/typing';

const control = (id: string, text: string, stays?: boolean): ScanNode => ({ id, cue: { text }, stays });

/** Fills the Keyboard's scan tree as a fresh install on a tablet does, without drawing it. */
export function keyboardTree(
  screen: WriterState,
  layout: Layout,
  chipColumns: number,
  t: TFunction,
  nextWords: readonly string[] = [],
) {
  const chips = screen.offers.map(({ face }, slot) => control(`chip ${slot}`, face));
  const chipsIn = (part: string) => chips.filter((_, slot) => partOfChip(slot, chipColumns) === part);
  const ifWritten = (...names: string[]) =>
    screen.message.text ? names.map((name) => control(name, name)) : [];
  return scanTreeOf({
    firstChips: chipsIn('firstChips'),
    main: [control('main', t('common.speak'))],
    otherChips: chipsIn('otherChips'),
    keys: layerCaps(layout, { ...screen, ...screen.keys }, t).map((row, index) => ({
      id: `keys ${index}`,
      children: row.map(({ id, label, stays }) => control(`key ${id}`, label, stays)),
    })),
    undo: canUndo(screen.message) ? [control('undo', t('common.undo'), true)] : [],
    sentence: nextWords.map((word, place) => control(`next ${place}`, word)),
    deleteWord: ifWritten(t('keyboard.deleteWord')),
    clear: ifWritten(t('common.clear')),
    hold: ifWritten(t('keyboard.held.hold')),
    pinned: [control('offer', t('keyboard.pinned.offer'))],
    tools: ifWritten(t('keyboard.cursor.move'), t('keyboard.showLarge'), t('keyboard.saveAsPhrase')),
  });
}
