import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createUniformPhoto, drawTestImage } from '../../../../test/test-photos.js';
import { findPhotoQualityProblem } from './photo-quality.js';

it.each([
  ['black', 'too dark'],
  ['white', 'too bright'],
  ['steelblue', 'no detail'],
])('rejects a uniformly %s photo with "%s"', async (background, expectedText) => {
  expect(await findPhotoQualityProblem(await createUniformPhoto(background))).toContain(
    expectedText,
  );
});

it('accepts a dim photo that has detail', async () => {
  const photo = await drawTestImage().linear(0.2, 0).jpeg().toBuffer();

  expect(await findPhotoQualityProblem(photo)).toBeNull();
});

it.each(['black', 'white'])('accepts a small part on a %s background', async (background) => {
  const photo = await sharp(await createUniformPhoto(background))
    .composite([{ input: await createUniformPhoto('grey', 40, 40) }])
    .toBuffer();

  expect(await findPhotoQualityProblem(photo)).toBeNull();
});
