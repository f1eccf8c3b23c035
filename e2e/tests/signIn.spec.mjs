import { getButton, getRow, openApp, openTab } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  createMemberOfTwoStudios,
  requestCode,
  signInAtProvider,
  signInByCode,
  waitForSignInLink,
} from '../support/signIn.mjs';
import { waitForEmail, waitForSignInCode } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

async function expectSignedInAs(page, name) {
  await openTab(page, 'Settings');
  await expect(getButton(page, new RegExp(`^${name}, `))).toBeVisible();
}

test('an invited member signs in with the mailed code, and stays signed out after signing out', async ({
  page,
}) => {
  const { admin } = await createStudio({ isSignedIn: false });
  await openApp(page);
  await signInByCode(page, ` ${admin.email.toUpperCase()} `);
  await expectSignedInAs(page, admin.name);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByText('Welcome to Foyer')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Welcome to Foyer')).toBeVisible();
});

test("an invitation's link fills the e-mail field, and a code read elsewhere signs in", async ({
  page,
  studio,
}) => {
  const email = studio.admin.email.replace('ana', 'nora+work');
  await studio.admin.callApi('POST', '/members', { email, role: 'agent' });
  await page.goto((await waitForEmail(email)).text.match(/http\S+/)[0]);
  await page.getByRole('link', { name: 'Open Foyer' }).click();
  await expect(page.getByRole('textbox', { name: 'Work e-mail' })).toHaveValue(email);
  await waitForSignInLink(email);

  await getButton(page, 'I already have a code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await waitForSignInCode(email));

  await expectSignedInAs(page, 'Nora');
});

test('an uninvited e-mail is refused', async ({ page }) => {
  await openApp(page);

  await requestCode(page, 'stranger@example.com');

  await expect(page.getByText('No invitation found for this e-mail')).toBeVisible();
});

test("a magic link signs in, and another member's link switches account after asking", async ({
  page,
  studio,
}) => {
  async function openSignInLink({ email }) {
    await page.goto(await waitForSignInLink(email));
    await page.getByRole('link', { name: 'Open Foyer' }).click();
  }

  await openSignInLink(studio.admin);
  await expectSignedInAs(page, studio.admin.name);

  await openSignInLink(studio.agent);
  await getButton(page.getByRole('alertdialog'), 'Switch account').click();

  await expect(page.getByText(/Good .*Leo/)).toBeVisible();
});

test('an invited, verified e-mail signs in through either provider', async ({ page }) => {
  const { admin, agent } = await createStudio({ isSignedIn: false });
  await openApp(page);
  await signInAtProvider(page, 'Studio ID', { email: admin.email });
  await expectSignedInAs(page, admin.name);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();

  await signInAtProvider(page, 'Work account', { email: agent.email });

  await expectSignedInAs(page, agent.name);
});

test('an uninvited, unverified or cancelled provider sign-in stays on Sign in', async ({ page, studio }) => {
  await openApp(page);

  await signInAtProvider(page, 'Studio ID', { email: 'stranger@example.com' });
  await expect(page.getByRole('alert')).toHaveText('No invitation found for this e-mail');

  await signInAtProvider(page, 'Studio ID', { email: studio.admin.email, isVerified: false });
  await expect(page.getByRole('alert')).toHaveText(/isn't verified/);

  await signInAtProvider(page, 'Studio ID', { action: 'Cancel' });
  await expect(getButton(page, 'Continue with Work account')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

/** Runs in the page: records whether `text` is in the document at any change after the new studio's Home mounts. */
function watchForText(text) {
  window.hasShownText = false;
  let hasSwitched = false;
  new MutationObserver(() => {
    hasSwitched ||= document.querySelector('[role=tab][aria-selected=true]')?.ariaLabel === 'Home';
    if (hasSwitched && document.body.textContent.includes(text)) window.hasShownText = true;
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

test('a member of two studios picks one, switches, and never sees them mixed', async ({ page }) => {
  const { email, studios } = await createMemberOfTwoStudios();
  await studios[0].createCustomer('Maya Lindqvist').sendMessage('Hello');
  await studios[1].createCustomer('Tomás Ferreira').sendMessage('Olá');
  await openApp(page);
  await signInByCode(page, email);
  await getButton(page, 'Harbour Yoga').click();
  await openTab(page, 'Inbox');
  await expect(getRow(page, 'Tomás')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, 'Switch studio').click();
  await page.evaluate(watchForText, 'Tomás');
  await page.getByRole('radio', { name: 'Northlight Pilates' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'Inbox');

  await expect(getRow(page, 'Maya')).toBeVisible();
  expect(await page.evaluate(() => window.hasShownText)).toBe(false);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Tomás');
});
