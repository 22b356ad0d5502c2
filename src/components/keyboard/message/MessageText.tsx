import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { flex, Scroller, Selectable, Text, useMethodNeeds, useSelector } from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import type { Writer } from '@/services/talk';
import { corner, space, useTheme } from '@/theme';

import type { TextGeometry } from './geometryTypes';
import type { Ruling } from './RuledPaper';
import { useGeometry } from './useGeometry';

interface Props extends Ruling {
  writer: Writer;
  label: string;
  /** There are no keys to move the caret with, so it stays where it is. */
  readOnly?: boolean;
}

/** All of the sheet that a letter redraws. */
function Ink({
  writer,
  geometry,
  fontSize,
  lineHeight,
}: Omit<Props, 'label' | 'room'> & { geometry: TextGeometry }) {
  const { colors } = useTheme();
  const { message, lang, finished } = useStore(writer.store);
  const { caret, composing } = message;
  const text = writer.secret ? '•'.repeat(message.text.length) : message.text;
  const letters = (
    <>
      {text.slice(0, caret - composing)}
      {composing > 0 && <Span style={styles.unfinished}>{text.slice(caret - composing, caret)}</Span>}
      {geometry.mark(caret === text.length)}
      {text.slice(caret)}
    </>
  );
  return (
    <Text
      {...geometry.text}
      preset="message"
      lang={lang}
      size={fontSize}
      style={{ lineHeight, writingDirection: LANGUAGES[lang].direction }}
    >
      {/* What has been said looks selected, because the next word takes its place. */}
      {finished ? (
        <Span style={{ backgroundColor: colors.chip, color: colors.onChip }}>{text}</Span>
      ) : (
        letters
      )}
    </Text>
  );
}

/** The message as Sayleaf draws it. It is no text field, whose focus would cut a phone's switches off. */
export function MessageText({ writer, label, readOnly, fontSize, lineHeight, room }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const lang = useStore(writer.store, (state) => state.lang);
  const empty = useStore(writer.store, ({ message }) => message.text === '');
  const selector = useSelector();
  const { scanOrder } = useMethodNeeds();
  // Without the scan's bar there is no Read back, so a touch on the message reads it.
  const readByTouch = useStore(selector.method, ({ options }) => options.auditoryPreview) && !scanOrder;
  const reading = useStore(writer.store, ({ message }) =>
    readByTouch && !writer.secret ? message.text : '',
  );
  const { direction } = LANGUAGES[lang];
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  const reveal = useCallback(
    (line: number) => {
      const lowest = (line + 1 - Math.max(1, Math.floor(room / lineHeight))) * lineHeight;
      const y = Math.max(lowest, Math.min(scrolled.current, line * lineHeight));
      if (y !== scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    },
    [lineHeight, room],
  );
  const caretLook = { color: colors.accent, width: outlineWidth + 1, fontSize, lineHeight };
  const geometry = useGeometry(writer, caretLook, direction, reveal);

  function moveCaret() {
    // Someone who listens cannot see where the caret would go, and has the cursor keys for that.
    if (reading !== '') return selector.sayNow({ text: reading, lang });
    const position = geometry.takeTouch();
    if (position === null) writer.showCursorKeys(true);
    else writer.edit({ type: 'moveTo', position });
  }

  return (
    <Scroller
      ref={scroller}
      paged={false}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      // The spare height lets it scroll by whole lines, which keeps the text on the rules.
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(0, room) % lineHeight }]}
    >
      <View {...geometry.area} aria-label={label} style={flex.grow}>
        {!empty && !readOnly && (
          <Selectable
            safeToLookAt
            label={reading === '' ? t('keyboard.cursor.move') : t('access.tools.read')}
            {...(reading !== '' && { cue: reading, cueLang: lang })}
            onSelect={moveCaret}
            style={styles.target}
          >
            <View style={[flex.fill, { backgroundColor: colors.raised }]} />
          </Selectable>
        )}
        <View style={styles.ink}>
          <Ink writer={writer} geometry={geometry} fontSize={fontSize} lineHeight={lineHeight} />
        </View>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.xs },
  target: { position: 'absolute', inset: 0, top: space.xs, borderRadius: corner.paper },
  ink: { pointerEvents: 'none', zIndex: 2 },
  unfinished: { textDecorationLine: 'underline' },
});
