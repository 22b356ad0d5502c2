import { Fragment } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { groupedNumbers } from '@/lib/text';
import type { Writer } from '@/services/talk';
import { useTheme } from '@/theme';

import { UNKNOWN_MARK } from '../keyParts/types';
import type { TextGeometry } from './geometryTypes';
import { directionOf, reversesNumbers, typefaceLangOf } from './MessageLanguage';
import type { Ruling } from './RuledPaper';

interface Props extends Pick<Ruling, 'fontSize' | 'lineHeight'> {
  writer: Writer;
  geometry: TextGeometry;
}

/** All of the sheet that a letter redraws. */
export function Ink({ writer, geometry, fontSize, lineHeight }: Props) {
  const { colors } = useTheme();
  const state = useStore(writer.store);
  const { message, finished } = state;
  const { caret, composing, ahead } = message;
  const text = writer.secret ? '•'.repeat(message.text.length) : message.text;
  const unknown = writer.unknownWords(state);
  const unknownLook = [UNKNOWN_MARK, { textDecorationColor: colors.accent }];

  /** A part of the text, with its share of the unfinished input and perhaps the caret. */
  function part(from: number, to: number, hasCaret: boolean) {
    if (finished) return text.slice(from, to);
    const between = (start: number, end: number) => text.slice(clamp(start, from, to), clamp(end, from, to));
    function marked(start: number, end: number) {
      const words = unknown.filter((word) => word.end > start && word.start < end);
      return (
        <>
          {words.map((word, index) => (
            <Fragment key={word.start}>
              {between(words[index - 1]?.end ?? start, word.start)}
              <Span style={unknownLook}>{between(Math.max(start, word.start), Math.min(end, word.end))}</Span>
            </Fragment>
          ))}
          {between(words.at(-1)?.end ?? start, end)}
        </>
      );
    }
    return (
      <>
        {marked(from, caret - composing)}
        {composing > 0 && <Span style={styles.unfinished}>{between(caret - composing, caret)}</Span>}
        {hasCaret && geometry.mark(caret === text.length)}
        {ahead > 0 && <Span style={styles.unfinished}>{between(caret, caret + ahead)}</Span>}
        {marked(caret + ahead, to)}
      </>
    );
  }

  const numbers = reversesNumbers(state) ? groupedNumbers(text) : [];
  const letters = [0, ...numbers.map(({ end }) => end)].map((from, index) => {
    const { start = text.length, end = start } = numbers[index] ?? {};
    return (
      <Fragment key={index}>
        {part(from, start, from <= caret && caret <= start)}
        {end > start && geometry.leftToRight(part(start, end, start < caret && caret < end))}
      </Fragment>
    );
  });
  return (
    <Text
      {...geometry.text}
      preset="message"
      lang={typefaceLangOf(state)}
      size={fontSize}
      style={{ lineHeight, writingDirection: directionOf(state) }}
    >
      {/* What has been said looks selected, because the next word takes its place. */}
      {finished ? (
        <Span style={{ backgroundColor: colors.chip, color: colors.onChip }}>{letters}</Span>
      ) : (
        letters
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  unfinished: { textDecorationLine: 'underline' },
});
