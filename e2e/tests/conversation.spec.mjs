import {
  chooseMenuItem,
  getButton,
  getComposer,
  getMessage,
  getSheet,
  pressAndHold,
  sendReply,
} from '../support/app.mjs';
import {
  confirmDeletion,
  createCatalogueStudio,
  getField,
  openConversationAs,
} from '../support/conversation.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { postGatewayControl, urls } from '../support/stack.mjs';

test('a sticker, a location, an unknown kind, a text and a reminder are five bubbles, and a text can be copied', async ({
  page,
  context,
}) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage(undefined, { kind: 'sticker' });
  await customer.sendMessage('Rua Augusta 1', { kind: 'location' });
  await customer.sendMessage(undefined, { kind: 'hologram' });
  await customer.sendMessage('Is it example.com/map?');
  await postGatewayControl('automated', {
    studioId: studio.id,
    phone: customer.phone,
    body: 'Class at 10:00',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await openConversationAs(page, studio.agent, customer);

  // The list is inverted: the newest bubble comes first.
  await expect(page.getByTestId('message')).toHaveText([
    /Automation.*Class at 10:00/,
    /Is it example.com\/map\?/,
    /This message can't be shown/,
    /Location can't be shown.*Rua Augusta 1/,
    /Sticker can't be shown/,
  ]);
  await expect(page.getByText('4 new messages')).toBeVisible();
  await expect(page.getByRole('link', { name: 'example.com/map' })).toBeVisible();
  await pressAndHold(getMessage(page, 'Rua Augusta').getByText('Rua Augusta 1'));
  await getButton(page, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Rua Augusta 1');
});

test("a failed send shows the provider's text, and Retry delivers it once", async ({ page }) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Is there a spot tonight?');
  await customer.setFailureMode('reject');
  await openConversationAs(page, studio.agent, customer);

  await sendReply(page, 'Shall I hold one?');
  const reply = getMessage(page, 'Shall I hold one?');
  await expect(reply).toContainText('Not sent: The channel is busy');
  await expect(reply.getByRole('img', { name: 'Failed' })).toBeVisible();
  await customer.setFailureMode('none');
  await getButton(reply, 'Retry').click();

  await expect(reply.getByRole('img', { name: 'Delivered' })).toBeVisible();
  expect(await customer.listReceivedMessages()).toHaveLength(1);
});

test('an older page and a new message both keep the scroll position', async ({ page }) => {
  const { studio, customer } = await createCatalogueStudio();
  for (let number = 1; number <= 60; number += 1) await customer.sendMessage(`Question ${number}.`);
  let releaseOlderPage;
  const release = new Promise((resolve) => {
    releaseOlderPage = resolve;
  });
  const isOlderPage = (url) =>
    url.origin === urls.api && url.pathname.endsWith('/messages') && url.searchParams.has('cursor');
  await page.route(isOlderPage, (route) => release.then(() => route.continue()));
  await openConversationAs(page, studio.agent, customer);
  const oldestLoaded = page.getByText('Question 11.');
  await expect(async () => {
    await page.getByTestId('timeline').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByRole('progressbar', { name: 'Loading more' })).toBeInViewport({ timeout: 200 });
    await expect(oldestLoaded).toBeInViewport({ timeout: 200 });
  }).toPass();
  const initialBox = await oldestLoaded.boundingBox();

  releaseOlderPage();
  await expect(page.getByText('Question 10.')).toBeVisible();
  await customer.sendMessage('Anyone there?');
  const jumpButton = getButton(page, 'Jump to latest, 1 new');
  await expect(jumpButton).toBeVisible();

  expect(await oldestLoaded.boundingBox()).toEqual(initialBox);
  await jumpButton.click();
  await expect(getMessage(page, 'Anyone there?')).toBeInViewport();
  await expect(getButton(page, /Jump to latest/)).toBeHidden();
});

test('one tap reaches the first unread message, past the first page', async ({ page }) => {
  const { studio, customer } = await createCatalogueStudio();
  for (let number = 1; number <= 55; number += 1) await customer.sendMessage(`Question ${number}.`);
  await openConversationAs(page, studio.agent, customer);

  await getButton(page, '55 new messages').click();

  await expect(page.getByTestId('timeline').getByText('55 new messages')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Question 1.')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, '55 new messages')).toBeHidden();
});

test('a note is live for a teammate, readable offline, and deletable by its author only', async ({
  page,
  context,
}) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Hello');
  const { id } = await customer.getConversation();
  await openConversationAs(page, studio.admin, customer);
  const timelineNotes = page.getByTestId('timeline').getByTestId('note');

  await studio.agent.callApi('POST', `/conversations/${id}/notes`, { body: 'Lower back injury' });
  await expect(timelineNotes).toHaveText([/Note by Leo · only staff see this.*Lower back injury/]);
  await chooseMenuItem(page, 'Notes');
  await getField(page, 'New note').fill('Prefers mornings');
  await getButton(page, 'Add note').click();
  await expect(timelineNotes).toHaveText([/Note by you.*Prefers mornings/, /Lower back injury/]);
  await expect(getSheet(page, 'Notes')).toBeHidden();

  await chooseMenuItem(page, 'Notes');
  await expect(getButton(page, 'Delete note')).toHaveCount(1);
  await getButton(page, 'Delete note').click();
  await confirmDeletion(page);
  await expect(timelineNotes).toHaveText([/Lower back injury/]);
  expect(await customer.listReceivedMessages()).toEqual([]);

  const readCache = () =>
    page.evaluate((key) => localStorage.getItem(key), `foyer.cachedConversations:${id}`);
  await expect.poll(readCache).not.toContain('Prefers mornings');
  await context.route(`${urls.api}/**`, (route) => route.abort());
  await openConversationAs(page, studio.admin, customer);
  await expect(timelineNotes).toHaveText([/Lower back injury/]);
});

test('a teammate who is typing is named until their reply arrives', async ({ page, browser }) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Hello');
  const agentPage = await browser.newPage();
  await openConversationAs(page, studio.admin, customer);
  await openConversationAs(agentPage, studio.agent, customer);

  await expect(async () => {
    await getComposer(agentPage).pressSequentially('Hi');
    await expect(page.getByText('Leo is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(agentPage.getByText(/typing…/)).toBeHidden();
  await getButton(agentPage, 'Send').click();

  await expect(getMessage(page, 'Leo')).toBeVisible();
  await expect(page.getByText('Leo is typing…')).toBeHidden();
  await agentPage.close();
});
