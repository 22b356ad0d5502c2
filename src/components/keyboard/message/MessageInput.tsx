import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputChangeEvent,
  type TextInputScrollEvent,
  type TextInputSelectionChangeEvent,
} from 'react-native';
import { useStore } from 'zustand';

import { useTextStyle } from '@/components/ui';
import { drawnPosition, textPosition, withNumbersInOrder, withoutOrderMarks } from '@/lib/text';
import { useRuntime } from '@/runtime/context';
import { editFromField, type Writer, type WriterState } from '@/services/talk';
import type { Message } from '@/services/typing';
import { space, useTheme } from '@/theme';

import { directionOf, reversesNumbers, typefaceLangOf } from './MessageLanguage';
import type { Ruling } from './RuledPaper';

interface Props extends Ruling {
  writer: Writer;
  label: string;
  /** A keyboard with real keys, which adds no capitals by itself. */
  hardware: boolean;
  /** False while something covers it. */
  active: boolean;
  /** Without it, Enter starts a new line. */
  onEnter?(): void;
}

/** What the field holds. Its invisible marks are no part of the message. */
const drawnOf = (state: WriterState) =>
  reversesNumbers(state) ? withNumbersInOrder(state.message.text) : state.message.text;

/** The message as a real text field, for the system keyboard and a Bluetooth one. */
export function MessageInput({
  writer,
  label,
  hardware,
  active,
  onEnter,
  fontSize,
  lineHeight,
  onScroll,
}: Props) {
  const { colors } = useTheme();
  const { speech } = useRuntime();
  const state = useStore(writer.store);
  const { message, lang, finished } = state;
  const direction = directionOf(state);
  const drawn = drawnOf(state);
  const look = useTextStyle({ preset: 'message', lang: typefaceLangOf(state), size: fontSize });
  const field = useRef<TextInput>(null);
  /** The last message that the field itself made. Setting its selection then would end a composition. */
  const [ownMessage, setOwnMessage] = useState<Message | null>(null);

  const supersededCaret = useRef<number | null>(null);

  const selection = useMemo(() => {
    if (finished) return { start: 0, end: drawn.length };
    const caret = drawnPosition(drawn, message.caret);
    return message === ownMessage ? undefined : { start: caret, end: caret };
  }, [drawn, finished, message, ownMessage]);

  useLayoutEffect(() => writer.setLayout(null), [writer]);
  useEffect(() => {
    if (!active) return;
    // Whoever picks a chip or changes the language is about to type on.
    const focus = () => field.current?.focus();
    focus();
    return writer.store.subscribe((now, before) => {
      if (now.message !== before.message || now.lang !== before.lang) focus();
    });
  }, [active, writer]);

  function change({ nativeEvent }: TextInputChangeEvent) {
    const composing = 'isComposing' in nativeEvent && nativeEvent.isComposing;
    const capitals = hardware || Platform.OS === 'web';
    const tidies = composing ? 'nothing' : capitals ? 'spacesAndCapitals' : 'spaces';
    const now = writer.store.getState();
    const text = withoutOrderMarks(nativeEvent.text);
    const deletedAMark = text === now.message.text && nativeEvent.text.length < drawnOf(now).length;
    writer.edit(deletedAMark ? { type: 'backspace' } : editFromField(text, { ...now, tidies }));
    const next = writer.store.getState();
    const shown = drawnOf(next);
    if (shown === nativeEvent.text) setOwnMessage(next.message);
    else
      supersededCaret.current =
        nativeEvent.text.length - shown.length + drawnPosition(shown, next.message.caret);
  }

  function select({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
    const now = writer.store.getState();
    const shown = drawnOf(now);
    const position = textPosition(shown, selection.end);
    // A phone may report the caret of a text that is still to come, or of one that has been tidied since.
    const outOfStep = selection.end > shown.length || selection.end === supersededCaret.current;
    supersededCaret.current = null;
    const moved = now.finished ? selection.start === selection.end : position !== now.message.caret;
    if (outOfStep || !moved) return;
    writer.edit({ type: 'moveTo', position });
    setOwnMessage(writer.store.getState().message);
  }

  function scroll({ nativeEvent, currentTarget }: TextInputScrollEvent) {
    onScroll(
      Platform.OS === 'web'
        ? (currentTarget as unknown as HTMLElement).scrollTop
        : nativeEvent.contentOffset.y,
    );
  }

  function submit() {
    // Android reports a real Enter key again as it repeats and as it comes up, which would restart the voice.
    const saying = writer.store.getState().finished && speech.store.getState().sounding?.kind === 'message';
    if (Platform.OS !== 'android' || !saying) onEnter?.();
  }

  return (
    <TextInput
      ref={field}
      aria-label={label}
      {...(Platform.OS === 'web' && { dir: direction, lang, blurOnSubmit: false })}
      multiline
      value={drawn}
      selection={selection}
      onChange={change}
      onSelectionChange={select}
      onScroll={scroll}
      submitBehavior={onEnter ? 'submit' : 'newline'}
      enterKeyHint={onEnter ? 'send' : 'enter'}
      onSubmitEditing={submit}
      disableFullscreenUI
      allowFontScaling={false}
      cursorColor={colors.accent}
      style={[
        look,
        styles.field,
        { lineHeight, writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingVertical: 0,
    paddingHorizontal: space.xs,
    verticalAlign: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
