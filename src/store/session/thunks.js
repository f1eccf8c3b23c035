import { jwtDecode } from 'jwt-decode';

import { selectMe } from '../directory/selectors';
import { sessionExpired, sessionStarted, signedOut } from './actions';
import { selectStudioId, selectToken } from './selectors';
import { sessionRestored, tokenRenewed } from './slice';

function requestStudioSession(request, studioId) {
  return request({ method: 'POST', url: '/auth/studio', data: { studioId } });
}

export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    // The keystore rejects a value that was restored from another device's backup.
    const token = await services.tokenStorage.readToken().catch(() => null);
    // The token and the cache are separate writes, so the cache can be another member's after a crash.
    const isCacheOwner = token && selectMe(getState())?.member.id === jwtDecode(token).memberId;
    if (!isCacheOwner) dispatch(sessionExpired());
    dispatch(sessionRestored(token));
    if (token) dispatch(renewToken());
  };
}

/** A failure is ignored: the current token stays valid, and the next start renews it. */
function renewToken() {
  return async (dispatch, getState, { request }) => {
    const token = selectToken(getState());
    const session = await requestStudioSession(request, selectStudioId(getState())).catch(() => null);
    if (session && token === selectToken(getState())) dispatch(tokenRenewed(session.token));
  };
}

export function switchStudio(studioId) {
  return async (dispatch, getState, { request }) => {
    const session = await requestStudioSession(request, studioId);
    if (selectToken(getState())) dispatch(sessionStarted(session));
  };
}

/** Signs out on this phone at once, whether or not the server can be reached. */
export function signOut() {
  return (dispatch, getState, { request }) => {
    request({ method: 'POST', url: '/auth/sign-out' }).catch(() => {});
    dispatch(signedOut());
  };
}
