import 'react-native-gesture-handler/jestSetup';

import { placeViews } from './placement';

placeViews();

// jest-expo has no stand-in for this native module.
jest.mock('expo-video', () => {
  const player = { status: 'loading', playing: false, addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

// React Native reports a bad prop or style only on the console. A test that expects a message mocks it.
let complaints: unknown[][] = [];
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...message) => void complaints.push(message));
  }
});
afterEach(() => expect(complaints).toEqual([]));
