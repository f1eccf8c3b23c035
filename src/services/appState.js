import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` now and on each change. */
  subscribe(listener) {
    AppState.addEventListener('change', (state) => listener(state === 'active'));
    listener(AppState.currentState !== 'background');
  },
};
