import { z } from 'zod';
import type { Diagnosis } from '../../src/modules/analysis/diagnosis.schemas.js';
import { selectRubricNames } from '../../src/modules/analysis/photo/rubrics.js';
import { bikeSchema } from '../../src/modules/bikes/bikes.schemas.js';
import { componentSchema } from '../../src/modules/scans/scans.schemas.js';
import type { Condition } from './condition.js';
import { PHOTO_FINDINGS } from './photo-findings/index.js';

const photoDataSchema = z.object({
  component: componentSchema,
  bike: bikeSchema.pick({ brakeType: true, driveType: true }),
});

export function createPhotoDiagnosis(
  requestData: unknown,
  { severity, wearScore, safetyRisk }: Condition,
): Diagnosis {
  const { component, bike } = photoDataSchema.parse(requestData);
  const [rubricName] = selectRubricNames(component, bike);
  return { ...PHOTO_FINDINGS[rubricName][severity], wearScore, safetyRisk };
}
