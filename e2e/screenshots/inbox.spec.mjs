import {
  chooseMenuItem,
  getButton,
  getRow,
  openConversation,
  openInbox,
  pressAndHold,
  swipeLeft,
} from '../support/app.mjs';
import { defineScreenshots } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';

defineScreenshots('inbox', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openInbox(page, studio.admin, { themeName });
  await getRow(page, 'Maya').waitFor();
  await capture('inbox');

  await page.getByRole('searchbox').fill('ma');
  await swipeLeft(page, getRow(page, 'Tomás'));
  await capture('inbox-search-swipe');
  await getButton(page, 'Archive').click();
  await capture('inbox-undo');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Clear search').click();

  await pressAndHold(getRow(page, 'Tomás'));
  await getRow(page, 'Priya').click();
  await capture('inbox-selection');
  await getButton(page, 'Cancel selection').click();

  await openConversation(page, 'Maya');
  await capture('conversation');
  await getButton(page, 'Conversation menu').click();
  await capture('conversation-menu');
  await getButton(page, 'Close').click();
  await chooseMenuItem(page, 'Assign');
  await capture('conversation-assign');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openConversation(page, 'Amara');
  await capture('conversation-closed-window');
});
