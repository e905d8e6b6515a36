import { z } from 'zod';
import {
  componentEnum,
  confidenceEnum,
  noiseConditionEnum,
  safetyRiskEnum,
  scanErrorCodeEnum,
  scanKindEnum,
  scanStatusEnum,
  urgencyEnum,
  wearLevelEnum,
  wheelPositionEnum,
} from '../../db/schema/index.js';
import {
  clientTimestampSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/common.schemas.js';
import { acousticFeaturesSchema } from '../analysis/audio/audio.schemas.js';
import { guideSchema } from '../guides/guides.schemas.js';

export const componentSchema = z.enum(componentEnum.enumValues).meta({ id: 'Component' });
export const wheelPositionSchema = z
  .enum(wheelPositionEnum.enumValues)
  .meta({ id: 'WheelPosition' });
const scanKindSchema = z.enum(scanKindEnum.enumValues).meta({ id: 'ScanKind' });
const scanStatusSchema = z.enum(scanStatusEnum.enumValues).meta({ id: 'ScanStatus' });
const scanErrorCodeSchema = z.enum(scanErrorCodeEnum.enumValues).meta({ id: 'ScanErrorCode' });
const noiseConditionSchema = z.enum(noiseConditionEnum.enumValues).meta({ id: 'NoiseCondition' });
const wearLevelSchema = z.enum(wearLevelEnum.enumValues).meta({ id: 'WearLevel' });
const safetyRiskSchema = z.enum(safetyRiskEnum.enumValues).meta({ id: 'SafetyRisk' });
const urgencySchema = z.enum(urgencyEnum.enumValues).meta({ id: 'Urgency' });
const confidenceSchema = z.enum(confidenceEnum.enumValues).meta({ id: 'Confidence' });

export const noteSchema = createOptionalTextSchema(500);

const issueSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    explanation: z.string(),
    confidence: confidenceSchema,
  })
  .meta({ id: 'Issue' });

const actionItemSchema = z
  .object({ id: z.uuid(), text: z.string(), urgency: urgencySchema })
  .meta({ id: 'ActionItem' });

const scanSummarySchema = z
  .object({
    id: z.uuid(),
    bikeId: z.uuid(),
    kind: scanKindSchema,
    component: componentSchema,
    wheelPosition: wheelPositionSchema.nullable(),
    status: scanStatusSchema,
    errorCode: scanErrorCodeSchema.nullable(),
    wearLevel: wearLevelSchema.nullable(),
    wearScore: z.int().min(0).max(100).nullable(),
    safetyRisk: safetyRiskSchema.nullable(),
    headline: z.string().nullable().meta({ description: 'Title of the first issue' }),
    highestUrgency: urgencySchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.meta({
      description: 'Increases whenever the detail changes, its guide included',
    }),
  })
  .meta({ id: 'ScanSummary' });

export const scanSchema = z
  .object({
    ...scanSummarySchema.shape,
    note: z.string().nullable(),
    noiseCondition: noiseConditionSchema.nullable(),
    durationSec: z.int().nullable(),
    safetySummary: z.string().nullable(),
    unrecognisedReason: z.string().nullable(),
    modelName: z.string().nullable(),
    analysedAt: timestampSchema.nullable(),
    acousticFeatures: acousticFeaturesSchema.nullable(),
    measuredValue: z.number().nullable(),
    nominalValue: z.number().nullable(),
    limitValue: z.number().nullable(),
    issues: z.array(issueSchema),
    actionItems: z.array(actionItemSchema),
    guide: guideSchema.nullable(),
  })
  .meta({ id: 'Scan' });

export const scanPageSchema = z
  .object({ items: z.array(scanSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ScanPage' });

export const scanListQuerySchema = z.object({
  bikeId: idSchema.optional(),
  component: componentSchema.optional(),
  cursor: z.string().optional().meta({ description: 'nextCursor of the previous page' }),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});

export const scanUpdateSchema = z.object({ bikeId: idSchema }).meta({ id: 'ScanUpdate' });

export const COMPONENTS_BY_KIND = {
  photo: [
    'chain',
    'brake_pads',
    'tire_front',
    'tire_rear',
    'rotor_front',
    'rotor_rear',
    'cassette',
    'other',
  ],
  audio: ['drivetrain', 'brakes', 'motor', 'other'],
  measurement: ['chain', 'brake_pads', 'rotor_front', 'rotor_rear'],
} as const satisfies Record<ScanKind, Component[]>;

/** The fields that every new scan has, whatever its kind. */
export const scanIdentitySchema = z
  .object({
    id: idSchema,
    bikeId: idSchema,
    component: componentSchema,
    wheelPosition: wheelPositionSchema
      .nullish()
      .meta({ description: 'Required for brake_pads, otherwise ignored' }),
    createdAt: clientTimestampSchema,
    note: noteSchema,
  })
  .refine((scan) => scan.component !== 'brake_pads' || Boolean(scan.wheelPosition), {
    path: ['wheelPosition'],
    message: 'Required when component is brake_pads',
  })
  .overwrite((scan) => (scan.component === 'brake_pads' ? scan : { ...scan, wheelPosition: null }));

export const scanUploadSchema = scanIdentitySchema
  .safeExtend({ kind: z.enum(['photo', 'audio']), noiseCondition: noiseConditionSchema.optional() })
  .superRefine(({ kind, component }, context) => {
    const allowedComponents: readonly Component[] = COMPONENTS_BY_KIND[kind];
    if (allowedComponents.includes(component)) return;
    context.addIssue({
      code: 'custom',
      path: ['component'],
      message: `Must be one of ${allowedComponents.join(', ')} when kind is ${kind}`,
    });
  });

export type Component = z.infer<typeof componentSchema>;
export type PhotoComponent = (typeof COMPONENTS_BY_KIND.photo)[number];
export type ScanKind = z.infer<typeof scanKindSchema>;
export type ScanErrorCode = z.infer<typeof scanErrorCodeSchema>;
export type NoiseCondition = z.infer<typeof noiseConditionSchema>;
export type WearLevel = z.infer<typeof wearLevelSchema>;
export type SafetyRisk = z.infer<typeof safetyRiskSchema>;
export type Urgency = z.infer<typeof urgencySchema>;
export type Scan = z.infer<typeof scanSchema>;
export type ScanPage = z.infer<typeof scanPageSchema>;
export type ScanListQuery = z.infer<typeof scanListQuerySchema>;
export type ScanUpload = z.infer<typeof scanUploadSchema>;
