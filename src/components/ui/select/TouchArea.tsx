import {
  Platform,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';

import type { Contact, Selector } from '@/services/access';

import type { TouchAreaProps, TouchGroundProps } from './types';

/** TalkBack's double tap. VoiceOver has an event of its own, and would offer this as an extra action. */
const ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

const eachFinger =
  (handle: (id: string, at: Contact, all: NativeTouchEvent[]) => void) => (event: GestureResponderEvent) => {
    event.stopPropagation();
    const { changedTouches, touches } = event.nativeEvent;
    for (const { identifier, pageX, pageY, timestamp } of changedTouches)
      handle(String(identifier), { x: pageX, y: pageY, time: timestamp }, touches);
  };

/**
 * Raw touches, which unlike presses are neither delayed nor limited to one finger. Android sends
 * every finger to the view under the first, so a later finger finds its control by position, and
 * the view round all the controls listens too, for when the first is a palm on bare paper.
 */
const touchHandlers = ({ touches, registry }: Selector): ViewProps => ({
  onTouchStart: eachFinger((id, at, all) => {
    const control = all.length > 1 && registry.controlAt(at);
    if (control && !control.disabled) touches.down(id, control, at);
  }),
  onTouchMove: eachFinger(touches.move),
  onTouchEnd: eachFinger(touches.up),
  onTouchCancel: eachFinger(touches.cancel),
});

/** The view round all the controls. */
export function TouchGround({ selector, ...view }: TouchGroundProps) {
  return <View {...view} {...touchHandlers(selector)} />;
}

export function TouchArea({ selector, control, onPress, bare: _bare, ...view }: TouchAreaProps) {
  return (
    <View
      {...view}
      {...touchHandlers(selector)}
      accessible
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      {...{ onClick: onPress }}
      // A gliding list keeps the first finger for itself, so the tap that stops it chooses nothing.
      onStartShouldSetResponder={() => !control.disabled}
      onResponderGrant={eachFinger(
        (id, at, all) => all.length === 1 && selector.touches.down(id, control, at),
      )}
      onResponderTerminate={selector.touches.cancelAll}
    />
  );
}
