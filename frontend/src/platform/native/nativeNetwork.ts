import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../network';

/** An unknown state counts as connected, so that sync is attempted. */
function hasLink(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: NetworkMonitor = {
  isConnected: async () => hasLink(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasLink(state)));
    return () => subscription.remove();
  },
};
