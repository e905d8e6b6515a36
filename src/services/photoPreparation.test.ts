import { mockImageManipulator } from '@test/imageManipulator';
import { preparePhoto } from './photoPreparation';

const SOURCE_URI = 'file:///library/photo.heic';

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('resizes the long edge of a %i × %i photo to 2048 px', async (width, height, expectedSize) => {
  const { context } = mockImageManipulator({ width, height });

  await preparePhoto(SOURCE_URI);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('converts a small photo to JPEG without enlarging it', async () => {
  const { context, image } = mockImageManipulator({ width: 800, height: 600 });

  await preparePhoto(SOURCE_URI);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('lowers the quality until the file is under 2 MB', async () => {
  mockImageManipulator({ getSizeBytes: (quality) => quality * 4_000_000 });

  await expect(preparePhoto(SOURCE_URI)).resolves.toMatch(/quality-0\.4\.jpg$/);
});

it('rejects a photo that is 2 MB at every quality', async () => {
  mockImageManipulator({ getSizeBytes: () => 2_000_000 });

  await expect(preparePhoto(SOURCE_URI)).rejects.toThrow('exceeds 2000000 bytes');
});

it('releases the native objects when saving fails', async () => {
  const { context, image } = mockImageManipulator();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(preparePhoto(SOURCE_URI)).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
