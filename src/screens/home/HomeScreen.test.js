import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getCurrentRoute,
  pressControl,
  renderApp,
  restartOffline,
} from '../../testing/renderApp';
import { buildConversation } from '../../testing/samples';

const CONVERSATION = buildConversation({ needsAttention: true, attentionReason: 'payment_failed' });
const METRICS = { currency: 'EUR', assistantSalesMinor: 0, dailySales: [], chatsHandled: 0, newLeads: 0 };

function renderHome(getMetrics = METRICS) {
  return renderApp({ conversations: [CONVERSATION], routes: { 'GET /home/metrics': getMetrics } });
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

test('after an offline restart, Home lists the cached conversations that need attention', async () => {
  const { services } = await renderHome();

  await restartOffline(services);

  expect(screen.getByRole('button', { name: /^Maya Lindqvist.*Payment failed/ })).toBeOnTheScreen();
});

test('after an offline restart, the tiles load on reconnect', async () => {
  const { services } = await renderHome();
  const { network } = await restartOffline(services);
  expect(screen.getByText(/^Connect to Wi-Fi/)).toBeOnTheScreen();

  act(() => network.setValue(true));

  expect(await screen.findByText('€0.00')).toBeOnTheScreen();
});
