import NetInfo from '@react-native-community/netinfo';

import { getApiOrigin } from '@/lib/api/base-url';

/** Calls `listener` with whether the API can be reached, and returns a function that unsubscribes. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${getApiOrigin()}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that the probe has not finished.
    listener(isConnected !== false && isInternetReachable !== false);
  });
}
