import { getSizeError, prepareAttachment } from './attachments';
import { describeFile } from './fileLabels';

test('a 9 MB HEIC photo is validated by the size of its JPEG', async () => {
  const sizes = { 'file:///IMG_1.HEIC': 9_000_000, 'file:///converted.jpg': 800_000 };
  const mediaService = {
    convertPhoto: async () => ({ uri: 'file:///converted.jpg', width: 1536, height: 2048 }),
    getFileSize: async (uri) => sizes[uri],
  };
  const pickedFile = { kind: 'image', uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC' };

  const attachment = await prepareAttachment(mediaService, pickedFile);

  expect(attachment).toMatchObject({ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 800_000 });
  expect(getSizeError(attachment)).toBeNull();
});

test.each([
  ['video', 16_000_000, null],
  ['video', 16_000_001, 'This video is 16.1\u00a0MB. The limit is 16\u00a0MB.'],
  ['document', 100_000_000, null],
  ['document', 250_000_000, 'This document is 250\u00a0MB. The limit is 100\u00a0MB.'],
  ['document', 0, 'This document is empty.'],
])('a %s of %d bytes has the size error %p', (kind, sizeBytes, expectedError) => {
  expect(getSizeError({ kind, sizeBytes })).toBe(expectedError);
});

test.each([
  ['Timetable.pdf', 240_000, 'PDF · 240\u00a0kB'],
  ['README', 12, 'File · 1\u00a0kB'],
  ['Prices v1.2 final', 999_500, 'File · 1\u00a0MB'],
])('%s of %d bytes is described as %s', (fileName, sizeBytes, expectedDescription) => {
  expect(describeFile({ fileName, sizeBytes })).toBe(expectedDescription);
});
