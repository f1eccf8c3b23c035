import { getButton, getRow, listRowLabels, openInbox } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

const CUSTOMER_COUNT = 40;
const NEXT_PAGE_URL = /\/conversations\?.*cursor=/;

test.use({ studioOptions: { isAssistantEnabled: false } });

/** "Customer 00" is the most recent, and "Customer 39" is on the second page. */
async function addCustomers(studio) {
  const customers = Array.from({ length: CUSTOMER_COUNT }, (_, index) =>
    studio.createCustomer(`Customer ${String(index).padStart(2, '0')}`),
  );
  await Promise.all(
    customers.map((customer, index) => customer.sendMessage('Hello', { hoursAgo: (index + 1) / 10 })),
  );
  return customers;
}

async function scrollUntilVisible(page, locator) {
  await page.getByTestId('conversation-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
}

test('search covers only the loaded rows until Load more', async ({ page, studio }) => {
  await addCustomers(studio);
  await openInbox(page, studio.admin);
  await getRow(page, 'Customer 00').waitFor();

  await page.getByRole('searchbox').fill('customer 39');

  await expect(page.getByText('Searching loaded conversations')).toBeVisible();
  await expect(page.getByText('0 of 30')).toBeVisible();
  await getButton(page, 'Load more').click();
  await expect(page.getByText('1 of 40')).toBeVisible();
  await expect(page.getByTestId('search-match').filter({ visible: true })).toHaveText('Customer 39');
});

test('a failed page retries in place', async ({ page, studio }) => {
  await addCustomers(studio);
  await page.route(NEXT_PAGE_URL, (route) => route.abort());
  await openInbox(page, studio.admin);
  await scrollUntilVisible(page, page.getByText("Couldn't load more."));
  await page.unroute(NEXT_PAGE_URL);

  await getButton(page, 'Retry').click();

  await scrollUntilVisible(page, getRow(page, 'Customer 39'));
  await expect(page.getByText("Couldn't load more.")).toBeHidden();
});

test('scrolled down, a new message moves nothing, and its pill leads to it', async ({ page, studio }) => {
  const customers = await addCustomers(studio);
  await openInbox(page, studio.admin);
  await scrollUntilVisible(page, getRow(page, 'Customer 12'));
  await getRow(page, 'Customer 12').hover();
  const position = await getRow(page, 'Customer 12').boundingBox();

  await customers[11].sendMessage('Me again');
  await studio.createCustomer('Newcomer').sendMessage('Hi');

  await expect(page.getByRole('radio', { name: 'All, 41' })).toBeVisible();
  expect(await getRow(page, 'Customer 12').boundingBox()).toEqual(position);
  await getButton(page, 'New messages').click();
  await expect.poll(async () => (await listRowLabels(page))[0]).toMatch(/^Newcomer/);
  await expect(getRow(page, 'Newcomer')).toBeInViewport();
});
