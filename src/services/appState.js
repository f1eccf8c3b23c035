import { AppState } from 'react-native';

// iOS reports "inactive" under a system prompt or the Control Centre, while the app still runs and is visible.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  /** Calls `listener(isForeground)` now and on each change. */
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    listener(isForeground);
  },
};
