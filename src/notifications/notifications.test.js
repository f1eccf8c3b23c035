import { act, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, navigateTo, pressControl, renderApp } from '../testing/renderApp';
import { AGENT, buildConversation, buildMessage, STUDIO } from '../testing/samples';
import { createStubPushService } from '../testing/stubServices';

const DEVICE = { token: 'device-token', platform: 'ios' };
const CONVERSATION = buildConversation();
const TAP = { studioId: STUDIO.id, conversationId: CONVERSATION.id };
const ROUTES = { 'POST /devices': {}, 'DELETE /devices': {}, 'POST /auth/sign-out': {} };

async function renderWithPush(pushOptions) {
  const push = createStubPushService(pushOptions);
  return {
    push,
    ...(await renderApp({ conversations: [CONVERSATION], routes: ROUTES, services: { push } })),
  };
}

async function receiveMessage(server, conversationOverrides) {
  server.sendEvent(
    'message.created',
    buildMessage({ id: 'message-2', body: 'Any spots?', createdSequence: 101 }),
  );
  server.sendEvent('conversation.updated', { ...CONVERSATION, ...conversationOverrides });
  await advanceTime();
}

test('the device token is posted to the server', async () => {
  const { server } = await renderWithPush({ device: DEVICE });

  expect(server.listRequests('POST /devices')[0].data).toEqual(DEVICE);
});

test('without a device token, a live message shows a local notification', async () => {
  const { server, push } = await renderWithPush();

  await receiveMessage(server);

  expect(push.showNotification.mock.calls).toEqual([
    [{ title: 'Maya Lindqvist', body: 'Any spots?', data: { ...TAP, messageId: 'message-2' } }],
  ]);
});

test('with a device token, a live message shows no local notification', async () => {
  const { server, push } = await renderWithPush({ device: DEVICE });

  await receiveMessage(server);

  expect(push.showNotification).not.toHaveBeenCalled();
});

test("a teammate's conversation shows no local notification", async () => {
  const { server, push } = await renderWithPush();

  await receiveMessage(server, { assigneeId: AGENT.id });

  expect(push.showNotification).not.toHaveBeenCalled();
});

test('a push for the conversation on screen is not shown', async () => {
  const { push } = await renderWithPush({ device: DEVICE });

  await navigateTo('Conversation', { conversationId: CONVERSATION.id });

  expect([push.shouldShow(TAP), push.shouldShow({ conversationId: 'other' })]).toEqual([false, true]);
});

test('the tap that started the app opens its conversation', async () => {
  await renderWithPush({ initialTap: TAP });

  expect(getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { conversationId: CONVERSATION.id },
  });
});

test('turning notifications off removes the device token from the server', async () => {
  const { server } = await renderWithPush({ device: DEVICE });
  await pressControl('tab', 'Settings');

  await pressControl('switch', 'Notifications');

  expect(server.listRequests('DELETE /devices')).toHaveLength(1);
});

test('the denied banner opens the system settings', async () => {
  const { push } = await renderWithPush({ permission: 'denied' });
  await pressControl('tab', 'Settings');

  await pressControl('link', /Notifications are blocked/);

  expect(push.openSettings).toHaveBeenCalled();
});

test('the denied banner clears on return from the system settings', async () => {
  const { push, services } = await renderWithPush({ permission: 'denied' });
  await pressControl('tab', 'Settings');
  await screen.findByText(/Notifications are blocked/);

  act(() => services.appState.setValue(false));
  push.permission = 'granted';
  act(() => services.appState.setValue(true));
  await advanceTime();

  expect(screen.queryByText(/Notifications are blocked/)).toBeNull();
});
