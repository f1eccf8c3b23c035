import { getButton, getMessage, openApp, openInbox } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { requestJson, urls } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

function tapNotification(page, data) {
  return page.evaluate((tap) => globalThis.foyerPush.emitTap(tap), data);
}

async function createTapData(studio, customer, body) {
  await customer.sendMessage(body);
  return { studioId: studio.id, conversationId: (await customer.getConversation()).id };
}

test('acceptance 11: tapping the push for a message opens its conversation', async ({
  page,
  studio,
  customer,
}) => {
  await page.addInitScript((token) => localStorage.setItem('foyer.push.deviceToken', token), studio.id);
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.status() === 204,
  );
  await openApp(page, studio.admin);
  await registration;
  await customer.sendMessage('Can I move my trial?');
  const listPushes = () => requestJson(`${urls.gateway}/control/notifications?studioId=${studio.id}`);
  await expect.poll(listPushes).toHaveLength(1);

  await tapNotification(page, (await listPushes())[0].data);

  await expect(getMessage(page, 'Can I move my trial?')).toBeVisible();
});

test('a tap for a conversation that is gone opens the Inbox with a toast', async ({ page, studio }) => {
  await openApp(page, studio.admin);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await tapNotification(page, { studioId: studio.id, conversationId: crypto.randomUUID() });

  await expect(page.getByText('That conversation is no longer available')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toHaveAttribute('aria-selected', 'true');
});

test("a tap on another studio's notification switches studio, then opens it", async ({ page, studio }) => {
  const members = [{ name: studio.admin.name, email: studio.admin.email, role: 'admin' }];
  const otherStudio = await createStudio({ name: 'Harbour Yoga', members });
  const data = await createTapData(otherStudio, otherStudio.createCustomer(), 'Hello Harbour');
  await openInbox(page, studio.admin);

  await tapNotification(page, data);

  await expect(getMessage(page, 'Hello Harbour')).toBeVisible();
});

test('a tap that starts the app opens its conversation once', async ({ page, studio, customer }) => {
  const data = await createTapData(studio, customer, 'Are you open?');
  await page.addInitScript((tap) => Object.assign(globalThis, { foyerInitialTap: tap }), data);

  await openApp(page, studio.admin);

  await expect(getMessage(page, 'Are you open?')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
