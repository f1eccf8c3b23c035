import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../App';
import { navigationRef } from '../navigation/navigationRef';
import { ADMIN, buildToken } from './samples';
import { createStubServer } from './stubServer';
import { createStubServices } from './stubServices';

// The store's timers (heartbeat timeout, backoff) would otherwise outlive the test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Lets `durationMs` of fake time pass, and the requests that it starts settle. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app against a stub server, signed in as `member` unless `isSignedIn` is false.
 * `routes` adds to the server's routes (see createStubServer), and `services` replaces stub services.
 */
export async function renderApp({
  member = ADMIN,
  isSignedIn = true,
  conversations = [],
  messages = [],
  routes,
  services: serviceOverrides,
} = {}) {
  const server = createStubServer({ member, conversations, messages, routes });
  const services = {
    ...createStubServices({ server, token: isSignedIn ? buildToken(member) : null }),
    ...serviceOverrides,
  };
  const App = createApp(services);
  render(<App />);
  await advanceTime();
  await advanceTime();
  return { server, services };
}

export async function navigateTo(name, params) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export { getCurrentRoute } from '../navigation/navigationRef';
