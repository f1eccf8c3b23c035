import {
  getButton,
  getMessage,
  getSheet,
  openApp,
  openConversation,
  openInbox,
  openTab,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { listEmails, waitForEmail } from '../support/stack.mjs';

/** 'dark' or 'light' when the top surface at five heights of the screen is so, or else 'mixed'. */
function detectTheme(page) {
  return page.evaluate(() => {
    function getBrightness(element) {
      const [red, green, blue, alpha = 1] = getComputedStyle(element)
        .backgroundColor.match(/[\d.]+/g)
        .map(Number);
      // Buttons and badges take the accent colour, which is bright in the dark theme.
      const isSurface = alpha === 1 && element.clientWidth > innerWidth * 0.8 && element.clientHeight > 60;
      return isSurface ? Math.min(red, green, blue) : null;
    }
    const themes = [0.02, 0.25, 0.5, 0.75, 0.98].map((fraction) => {
      const layers = document.elementsFromPoint(4, innerHeight * fraction);
      return layers.map(getBrightness).find((value) => value !== null) > 128 ? 'light' : 'dark';
    });
    return new Set(themes).size === 1 ? themes[0] : 'mixed';
  });
}

function expectTheme(page, themeName) {
  return expect.poll(() => detectTheme(page)).toBe(themeName);
}

async function chooseTheme(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name }).click();
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance 12: Dark applies to every tab, a conversation and a sheet, also after a restart', async ({
  page,
  studio,
  customer,
}) => {
  await customer.sendMessage('Hello');
  await openApp(page, studio.admin);

  await chooseTheme(page, 'Dark');

  for (const tabName of ['Home', 'Leads', 'Contacts', 'Settings', 'Inbox']) {
    await openTab(page, tabName);
    await expectTheme(page, 'dark');
  }
  await openConversation(page, customer.name);
  await expectTheme(page, 'dark');
  await getButton(page, 'Conversation menu').click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await expectTheme(page, 'dark');
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await expectTheme(page, 'dark');
});

test('acceptance 12: a dark phone starts in Light, and System follows the device', async ({
  page,
  studio,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, studio.agent);
  await openTab(page, 'Settings');
  await expectTheme(page, 'light');

  await chooseTheme(page, 'System');
  await expectTheme(page, 'dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await expectTheme(page, 'light');
});

test('a member changes their own name', async ({ page, studio }) => {
  await openApp(page, studio.agent);
  await openTab(page, 'Settings');
  await getButton(page, /edit your name/).click();

  await page.getByRole('textbox', { name: 'Your name' }).fill('Leonard Marsh');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Leonard Marsh, Agent/)).toBeVisible();
});

test('an invitation clears the search that would hide it', async ({ page, studio }) => {
  const buildEmail = (name) => studio.admin.email.replace('ana', name);
  for (const name of ['ben', 'cleo', 'dev', 'eli', 'fay', 'gus']) {
    await studio.admin.callApi('POST', '/members', { email: buildEmail(name), role: 'agent' });
  }
  await openApp(page, studio.admin);
  await openTab(page, 'Settings');
  await getButton(page, 'Team').click();
  await page.getByRole('searchbox', { name: 'Search members' }).fill('cleo');

  await getButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(buildEmail('nora.quinn'));
  await getButton(page, 'Send invitation').click();

  await expect(getButton(page, 'Nora Quinn, Agent')).toBeVisible();
});

test('an admin invites, promotes, reminds and revokes a teammate', async ({ page, studio }) => {
  const email = studio.admin.email.replace('ana', 'nora.quinn');
  await openApp(page, studio.admin);
  await openTab(page, 'Settings');
  await getButton(page, 'Team').click();

  await getButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send invitation').click();
  await waitForEmail(email, /Join Northlight Pilates/);

  await getButton(page, 'Nora Quinn, Agent').click();
  await getSheet(page, 'Invitation').getByRole('radio', { name: 'Admin' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Nora Quinn, Admin').click();
  await getButton(page, 'Resend invitation').click();
  await expect.poll(() => listEmails(email)).toHaveLength(2);
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Nora Quinn, Admin').click();
  await getButton(page, 'Revoke invitation').click();
  await getButton(page.getByRole('alertdialog'), 'Revoke').click();
  await expect(getButton(page, 'Nora Quinn, Admin')).toBeHidden();
});

test('a removed member returns to Sign in with an empty cache', async ({ page, studio, customer }) => {
  await customer.sendMessage('My private question');
  await openInbox(page, studio.agent);
  await openConversation(page, customer.name);
  await expect(getMessage(page, 'My private question')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('My private question');

  await studio.admin.callApi('DELETE', `/members/${studio.agent.id}`);

  await expect(page.getByText('You were signed out on this phone')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/private question|Maya|Northlight|foyer\.token/);
});
