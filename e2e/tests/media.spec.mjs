import { readFile } from 'node:fs/promises';

import {
  getButton,
  getMessage,
  getSheet,
  openConversation,
  openInbox,
  openTab,
  sendReply,
} from '../support/app.mjs';
import { test as baseTest, expect } from '../support/fixtures.mjs';
import {
  chooseFile,
  FILES,
  holdUploads,
  sendCustomerFile,
  sendFile,
  writePaddedFile,
} from '../support/media.mjs';

const test = baseTest.extend({
  customerPage: async ({ context, customer }, use) => {
    const customerPage = await context.newPage();
    await customerPage.goto(customer.pageUrl);
    await use(customerPage);
  },
});

test.use({ studioOptions: { isAssistantEnabled: false } });

test.beforeEach(async ({ page, studio, customer }) => {
  await customer.sendMessage('Hello');
  await openInbox(page, studio.admin);
  await openConversation(page, customer.name);
});

function sendFromCustomerPage(customerPage, file) {
  return customerPage.getByLabel('Send a photo, video, voice note or document').setInputFiles(file);
}

async function downloadByClick(page, locator) {
  const downloadPromise = page.waitForEvent('download');
  await locator.click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

function getPhoto(page) {
  return getButton(page, 'Open photo').getByRole('img');
}

test('a photo is sent and received, and opens in the viewer', async ({ page, customerPage }) => {
  await sendFromCustomerPage(customerPage, FILES.photo);
  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 720);
  await getButton(page, 'Open photo').click();
  await expect(page.getByRole('img', { name: 'Full-size photo' }).last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await getButton(page, 'Close').click();

  await sendFile(page, 'Library', FILES.photo, 'Our upstairs room');

  const received = customerPage.getByRole('listitem').filter({ hasText: 'Our upstairs room' });
  await expect(received.getByRole('img')).toHaveJSProperty('naturalWidth', 800);
});

test('a double tap zooms a photo in the viewer', async ({ page, customer }) => {
  await sendCustomerFile(customer, 'image', FILES.photo);
  await getButton(page, 'Open photo').click();
  const photo = page.getByRole('img', { name: 'Full-size photo' }).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 800);

  await photo.dblclick({ delay: 30 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(page.viewportSize().width);
});

test('a video is sent and received, and plays in the viewer', async ({ page, customerPage }) => {
  await sendFromCustomerPage(customerPage, FILES.video);
  await getButton(page, 'Play video').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await getButton(page, 'Close').click();

  await sendFile(page, 'Library', FILES.video, 'Try this first');

  const received = customerPage.getByRole('listitem').filter({ hasText: 'Try this first' });
  await expect(received.getByLabel(FILES.video.name)).toHaveJSProperty('videoWidth', 480);
});

test('a PDF is sent and received with its name and content', async ({ page, customerPage }) => {
  const { name, buffer } = FILES.pdf;
  await sendFromCustomerPage(customerPage, FILES.pdf);
  expect(await downloadByClick(page, getButton(page, `Open ${name}`))).toEqual({ name, buffer });

  await sendFile(page, 'Document', { ...FILES.pdf, name: 'Horário 100%.pdf' });

  const link = customerPage.getByRole('link', { name: 'Horário 100%.pdf' });
  expect((await downloadByClick(customerPage, link)).buffer).toEqual(buffer);
});

test('a 9 MB rotated photo is sent as an upright JPEG under 5 MB', async ({ page, studio, customer }) => {
  await sendFile(page, 'Library', writePaddedFile(FILES.rotatedPhoto, 9_000_000));

  await expect(getButton(page, 'Open photo')).toBeVisible();
  const { id } = await customer.getConversation();
  const [{ media }] = (await studio.admin.callApi('GET', `/conversations/${id}/messages`)).results;
  expect(media).toMatchObject({ mimeType: 'image/jpeg', width: 2048, height: 1536 });
  expect(media.sizeBytes).toBeLessThan(5_000_000);
});

test('a video past 16 MB is refused with the limit', async ({ page }) => {
  await getButton(page, 'Attach').click();

  await chooseFile(page, 'Library', writePaddedFile(FILES.video, 17_000_000));

  await expect(getSheet(page, 'Attach').getByRole('alert')).toHaveText(
    'This video is 17 MB. The limit is 16 MB.',
  );
});

test('a cancelled upload survives a restart, and Retry sends it once', async ({ page, customer }) => {
  const releaseUploads = await holdUploads(page);
  const listReceivedBodies = async () => (await customer.listReceivedMessages()).map(({ body }) => body);
  await sendFile(page, 'Document', FILES.pdf, 'Please sign');
  await sendReply(page, 'It is on its way');
  await expect.poll(listReceivedBodies).toEqual(['It is on its way']);
  await getButton(page, 'Cancel upload').click();
  await expect(getMessage(page, 'Please sign')).toContainText('Not sent');
  await page.waitForFunction(() => localStorage.getItem('foyer.drafts').includes('canceled'));

  releaseUploads();
  await page.reload();
  await openTab(page, 'Inbox');
  await openConversation(page, customer.name);
  await getButton(getMessage(page, 'Please sign'), 'Retry').click();

  await expect.poll(listReceivedBodies).toEqual(['It is on its way', 'Please sign']);
});

test('a thumbnail whose URL is refused loads from a renewed URL', async ({ page, customer }) => {
  await page.route(/\/thumbnail\?/, (route) => route.fulfill({ status: 403 }), { times: 1 });

  await sendCustomerFile(customer, 'image', FILES.photo);

  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 720);
});

test('a voice note plays and pauses', async ({ page, customer }) => {
  await sendCustomerFile(customer, 'audio', FILES.voiceNote);

  await getButton(page, 'Play voice note').click();
  await getButton(page, 'Pause voice note').click();

  await expect(getButton(page, 'Play voice note')).toBeVisible();
  await expect(getMessage(page, 'Voice note')).toContainText('/ 0:08');
});

test('a voice note that cannot be played is offered to another app', async ({ page, customer }) => {
  const { name, buffer } = FILES.unplayableVoiceNote;
  await sendCustomerFile(customer, 'audio', FILES.unplayableVoiceNote);

  await getButton(page, 'Play voice note').click();

  const shareButton = getButton(page, 'Open voice note in another app');
  expect(await downloadByClick(page, shareButton)).toEqual({ name, buffer });
});

test('the customer page sends a sticker, a location and a reminder', async ({ page, customerPage }) => {
  for (const name of ['Send a sticker', 'Send a location', 'Get an automated reminder'])
    await getButton(customerPage, name).click();

  await expect(getMessage(page, 'Sticker')).toBeVisible();
  await expect(getMessage(page, 'Location')).toContainText('12 Harbour Road');
  await expect(getMessage(page, 'Reminder')).toContainText('Automation');
});
