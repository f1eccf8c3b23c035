import {
  chooseFilter,
  chooseMenuItem,
  getButton,
  openApp,
  openConversation,
  openTab,
} from '../support/app.mjs';
import { restartOffline } from '../support/offline.mjs';
import { expect } from '../support/fixtures.mjs';
import { fillCustomAmount, openPaymentSheet } from '../support/payments.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';

defineScreenshots('payment links', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openApp(page, studio.admin, { themeName });
  await page.getByTestId('sales-tile').waitFor();
  await capture('home');
  await getButton(page, 'See all').click();
  await capture('inbox-needs-attention');

  await chooseFilter(page, 'All');
  await openConversation(page, 'Jonas Weber');
  await capture('payment-bubbles');

  const sheet = await openPaymentSheet(page);
  await getButton(sheet, 'Send link for €25.00').waitFor();
  await capture('payment-link-class');
  await sheet.getByRole('radio', { name: 'Custom amount' }).click();
  await capture('payment-link-custom');
  await fillCustomAmount(sheet, '1,250', '');
  await page.keyboard.press('Tab');
  await capture('payment-link-invalid');
  await fillCustomAmount(
    sheet,
    '1250',
    'Private group class for six, ten Friday mornings from February, with grip socks and towels',
  );
  await capture('payment-link-preview');
  (await holdRequests(page, /^\/payments\/links/))();
  await getButton(sheet, /^Send link/).click();
  await getButton(sheet, /^Retry link/).waitFor();
  await capture('payment-link-retry');
  await expect(getButton(sheet, /^Retry link/)).toBeInViewport({ ratio: 1 });
  await page.unrouteAll();
  await getButton(sheet, /^Retry link/).click();
  await sheet.waitFor({ state: 'hidden' });

  await chooseMenuItem(page, 'Contact');
  await page.getByRole('group', { name: 'Workshop' }).scrollIntoViewIfNeeded();
  await capture('payment-history');

  await getButton(page, 'Back').click();
  await getButton(await openPaymentSheet(page), 'Send link for €25.00').waitFor();
  for (const level of [1, 2, 3, 4, 5, 6])
    await studio.admin.callApi('POST', '/classes', { title: `Level ${level}`, priceMinor: level * 1000 });
  await page.getByRole('searchbox', { name: 'Search classes' }).fill('level');
  await capture('payment-link-search');
  await page.getByRole('radio', { name: /^Level 5/ }).click();
  await capture('payment-link-many-classes');
  await page.context().setOffline(true);
  await capture('payment-link-offline');
});

defineScreenshots('home states', async ({ page, themeName, capture }) => {
  const studio = await createStudio();
  const failRequests = await holdRequests(page, /^\/(home\/metrics|conversations\?)/);
  await openApp(page, studio.admin, { themeName });
  await page.getByRole('progressbar', { name: 'Loading the last 7 days' }).waitFor();
  await capture('home-loading');

  failRequests();
  await page.getByText("Couldn't load the last 7 days").waitFor();
  await capture('home-error');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('All caught up').waitFor();
  await capture('home-empty');

  await page.context().setOffline(true);
  await capture('home-offline');

  await page.context().setOffline(false);
  await restartOffline(page);
  await page.getByText('Nothing saved here').waitFor();
  await capture('home-offline-restart-empty');
});

defineScreenshots('classes', async ({ page, themeName, capture }) => {
  const { admin } = await createStudio();
  const failRequests = await holdRequests(page, /^\/classes/);
  await openApp(page, admin, { themeName });
  await openTab(page, 'Settings');
  await getButton(page, 'Classes').click();
  await capture('classes-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('classes-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await page.getByText('No classes yet').waitFor();
  await capture('classes-empty');

  const prices = {
    'Trial class': 2500,
    '10-class pack': 22000,
    'Comprehensive reformer teacher training, autumn intake with exam': 1_000_000,
  };
  for (const [title, priceMinor] of Object.entries(prices))
    await admin.callApi('POST', '/classes', { title, priceMinor });
  await getButton(page, /^Comprehensive/).waitFor();
  await capture('classes');

  await getButton(page, /^Trial class/).click();
  await capture('class-edit');
  await getButton(page, 'Close').click();

  for (let level = 1; level <= 197; level += 1)
    await admin.callApi('POST', '/classes', { title: `Level ${level}`, priceMinor: 3000 });
  await page.getByRole('searchbox', { name: 'Search classes' }).fill('class');
  await capture('classes-search');
  await getButton(page, 'New class').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Barre');
  await page.getByRole('textbox', { name: 'Price' }).fill('18');
  await getButton(page, 'Create class').click();
  await page.getByText('A studio can have 200 classes').waitFor();
  await capture('class-limit');
  await page.context().setOffline(true);
  await capture('class-form-offline');
});
