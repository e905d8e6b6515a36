import { ImageManipulator } from 'expo-image-manipulator';
import { createCapturedFile } from './phone';

interface SourceImage {
  width?: number;
  height?: number;
  getSizeBytes?: (quality: number) => number;
}

/** Makes every image decode with these properties. */
export function mockImageManipulator({
  width = 4032,
  height = 3024,
  getSizeBytes = () => 1_000,
}: SourceImage = {}) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }: { compress: number }) => ({
      uri: createCapturedFile(`quality-${compress}.jpg`),
      base64: Buffer.alloc(getSizeBytes(compress)).toString('base64'),
    })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  Object.assign(ImageManipulator, { manipulate: jest.fn(() => context) });
  return { context, image };
}
