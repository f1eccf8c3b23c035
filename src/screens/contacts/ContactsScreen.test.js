import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp, restartOffline } from '../../testing/renderApp';
import { buildConversation, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const CREATED_AT = '2026-01-02T10:00:00.000Z';
const LEAD = {
  id: 'lead-1',
  stage: 'new',
  stageChangedAt: CREATED_AT,
  source: 'walk_in',
  contactId: 'contact-1',
  contactName: 'Maya Lindqvist',
  contactPhone: '+447700900123',
  conversationId: 'conversation-1',
  tagIds: [],
};
const MAYA = {
  id: LEAD.contactId,
  name: LEAD.contactName,
  phone: LEAD.contactPhone,
  email: '',
  archived: false,
  stage: 'new',
  customFields: {},
  createdAt: CREATED_AT,
  lead: LEAD,
  hasPayments: false,
};
const MARIO = { ...MAYA, id: 'contact-2', name: 'Mario Rossi' };

async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Search name, number or e-mail'), text);
  await advanceTime(300);
  await advanceTime();
}

test('a slow search response does not replace a newer one', async () => {
  let resolveSlowSearch;
  const slowSearch = new Promise((resolve) => {
    resolveSlowSearch = resolve;
  });
  const responses = { '': buildPage([]), ma: slowSearch, maya: buildPage([MAYA]) };
  const { server } = await renderApp({
    routes: { 'GET /contacts': ({ params }) => responses[params.search] },
  });
  await pressControl('tab', 'Contacts');
  await searchFor('ma');
  await searchFor('maya');

  resolveSlowSearch(buildPage([MARIO, MAYA]));
  await advanceTime();

  expect(server.listRequests('GET /contacts').map(({ params }) => params.search)).toEqual(['', 'ma', 'maya']);
  expect(screen.getByRole('button', { name: /^Maya/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Mario/ })).toBeNull();
});

test('a stage move shows before the response, and is reverted when the request fails', async () => {
  let rejectMove;
  const routes = {
    'GET /leads': buildPage([LEAD]),
    'GET /leads/counts': { new: 1, contacted: 0, trial_booked: 0, converted: 0, lost: 0 },
    'PATCH /leads/lead-1': () =>
      new Promise((resolve, reject) => {
        rejectMove = reject;
      }),
  };
  await renderApp({ routes });
  await pressControl('tab', 'Leads');
  await pressControl('button', /^Stage of Maya/);
  fireEvent.press(screen.getByLabelText('Converted'));
  await advanceTime();
  expect(screen.getByText('100% converted')).toBeOnTheScreen();
  expect(screen.getByText('No new leads')).toBeOnTheScreen();

  rejectMove(buildHttpError(503, 'unavailable'));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Stage of Maya Lindqvist: New' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a failed save keeps the input, and Retry sends it again', async () => {
  const updateContact = jest.fn().mockRejectedValue(buildHttpError(503, 'unavailable'));
  const { server } = await renderApp({
    routes: { 'GET /contacts/contact-1': MAYA, 'PATCH /contacts/contact-1': updateContact },
  });
  await navigateTo('Contact', { contactId: MAYA.id });
  await pressControl('button', 'Edit');
  fireEvent.changeText(screen.getByPlaceholderText('Optional'), 'maya@example.com');

  await pressControl('button', 'Save');
  await pressControl('button', 'Retry');

  const changes = { email: 'maya@example.com' };
  expect(screen.getByDisplayValue(changes.email)).toBeOnTheScreen();
  expect(server.listRequests('PATCH /contacts/contact-1').map(({ data }) => data)).toEqual([
    changes,
    changes,
  ]);
});

test('a tags sheet that failed to load does not open when its conversation arrives later', async () => {
  const { server } = await renderApp({
    routes: {
      'GET /contacts/contact-1': MAYA,
      'GET /conversations/conversation-1': jest.fn().mockRejectedValue(buildHttpError(503, 'unavailable')),
    },
  });
  await navigateTo('Contact', { contactId: MAYA.id });
  await pressControl('button', 'Add tag');

  server.sendEvent('conversation.updated', buildConversation());
  await advanceTime();
  await advanceTime(1000);

  expect(screen.queryByText('No tags yet')).toBeNull();
  await pressControl('button', 'Add tag');
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('after an offline restart, a contact shows the number of its cached conversation', async () => {
  const { services } = await renderApp({ conversations: [buildConversation()] });
  await restartOffline(services);
  await navigateTo('Conversation', { conversationId: LEAD.conversationId });

  await pressControl('button', 'Conversation menu');
  await pressControl('button', 'Contact');

  expect(await screen.findByRole('link', { name: 'Phone: +44 7700 900123' })).toBeOnTheScreen();
});

test('offline, a contact without a stored conversation says how to load it', async () => {
  const { services } = await renderApp();
  await restartOffline(services);

  await navigateTo('Contact', { contactId: MAYA.id });

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
