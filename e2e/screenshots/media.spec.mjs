import { getButton, getSheet, openConversation, openInbox } from '../support/app.mjs';
import { chooseFile, FILES, holdUploads, sendCustomerFile, writePaddedFile } from '../support/media.mjs';
import { defineScreenshots } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';

const LONG_FILE_NAME = 'Health questionnaire and liability waiver for reformer classes (signed).pdf';

async function openNewConversation(page, themeName) {
  const studio = await createStudio({ isAssistantEnabled: false });
  const customer = studio.createCustomer();
  await customer.sendMessage('Hi! Could you show me the studio?');
  await openInbox(page, studio.admin, { themeName });
  await openConversation(page, customer.name);
  return customer;
}

defineScreenshots('media sending', async ({ page, themeName, capture }) => {
  await openNewConversation(page, themeName);
  const sheet = getSheet(page, 'Attach');
  await getButton(page, 'Attach').click();
  await capture('attach');
  await chooseFile(page, 'Library', writePaddedFile(FILES.video, 17_000_000));
  await sheet.getByRole('alert').waitFor();
  await capture('attach-too-large');
  // An empty list denies every permission.
  await page.context().grantPermissions([]);
  await getButton(sheet, 'Camera').click();
  await getButton(sheet, 'Open settings').waitFor();
  await capture('attach-camera-denied');

  await chooseFile(page, 'Library', FILES.photo);
  await sheet
    .getByRole('textbox', { name: 'Caption' })
    .fill('This is the upstairs room, where Foundations runs');
  await capture('attach-preview');
  await getButton(sheet, 'Close').click();
  await capture('attach-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(sheet, 'Send photo').click();
  await getButton(page, 'Open photo').waitFor();
  await holdUploads(page);
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Document', FILES.pdf);
  await getButton(sheet, 'Send document').waitFor();
  await capture('attach-preview-document');
  await getButton(sheet, 'Send document').click();
  await sheet.waitFor({ state: 'detached' });
  await capture('media-uploading');
  await getButton(page, 'Cancel upload').click();
  await capture('media-upload-cancelled');
  await getButton(page, 'Discard message').click();
  await capture('media-upload-discard');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Open photo').click();
  await capture('media-viewer-photo');
});

defineScreenshots('media receiving', async ({ page, themeName, capture }) => {
  const customer = await openNewConversation(page, themeName);
  await sendCustomerFile(customer, 'video', FILES.video, 'Is this the right room?');
  await sendCustomerFile(customer, 'document', { ...FILES.pdf, name: LONG_FILE_NAME });
  await sendCustomerFile(customer, 'audio', FILES.voiceNote);
  await getButton(page, 'Play voice note').click();
  await page.getByText('0:02 / 0:08').waitFor();
  await getButton(page, 'Pause voice note').click();
  await capture('media-received');
  await getButton(page, 'Play video').click();
  await capture('media-viewer-video');
  await getButton(page, 'Close').click();

  await sendCustomerFile(customer, 'audio', FILES.unplayableVoiceNote);
  await getButton(page, 'Play voice note').nth(1).waitFor();
  await getButton(page, 'Play voice note').first().click();
  const media = { id: 'expired', mimeType: 'image/jpeg', sizeBytes: 1000 };
  await customer.sendMessage('', { kind: 'image', media });
  await customer.sendMessage('', { kind: 'video', media: { ...media, sizeBytes: 250_000_000 } });
  await getButton(page, 'Retry download').waitFor();
  await capture('media-unavailable');
});

defineScreenshots('media seed', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openInbox(page, studio.admin, { themeName });
  await openConversation(page, 'Jonas');
  await getButton(page, 'Open photo').waitFor();
  await capture('media-conversation-photo');
});
