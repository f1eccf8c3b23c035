import { readFileSync, writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { getButton, getSheet } from './app.mjs';
import { urls } from './stack.mjs';

function loadFile(name, mimeType) {
  return { name, mimeType, buffer: readFileSync(new URL(`../files/${name}`, import.meta.url)) };
}

export const FILES = {
  photo: loadFile('Studio.jpg', 'image/jpeg'),
  // Stored as 1800 × 2400, with an EXIF orientation that makes it 2400 × 1800.
  rotatedPhoto: loadFile('Rotated.jpg', 'image/jpeg'),
  video: loadFile('Warm-up.webm', 'video/webm'),
  pdf: loadFile('Waiver.pdf', 'application/pdf'),
  voiceNote: loadFile('Voice.ogg', 'audio/ogg'),
  unplayableVoiceNote: { name: 'Voice.amr', mimeType: 'audio/amr', buffer: Buffer.from('#!AMR\n') },
};

/** Returns the path of a copy padded to `sizeBytes`. Playwright takes seconds to hand over a large buffer. */
export function writePaddedFile({ name, buffer }, sizeBytes) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, Buffer.concat([buffer], sizeBytes));
  return filePath;
}

/** In the open Attach sheet, chooses `file` from the source named `sourceLabel`. */
export async function chooseFile(page, sourceLabel, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(getSheet(page, 'Attach'), sourceLabel).click();
  await (await chooserPromise).setFiles(file);
}

export async function sendFile(page, sourceLabel, file, caption = '') {
  const sheet = getSheet(page, 'Attach');
  await getButton(page, 'Attach').click();
  await chooseFile(page, sourceLabel, file);
  await sheet.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await getButton(sheet, /^Send /).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function sendCustomerFile(customer, kind, { name, mimeType, buffer }, caption = '') {
  const query = new URLSearchParams({ fileName: name, mimeType });
  const response = await fetch(`${urls.gateway}/control/media?${query}`, { method: 'POST', body: buffer });
  await customer.sendMessage(caption, { kind, media: await response.json() });
}

/** Leaves each upload unanswered. Returns a function that lets later uploads through. */
export async function holdUploads(page) {
  let isHolding = true;
  await page.route(`${urls.api}/media`, (route) => (isHolding ? undefined : route.continue()));
  return () => {
    isHolding = false;
  };
}
