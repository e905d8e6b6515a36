import { z } from 'zod';
import { brakeTypeEnum, driveTypeEnum, motorPositionEnum } from '../../db/schema/index.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.js';

const motorPositionSchema = z.enum(motorPositionEnum.enumValues).meta({ id: 'MotorPosition' });
const brakeTypeSchema = z.enum(brakeTypeEnum.enumValues).meta({ id: 'BrakeType' });
const driveTypeSchema = z.enum(driveTypeEnum.enumValues).meta({ id: 'DriveType' });

export const bikeSchema = z
  .object({
    id: z.uuid(),
    nickname: z.string(),
    make: z.string().nullable(),
    model: z.string().nullable(),
    motorPosition: motorPositionSchema.nullable(),
    brakeType: brakeTypeSchema.nullable(),
    driveType: driveTypeSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Bike' });

export const bikeInputSchema = z
  .object({
    id: idSchema.optional(),
    nickname: createTextSchema(40).min(1),
    make: createOptionalTextSchema(60),
    model: createOptionalTextSchema(60),
    motorPosition: motorPositionSchema.nullish(),
    brakeType: brakeTypeSchema.nullish(),
    driveType: driveTypeSchema.nullish(),
  })
  .meta({ id: 'BikeInput' });

export const bikeUpdateSchema = bikeInputSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'BikeUpdate' });

export type Bike = z.infer<typeof bikeSchema>;
export type BikeInput = z.infer<typeof bikeInputSchema>;
export type BikeUpdate = z.infer<typeof bikeUpdateSchema>;
