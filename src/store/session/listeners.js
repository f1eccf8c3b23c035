import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/api';
import { isSessionChange, sessionStarted } from './actions';
import { selectToken } from './selectors';
import { tokenRenewed } from './slice';

export function addSessionListeners(startListening) {
  startListening({
    matcher: isSessionChange,
    effect: (action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, tokenRenewed),
    effect: (action, { getState, extra }) => extra.services.tokenStorage.writeToken(selectToken(getState())),
  });

  startListening({
    predicate: (action, state, previousState) => Boolean(selectToken(previousState)) && !selectToken(state),
    effect: (action, { extra }) => extra.services.tokenStorage.deleteToken(),
  });
}
