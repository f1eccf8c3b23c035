import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;

/**
 * Resolves to the `{uri, width, height}` of an upright JPEG without EXIF data, and so without a location.
 * `source` is a URI or a native image.
 */
export async function convertPhoto(source) {
  const context = ImageManipulator.manipulate(source);
  // Decoding applies the EXIF orientation, so only the decoded image tells which edge is the longer one.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS)
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  const resized = await context.renderAsync();
  try {
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const nativeObject of [original, resized, context]) nativeObject.release();
  }
}
