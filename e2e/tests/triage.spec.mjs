import {
  chooseFilter,
  chooseMenuItem,
  getButton,
  getRow,
  getRows,
  getSheet,
  listRowLabels,
  openConversation,
  openInbox,
  pressAndHold,
  swipeLeft,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createManyTags } from '../support/tags.mjs';

async function addCustomers(studio, names) {
  const customers = names.map((name) => studio.createCustomer(name));
  for (const customer of customers) await customer.sendMessage('Thanks');
  return customers;
}

async function listRowNames(page) {
  return (await listRowLabels(page)).map((label) => label.split(',')[0]);
}

test('a pinned row sorts before a more recent one', async ({ page, studio }) => {
  await addCustomers(studio, ['Maya', 'Tomás']);
  await openInbox(page, studio.admin);

  await swipeLeft(page, getRow(page, 'Maya'));
  await getButton(page, 'Pin').click();

  await expect.poll(() => listRowNames(page)).toEqual(['Maya', 'Tomás']);
});

test('an archived row moves to Archived', async ({ page, studio }) => {
  await addCustomers(studio, ['Maya']);
  await openInbox(page, studio.admin);

  await swipeLeft(page, getRow(page, 'Maya'));
  await getButton(page, 'Archive').click();

  await expect(getRows(page)).toHaveCount(0);
  await getButton(page, 'Archived').click();
  await expect(getRow(page, 'Maya')).toBeVisible();
});

test('Undo brings back a bulk archive', async ({ page, studio }) => {
  await addCustomers(studio, ['Maya', 'Tomás']);
  await openInbox(page, studio.admin);
  await pressAndHold(getRow(page, 'Maya'));
  await getButton(page, 'Select all').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('2 conversations archived')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getRows(page)).toHaveCount(2);
  await expect
    .poll(async () => (await studio.admin.callApi('GET', '/conversations')).results)
    .toHaveLength(2);
});

test('the selection survives a live update that reorders the rows', async ({ page, studio }) => {
  const [maya] = await addCustomers(studio, ['Maya', 'Tomás']);
  await openInbox(page, studio.admin);
  await pressAndHold(getRow(page, 'Maya'));

  await maya.sendMessage('Thank you');
  await expect.poll(() => listRowNames(page)).toEqual(['Maya', 'Tomás']);
  await getButton(page, 'Assign').click();
  await getSheet(page, 'Assign to').getByRole('radio', { name: 'Leo Marsh' }).click();

  await expect(getRow(page, 'Maya')).toHaveAccessibleName(/Assigned to Leo/);
  await expect(getRow(page, 'Tomás')).not.toHaveAccessibleName(/Assigned/);
});

test('bulk Mark read clears the badge on the tab', async ({ page, studio }) => {
  await addCustomers(studio, ['Maya']);
  await openInbox(page, studio.admin);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await pressAndHold(getRow(page, 'Maya'));
  await getButton(page, 'Mark read').click();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('Mark unread leaves the conversation unread', async ({ page, studio }) => {
  const [maya] = await addCustomers(studio, ['Maya']);
  await openInbox(page, studio.admin);
  await openConversation(page, 'Maya');
  await expect.poll(maya.getConversation).toMatchObject({ unreadCount: 0 });

  await chooseMenuItem(page, 'Mark unread');

  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(getRow(page, 'Maya')).toHaveAccessibleName(/1 unread/);
});

test.describe('with the assistant switched off', () => {
  test.use({ studioOptions: { isAssistantEnabled: false } });

  test('Mark handled removes a conversation from Needs attention', async ({ page, studio }) => {
    await addCustomers(studio, ['Maya']);
    await openInbox(page, studio.admin);
    await chooseFilter(page, 'Needs attention');

    await pressAndHold(getRow(page, 'Maya'));
    await getButton(page, 'Mark handled').click();

    await expect(getRows(page)).toHaveCount(0);
  });
});

test('the tag picker applies a tag that a search finds', async ({ page, studio }) => {
  await Promise.all([createManyTags(studio), addCustomers(studio, ['Maya'])]);
  await openInbox(page, studio.admin);
  await openConversation(page, 'Maya');
  await chooseMenuItem(page, 'Tags');

  await page.getByRole('searchbox', { name: 'Search tags' }).fill('PRENAT');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();

  await expect(page.getByRole('checkbox', { name: 'Prénatal' })).toBeChecked();
});

test('the tag filter lists only the tags that match its search', async ({ page, studio }) => {
  await createManyTags(studio);
  await openInbox(page, studio.admin);
  await chooseFilter(page, 'Tag');

  await page.getByRole('searchbox', { name: 'Search tags' }).fill('vip');

  await expect(getSheet(page, 'Filter by tag').getByRole('radio')).toHaveText(['VIP']);
});
