import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2048;
const MAX_SIZE_BYTES = 2_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];
const BYTES_PER_BASE64_CHARACTER = 0.75;

async function saveWithinSizeLimit(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    // saveAsync reports no file size, so it is derived from the base64 length.
    const { uri, base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
      base64: true,
    });
    if (base64.length * BYTES_PER_BASE64_CHARACTER < MAX_SIZE_BYTES) return uri;
  }
  throw new Error(`Photo exceeds ${MAX_SIZE_BYTES} bytes at every JPEG quality`);
}

/** Re-encodes any image as an upright JPEG within the upload limits. Resolves with its uri. */
export async function preparePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const renderedImages: ImageRef[] = [];

  async function renderImage(): Promise<ImageRef> {
    const image = await context.renderAsync();
    renderedImages.push(image);
    return image;
  }

  try {
    // The picker can report a width of 0, so the decoded image is measured.
    const original = await renderImage();
    const { width, height } = original;
    // resize would enlarge a smaller image.
    if (Math.max(width, height) <= MAX_EDGE_PX) return await saveWithinSizeLimit(original);

    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    return await saveWithinSizeLimit(await renderImage());
  } finally {
    renderedImages.forEach((image) => image.release());
    context.release();
  }
}
