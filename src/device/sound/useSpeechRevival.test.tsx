import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

import { useSpeechRevival } from './useSpeechRevival';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function become(state) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

test('only Android reloads, and only when it is opened again after its activity was destroyed', () => {
  const { unmount } = renderHook(useSpeechRevival);
  become('active');
  unmount();
  become('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  become('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
