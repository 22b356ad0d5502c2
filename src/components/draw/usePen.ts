import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { curveOn, lineTo, pathFrom, type PenPosition } from '@/services/drawing';

interface Trace {
  finger: string;
  /** The paper's corner on the page. A touch's own location is unreliable once it leaves the view. */
  corner: PenPosition;
  last: PenPosition;
  path: string;
}

/** Follows the first finger that comes down, and ignores any other, such as a resting hand. */
export function usePen(scale: number, onStroke: (path: string) => void) {
  const trace = useRef<Trace | null>(null);
  const [path, setPath] = useState<string | null>(null);

  function follow(next: Trace | null) {
    trace.current = next;
    setPath(next?.path ?? null);
  }

  const ownTouch = ({ nativeEvent }: GestureResponderEvent) =>
    nativeEvent.changedTouches.find(({ identifier }) => identifier === trace.current?.finger);

  function lift() {
    if (trace.current) onStroke(trace.current.path + lineTo(trace.current.last));
    follow(null);
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { identifier, pageX, pageY, locationX, locationY } }) {
      const start: PenPosition = [locationX / scale, locationY / scale];
      follow({
        finger: identifier,
        corner: [pageX - locationX, pageY - locationY],
        last: start,
        path: pathFrom(start),
      });
    },
    onResponderMove(event) {
      const touch = ownTouch(event);
      if (!touch || !trace.current) return;
      const { corner, last, path: soFar } = trace.current;
      const next: PenPosition = [(touch.pageX - corner[0]) / scale, (touch.pageY - corner[1]) / scale];
      follow({ ...trace.current, last: next, path: soFar + curveOn(last, next) });
    },
    onResponderEnd: (event) => ownTouch(event) && lift(),
    onResponderRelease: lift,
    onResponderTerminate: lift,
  };
  return { path, handlers };
}
