import { jwtDecode } from 'jwt-decode';

import { selectMe } from '../directory/selectors';
import { sessionExpired, sessionStarted, signedOut } from './actions';
import { selectClaims, selectPendingSession, selectStudioId, selectToken } from './selectors';
import { sessionRestored, studioChoiceRequired, tokenRenewed } from './slice';

/** The HTTP client sends only the token of a started session by itself. */
function buildHeaders(pendingSession) {
  return pendingSession ? { Authorization: `Bearer ${pendingSession.token}` } : {};
}

function requestStudioSession(request, studioId, headers) {
  return request({ method: 'POST', url: '/auth/studio', data: { studioId }, headers });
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

/** Takes the `{token, memberships}` of a sign-in. No studio loads until a member of several has chosen one. */
export function completeSignIn(session) {
  return (dispatch, getState) => {
    if (selectToken(getState()) || selectPendingSession(getState())) dispatch(signOut());
    dispatch(session.memberships.length > 1 ? studioChoiceRequired(session) : sessionStarted(session));
  };
}

export function switchStudio(studioId) {
  return async (dispatch, getState, { request }) => {
    const sessionId = selectClaims(getState())?.sessionId;
    const session = await requestStudioSession(request, studioId);
    if (sessionId === selectClaims(getState())?.sessionId) dispatch(sessionStarted(session));
  };
}

/** Opens a studio of the pending session. */
export function chooseStudio(studioId) {
  return async (dispatch, getState, { request }) => {
    const pendingSession = selectPendingSession(getState());
    const isStillPending = () => pendingSession === selectPendingSession(getState());
    try {
      const session = await requestStudioSession(request, studioId, buildHeaders(pendingSession));
      if (isStillPending()) dispatch(sessionStarted(session));
    } catch (error) {
      if (error.status !== 401) throw error;
      if (isStillPending()) dispatch(sessionExpired());
    }
  };
}

/** Signs out on this phone at once, whether or not the server can be reached. */
export function signOut() {
  return (dispatch, getState, { request }) => {
    const headers = buildHeaders(selectPendingSession(getState()));
    request({ method: 'POST', url: '/auth/sign-out', headers }).catch(() => {});
    dispatch(signedOut());
  };
}
