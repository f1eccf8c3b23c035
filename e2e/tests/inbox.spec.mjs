import {
  chooseFilter,
  getButton,
  getMessage,
  getRow,
  openConversation,
  openInbox,
  sendReply,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('acceptance 2: a new message appears within 3 s, unread, under All and Unassigned', async ({
  page,
  studio,
  customer,
}) => {
  await openInbox(page, studio.admin);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await customer.sendMessage('Do you have a class for beginners?');

  await expect(getRow(page, customer.name)).toHaveAccessibleName(/1 unread/, { timeout: 3000 });
  await chooseFilter(page, 'Unassigned');
  await expect(getRow(page, customer.name)).toHaveAccessibleName(/1 unread/);
});

test('acceptance 3: assigning to yourself moves the conversation from Unassigned to Mine', async ({
  page,
  studio,
  customer,
}) => {
  await customer.sendMessage('Hello');
  await openInbox(page, studio.admin);
  await openConversation(page, customer.name);

  await getButton(page, 'Assign to me').click();
  await getButton(page, 'Back').click();

  await chooseFilter(page, 'Mine');
  await expect(getRow(page, customer.name)).toBeVisible();
  await chooseFilter(page, 'Unassigned');
  await expect(page.getByText('Everything is assigned')).toBeVisible();
});

test("a reply reaches the customer's page, and its ticks advance to read", async ({
  page,
  context,
  studio,
  customer,
}) => {
  await customer.sendMessage('Is there a spot tonight?');
  await openInbox(page, studio.admin);
  await openConversation(page, customer.name);

  await sendReply(page, 'See you at 18:00');

  const reply = getMessage(page, 'See you at 18:00');
  await expect(reply.getByRole('img', { name: 'Delivered' })).toBeVisible();
  const customerPage = await context.newPage();
  await customerPage.goto(customer.pageUrl);
  await expect(customerPage.getByText('See you at 18:00')).toBeVisible();
  await expect(reply.getByRole('img', { name: 'Read' })).toBeVisible();
});
