import sharp from 'sharp';
import { ApiError } from '../../../http/errors.js';
import type { PreparedMedia } from '../analysis.types.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 320;
/** optimiseCoding saves 6% of the bytes, but doubles the time and buffers the whole image. */
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

// Each image is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function throwCorruptMediaError(cause: unknown): never {
  throw new ApiError('media_corrupt', 'media is a truncated or damaged JPEG', { cause });
}

/** sharp writes sRGB without metadata, so the GPS position of the original is not kept. */
function encodeJpeg(image: Buffer, maxEdgePx: number): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

export async function preparePhoto(upload: Buffer): Promise<PreparedMedia> {
  // Checked before sharp sees the bytes, because it would also parse SVG, TIFF and others.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('media_unsupported', 'media must be a JPEG when kind is photo');
  }

  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptMediaError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_many_pixels',
      `media must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }

  const content = await encodeJpeg(upload, MAX_EDGE_PX).catch(throwCorruptMediaError);
  const thumbnail = await encodeJpeg(content, THUMBNAIL_EDGE_PX);
  return { file: { extension: 'jpg', content, thumbnail } };
}
