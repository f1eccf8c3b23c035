import {
  chooseFilter,
  chooseMenuItem,
  getButton,
  getRow,
  openConversation,
  openInbox,
  openTab,
  pressAndHold,
  swipeLeft,
} from '../support/app.mjs';
import { restartOffline, waitForStorage } from '../support/offline.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';
import { createManyTags } from '../support/tags.mjs';

defineScreenshots('inbox', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openInbox(page, studio.admin, { themeName });
  await getRow(page, 'Maya').waitFor();
  await capture('inbox');

  const searchField = page.getByRole('searchbox', { name: 'Search name or number' });
  await searchField.fill('ma');
  await swipeLeft(page, getRow(page, 'Tomás'));
  await capture('inbox-search-swipe');
  await getButton(page, 'Archive').click();
  await capture('inbox-undo');
  await chooseFilter(page, 'Tag');
  await capture('inbox-undo-above-sheet');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await getButton(page, 'Close').click();
  await chooseFilter(page, 'All');
  await searchField.fill('07700 900-10');
  await capture('inbox-search-phone');
  await searchField.fill('nobody');
  await capture('inbox-search-empty');
  await getButton(page, 'Clear search').click();

  await pressAndHold(getRow(page, 'Jonas'));
  await getRow(page, 'Priya').click();
  await capture('inbox-selection');
  await getButton(page, 'Assign').click();
  await capture('inbox-assign');
  await getButton(page, 'Close').click();
  await getButton(page, 'Tag').click();
  await capture('inbox-bulk-tags');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel selection').click();

  await page.getByTestId('conversation-list').hover();
  await page.mouse.wheel(0, 600);
  await getRow(page, 'Alexandria').hover();
  await studio.createCustomer('Robin Vale').sendMessage('Thanks');
  await getButton(page, 'New messages').waitFor();
  await capture('inbox-long-content');

  await chooseFilter(page, 'Tag');
  await capture('inbox-tag-filter');
  await chooseFilter(page.getByRole('dialog'), 'Injury');
  await capture('inbox-tag');

  await getButton(page, 'Archived').click();
  await capture('archived');
  await pressAndHold(getRow(page, 'Tomás'));
  await capture('archived-selection');
  await getButton(page, 'Cancel selection').click();
  await getButton(page, 'Back').click();
  await chooseFilter(page, 'All');
  await page.context().setOffline(true);
  await capture('inbox-offline');
});

defineScreenshots('inbox states', async ({ page, themeName, capture }) => {
  const studio = await createStudio();
  await page.addInitScript(() => localStorage.setItem('foyer.push.permission', 'denied'));
  const failRequests = await holdRequests(page, /^\/conversations\?/);
  await openInbox(page, studio.admin, { themeName });
  await capture('inbox-loading');
  failRequests();
  await page.getByText("Couldn't load conversations").last().waitFor();
  await capture('inbox-error');
  await page.unrouteAll();
  await page.getByText('No conversations yet').waitFor();
  await capture('inbox-empty');
  await getButton(page, 'Archived').click();
  await capture('archived-empty');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await capture('settings-notifications-blocked');
});

defineScreenshots('tag search', async ({ page, themeName, capture }) => {
  const studio = await createStudio();
  await Promise.all([createManyTags(studio), studio.createCustomer().sendMessage('Thanks')]);
  await openInbox(page, studio.admin, { themeName });
  const searchField = page.getByRole('searchbox', { name: 'Search tags' });
  await chooseFilter(page, 'Tag');
  await capture('tag-filter-many');
  await searchField.fill('yoga');
  await capture('tag-filter-no-match');
  await getButton(page, 'Close').click();
  await openConversation(page, 'Maya Lindqvist');
  await chooseMenuItem(page, 'Tags');
  await searchField.fill('pr');
  await capture('tags-search');
});

defineScreenshots('offline restart', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openInbox(page, studio.admin, { themeName });
  await waitForStorage(page, 'Maya Lindqvist');
  await restartOffline(page);
  await page.getByTestId('attention-row').first().waitFor();
  await capture('home-offline-restart');
  await openTab(page, 'Leads');
  await capture('leads-offline-restart');
  await openTab(page, 'Contacts');
  await capture('contacts-offline-restart');

  await openTab(page, 'Inbox');
  await capture('inbox-offline-restart');
  await getButton(page, 'Archived').click();
  await capture('archived-offline-restart');
  await getButton(page, 'Back').click();
  await openConversation(page, 'Maya Lindqvist');
  await chooseMenuItem(page, 'Contact');
  await capture('contact-offline-restart');
});
