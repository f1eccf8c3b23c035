import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const CONVERSATION = buildConversation({ needsAttention: true, attentionReason: 'payment_failed' });
const METRICS = { currency: 'EUR', assistantSalesMinor: 0, dailySales: [], chatsHandled: 0, newLeads: 0 };

function renderHome(getMetrics = METRICS) {
  return renderApp({ conversations: [CONVERSATION], routes: { 'GET /home/metrics': getMetrics } });
}

async function sendCustomLink(amount, respond) {
  const routes = { 'GET /classes': buildPage([]), 'POST /payments/links': respond };
  const { server } = await renderApp({ conversations: [CONVERSATION], routes });
  await navigateTo('Conversation', { conversationId: CONVERSATION.id });
  await pressControl('button', 'Payment');
  fireEvent.changeText(await screen.findByPlaceholderText('0.00'), amount);
  fireEvent.changeText(screen.getByPlaceholderText('Private session'), 'Workshop');
  await pressControl('button', /^Send link/);
  return () => server.listRequests('POST /payments/links').map(({ data }) => data);
}

function rejectWith(status, code) {
  return () => Promise.reject(buildHttpError(status, code));
}

test('pulling Home down reloads the tiles', async () => {
  const getMetrics = jest.fn().mockReturnValue(METRICS);
  await renderHome(getMetrics);
  getMetrics.mockReturnValue({ ...METRICS, assistantSalesMinor: 2500 });

  fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');
  await advanceTime();

  expect(screen.getByText('€25.00')).toBeOnTheScreen();
});

test('"See all" opens the inbox on Needs attention', async () => {
  await renderHome();

  await pressControl('button', 'See all');

  expect(getCurrentRoute()).toMatchObject({ name: 'Inbox', params: { listKey: 'needs_attention' } });
});

test('an ambiguous amount is explained and not sent', async () => {
  const listRequests = await sendCustomLink('1,250', {});

  expect(screen.getByText(/could mean two amounts/)).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

test('Retry after an outage repeats the request with its id', async () => {
  const listRequests = await sendCustomLink('25,50', rejectWith(503, 'gateway_unavailable'));

  await pressControl('button', 'Retry link for €25.50');

  const [request, repeatedRequest] = listRequests();
  expect(request).toMatchObject({ id: expect.any(String), amountMinor: 2550 });
  expect(repeatedRequest).toEqual(request);
});

test('window_closed offers a template', async () => {
  await sendCustomLink('25', rejectWith(409, 'window_closed'));

  expect(screen.getByRole('button', { name: 'Send a template' })).toBeOnTheScreen();
});
