import { isEqual } from 'es-toolkit';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { NetworkMonitor } from '../network';

/** Android reports a transport that the library does not know, such as USB, as not connected. */
function hasLink({ isConnected, type }: NetworkState): boolean {
  return isConnected !== false || type === NetworkStateType.UNKNOWN;
}

export const nativeNetwork: NetworkMonitor = {
  isConnected: async () => hasLink(await getNetworkStateAsync()),
  subscribe(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength changes.
      if (!isEqual(state, previousState)) {
        previousState = state;
        listener(hasLink(state));
      }
    });
    return () => subscription.remove();
  },
};
