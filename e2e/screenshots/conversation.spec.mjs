import {
  chooseMenuItem,
  getButton,
  getComposer,
  getMessage,
  getRow,
  openApp,
  openConversation,
  openInbox,
  openTab,
  pressAndHold,
} from '../support/app.mjs';
import { getField, openSettingsScreen, TEMPLATE_BUTTON_LABEL } from '../support/conversation.mjs';
import { expect } from '../support/fixtures.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { urls } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function discardSheet(page) {
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

// Clicking a control of a sheet that is still rising makes Playwright scroll the sheet's container.
function waitUntilInView(locator) {
  return expect(locator).toBeInViewport({ ratio: 1 });
}

async function switchConversation(page, name) {
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill(name);
  await openConversation(page, name);
}

async function sendTypingFrame(page, member, conversationId) {
  await page.evaluate(
    ([url, data]) => {
      const socket = new WebSocket(url);
      socket.onmessage = () => {
        socket.send(JSON.stringify({ type: 'typing', data }));
        socket.close();
      };
    },
    [`${urls.api.replace('http', 'ws')}/ws?token=${member.token}`, { conversationId }],
  );
}

defineScreenshots('conversation', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  const { results } = await studio.admin.callApi('GET', '/conversations');
  await openInbox(page, studio.admin, { themeName });
  await openConversation(page, 'Maya');
  await page.getByTestId('note').waitFor();
  await getComposer(page).fill('Thursday at 18:00 works');
  await capture('conversation');

  await getComposer(page).fill('/');
  await sendTypingFrame(page, studio.agent, results[0].id);
  await page.getByText('Leo is typing…').waitFor();
  await capture('conversation-slash-typing');
  await getComposer(page).fill('Thursday at 18:00 works, and I have kept the reformer by the door for you ');
  await getButton(page, 'Emoji').click();
  await getButton(page, 'Search emoji').click();
  await page.getByRole('searchbox', { name: 'Search emoji' }).fill('heart');
  await getButton(page, 'sparkling heart').click();
  await capture('conversation-emoji-search');
  await getButton(page, 'All emoji').click();
  await capture('conversation-emoji');
  await getComposer(page).fill('word '.repeat(830));
  await capture('conversation-too-long');
  await getComposer(page).fill('');

  await getButton(page, 'Quick reply').click();
  await capture('conversation-quick-replies');
  await closeSheet(page);
  await getButton(page, 'Conversation menu').click();
  await capture('conversation-menu');
  await getButton(page, 'Tags').click();
  await capture('conversation-tags');
  await closeSheet(page);
  await chooseMenuItem(page, 'Assign');
  await capture('conversation-assign');
  await closeSheet(page);
  await pressAndHold(getMessage(page, 'Can I move').getByText('Can I move'));
  await capture('conversation-message-actions');
  await closeSheet(page);
  await switchConversation(page, 'Jonas');
  await chooseMenuItem(page, 'Notes');
  await capture('conversation-notes');
  await closeSheet(page);

  await page.context().setOffline(true);
  await capture('conversation-offline');
  await page.context().setOffline(false);

  await switchConversation(page, 'Alexandria');
  await page.getByTestId('timeline').evaluate((list) => (list.scrollTop = 200));
  await capture('conversation-long');
  await switchConversation(page, 'ليلى');
  await capture('conversation-arabic');

  await switchConversation(page, 'Amara');
  await getButton(page, 'Retry').waitFor();
  await capture('conversation-closed-window');
  await getButton(page, TEMPLATE_BUTTON_LABEL).click();
  await capture('template-picker');
  await getButton(page, 'Class reminder').click();
  await waitUntilInView(getButton(page, 'Send template'));
  await getButton(page, 'Use first name').click();
  await capture('template-fill');
  await discardSheet(page);

  const failRequests = await holdRequests(page, /\/messages/);
  await switchConversation(page, 'Priya');
  await capture('conversation-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('conversation-error');
});

defineScreenshots('unread messages', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ isAssistantEnabled: false });
  const customer = studio.createCustomer();
  const guests = [
    'Ana',
    'Bea',
    'Caio',
    'Dora',
    'Eli',
    'Filipa',
    'Gil',
    'Hugo',
    'Inês',
    'Joana',
    'Kai',
    'Lia',
  ];
  await customer.sendMessage(
    'Hi! Could I book a private class for my team on Friday? This is who is coming:',
  );
  for (const guest of guests)
    await customer.sendMessage(`${guest} is new to Pilates,\nand needs to borrow a mat`);
  await openInbox(page, studio.admin, { themeName });
  await openConversation(page, customer.name);
  await getButton(page, '13 new messages').waitFor();
  await capture('conversation-unread');
  await getButton(page, '13 new messages').click();
  await getButton(page, '13 new messages').waitFor({ state: 'detached' });
  await capture('conversation-unread-divider');
});

defineScreenshots('saved draft', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ isAssistantEnabled: false });
  const customer = studio.createCustomer();
  await customer.sendMessage(undefined, { kind: 'sticker', hoursAgo: 23.5 });
  await customer.sendMessage('Rua Augusta 1, Lisboa', { kind: 'location', hoursAgo: 23.5 });
  await page.clock.install();
  await openInbox(page, studio.admin, { themeName });
  await getRow(page, customer.name).click();
  await getComposer(page).fill('We are two streets away, next to the bakery. See you there!');
  await page.clock.fastForward('31:00');
  await page.getByTestId('saved-draft').waitFor();
  await capture('conversation-saved-draft');
  await getButton(page, TEMPLATE_BUTTON_LABEL).click();
  await capture('template-picker-empty');
});

defineScreenshots('conversation empty states', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ isAssistantEnabled: false });
  const contact = await studio.admin.callApi('POST', '/contacts', {
    name: 'Noah Petit',
    phone: '+351912345678',
  });
  await openApp(page, studio.admin, { themeName });
  await openTab(page, 'Settings');
  for (const [title, name] of Object.entries({
    'Quick replies': 'quick-replies',
    Templates: 'templates',
    Tags: 'tags',
  })) {
    await getButton(page, title).click();
    await page.getByText(`No ${title.toLowerCase()} yet`).waitFor();
    await capture(`${name}-empty`);
    await getButton(page, 'Back').click();
  }

  await openTab(page, 'Leads');
  await getButton(page, 'Conversation with Noah Petit').click();
  await page.getByText('Send a template to start').waitFor();
  await capture('conversation-empty');
  await chooseMenuItem(page, 'Notes');
  await capture('conversation-notes-empty');
  await closeSheet(page);
  await chooseMenuItem(page, 'Tags');
  await capture('conversation-tags-empty');
  await getButton(page, 'New tag').click();
  await capture('conversation-tags-new');
  await closeSheet(page);
  await studio.admin.callApi('DELETE', `/contacts/${contact.id}`);
  await getButton(page, 'Go back').waitFor();
  await capture('conversation-deleted');
});

defineScreenshots('reply tools', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openApp(page, studio.admin, { themeName });
  await openSettingsScreen(page, 'Templates');
  await capture('templates');
  await getButton(page, 'New template').click();
  await capture('template-form');
  await getField(page, 'Text').fill('Hi {{name}}, your pack ends soon.');
  await getButton(page, 'Submit for review').click();
  await capture('template-form-invalid');
  await discardSheet(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Tags').click();
  await capture('tags');
  await page.context().setOffline(true);
  await capture('tags-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Prenatal').click();
  await capture('tag-form');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  const failRequests = await holdRequests(page, /\/quick-replies/);
  await getButton(page, 'Quick replies').click();
  await capture('quick-replies-loading');
  failRequests();
  await capture('quick-replies-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await capture('quick-replies');
  await getButton(page, '/parking').click();
  await capture('quick-reply-form');
});
