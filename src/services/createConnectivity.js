import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo polls a Google URL to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change, until unsubscribed. */
    subscribe(listener) {
      // A server on the LAN needs no internet, so isInternetReachable is ignored. An unknown
      // state counts as online, because only a request can settle it.
      return NetInfo.addEventListener(({ type, isConnected }) =>
        listener(type === 'unknown' || isConnected !== false),
      );
    },
  };
}
