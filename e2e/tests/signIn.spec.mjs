import { getButton, openApp, openTab } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForSignInCode } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

async function requestCode(page, email) {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await getButton(page, 'Send me a code').click();
}

test('an invited member signs in with the mailed code', async ({ page }) => {
  const { admin } = await createStudio({ isSignedIn: false });

  await requestCode(page, ` ${admin.email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await waitForSignInCode(admin.email));

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('an uninvited e-mail is refused', async ({ page }) => {
  await requestCode(page, 'stranger@example.com');

  await expect(page.getByText('No invitation found for this e-mail')).toBeVisible();
});

test('signing out returns to Sign in, also after a restart', async ({ page, studio }) => {
  await openApp(page, studio.admin);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByText('Welcome to Foyer')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Welcome to Foyer')).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ page, studio }) => {
  await openApp(page, studio.admin);
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();

  await studio.admin.callApi('POST', '/auth/sign-out');

  await expect(page.getByText('Welcome to Foyer')).toBeVisible();
});
