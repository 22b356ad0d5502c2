import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { flex, Scroller, Selectable, useMethodNeeds, useSelector } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import type { Writer } from '@/services/talk';
import { passageIn } from '@/services/typing';
import { corner, space, useTheme } from '@/theme';

import { Ink } from './Ink';
import { directionOf } from './MessageLanguage';
import type { Ruling } from './RuledPaper';
import { useGeometry } from './useGeometry';

interface Props extends Ruling {
  writer: Writer;
  label: string;
  /** There are no keys to move the caret with, so it stays where it is. */
  readOnly?: boolean;
}

/** The message as Sayleaf draws it. It is no text field, whose focus would cut a phone's switches off. */
export function MessageText({ writer, label, readOnly, fontSize, lineHeight, room, onScroll }: Props) {
  const { t } = useTranslation();
  const { colors, outlineWidth } = useTheme();
  const lang = useStore(writer.store, (state) => state.message.langs.at(0)?.lang ?? state.lang);
  const empty = useStore(writer.store, ({ message }) => message.text === '');
  const selector = useSelector();
  const { scanOrder } = useMethodNeeds();
  // Without the scan's bar there is no Read back, so a touch on the message reads it.
  const readByTouch = useStore(selector.method, ({ options }) => options.auditoryPreview) && !scanOrder;
  const reading = useStore(writer.store, ({ message }) =>
    readByTouch && !writer.secret ? message.text : '',
  );
  const direction = useStore(writer.store, directionOf);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  const reveal = useCallback(
    (line: number) => {
      const lowest = line + 1 - Math.max(1, Math.floor(room / lineHeight));
      const y = clamp(Math.round(scrolled.current / lineHeight), lowest, line) * lineHeight;
      if (y !== scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    },
    [lineHeight, room],
  );
  const caretLook = { color: colors.accent, width: outlineWidth + 1, fontSize, lineHeight };
  const geometry = useGeometry(writer, caretLook, direction, reveal);

  function moveCaret() {
    // Someone who listens cannot see where the caret would go, and has the cursor keys for that.
    if (reading !== '') return selector.sayNow(passageIn(writer.store.getState().message, lang));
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
      onScroll={({ nativeEvent }) => onScroll((scrolled.current = nativeEvent.contentOffset.y))}
      // The spare height lets it scroll by whole lines, which keeps the text on the rules.
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(0, room) % lineHeight }]}
    >
      <View {...geometry.area} aria-label={label} style={flex.grow}>
        {!empty && (!readOnly || reading !== '') && (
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
});
