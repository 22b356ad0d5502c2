import { useRef } from 'react';
import { View, type TextLayoutLine } from 'react-native';

import { ORDER_MARKS, withoutOrderMarks } from '@/lib/text';

import type { UseGeometry } from './geometryTypes';
import { lineOf, positionIn } from './lines';
import { markAfterCaret } from './MessageLanguage';

/** A phone reports whole lines only. The caret is a view in the text, and counts there as one character. */
export const useGeometry: UseGeometry = ({ store }, look, direction, reveal) => {
  const area = useRef<View>(null);
  const lines = useRef<readonly TextLayoutLine[]>([]);
  const touched = useRef<number | null>(null);
  const caret = () => store.getState().message.caret;
  return {
    area: {
      ref: area,
      // The control under the finger keeps the touch to itself, so this only looks on.
      onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
        area.current?.measure((_x, _y, _width, _height, left, top) => {
          const position = positionIn(lines.current, { x: pageX - left, y: pageY - top }, direction);
          touched.current = position > caret() ? position - 1 : position;
        });
        return false;
      },
    },
    text: {
      onTextLayout({ nativeEvent }) {
        lines.current = nativeEvent.lines.map((line) => ({ ...line, text: withoutOrderMarks(line.text) }));
        touched.current = null;
        reveal(lineOf(lines.current, caret()));
      },
    },
    mark: (atEnd) => (
      <>
        <View
          style={{
            width: look.width,
            height: look.fontSize,
            backgroundColor: look.color,
            transform: [{ translateY: look.fontSize / 6 }],
          }}
        />
        {atEnd && markAfterCaret(store.getState())}
      </>
    ),
    leftToRight: (number) => (
      <>
        {ORDER_MARKS.start}
        {number}
        {ORDER_MARKS.end}
      </>
    ),
    takeTouch() {
      const position = touched.current;
      touched.current = null;
      return position;
    },
  };
};
