import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, pressControl, renderApp } from '../../testing/renderApp';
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
