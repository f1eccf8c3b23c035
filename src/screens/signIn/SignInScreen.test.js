import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, pressControl, renderApp } from '../../testing/renderApp';
import { ADMIN, AGENT, buildPage, buildToken, STUDIO } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const MEMBERSHIP = { memberId: ADMIN.id, studioId: STUDIO.id, studioName: STUDIO.name, role: 'admin' };
const OTHER_MEMBERSHIP = {
  memberId: 'member-9',
  studioId: 'studio-2',
  studioName: 'Harbour Yoga',
  role: 'agent',
};
const SESSION = { token: buildToken(ADMIN), memberships: [MEMBERSHIP] };
const SESSION_OF_TWO_STUDIOS = { ...SESSION, memberships: [MEMBERSHIP, OTHER_MEMBERSHIP] };

function rejectWith(status, code) {
  return () => Promise.reject(buildHttpError(status, code));
}

async function renderWithLink(link, options) {
  const subscribeToSignInLinks = jest.fn(() => () => {});
  const app = await renderApp({ ...options, services: { identity: { subscribeToSignInLinks } } });
  act(() => subscribeToSignInLinks.mock.calls[0][0](link));
  await advanceTime();
  return app;
}

function renderStudioPicker(routes) {
  const link = { email: ADMIN.email, code: '123456' };
  return renderWithLink(link, {
    isSignedIn: false,
    routes: { 'POST /auth/code/verify': SESSION_OF_TWO_STUDIOS, ...routes },
  });
}

async function openCodeScreen(buttonName) {
  await renderApp({ isSignedIn: false, routes: { 'POST /auth/code/request': {} } });
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), ADMIN.email);
  await pressControl('button', buttonName);
}

test('a new code is offered 30 seconds after the last one', async () => {
  await openCodeScreen('Send me a code');
  expect(screen.getByText(/a new code in 30 s/)).toBeOnTheScreen();

  await advanceTime(30_000);
  await pressControl('button', 'Send a new code');

  expect(screen.getByText(/a new code in 30 s/)).toBeOnTheScreen();
});

test('a member who already has a code can ask for a new one at once', async () => {
  await openCodeScreen('I already have a code');

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('no studio loads before a member of two has chosen one', async () => {
  const { server } = await renderStudioPicker();

  expect(screen.getByText('Choose a studio')).toBeOnTheScreen();
  expect(server.listRequests('GET /me')).toEqual([]);
});

test('a session revoked on the studio picker returns to Sign in', async () => {
  await renderStudioPicker({ 'POST /auth/studio': rejectWith(401, 'authentication_failed') });

  await pressControl('button', 'Harbour Yoga');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test("an invitation's link fills the e-mail field", async () => {
  await renderWithLink({ email: AGENT.email, code: null }, { isSignedIn: false });

  expect(screen.getByDisplayValue(AGENT.email)).toBeOnTheScreen();
});

test("the signed-in member's own link is not redeemed", async () => {
  const { server } = await renderWithLink({ email: ADMIN.email, code: '123456' });

  expect(screen.getByText("You're already signed in")).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/code/verify')).toEqual([]);
});

test("another member's expired link keeps the current session", async () => {
  const routes = { 'POST /auth/code/verify': rejectWith(400, 'code_expired') };
  const { server } = await renderWithLink({ email: AGENT.email, code: '123456' }, { routes });

  await pressControl('button', 'Switch account');

  expect(screen.getByText(/That link no longer works/)).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/sign-out')).toEqual([]);
});

test("a provider's code is redeemed with its verifier", async () => {
  const grant = { code: 'code', codeVerifier: 'verifier' };
  const identity = { authorize: async () => grant, subscribeToSignInLinks: () => () => {} };
  const routes = {
    'GET /auth/providers': buildPage([{ id: 'primary', label: 'Studio ID' }]),
    'POST /auth/providers/token': SESSION,
  };
  const { server } = await renderApp({ isSignedIn: false, routes, services: { identity } });

  await pressControl('button', 'Continue with Studio ID');

  expect(server.listRequests('POST /auth/providers/token')[0].data).toEqual(grant);
  expect(getCurrentRoute().name).toBe('Home');
});
