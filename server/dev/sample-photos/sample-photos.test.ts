import { describe, expect, it } from 'vitest';
import { findPhotoQualityProblem } from '../../src/modules/analysis/photo/photo-quality.js';
import { COMPONENTS_BY_KIND } from '../../src/modules/scans/scans.schemas.js';
import { renderSamplePhoto } from './sample-photos.js';

describe.each([0, 100])('renderSamplePhoto with wearScore %i', (wearScore) => {
  it.each(COMPONENTS_BY_KIND.photo)('passes the quality check for %s', async (component) => {
    const photo = await renderSamplePhoto(component, wearScore);

    expect(await findPhotoQualityProblem(photo)).toBeNull();
  });
});
