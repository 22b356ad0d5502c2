import { memo, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Directional, ScanGroup, Selectable, useBox, useWindowShape, type Box } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { hasCandidates, type Writer } from '@/services/talk';
import { corner } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { SCAN_ORDER } from '../scanOrder';
import { BlankChip, ChipFace } from './ChipFace';
import { MoreCandidates } from './MoreCandidates';
import { useChipGrid } from './useChipGrid';

interface Props {
  writer: Writer;
  /** The physical keys that pick the chips, in order. */
  hints: readonly string[];
}

interface ChipProps extends Box {
  writer: Writer;
  slot: number;
  columns: number;
  lang: LanguageTag;
  hint?: string;
}

/** One slot, which follows its own word, so that a letter does not redraw the row. */
function Chip({ writer, slot, columns, ...face }: ChipProps) {
  const offer = useStore(writer.store, ({ offers }) => offers.at(slot));
  const cell = [
    styles.cell,
    { width: `${Math.floor(10_000 / columns) / 100}%` as const, height: face.height },
  ];
  if (!offer) {
    return (
      <View style={cell}>
        <BlankChip />
      </View>
    );
  }
  return (
    <Selectable
      bare
      label={offer.face}
      cueLang={face.lang}
      guardKey={`chip ${slot}`}
      onSelect={() => writer.pick(offer)}
      style={cell}
    >
      {({ lit }) => <ChipFace {...face} word={offer.face} lit={lit} />}
    </Selectable>
  );
}

export const ChipRow = memo(function ChipRow({ writer, hints }: Props) {
  const { t } = useTranslation();
  const window = useWindowShape();
  const [box, onLayout] = useBox();
  const { count, columns, height } = useChipGrid();
  const lang = useStore(writer.store, (state) => state.lang);
  useLayoutEffect(() => writer.setChipCount(count), [writer, count]);

  const width = (box ?? window).width / columns;
  const name = t('keyboard.suggestions');
  return (
    <Directional direction={LANGUAGES[lang].direction}>
      <ScanGroup cue={name} order={SCAN_ORDER.chips} style={styles.row}>
        <View role="group" aria-label={name} style={styles.chips} onLayout={onLayout}>
          {Array.from({ length: count }, (_, slot) => (
            <Chip key={slot} {...{ writer, slot, lang, columns, width, height }} hint={hints[slot]} />
          ))}
        </View>
        {hasCandidates(lang) && <MoreCandidates writer={writer} />}
      </ScanGroup>
    </Directional>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: corner.key },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { borderRadius: corner.paper },
});
