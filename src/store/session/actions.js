import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** Payload: `{token, memberships}`, after a sign-in or a studio switch. */
export const sessionStarted = createAction('session/started');
/** The server refused the token. Drafts and unsent messages stay. */
export const sessionExpired = createAction('session/expired');
export const signedOut = createAction('session/signedOut');

/** Matches the actions after which nothing of the previous studio may remain. */
export const isSessionChange = isAnyOf(sessionStarted, sessionExpired, signedOut);
