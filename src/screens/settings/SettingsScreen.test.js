import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance, Keyboard } from 'react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { ADMIN, AGENT, buildPage, buildToken, STUDIO } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

test('the chosen theme is applied to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await pressControl('tab', 'Settings');

  await pressControl('radio', 'Dark');
  await pressControl('radio', 'System');

  expect(setColorScheme.mock.calls.flat()).toEqual(['light', 'dark', 'unspecified']);
});

test('Settings shows the signed-in address', async () => {
  await renderApp();

  await pressControl('tab', 'Settings');

  expect(screen.getByText(`Signed in as ${ADMIN.email}`, { exact: false })).toBeOnTheScreen();
});

test('a refused invitation keeps the typed address', async () => {
  await renderApp({
    routes: { 'POST /members': jest.fn().mockRejectedValue(buildHttpError(409, 'already_member')) },
  });
  await navigateTo('Team');
  await pressControl('button', 'Invite');
  fireEvent.changeText(screen.getByPlaceholderText('name@studio.com'), AGENT.email);

  await pressControl('button', 'Send invitation');

  expect(screen.getByText("They're already on the team.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(AGENT.email)).toBeOnTheScreen();
});

test("a late response for the previous studio doesn't show after a switch", async () => {
  const otherAdmin = { ...ADMIN, id: 'member-9', studioId: 'studio-2' };
  let resolvePreviousMembers;
  const previousMembers = new Promise((resolve) => {
    resolvePreviousMembers = resolve;
  });
  const listMembers = jest.fn(() => previousMembers);
  const memberships = [
    { memberId: ADMIN.id, studioId: STUDIO.id, studioName: STUDIO.name, role: 'admin' },
    { memberId: otherAdmin.id, studioId: otherAdmin.studioId, studioName: 'Harbour Yoga', role: 'admin' },
  ];
  const routes = {
    'GET /me': {
      member: ADMIN,
      studio: STUDIO,
      memberships,
      sequence: 100,
      serverTime: new Date().toISOString(),
    },
    'GET /members': listMembers,
    'POST /auth/studio': ({ data }) => ({
      token: buildToken(data.studioId === STUDIO.id ? ADMIN : otherAdmin),
      memberships,
    }),
  };
  await renderApp({ routes });
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Switch studio');
  listMembers.mockResolvedValue(buildPage([otherAdmin]));
  await pressControl('radio', 'Harbour Yoga');

  resolvePreviousMembers(buildPage([ADMIN, AGENT]));
  await navigateTo('Team');

  expect(screen.getByText('Ana Costa (you)')).toBeOnTheScreen();
  expect(screen.queryByText(AGENT.name)).toBeNull();
});

test('undoing a role change keeps an invitation that is being typed', async () => {
  await renderApp({ routes: { [`PATCH /members/${AGENT.id}`]: AGENT } });
  await navigateTo('Team');
  await pressControl('button', 'Leo Marsh, Agent');
  await pressControl('radio', 'Admin');
  await advanceTime(1000);
  await pressControl('button', 'Invite');
  fireEvent.changeText(screen.getByPlaceholderText('name@studio.com'), 'nora@example.com');
  // A closing sheet dismisses the keyboard. Its content stays mounted under Jest, which has no layout.
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent.press(screen.getByText('Undo', { includeHiddenElements: true }));
  await advanceTime(1000);

  expect(screen.getByText('Leo Marsh is now an agent', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(dismissKeyboard).not.toHaveBeenCalled();
});
