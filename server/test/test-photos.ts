import sharp from 'sharp';

/** A striped image, which passes the photo quality check. */
export function drawTestImage(width = 320, height = 240) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#ccc"/>
      <line x2="100%" y2="100%" stroke="#222" stroke-width="${width / 4}" stroke-dasharray="20"/>
    </svg>`),
  );
}

export function createUniformPhoto(background: string, width = 320, height = 240) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export const TEST_PHOTO = await drawTestImage().jpeg().toBuffer();
