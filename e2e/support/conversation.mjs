import { getButton, openConversation, openInbox, openTab } from './app.mjs';
import { createStudio } from './studio.mjs';

export const TEMPLATE_BUTTON_LABEL = 'Window closed – send template';

/** A studio with templates and quick replies, whose assistant stays silent, and a customer of it. */
export async function createCatalogueStudio() {
  const studio = await createStudio({ seed: 'catalogue', isAssistantEnabled: false });
  return { studio, customer: studio.createCustomer() };
}

export async function openConversationAs(page, member, customer, options) {
  await openInbox(page, member, options);
  await openConversation(page, customer.name);
}

export async function openSettingsScreen(page, name) {
  await openTab(page, 'Settings');
  await getButton(page, name).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function confirmDeletion(page) {
  return getButton(page.getByRole('alertdialog'), 'Delete').click();
}
