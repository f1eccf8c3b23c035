import {
  chooseMenuItem,
  getButton,
  getComposer,
  getMessage,
  getRow,
  getSheet,
  openApp,
} from '../support/app.mjs';
import {
  confirmDeletion,
  createCatalogueStudio,
  getField,
  openConversationAs,
  openSettingsScreen,
  TEMPLATE_BUTTON_LABEL,
} from '../support/conversation.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('acceptance 4: after 25 hours the composer is replaced, and an approved template is sent', async ({
  page,
}) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('When is my class?', { hoursAgo: 25 });
  await openConversationAs(page, studio.agent, customer);
  await expect(getComposer(page)).toBeHidden();

  await getButton(page, TEMPLATE_BUTTON_LABEL).click();
  await getButton(page, 'Class reminder').click();
  await getButton(page, 'Use first name').click();
  await getField(page, 'Variable 2').fill('   ');
  await getButton(page, 'Send template').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await getField(page, 'Variable 2').fill('Thursday\tat     18:00');
  const expectedBody =
    'Hi Maya, a reminder that your class is on Thursday at 18:00. Reply here if you need to move it.';
  await expect(page.getByTestId('template-preview')).toHaveJSProperty('textContent', expectedBody);
  await getButton(page, 'Send template').dblclick();

  await expect(getMessage(page, expectedBody).getByRole('img', { name: 'Delivered' })).toBeVisible();
  expect(await customer.listReceivedMessages()).toMatchObject([
    { body: expectedBody, template: { name: 'Class reminder', variables: ['Maya', 'Thursday at 18:00'] } },
  ]);
  await expect(getButton(page, TEMPLATE_BUTTON_LABEL)).toBeVisible();
});

test('a rejected template shows its reason, and is approved after an edit', async ({ page, studio }) => {
  await openApp(page, studio.admin);
  await openSettingsScreen(page, 'Templates');
  await getButton(page, 'Create a template').click();
  await getField(page, 'Template name').fill('Waitlist');
  await getField(page, 'Text').fill('A spot is free on');
  await getButton(page, 'Add variable').click();
  await getButton(page, 'Submit for review').click();
  const card = page.getByTestId('template');
  await expect(card).toContainText(/Rejected.*can’t start or end with a variable/);

  await getButton(page, 'Edit and resubmit').click();
  await getField(page, 'Text').fill('A spot is free on {{1}}. Reply to take it.');
  await getButton(page, 'Submit for review').click();

  await expect(card).toHaveText([/Approved.*Reply to take it/]);
});

test('a slash filters the quick replies, and an emoji is inserted at the cursor', async ({ page }) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Where can I park?');
  await openConversationAs(page, studio.agent, customer);

  await getComposer(page).pressSequentially('Hi! /');
  await expect(getButton(page, '/bring')).toBeVisible();
  await getComposer(page).pressSequentially('PARK');
  await expect(getButton(page, '/bring')).toBeHidden();
  await getButton(page, '/parking').click();
  await expect(getComposer(page)).toHaveValue(/^Hi! Street parking .* spaces\.$/);

  await getComposer(page).press('Control+Home');
  for (let count = 0; count < 'Hi!'.length; count += 1) await getComposer(page).press('ArrowRight');
  await getButton(page, 'Emoji').click();
  await getButton(page, 'grinning face').click();
  await getButton(page, 'winking face').click();

  await expect(getComposer(page)).toHaveValue(/^Hi!😀😉 Street parking/);
});

test('an agent creates a quick reply in the picker, and can edit only that one', async ({ page }) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Do you sell socks?');
  await openConversationAs(page, studio.agent, customer);
  await getButton(page, 'Quick reply').click();
  await getButton(page, 'New quick reply').click();
  await getField(page, 'Shortcut').fill('Parking');
  await getField(page, 'Reply').fill('Grip socks are €9.');
  await getButton(page, 'Create quick reply').click();
  await expect(page.getByText('Another quick reply has this shortcut.')).toBeVisible();

  await getField(page, 'Shortcut').fill('/Grip Socks');
  await getButton(page, 'Create quick reply').click();

  await expect(getButton(page, /^Edit \//)).toHaveAccessibleName('Edit /grip-socks');
  await getButton(page, '/grip-socks').click();
  await expect(getComposer(page)).toHaveValue('Grip socks are €9.');
});

test('a tag created in the picker is applied, and deleting it removes it from the conversation', async ({
  page,
}) => {
  const { studio, customer } = await createCatalogueStudio();
  await customer.sendMessage('Hello');
  await openConversationAs(page, studio.admin, customer);
  await chooseMenuItem(page, 'Tags');
  await getButton(page, 'New tag').click();
  await getField(page, 'Tag name').fill('Prenatal');
  await page.getByRole('radio', { name: 'orange' }).click();
  await getButton(page, 'Create tag').click();
  await expect(page.getByRole('checkbox', { name: 'Prenatal' })).toBeChecked();
  await getButton(getSheet(page, 'Tags'), 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getRow(page, customer.name)).toContainText('Prenatal');

  await openSettingsScreen(page, 'Tags');
  await getButton(page, 'Prenatal').click();
  await expect(page.getByRole('radio', { name: 'orange' })).toBeChecked();
  await getButton(page, 'Delete').click();
  await confirmDeletion(page);

  await expect(page.getByText('No tags yet')).toBeVisible();
  expect((await customer.getConversation()).tagIds).toEqual([]);
});
