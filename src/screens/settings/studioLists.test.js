import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const LISTS = [
  {
    routeName: 'Tags',
    path: '/tags',
    buttons: ['New tag', 'Create tag'],
    fields: { 'Tag name': 'Trial' },
    limit: ['too_many_tags', /500 tags/],
  },
  {
    routeName: 'QuickReplies',
    path: '/quick-replies',
    buttons: ['New quick reply', 'Create quick reply'],
    fields: { Shortcut: 'parking', Reply: 'In the courtyard.' },
    limit: ['too_many_quick_replies', /1,000 quick replies/],
  },
  {
    routeName: 'Templates',
    path: '/templates',
    buttons: ['New template', 'Submit for review'],
    fields: { 'Template name': 'Reminder', Text: 'See you soon.' },
    limit: ['too_many_templates', /500 templates/],
  },
  {
    routeName: 'Classes',
    path: '/classes',
    buttons: ['New class', 'Create class'],
    fields: { Name: 'Barre', Price: '18' },
    limit: ['too_many_classes', /200 classes/],
  },
  {
    routeName: 'Team',
    path: '/members',
    buttons: ['Invite', 'Send invitation'],
    fields: { 'E-mail': 'nora@example.com' },
    limit: ['too_many_members', /500 people/],
  },
];

describe.each(LISTS)('$routeName', ({ routeName, path, buttons, fields, limit }) => {
  const [openLabel, submitLabel] = buttons;

  async function submitFailingForm(error) {
    const routes = { [`GET ${path}`]: buildPage([]), [`POST ${path}`]: () => Promise.reject(error) };
    const { server } = await renderApp({ routes });
    await navigateTo(routeName);
    await pressControl('button', openLabel);
    for (const [label, text] of Object.entries(fields))
      fireEvent.changeText(screen.getByLabelText(label), text);
    await pressControl('button', submitLabel);
    return server;
  }

  test('a full list states its limit and keeps the input', async () => {
    const [code, message] = limit;

    await submitFailingForm(buildHttpError(400, code));

    expect(screen.getByText(message)).toBeOnTheScreen();
    for (const text of Object.values(fields)) expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  test('a retry after a lost response repeats the request with its id', async () => {
    const server = await submitFailingForm({ code: 'ERR_NETWORK' });

    await pressControl('button', submitLabel);

    const [request, repeatedRequest] = server.listRequests(`POST ${path}`);
    expect(request.data.id).toEqual(expect.any(String));
    expect(repeatedRequest).toEqual(request);
  });
});

test('a form says why it cannot be submitted offline', async () => {
  const { services } = await renderApp();
  await navigateTo('Tags');
  await pressControl('button', 'New tag');

  act(() => services.network.setValue(false));

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create tag' })).toBeDisabled();
});

describe('search', () => {
  async function openClasses(titles) {
    const classes = titles.map((title) => ({ id: title, title, priceMinor: 2500 }));
    await renderApp({ routes: { 'GET /classes': buildPage(classes), 'POST /classes': {} } });
    await navigateTo('Classes');
  }

  async function searchClasses(search) {
    await openClasses(['Iniciação', ...Array.from({ length: 30 }, (_, index) => `Level ${index}`)]);
    fireEvent.changeText(screen.getByLabelText('Search classes'), search);
    await advanceTime();
  }

  test('a short list has no search field', async () => {
    await openClasses(['Barre']);

    expect(screen.getByText('Barre')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search classes')).toBeNull();
  });

  test('a long list is searched in any letter case and without accents', async () => {
    await searchClasses(' INICIACAO');

    expect(screen.getByText('Iniciação')).toBeOnTheScreen();
    expect(screen.queryByText(/^Level/)).toBeNull();
  });

  test('creating an item clears the search', async () => {
    await searchClasses('level');
    await pressControl('button', 'New class');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Barre');
    fireEvent.changeText(screen.getByLabelText('Price'), '18');

    await pressControl('button', 'Create class');

    expect(screen.getByLabelText('Search classes')).toHaveDisplayValue('');
  });

  test('a search without a match says so', async () => {
    await searchClasses('yoga');

    expect(screen.getByText(/No classes match/)).toBeOnTheScreen();
  });
});
