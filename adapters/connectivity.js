import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const connectivity = {
  /** Calls `onChange(isOnline)` now and on every change. An unknown state counts as online. */
  subscribe(onChange) {
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    );
    // iOS does not report changes that happen while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
