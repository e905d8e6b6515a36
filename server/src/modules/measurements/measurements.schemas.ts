import { z } from 'zod';
import { COMPONENTS_BY_KIND, scanIdentitySchema } from '../scans/scans.schemas.js';

export const measurementInputSchema = scanIdentitySchema
  .safeExtend({
    component: z.enum(COMPONENTS_BY_KIND.measurement).meta({ id: 'MeasuredComponent' }),
    measuredValue: z.number(),
    nominalValue: z.number(),
    limitValue: z.number(),
  })
  .meta({
    id: 'MeasurementInput',
    description: 'Values are percent elongation for chain, and millimetres for pads and rotors',
  });

export type MeasurementInput = z.infer<typeof measurementInputSchema>;
export type MeasuredComponent = MeasurementInput['component'];
