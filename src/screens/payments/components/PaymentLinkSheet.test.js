import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../../testing/renderApp';
import { buildConversation, buildPage } from '../../../testing/samples';
import { buildHttpError } from '../../../testing/stubServer';

const CONVERSATION = buildConversation();

async function openPaymentSheet(routes) {
  const { server } = await renderApp({ conversations: [CONVERSATION], routes });
  await navigateTo('Conversation', { conversationId: CONVERSATION.id });
  await pressControl('button', 'Payment');
  return server;
}

async function fillCustomLink(amount, routes) {
  const server = await openPaymentSheet(routes);
  fireEvent.changeText(await screen.findByPlaceholderText('0.00'), amount);
  fireEvent.changeText(screen.getByPlaceholderText('Private session'), 'Workshop');
  return server;
}

async function sendCustomLink(amount, respond) {
  const server = await fillCustomLink(amount, {
    'GET /classes': buildPage([]),
    'POST /payments/links': respond,
  });
  await pressControl('button', /^Send link/);
  return () => server.listRequests('POST /payments/links').map(({ data }) => data);
}

function rejectWith(status, code) {
  return () => Promise.reject(buildHttpError(status, code));
}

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

test("the studio's first class does not replace an amount that is being typed", async () => {
  const listClasses = jest.fn().mockReturnValue(buildPage([]));
  const server = await fillCustomLink('40', { 'GET /classes': listClasses });
  listClasses.mockReturnValue(buildPage([{ id: 'class-1', title: 'Trial class', priceMinor: 2500 }]));

  server.sendEvent('resource.changed', { resource: 'classes', id: 'class-1' });
  await advanceTime(1000);

  expect(listClasses).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('button', { name: 'Send link for €40.00' })).toBeOnTheScreen();
});

test('a cheaper class that arrives does not replace the preselected one', async () => {
  const trialClass = { id: 'class-1', title: 'Trial class', priceMinor: 2500 };
  const listClasses = jest.fn().mockReturnValue(buildPage([trialClass]));
  const server = await openPaymentSheet({ 'GET /classes': listClasses });
  listClasses.mockReturnValue(buildPage([{ id: 'class-2', title: 'Socks', priceMinor: 900 }, trialClass]));

  server.sendEvent('resource.changed', { resource: 'classes', id: 'class-2' });
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name: 'Socks, €9.00' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Send link for €25.00' })).toBeOnTheScreen();
});

test('a long class list collapses to the chosen class', async () => {
  const classes = [1, 2, 3, 4, 5, 6].map((number) => ({
    id: `class-${number}`,
    title: `Level ${number}`,
    priceMinor: number * 1000,
  }));
  await openPaymentSheet({ 'GET /classes': buildPage(classes) });

  await pressControl('radio', 'Level 3, €30.00');

  expect(screen.getAllByRole('radio', { name: /^Level/ })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Send link for €30.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another class' })).toBeOnTheScreen();
});
