import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
  /** Calls `listener(isOnline)` now and on each change. */
  subscribe(listener) {
    // The reachability probe calls a third party and gives false negatives, so only isConnected counts.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    // iOS reports no change that happened while the app was in the background.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') NetInfo.refresh();
    });
  },
};
