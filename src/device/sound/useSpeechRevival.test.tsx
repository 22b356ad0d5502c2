import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

import { settle } from '@test/fakes/clock';

import { useSpeechRevival } from './useSpeechRevival';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(), requireOptionalNativeModule: () => null }));

function become(state) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  return settle();
}

test('without our module, Android closes its data and reloads when it comes back from a destroyed activity', async () => {
  const steps = [];
  jest.mocked(reloadAppAsync).mockImplementation(async () => void steps.push('reload'));
  const close = async () => void steps.push('close');
  const { unmount } = renderHook(() => useSpeechRevival(close));
  await become('active');
  unmount();
  await become('background');
  expect(steps).toEqual([]);

  await become('active');
  expect(steps).toEqual(Platform.OS === 'android' ? ['close', 'reload'] : []);
});
