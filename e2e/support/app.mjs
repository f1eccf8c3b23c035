import { expect } from '@playwright/test';

const LONG_PRESS_MS = 600;

/** Opens the app as `member`, with no sign-in screen. `themeName` presets the theme. */
export async function openApp(page, member, { themeName } = {}) {
  // Only on the first load, so that a sign-out or a renewed token survives a reload.
  await page.addInitScript(
    (preset) => {
      if (localStorage.getItem('e2e.isPreset')) return;
      localStorage.setItem('e2e.isPreset', 'true');
      if (preset.token) localStorage.setItem('foyer.token', preset.token);
      if (preset.themeName)
        localStorage.setItem('foyer.preferences', JSON.stringify({ themeName: `"${preset.themeName}"` }));
    },
    { token: member?.token, themeName },
  );
  await page.goto('/');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function openInbox(page, member, options) {
  await openApp(page, member, options);
  await openTab(page, 'Inbox');
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}

export function getRows(page) {
  return page.getByTestId('conversation-row').filter({ visible: true });
}

export function getRow(page, contactName) {
  return getRows(page).filter({ hasText: contactName });
}

/** The accessibility labels of the mounted rows, from top to bottom. The list's DOM order is arbitrary. */
export function listRowLabels(page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.ariaLabel),
  );
}

export function chooseFilter(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export async function openConversation(page, contactName) {
  await getRow(page, contactName).click();
  await expect(getButton(page, 'Conversation menu')).toBeVisible();
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'Conversation menu').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendReply(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export function getMessage(page, text) {
  return page.getByTestId('message').filter({ hasText: text });
}

export function pressAndHold(locator) {
  return locator.click({ delay: LONG_PRESS_MS });
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
