import { onlineManager } from '@tanstack/react-query';
import { NativeModules } from 'react-native';

import { recheckConnection, watchConnection } from '../../src/api/connection';
import { setRuntime } from '../../src/config/runtime';

// The source that Metro bundles for a phone, since this tests our patch to it.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src'),
);

test('the app stays offline while only our server is down', async () => {
  jest.useFakeTimers();
  const wifi = { type: 'wifi', isConnected: true, isInternetReachable: true };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(wifi);
  globalThis.fetch = async () => ({ status: 503 });
  setRuntime({ apiUrl: 'https://naranhi.invalid' });
  watchConnection();
  await jest.advanceTimersByTimeAsync(100);
  const seen = [onlineManager.isOnline()];
  onlineManager.subscribe((isOnline) => seen.push(isOnline));

  recheckConnection();
  await jest.advanceTimersByTimeAsync(100);

  expect(seen).toEqual([false]);
});
