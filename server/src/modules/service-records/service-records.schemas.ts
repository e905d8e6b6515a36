import { z } from 'zod';
import { serviceActionEnum } from '../../db/schema/index.js';
import { clientTimestampSchema, idSchema, timestampSchema } from '../../http/common.schemas.js';
import { componentSchema, noteSchema, wheelPositionSchema } from '../scans/scans.schemas.js';

const serviceActionSchema = z.enum(serviceActionEnum.enumValues).meta({ id: 'ServiceAction' });

export const serviceRecordSchema = z
  .object({
    id: z.uuid(),
    bikeId: z.uuid(),
    component: componentSchema,
    wheelPosition: wheelPositionSchema.nullable(),
    serviceAction: serviceActionSchema,
    performedAt: timestampSchema,
    scanId: z.uuid().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'ServiceRecord' });

export const serviceRecordInputSchema = z
  .object({
    id: idSchema,
    bikeId: idSchema,
    component: componentSchema,
    wheelPosition: wheelPositionSchema.nullish(),
    serviceAction: serviceActionSchema,
    performedAt: clientTimestampSchema,
    scanId: idSchema.nullish(),
    note: noteSchema,
  })
  .meta({ id: 'ServiceRecordInput' });

export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
export type ServiceRecordInput = z.infer<typeof serviceRecordInputSchema>;
