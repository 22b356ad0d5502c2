import NetInfo from '@react-native-community/netinfo';

import type { Signal } from './types';

export function watchOnline(): Signal {
  // By default NetInfo polls a third party's address. Our own requests find out soon enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const subscribe: Signal['subscribe'] = (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  let online = true;
  subscribe((value) => (online = value));
  return { get: () => online, subscribe };
}
