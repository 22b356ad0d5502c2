import { memo, type ReactNode } from 'react';

import { Picture, useSymbolLookup } from '@/components/phrases/tiles/pictures';
import { type Box } from '@/components/ui';
import { isTypedByReading } from '@/lib/languages';
import { openingOf } from '@/lib/text/graphemes';
import { corner, opacity, space, TILE_COLORS, useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

import { KeyLabel, KeyBackground } from '../keyParts';
import { UNKNOWN_MARK } from '../keyParts/types';
import { chipTextSize } from './chipGrid';
import { useChipFont } from './useChipGrid';

interface Props extends Box {
  word: string;
  lang: LanguageTag;
  /** The physical key that picks it. */
  hint?: string;
  lit?: boolean;
  /** It gets the mark of the unknown word that it would replace. */
  corrects?: boolean;
  /** Stands above the word. `height` is then what it leaves. */
  picture?: ReactNode;
}

const SHAPE = { inset: space.xs / 2, borderRadius: corner.paper };
/** Only an abbreviation's text is longer than this, and its owner knows how it goes on. */
const LONGEST = 48;
/** The part of a chip's height that its symbol takes. */
const SYMBOL_SHARE = 0.52;

/** A word on a yellow chip, in a cell of the given size. */
export const ChipFace = memo(function ChipFace({
  word,
  lang,
  hint,
  lit,
  corrects,
  width,
  height,
  picture,
}: Props) {
  const { colors, shadow } = useTheme();
  const shown = word.length > LONGEST ? openingOf(word, LONGEST / 2) : word;
  const color = lit ? colors.onScanFill : colors.onChip;
  const cell = { width, height: height - (hint ? space.md : 0), ...useChipFont(lang) };
  const size = chipTextSize(shown, cell, isTypedByReading(lang));
  return (
    <KeyBackground
      {...SHAPE}
      backgroundColor={lit ? colors.scanFill : colors.chip}
      boxShadow={lit ? `0 0 0 1px ${colors.onScanFill}` : shadow.key}
    >
      {hint !== undefined && (
        <KeyLabel preset="small" size={space.md} color={color} style={{ lineHeight: space.md }}>
          {hint}
        </KeyLabel>
      )}
      {picture}
      <KeyLabel
        preset="tile"
        size={size}
        color={color}
        lang={lang}
        style={corrects ? UNKNOWN_MARK : undefined}
      >
        {shown}
      </KeyLabel>
    </KeyBackground>
  );
});

/** A chip with its word's symbol, if it has one. `wordLang` is for a word of the other language. */
export const SymbolChipFace = memo(function SymbolChipFace({
  wordLang,
  ...face
}: Props & { wordLang?: LanguageTag }) {
  const symbol = useSymbolLookup(wordLang ?? face.lang)?.forWord(face.word);
  if (!symbol) return <ChipFace {...face} />;
  const side = Math.round((face.height - (face.hint ? space.md : 0)) * SYMBOL_SHARE);
  const picture = (
    <Picture symbol={symbol.id} color={TILE_COLORS.yellow} style={{ width: side, height: side }} />
  );
  return <ChipFace {...face} height={face.height - side} picture={picture} />;
});

/** Keeps the place of a slot that has no word. */
export function BlankChip() {
  return <KeyBackground {...SHAPE} backgroundColor={useTheme().colors.chip} opacity={opacity.disabled / 2} />;
}
