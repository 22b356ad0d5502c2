import { act, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createInput } from '.';

jest.mock('expo-key-event', () => ({}));

test('a hovering pointer is followed only while someone listens', () => {
  const input = createInput();
  render(<input.PointerSource>{null}</input.PointerSource>);
  const hover = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;
  expect(hover().config.enabled).toBe(false);

  const heard = jest.fn();
  act(() => void input.onPointer(heard));
  hover().handlers.onUpdate({ absoluteX: 30, absoluteY: 40 });
  hover().handlers.onFinalize();
  expect([hover().config.enabled, heard.mock.calls]).toEqual([true, [[{ x: 30, y: 40 }], [null]]]);
});
