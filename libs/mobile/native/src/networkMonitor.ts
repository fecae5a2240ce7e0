import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@snipstow/core';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      // NetInfo also emits for other changes, such as the signal strength.
      let wasConnected: boolean | null = null;
      return addEventListener(({ isConnected }) => {
        if (isConnected === null || isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
