import { chooseFilter, getButton, getRow, getSheet, openApp, openInbox, openTab } from '../support/app.mjs';
import { getContactRows, getField, getLeadCard, moveLead, openContact } from '../support/contacts.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createStudio } from '../support/studio.mjs';

const MAYA = { name: 'Maya Lindqvist', phone: '+447700900123' };

function addContact(studio, details = MAYA) {
  return studio.agent.callApi('POST', '/contacts', details);
}

function fetchContact(studio, { id }) {
  return studio.agent.callApi('GET', `/contacts/${id}`);
}

async function openAppOnTab(page, studio, tabName) {
  await openApp(page, studio.admin);
  await openTab(page, tabName);
}

test('acceptance 9: a lead moved to Trial Booked shows that stage on its contact after a restart', async ({
  page,
  studio,
  customer,
}) => {
  await customer.sendMessage('Can I try a class?');
  await openAppOnTab(page, studio, 'Leads');

  await moveLead(page, customer.name, 'Trial Booked');
  await expect
    .poll(() => studio.admin.callApi('GET', '/leads/counts'))
    .toMatchObject({ new: 0, trial_booked: 1 });
  await page.reload();

  await openTab(page, 'Leads');
  await chooseFilter(page, 'Trial Booked');
  await getLeadCard(page, customer.name).click();
  await expect(getButton(page, 'Stage: Trial Booked')).toBeVisible();
});

test("Undo returns a lead to its stage, and a teammate's move shows live", async ({ page, studio }) => {
  const contact = await addContact(studio);
  await openAppOnTab(page, studio, 'Leads');
  await moveLead(page, MAYA.name, 'Lost');
  await expect.poll(() => fetchContact(studio, contact)).toMatchObject({ stage: 'lost' });

  await getButton(page, 'Undo').click();
  await expect(getLeadCard(page, MAYA.name)).toBeVisible();
  await expect.poll(() => fetchContact(studio, contact)).toMatchObject({ stage: 'new' });

  await studio.agent.callApi('PATCH', `/leads/${contact.lead.id}`, { stage: 'converted' });
  await expect(page.getByText('No new leads')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Converted, 1' })).toBeVisible();
});

test('scrolling loads the next page of leads', async ({ page, studio }) => {
  for (let index = 10; index < 45; index += 1)
    await addContact(studio, { name: `Customer ${index}`, phone: `9120000${index}` });
  await openAppOnTab(page, studio, 'Leads');
  await getLeadCard(page, 'Customer 44').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getLeadCard(page, 'Customer 10')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('"Search all contacts" finds a contact that the inbox has not loaded, each time', async ({
  page,
  studio,
}) => {
  const { lead } = await addContact(studio, { name: 'Tomás Ferreira', phone: '912345678' });
  await studio.agent.callApi('PATCH', `/conversations/${lead.conversationId}`, { archived: true });
  await addContact(studio);
  await openInbox(page, studio.admin);

  await page.getByRole('searchbox').fill('TOMAS');
  await getButton(page, 'Search all contacts').click();
  await expect(getContactRows(page)).toHaveText([/Tomás Ferreira/]);

  await page.getByRole('searchbox').fill('07700 900');
  await expect(getContactRows(page)).toHaveText([/Maya Lindqvist/]);
  await openTab(page, 'Inbox');
  await getButton(page, 'Search all contacts').click();
  await expect(getContactRows(page)).toHaveText([/Tomás Ferreira/]);
});

test('a walk-in with a national number receives a template as the first message', async ({ page }) => {
  const studio = await createStudio({ seed: 'catalogue' });
  const customer = studio.createCustomer('Noah Petit', '+351912345678');
  await openAppOnTab(page, studio, 'Leads');

  await getButton(page, 'Add contact').click();
  await getField(page, 'Name').fill(customer.name);
  await getField(page, 'Phone').fill('912 345 678');
  await expect(page.getByText('Will be saved as +351 912 345 678')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Open conversation').click();
  await getButton(page, 'Window closed – send template').click();
  await getButton(getSheet(page, 'Send a template'), 'Welcome').click();
  await getButton(page, 'Send template').click();

  await expect
    .poll(customer.listReceivedMessages)
    .toMatchObject([{ body: expect.stringContaining('Thanks') }]);
});

test("saving an edit keeps a teammate's changes to other fields", async ({ page, studio }) => {
  const customFields = { Goal: 'Strength', Mat: 'Blue', Prefers: 'Evenings' };
  const contact = await addContact(studio, { ...MAYA, customFields });
  const getCustomField = (number) => page.getByRole('group', { name: `Custom field ${number}` });
  await openAppOnTab(page, studio, 'Contacts');
  await openContact(page, MAYA.name);
  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill('Maya Berg');
  const teammateChanges = { email: 'maya@example.com', customFields: { Prefers: 'Mornings' } };
  await studio.agent.callApi('PATCH', `/contacts/${contact.id}`, teammateChanges);

  await getField(getCustomField(1), 'Value').fill('Posture');
  await getButton(getCustomField(2), 'Remove field').click();
  await getButton(page, 'Add custom field').click();
  await getField(getCustomField(3), 'Field name').fill('Birthday');
  await getField(getCustomField(3), 'Value').fill('2 May');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Maya Berg' })).toBeVisible();
  const saved = await fetchContact(studio, contact);
  expect(saved.email).toBe('maya@example.com');
  expect(saved.customFields).toEqual({ Birthday: '2 May', Goal: 'Posture', Prefers: 'Mornings' });
});

test('a duplicate phone names its contact and opens it, and the form keeps its input', async ({
  page,
  studio,
}) => {
  await addContact(studio);
  await openAppOnTab(page, studio, 'Contacts');
  await getButton(page, 'Add contact').click();

  await getField(page, 'Phone').fill('0044 7700 900123');
  await expect(page.getByText('Maya Lindqvist already has this number')).toBeVisible();
  await getButton(page, 'Open Maya Lindqvist').click();
  await expect(page.getByRole('heading', { name: MAYA.name })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getField(page, 'Phone')).toHaveValue('0044 7700 900123');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('alertdialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('a tag is added from a contact whose conversation is not loaded', async ({ page, studio }) => {
  const contact = await addContact(studio);
  await studio.agent.callApi('PATCH', `/conversations/${contact.lead.conversationId}`, { archived: true });
  const tag = await studio.agent.callApi('POST', '/tags', { name: 'Trial', color: 'green' });
  await openAppOnTab(page, studio, 'Contacts');
  await openContact(page, MAYA.name);

  await getButton(page, 'Add tag').click();
  await getSheet(page, 'Tags').getByRole('checkbox', { name: 'Trial' }).click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Tags: Trial')).toBeVisible();
  await expect.poll(() => fetchContact(studio, contact)).toMatchObject({ lead: { tagIds: [tag.id] } });
});

test('deleting a contact removes its conversation from the inbox', async ({ page, studio, customer }) => {
  await customer.sendMessage('Please delete my data');
  await openInbox(page, studio.admin);
  await expect(getRow(page, customer.name)).toBeVisible();
  await openTab(page, 'Contacts');
  await openContact(page, customer.name);

  await getButton(page, 'Delete contact').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(page.getByText('No contact matches')).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a contact with a payment is archived instead of deleted, and can be restored', async ({
  page,
  studio,
  customer,
}) => {
  await customer.sendMessage('One class please');
  const { contactId } = await customer.getConversation();
  await studio.agent.callApi('POST', '/payments/links', {
    contactId,
    amountMinor: 2500,
    description: 'Class',
  });
  await openAppOnTab(page, studio, 'Contacts');
  await openContact(page, customer.name);

  await getButton(page, 'Delete contact').click();
  await expect(page.getByRole('alertdialog')).toContainText("with payments can't be deleted");
  await getButton(page.getByRole('alertdialog'), 'Archive').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Search archived contacts').click();
  await getButton(page, /^Maya Lindqvist/).click();
  await getButton(page, 'Restore contact').click();

  await expect(getButton(page, 'Archive contact')).toBeVisible();
});
