import type { TFunction } from 'i18next';
import { memo, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Directional, Selectable, type Box } from '@/components/ui';
import { isTypedByReading, LANGUAGES } from '@/lib/languages';
import { type Writer } from '@/services/talk';
import { corner, size, space } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { useWriterLang } from '../languagePair';
import { orderAmongChips, partOfChip } from '../scanOrder';
import { BlankChip, ChipFace, SymbolChipFace } from './ChipFace';
import type { ChipGrid } from './chipGrid';
import { MoreCandidates } from './MoreCandidates';

interface Props extends ChipGrid {
  writer: Writer;
  /** The physical keys that pick the chips, in order. */
  hints: readonly string[];
}

interface ChipProps extends Box {
  writer: Writer;
  slot: number;
  columns: number;
  t: TFunction;
  lang: LanguageTag;
  hint?: string;
  symbols?: boolean;
}

/** One slot, which follows its own word, so that a letter does not redraw the row. */
function Chip({ writer, slot, columns, t, symbols, ...face }: ChipProps) {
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
  const look = { ...face, word: offer.face, corrects: offer.corrects };
  return (
    <Selectable
      bare
      label={offer.face}
      {...(offer.corrects
        ? { cue: t('keyboard.correctTo', { word: offer.face }) }
        : { cueLang: offer.chip.lang ?? face.lang })}
      order={orderAmongChips(partOfChip(slot, columns))}
      guardKey={`chip ${slot}`}
      onSelect={() => writer.pick(offer)}
      style={cell}
    >
      {({ lit }) =>
        symbols ? (
          <SymbolChipFace {...look} wordLang={offer.chip.lang} lit={lit} />
        ) : (
          <ChipFace {...look} lit={lit} />
        )
      }
    </Selectable>
  );
}

export const ChipRow = memo(function ChipRow({
  writer,
  hints,
  count,
  columns,
  height,
  symbols,
  ...cell
}: Props) {
  const { t } = useTranslation();
  const lang = useWriterLang(writer);
  useLayoutEffect(() => writer.setChipCount(count), [writer, count]);

  const width = cell.width - (isTypedByReading(lang) ? (size.target + space.xs) / columns : 0);
  return (
    <Directional direction={LANGUAGES[lang].direction} style={styles.row}>
      <View role="group" aria-label={t('keyboard.suggestions')} style={styles.chips}>
        {Array.from({ length: count }, (_, slot) => (
          <Chip
            key={slot}
            {...{ writer, slot, lang, columns, width, height, symbols, t }}
            hint={hints[slot]}
          />
        ))}
      </View>
      {isTypedByReading(lang) && <MoreCandidates writer={writer} />}
    </Directional>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { borderRadius: corner.paper },
});
