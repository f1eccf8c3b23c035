import { getButton, getSheet, openApp, openTab } from '../support/app.mjs';
import { getField, openContact } from '../support/contacts.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';

defineScreenshots('contacts', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openApp(page, studio.admin, { themeName });
  await openTab(page, 'Leads');
  await getButton(page, /^Stage of Tomás Ferreira/).waitFor();
  await capture('leads');
  await getButton(page, /^Stage of Tomás Ferreira/).click();
  await capture('leads-stage-menu');
  await getSheet(page, 'Move').getByRole('radio', { name: 'Trial Booked' }).click();
  await page.getByRole('radio', { name: /^Trial Booked, / }).click();
  await capture('leads-undo');
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });

  await openTab(page, 'Contacts');
  await page.getByTestId('contact-row').first().waitFor();
  await capture('contacts');
  await page.getByRole('searchbox').fill('ma');
  await page.getByTestId('search-match').first().waitFor();
  await capture('contacts-search');
  await page.getByRole('searchbox').fill('rasmus');
  await page.getByText('No contact matches').waitFor();
  await capture('contacts-no-match');
  await getButton(page, 'Search archived contacts').click();
  await getButton(page, /^Rasmus/).click();
  await capture('contact-archived');
  await getButton(page, 'Delete contact').click();
  await capture('contact-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await capture('contacts-archived');
  await getButton(page, 'Back').click();

  await openContact(page, 'Alexandria');
  await capture('contact-long-name');
  await getButton(page, 'Back').click();
  await openContact(page, 'Maya Lindqvist');
  await capture('contact');
  await getButton(page, 'Edit').click();
  await getField(page, 'Phone').fill('+44 7700 900101');
  await getButton(page, /^Open Tomás/).waitFor();
  await capture('contact-edit-duplicate');
});

defineScreenshots('contacts states', async ({ page, themeName, capture }) => {
  const studio = await createStudio();
  const failRequests = await holdRequests(page, /^\/(leads|contacts)/);
  await openApp(page, studio.admin, { themeName });
  await openTab(page, 'Contacts');
  await capture('contacts-loading');
  await openTab(page, 'Leads');
  await capture('leads-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('leads-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await capture('leads-empty');
  await openTab(page, 'Contacts');
  await getButton(page, 'Retry').click();
  await capture('contacts-empty');

  await getButton(page, 'Add a walk-in').click();
  await getField(page, 'Name').fill('Noah Petit');
  await getField(page, 'Phone').fill('912 345 678');
  await page.getByText('Will be saved as').waitFor();
  await capture('contact-new');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add tag').waitFor();
  await page.context().setOffline(true);
  await capture('contact-offline');
});
