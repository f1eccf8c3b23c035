import { getButton, getSheet } from './app.mjs';

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getLeadCard(page, name) {
  return page.getByTestId('lead-card').filter({ hasText: name, visible: true });
}

export function getContactRows(page) {
  return page.getByTestId('contact-row').filter({ visible: true });
}

export async function moveLead(page, name, stageLabel) {
  await getButton(getLeadCard(page, name), /^Stage of/).click();
  await getSheet(page, 'Move').getByRole('radio', { name: stageLabel }).click();
}

/** Opens a contact from the Contacts tab. */
export async function openContact(page, name) {
  await page.getByRole('searchbox').fill(name);
  await getContactRows(page).filter({ hasText: name }).click();
  await getButton(page, 'Open conversation').waitFor();
}
