import {
  getButton,
  getComposer,
  getMessage,
  getRow,
  openConversation,
  openInbox,
  openTab,
  sendReply,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { restartOffline, waitForStorage } from '../support/offline.mjs';

const OFFLINE_BANNER = "Offline. Showing what's saved.";

test.use({ studioOptions: { isAssistantEnabled: false } });

test.beforeEach(async ({ page, studio, customer }) => {
  await customer.sendMessage('Is there parking?');
  await openInbox(page, studio.admin);
  await openConversation(page, customer.name);
  await expect(getMessage(page, 'Is there parking?')).toBeVisible();
});

test('acceptance 10: offline, an opened conversation is readable and its composer is disabled', async ({
  page,
  context,
  customer,
}) => {
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await openConversation(page, customer.name);

  await expect(getMessage(page, 'Is there parking?')).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER).filter({ visible: true })).toBeVisible();
  await expect(getComposer(page)).not.toBeEditable();
  await expect(getButton(page, 'Attach')).toBeDisabled();
});

test('after a restart with no network, the messages and the draft are there', async ({ page, customer }) => {
  await getComposer(page).fill('Yes, behind the');
  await waitForStorage(page, 'Yes, behind the');

  await restartOffline(page);
  await openTab(page, 'Inbox');
  await openConversation(page, customer.name);

  await expect(getMessage(page, 'Is there parking?')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Yes, behind the');
});

test('a message that arrived while offline appears on reconnect', async ({ page, context, customer }) => {
  await context.setOffline(true);
  await expect(getComposer(page)).not.toBeEditable();
  await customer.sendMessage('And showers?');

  await context.setOffline(false);

  await expect(getMessage(page, 'And showers?')).toBeVisible();
});

test('an unsent message survives a restart, and Retry sends it once', async ({ page, customer }) => {
  await page.route(/\/messages$/, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await sendReply(page, 'Yes, six spaces');
  await waitForStorage(page, 'network_error');
  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Inbox');
  await expect(getRow(page, customer.name)).toHaveAccessibleName(/Not sent/);
  await openConversation(page, customer.name);

  await getButton(page, 'Retry').click();

  await expect(getMessage(page, 'Yes, six spaces').getByRole('img', { name: 'Delivered' })).toBeVisible();
  expect(await customer.listReceivedMessages()).toHaveLength(1);
});
