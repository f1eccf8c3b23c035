import { getButton, openApp, openTab } from '../support/app.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { createMemberOfTwoStudios, requestCode, waitForSignInLink } from '../support/signIn.mjs';
import { urls, waitForEmail, waitForSignInCode } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

const LONG_ADDRESS = 'maria.do.carmo.albuquerque.de.vasconcelos@northlight-pilates.example';

async function openTeam(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Team').click();
}

async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

defineScreenshots('sign-in, settings and team', async ({ page, themeName, capture }) => {
  const { email, studios } = await createMemberOfTwoStudios({ isAssistantEnabled: true });
  await studios[0].admin.callApi('POST', '/members', { email: LONG_ADDRESS, role: 'agent' });
  await openApp(page, undefined, { themeName });
  await getButton(page, 'Continue with Studio ID').waitFor();
  await capture('sign-in');
  await requestCode(page, 'stranger@example.com');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-error');

  await requestCode(page, email);
  const code = await waitForSignInCode(email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code.slice(0, 4));
  await capture('sign-in-code');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code === '000000' ? '111111' : '000000');
  await page.getByText("That code isn't right").waitFor();
  await capture('sign-in-code-error');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await page.getByText('Choose a studio').waitFor();
  await capture('studio-picker');

  await getButton(page, 'Northlight Pilates').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Switch studio').waitFor();
  await capture('settings');
  await getButton(page, 'Switch studio').click();
  await capture('settings-switch-studio');
  await closeSheet(page);
  await getButton(page, /edit your name/).click();
  await capture('settings-profile');
  await closeSheet(page);
  await getButton(page, 'Sign out').click();
  await capture('settings-sign-out');
  await getButton(page, 'Cancel').click();

  await openTeam(page);
  await capture('team');
  await getButton(page, /^Maria/).click();
  await capture('team-invitation');
  await closeSheet(page);
  await getButton(page, 'Ana Costa, Admin').click();
  await capture('team-last-admin');
  await closeSheet(page);
  await getButton(page, 'Leo Marsh, Agent').click();
  await capture('team-member');
  await getButton(page, 'Remove from team').click();
  await capture('team-remove');
  await getButton(page, 'Cancel').click();
  await closeSheet(page);
  await getButton(page, 'Invite').click();
  await capture('team-invite');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(studios[0].agent.email);
  await getButton(page, 'Send invitation').click();
  await page.getByRole('alert').waitFor();
  await capture('team-invite-error');
});

defineScreenshots('settings of an agent', async ({ page, themeName, capture }) => {
  const studio = await createStudio();
  await openApp(page, studio.agent, { themeName });
  await openTab(page, 'Settings');
  await getButton(page, /edit your name/).waitFor();
  await capture('settings-agent');
  await page.context().setOffline(true);
  await capture('settings-offline');
});

defineScreenshots('team states', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ members: [{ name: 'Ana Costa', role: 'admin' }] });
  const failRequests = await holdRequests(page, /^\/members/);
  await openApp(page, studio.admin, { themeName });
  await openTeam(page);
  await capture('team-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('team-error');
  await page.unrouteAll();
  await getButton(page, 'Invite a teammate').waitFor();
  await capture('team-empty');
  await page.context().setOffline(true);
  await capture('team-offline');
  await page.context().setOffline(false);

  for (const name of ['bea', 'elif', 'hana', 'jonas', 'mara', 'marco', 'noah', 'priya'])
    await studio.admin.callApi('POST', '/members', {
      email: studio.admin.email.replace('ana', name),
      role: 'agent',
    });
  await page.getByText('Invited · 8').waitFor();
  await capture('team-large');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('zoe');
  await capture('team-no-match');
});

defineScreenshots('e-mails and link page', async ({ page, themeName, capture }) => {
  const { admin } = await createStudio();
  const email = admin.email.replace('ana', 'nora');
  await page.emulateMedia({ colorScheme: themeName });
  await admin.callApi('POST', '/members', { email, role: 'agent' });
  await page.setContent((await waitForEmail(email)).html);
  await capture('email-invitation');

  const linkUrl = await waitForSignInLink(email);
  await page.setContent((await waitForEmail(email, /\d{6}/)).html);
  await capture('email-code');
  await page.goto(linkUrl);
  await capture('link-page');
  await page.goto(`${urls.api}/auth/link`);
  await capture('link-page-invalid');
  await page.goto(`${urls.api}/auth/providers/primary/callback`);
  await capture('link-page-provider-failure');
});
