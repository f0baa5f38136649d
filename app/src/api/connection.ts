import { SECOND } from '@naranhi/domain/common/time';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { runtime } from '../config/runtime';

/** "Online" means that our own server answers. TanStack Query's `onlineManager` holds it. */
export function watchConnection(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${runtime().apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3 * SECOND,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // It is null while a check is under way.
    if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckConnection();
  });
}

export function noteAnswer(): void {
  onlineManager.setOnline(true);
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}
