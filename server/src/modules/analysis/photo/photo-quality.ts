import sharp from 'sharp';

/** Downscaling to this size averages out sensor noise. */
const SAMPLE_EDGE_PX = 128;
/** Ignores a few hot pixels, yet notices a small part on a plain background. */
const OUTLIER_FRACTION = 0.005;

// On a luminance scale of 0 to 255. Lenient on purpose: the model judges every doubtful photo.
const MAX_BLACK_LUMINANCE = 20;
const MIN_WHITE_LUMINANCE = 240;
const MIN_LUMINANCE_RANGE = 12;

/** Returns a sentence for the rider if the photo is plainly unusable, otherwise null. */
export async function findPhotoQualityProblem(photo: Buffer): Promise<string | null> {
  const luminances = await sharp(photo)
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  luminances.sort();

  const outlierCount = Math.floor(luminances.length * OUTLIER_FRACTION);
  const darkest = luminances.readUInt8(outlierCount);
  const brightest = luminances.readUInt8(luminances.length - 1 - outlierCount);

  if (brightest <= MAX_BLACK_LUMINANCE)
    return 'The photo is too dark. Turn on the torch or move into better light.';
  if (darkest >= MIN_WHITE_LUMINANCE)
    return 'The photo is too bright. Move out of direct light and avoid glare.';
  if (brightest - darkest < MIN_LUMINANCE_RANGE)
    return 'The photo shows no detail. Step back a little and let the camera focus on the part.';
  return null;
}
