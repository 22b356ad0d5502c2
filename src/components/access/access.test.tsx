import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector } from 'react-native-gesture-handler';

import { PRESETS } from '@/services/access';
import type { AccessOptions } from '@/types/records';
import { renderApp } from '@test/renderApp';

const startWith = (options: Partial<AccessOptions>) =>
  renderApp({
    async prepare({ access, clock }) {
      access.adopt(options);
      await clock.advance(0);
    },
  });

const control = (name: string) => screen.getAllByLabelText(name, { exact: true })[0];
const isLit = (name: string) => control(name).props['aria-current'] === true;

function touch(name: string, type: 'responderGrant' | 'touchEnd') {
  const finger = { identifier: 0, pageX: 10, pageY: 10 };
  const event = { stopPropagation() {}, nativeEvent: { changedTouches: [finger], touches: [finger] } };
  fireEvent(control(name), type, event);
}

test('a hold filters raw touches, a scroll cancels one, and a screen reader needs neither', async () => {
  const { advance, device } = await startWith({ holdMs: 500 });
  for (const [letter, ms, scrolls] of [
    ['x', 300, false],
    ['z', 600, true],
    ['h', 600, false],
  ] as const) {
    touch(letter, 'responderGrant');
    if (scrolls) fireEvent(control(letter), 'responderTerminate');
    await advance(ms);
    touch(letter, 'touchEnd');
  }
  fireEvent(control('Speak'), 'accessibilityAction');
  await advance();
  expect(device.sound.said.map(({ text }) => text)).toEqual(['H']);
});

test.each(['twoSwitches', 'swipes'] as const)('%s type a letter and speak it', async (preset) => {
  const { advance, device } = await startWith({ ...PRESETS[preset], scanEnabled: true });

  function swipe(absoluteX: number, absoluteY: number) {
    const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
    handlers.onTouchesDown({ changedTouches: [{ id: 0, absoluteX: 0, absoluteY: 0 }] });
    handlers.onTouchesUp({ changedTouches: [{ id: 0, absoluteX, absoluteY }] });
  }
  async function give(command: 'next' | 'select') {
    const moving = command === 'next';
    act(() =>
      preset === 'swipes'
        ? swipe(moving ? 90 : 0, moving ? 0 : 90)
        : device.input.press(moving ? 'Space' : 'Enter'),
    );
    await advance(100);
  }

  for (const name of ['h', 'h', 'Speak', 'Speak']) {
    for (let steps = 0; !isLit(name) && steps < 15; steps++) await give('next');
    await give('select');
  }
  expect(device.sound.said.map(({ text }) => text)).toEqual(['H']);
  expect(device.input.isAwake()).toBe(true);
});
