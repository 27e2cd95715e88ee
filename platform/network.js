import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third-party address on iOS to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
