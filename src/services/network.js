import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isOnline)` now and on each change. */
  subscribe(listener) {
    // The reachability probe calls a third party and gives false negatives, so only isConnected counts.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
