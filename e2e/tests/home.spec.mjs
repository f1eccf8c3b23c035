import { getButton, openApp, sendReply } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForSignInCode } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

function getTile(page, title, value) {
  return page.getByRole('group', { name: `${title}, last 7 days: ${value}`, exact: true });
}

async function openHomeWithPausedAssistant(page) {
  const studio = await createStudio({ isAssistantEnabled: false });
  await openApp(page, studio.agent);
  await expect(page.getByText('All caught up')).toBeVisible();
  return studio;
}

test('acceptance 1: an invited member signs in to zero tiles and "All caught up"', async ({ page }) => {
  const { admin } = await createStudio({ isSignedIn: false });
  await openApp(page);

  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(admin.email);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await waitForSignInCode(admin.email));

  await expect(getTile(page, 'Assistant sales', '€0.00')).toBeVisible();
  await expect(getTile(page, 'Chats handled without staff', 0)).toBeVisible();
  await expect(getTile(page, 'New leads', 0)).toBeVisible();
  await expect(page.getByText('All caught up')).toBeVisible();
});

test("a stranger's message updates the tiles and the list without a refresh", async ({ page }) => {
  const studio = await openHomeWithPausedAssistant(page);

  await studio.createCustomer().sendMessage('Are you open today?');

  await expect(page.getByTestId('attention-row')).toContainText('Assistant paused');
  await expect(getTile(page, 'New leads', 1)).toBeVisible();
  await expect(getTile(page, 'Chats handled without staff', 1)).toBeVisible();
});

test('a reply from a Needs attention row leaves Home all caught up', async ({ page }) => {
  const studio = await openHomeWithPausedAssistant(page);
  await studio.createCustomer().sendMessage('Are you open today?');
  await expect(getTile(page, 'Chats handled without staff', 1)).toBeVisible();

  await page.getByTestId('attention-row').click();
  await sendReply(page, 'Until 20:00');
  await getButton(page, 'Back').click();

  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(getTile(page, 'Chats handled without staff', 0)).toBeVisible();
});
