import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from './Dependencies';

/** On iOS isInternetReachable only repeats isConnected, so a captive portal counts as online there. */
export const networkMonitor: NetworkMonitor = {
  async isOnline() {
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable === true;
  },
  subscribeToChanges(listener) {
    let wasOnline: boolean | null = null;
    const subscription = addNetworkStateListener(({ isInternetReachable }) => {
      const isOnline = isInternetReachable === true;
      // Android also emits when only a capability, such as the signal strength, changes.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
