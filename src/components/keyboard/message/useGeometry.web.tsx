import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { UseGeometry } from './geometryTypes';
import { markAfterCaret } from './MessageLanguage';

/** The position in an element's text that is nearest to a point: on its line first, then along it. */
function positionAt(element: HTMLElement, x: number, y: number, lineHeight: number): number {
  const lineAt = (level: number) => Math.floor((level - element.getBoundingClientRect().top) / lineHeight);
  const line = lineAt(y);
  const nodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  let nearest = { position: Infinity, distance: Infinity };
  for (let start = 0; nodes.nextNode(); start += range.startOffset) {
    for (let offset = 0; offset <= (nodes.currentNode as Text).length; offset++) {
      range.setStart(nodes.currentNode, offset);
      const { left, top, height } = range.getBoundingClientRect();
      const distance = Math.abs(left - x);
      if (lineAt(top + height / 2) === line && distance < nearest.distance)
        nearest = { position: start + offset, distance };
    }
  }
  return nearest.position;
}

/** The caret is an empty span, which neither parts joined letters nor lets a word break. */
export const useGeometry: UseGeometry = ({ store }, look, direction, reveal) => {
  const area = useRef<View>(null);
  const mark = useRef<HTMLSpanElement>(null);
  const touched = useRef<{ x: number; y: number } | null>(null);

  useEffect(() => {
    function follow() {
      touched.current = null;
      // By then the page is laid out anyway.
      requestAnimationFrame(() => {
        if (mark.current) reveal(Math.floor((mark.current.offsetTop + look.fontSize / 2) / look.lineHeight));
      });
    }
    follow();
    return store.subscribe((now, before) => now.message !== before.message && follow());
  }, [store, look.fontSize, look.lineHeight, reveal]);

  // Only at the end can it take up room, and there it must, or an empty last line would have no height.
  const last = { borderInlineEnd: `${look.width}px solid ${look.color}`, marginInlineEnd: -look.width };
  const between = { boxShadow: `0 0 0 ${look.width / 2}px ${look.color}` };
  const asField: object = { role: 'textbox', 'aria-readonly': true, 'aria-multiline': true };
  const directed: object = { dir: direction };
  return {
    area: {
      ...asField,
      ref: area,
      onPointerDown: ({ nativeEvent }) =>
        (touched.current = { x: nativeEvent.clientX, y: nativeEvent.clientY }),
    },
    text: directed,
    mark: (atEnd) => (
      <>
        <span
          ref={mark}
          style={{ position: 'relative', fontFamily: 'sans-serif', ...(atEnd ? last : between) }}
        />
        {/* Generated content, so that it is no part of the text. */}
        {atEnd && markAfterCaret(store.getState()) !== '' && (
          <q style={{ quotes: `"" "${markAfterCaret(store.getState())}"` }} />
        )}
      </>
    ),
    leftToRight: (number) => <bdo dir="ltr">{number}</bdo>,
    takeTouch() {
      const point = touched.current;
      touched.current = null;
      return point && positionAt(area.current as unknown as HTMLElement, point.x, point.y, look.lineHeight);
    },
  };
};
