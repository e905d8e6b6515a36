import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { wearLevelEnum } from '../../db/schema/index.js';
import { StartupError } from '../../startup-error.js';
import { COMPONENTS_BY_KIND, type PhotoComponent } from '../scans/scans.schemas.js';

export const LABELS = [...wearLevelEnum.enumValues, 'unrecognised'] as const;
export type Label = (typeof LABELS)[number];

const LAYOUT = `<component>/<${LABELS.join('|')}>/*.jpg`;
const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png|webp|heic)$/i;

interface LabelledPhoto {
  relativePath: string;
  component: PhotoComponent;
  label: Label;
}

function parsePhotoPath(relativePath: string): LabelledPhoto {
  const [componentName, labelName] = relativePath.toLowerCase().split(path.sep);
  const component = COMPONENTS_BY_KIND.photo.find((name) => name === componentName);
  const label = LABELS.find((name) => name === labelName);
  if (!component || !label) {
    throw new StartupError(
      `${relativePath} does not match ${LAYOUT}, where component is one of ${COMPONENTS_BY_KIND.photo.join(', ')}.`,
    );
  }
  return { relativePath, component, label };
}

function isHidden(relativePath: string): boolean {
  return relativePath.split(path.sep).some((name) => name.startsWith('.'));
}

/** Lists other image formats too, so that the report shows them as refused instead of omitting them. */
export async function listLabelledPhotos(directory: string): Promise<LabelledPhoto[]> {
  const relativePaths = await readdir(directory, { recursive: true }).catch(() => {
    throw new StartupError(`${directory} is not a readable directory.`);
  });
  const photoPaths = relativePaths.filter(
    (relativePath) => PHOTO_EXTENSION_PATTERN.test(relativePath) && !isHidden(relativePath),
  );
  if (photoPaths.length === 0)
    throw new StartupError(`${directory} has no file that matches ${LAYOUT}.`);

  return photoPaths.sort().map(parsePhotoPath);
}
