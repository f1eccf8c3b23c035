import { getButton } from './app.mjs';
import { requestJson, urls, waitForEmail, waitForSignInCode } from './stack.mjs';
import { createStudio } from './studio.mjs';

export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await getButton(page, 'Send me a code').click();
}

export async function signInByCode(page, email) {
  await requestCode(page, email);
  const code = await waitForSignInCode(email.trim().toLowerCase());
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Requests a code for `email`, and returns the link in its e-mail. */
export async function waitForSignInLink(email) {
  await requestJson(`${urls.api}/auth/code/request`, { method: 'POST', body: { email } });
  return (await waitForEmail(email, /\d{6}/)).text.match(/http\S+/)[0];
}

/** Fills the provider's popup, and resolves once the app has closed it. */
export async function signInAtProvider(page, label, { email = '', isVerified = true, action = 'Continue' }) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, `Continue with ${label}`).click(),
  ]);
  await popup.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await popup.getByRole('checkbox').setChecked(isVerified);
  await Promise.all([popup.waitForEvent('close'), getButton(popup, action).click()]);
}

/** Ana Costa: an admin of Northlight Pilates and an agent of Harbour Yoga. */
export async function createMemberOfTwoStudios(options) {
  const firstStudio = await createStudio({ isAssistantEnabled: false, ...options });
  const { name, email } = firstStudio.admin;
  const members = [
    { name: 'Nora Quinn', role: 'admin' },
    { name, email, role: 'agent' },
  ];
  const secondStudio = await createStudio({ name: 'Harbour Yoga', isAssistantEnabled: false, members });
  return { email, studios: [firstStudio, secondStudio] };
}
