import {
  chooseMenuItem,
  getButton,
  getMessage,
  getSheet,
  openApp,
  openConversation,
  openInbox,
  openTab,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { fillCustomAmount, openPaymentSheet } from '../support/payments.mjs';
import { createStudio } from '../support/studio.mjs';

async function startPaymentLink(page, { currency } = {}) {
  const studio = await createStudio({ seed: 'catalogue', isAssistantEnabled: false, currency });
  const customer = studio.createCustomer();
  await customer.sendMessage('How do I pay?');
  await openInbox(page, studio.agent);
  await openConversation(page, customer.name);
  return { studio, customer, sheet: await openPaymentSheet(page) };
}

async function waitForLinkMessage(customer) {
  await expect.poll(customer.listReceivedMessages).toHaveLength(1);
  return (await customer.listReceivedMessages())[0].body;
}

async function openCheckout(context, customer) {
  const checkoutPage = await context.newPage();
  await checkoutPage.goto((await waitForLinkMessage(customer)).match(/http\S+/)[0]);
  return checkoutPage;
}

test('acceptance 7: a custom link is listed as sent, and reads paid once paid', async ({ page, context }) => {
  const { customer, sheet } = await startPaymentLink(page);

  await fillCustomAmount(sheet, '25.00', 'Workshop');
  await getButton(sheet, 'Send link for €25.00').click();
  await expect(getMessage(page, '€25.00')).toContainText('Link sent');
  await chooseMenuItem(page, 'Contact');
  const historyRow = page.getByRole('group', { name: 'Workshop, €25.00' });
  await expect(historyRow).toContainText('Link sent');

  await getButton(await openCheckout(context, customer), 'Pay').click();

  await expect(historyRow).toContainText('Paid');
  await getButton(page, 'Back').click();
  await expect(getMessage(page, '€25.00')).toContainText('Paid');
});

test('the customer receives the previewed text of a class link', async ({ page }) => {
  const { customer, sheet } = await startPaymentLink(page, { currency: 'KWD' });

  await sheet.getByRole('radio', { name: 'Reformer drop-in' }).click();
  await expect(sheet.getByTestId('link-preview')).toContainText('Reformer drop-in · KWD 28.000');
  const preview = await sheet.getByTestId('link-preview').textContent();
  await getButton(sheet, /^Send link/).click();

  expect((await waitForLinkMessage(customer)).replace(/http\S+/, 'your\u00a0link')).toBe(preview);
});

test('Retry after a lost response makes one payment', async ({ page }) => {
  const { studio, customer, sheet } = await startPaymentLink(page);
  await page.route('**/payments/links', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await fillCustomAmount(sheet, '25,50', 'Workshop');
  await getButton(sheet, 'Send link for €25.50').click();
  await getButton(sheet, 'Retry link for €25.50').click();
  await expect(sheet).toBeHidden();

  const { contactId } = await customer.getConversation();
  const { results } = await studio.agent.callApi('GET', `/payments?contactId=${contactId}`);
  expect(results.map(({ amountMinor }) => amountMinor)).toEqual([2550]);
});

test('a window that closes under the open sheet offers a template', async ({ page }) => {
  const { studio, customer, sheet } = await startPaymentLink(page);
  // A new phone number has never written, which closes the window while the sheet is open.
  const { contactId } = await customer.getConversation();
  await studio.admin.callApi('PATCH', `/contacts/${contactId}`, { phone: '+351912345678' });

  await getButton(sheet, 'Send a template').click();

  await expect(getSheet(page, /template/i)).toBeVisible();
});

test('a declined card shows on Home as a failed payment', async ({ page, context }) => {
  const { customer, sheet } = await startPaymentLink(page);
  await getButton(sheet, 'Send link for €25.00').click();
  await expect(sheet).toBeHidden();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await getButton(await openCheckout(context, customer), 'Decline the card').click();

  await expect(page.getByTestId('attention-row')).toContainText('Payment failed');
});

test('an admin adds, reprices and deletes a class', async ({ page, studio }) => {
  await openApp(page, studio.admin);
  await openTab(page, 'Settings');
  await getButton(page, 'Classes').click();

  await getButton(page, 'Create a class').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Barre');
  await page.getByRole('textbox', { name: 'Price' }).fill('18,5');
  await getButton(page, 'Create class').click();
  await expect(getSheet(page, 'New class')).toBeHidden();
  await getButton(page, 'Barre, €18.50').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('20');
  await getButton(page, 'Save').click();
  await expect(getSheet(page, 'Edit class')).toBeHidden();
  await getButton(page, 'Barre, €20.00').click();
  await getButton(getSheet(page, 'Edit class'), 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
});
