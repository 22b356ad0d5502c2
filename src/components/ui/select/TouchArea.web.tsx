import {
  useEffect,
  useRef,
  type ComponentProps,
  type CSSProperties,
  type DOMAttributes,
  type SyntheticEvent,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Control, Selector } from '@/services/access';

import type { TouchAreaProps, TouchGroundProps } from './types';

const contactOf = ({ clientX, clientY }: Touch | PointerEvent, { timeStamp }: Event) => ({
  x: clientX,
  y: clientY,
  time: timeStamp,
});

/** A finger sends these too. Nothing uses them, and React would walk the whole tree for each. */
const UNUSED_EVENTS = ['pointerover', 'pointerout', 'gotpointercapture', 'lostpointercapture'] as const;

/** The view round all the controls. A browser sends each finger to its own, so it need not follow them. */
export function TouchGround({ selector: _selector, ...view }: TouchGroundProps) {
  useEffect(() => {
    const listening = new AbortController();
    const drop = (event: PointerEvent) => event.pointerType === 'touch' && event.stopPropagation();
    for (const type of UNUSED_EVENTS)
      window.addEventListener(type, drop, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
  return <View {...view} />;
}

/**
 * Fingers are followed by touch events, because pointer events are cancelled by any slide or second
 * contact. They keep going to the element first touched, even after it has left the page.
 */
function followFinger({ touches }: Selector, control: Control, first: Touch, landing: TouchEvent) {
  const id = `finger ${first.identifier}`;
  const following = new AbortController();
  function hear(event: TouchEvent) {
    const finger = [...event.changedTouches].find(({ identifier }) => identifier === first.identifier);
    if (!finger) return;
    if (event.type === 'touchmove') return touches.move(id, contactOf(finger, event));
    following.abort();
    // The click that would follow could land on whatever this touch has opened.
    if (event.cancelable) event.preventDefault();
    if (event.type === 'touchend') touches.up(id, contactOf(finger, event));
    else touches.cancel(id);
  }
  for (const type of ['touchmove', 'touchend', 'touchcancel'] as const) {
    const how = { signal: following.signal, passive: type === 'touchmove' };
    (first.target as HTMLElement).addEventListener(type, hear, how);
  }
  touches.down(id, control, contactOf(first, landing));
}

function followPointer({ touches }: Selector, control: Control, first: PointerEvent) {
  const id = `pointer ${first.pointerId}`;
  const following = new AbortController();
  const how = { signal: following.signal, capture: true };
  function stop() {
    following.abort();
    touches.cancel(id);
  }
  function hear(event: PointerEvent) {
    if (event.pointerId !== first.pointerId) return;
    if (event.type === 'pointermove') return touches.move(id, contactOf(event, event));
    if (event.type === 'pointerup') touches.up(id, contactOf(event, event));
    stop();
  }
  for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const)
    window.addEventListener(type, hear, how);
  // Some pens go on to send touch events as well, and must count once.
  if (first.pointerType === 'pen') first.target?.addEventListener('touchstart', stop, how);
  touches.down(id, control, contactOf(first, first));
}

/** A screen reader's pointer has no size, or presses no button. Its click is what counts. */
const isReal = ({ width, buttons }: PointerEvent) => width > 0 && buttons === 1;

const isInnermost = ({ target, currentTarget }: SyntheticEvent) =>
  (target as Element).closest('[tabindex]') === currentTarget;

const prevent = (event: SyntheticEvent) => event.preventDefault();

export function TouchArea({ selector, control, onPress, bare, style, ...view }: TouchAreaProps) {
  const virtual = useRef(false);
  const handlers: DOMAttributes<HTMLElement> = {
    onTouchStart(event) {
      if (!isInnermost(event)) return;
      for (const finger of event.nativeEvent.changedTouches)
        if (finger.target === event.target) followFinger(selector, control, finger, event.nativeEvent);
    },
    onPointerDown(event) {
      if (!isInnermost(event)) return;
      virtual.current = event.button === 0 && !isReal(event.nativeEvent);
      if (event.pointerType !== 'touch' && isReal(event.nativeEvent))
        followPointer(selector, control, event.nativeEvent);
    },
    onClick(event) {
      if (isInnermost(event) && (event.detail === 0 || virtual.current)) onPress();
      virtual.current = false;
    },
    onKeyDown(event) {
      if ((event.key !== 'Enter' && event.key !== ' ') || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress();
    },
    // The focus stays where it is, so that the next Space is typed and does not press this again.
    onMouseDown: prevent,
    onContextMenu: prevent,
  };
  if (control.disabled) return <View {...view} style={[styles.area, style]} />;
  const look = [styles.area, styles.active, style];
  if (!bare) return <View {...view} {...(handlers as ViewProps)} style={look} />;
  const css = { ...LIKE_A_VIEW, ...(StyleSheet.flatten(look) as CSSProperties) };
  // A touch outside a rounded corner would reach nothing, so only a control that is filled has one.
  if (css.backgroundColor === 'transparent' && !css.borderWidth) css.borderRadius = 0;
  return <button type="button" {...(view as ComponentProps<'button'>)} {...handlers} style={css} />;
}

const LIKE_A_VIEW: CSSProperties = {
  position: 'relative',
  zIndex: 0,
  minWidth: 0,
  margin: 0,
  padding: 0,
  borderWidth: 0,
  backgroundColor: 'transparent',
  WebkitUserSelect: 'none',
};

const styles = StyleSheet.create({
  area: { userSelect: 'none', touchAction: 'manipulation' },
  active: { cursor: 'pointer' },
});
