import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../App';
import { navigationRef } from '../navigation/navigationRef';
import { ADMIN, buildToken } from './samples';
import { createDeviceFlag } from './simulation/deviceFlag';
import { createStubServer } from './stubServer';
import { createStubServices } from './stubServices';

// The store's timers (heartbeat timeout, backoff) would otherwise outlive the test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Lets `durationMs` of fake time pass, and the requests that it starts settle. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(services) {
  const App = createApp(services);
  render(<App />);
  await advanceTime();
  await advanceTime();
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
  await startApp(services);
  return { server, services };
}

/** Ends the app of `services`, and starts it on the same storage with no network. Returns the new services. */
export async function restartOffline(services) {
  act(() => services.appState.setValue(false));
  await advanceTime();
  screen.unmount();
  jest.clearAllTimers();
  const network = createDeviceFlag();
  network.setValue(false);
  const httpAdapter = (config) =>
    network.getValue() ? services.httpAdapter(config) : Promise.reject(new Error('The phone is offline.'));
  const newServices = { ...services, network, appState: createDeviceFlag(), httpAdapter };
  await startApp(newServices);
  return newServices;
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
