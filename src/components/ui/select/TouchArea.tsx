import { View, type GestureResponderEvent, type NativeTouchEvent, type ViewProps } from 'react-native';

import type { Control, Point, Selector } from '@/services/access';

import type { TouchAreaProps } from './types';

const ACTIONS = [{ name: 'activate' }];

const eachFinger =
  (handle: (id: string, at: Point, all: NativeTouchEvent[]) => void) => (event: GestureResponderEvent) => {
    event.stopPropagation();
    const { changedTouches, touches } = event.nativeEvent;
    for (const { identifier, pageX, pageY } of changedTouches)
      handle(String(identifier), { x: pageX, y: pageY }, touches);
  };

/**
 * Raw touches, which unlike presses are neither delayed nor limited to one finger. Android sends
 * every finger to the view under the first, so a later finger finds its control by position, and
 * the view round all the controls listens too, for when the first is a palm on bare paper.
 */
export const touchHandlers = ({ touches, registry }: Selector, own?: Control): ViewProps => ({
  onTouchStart: eachFinger((id, at, all) => {
    const control = all.length > 1 ? registry.controlAt(at) : own;
    if (control && !control.disabled) touches.down(id, control, at);
  }),
  onTouchMove: eachFinger(touches.move),
  onTouchEnd: eachFinger(touches.up),
  onTouchCancel: eachFinger(touches.cancel),
});

export function TouchArea({ selector, control, onPress, ...view }: TouchAreaProps) {
  return (
    <View
      {...view}
      {...touchHandlers(selector, control)}
      accessible
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onPress}
      {...{ onClick: onPress }}
      // A ScrollView that starts to scroll takes the responder away.
      onStartShouldSetResponder={() => !control.disabled}
      onResponderTerminate={selector.touches.cancelAll}
    />
  );
}
