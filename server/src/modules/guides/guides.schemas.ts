import { z } from 'zod';
import { difficultyEnum } from '../../db/schema/index.js';
import { clientTimestampSchema, idSchema, timestampSchema } from '../../http/common.schemas.js';

const difficultySchema = z.enum(difficultyEnum.enumValues).meta({ id: 'Difficulty' });

const guideStepSchema = z
  .object({
    id: z.uuid(),
    order: z.int().meta({ description: 'Starts at 1' }),
    instruction: z.string(),
    tip: z.string().nullable(),
    warning: z.string().nullable(),
    done: z.boolean(),
    updatedAt: timestampSchema.nullable().meta({ description: 'Time of the last change to done' }),
  })
  .meta({ id: 'GuideStep' });

export const guideSchema = z
  .object({
    id: z.uuid(),
    scanId: z.uuid(),
    procedureId: z.string(),
    title: z.string(),
    summary: z.string(),
    difficulty: difficultySchema,
    estMinutes: z.int(),
    tools: z.array(z.string()),
    parts: z.array(z.string()),
    safetyWarning: z.string().nullable(),
    isPersonalised: z.boolean(),
    version: z.int(),
    createdAt: timestampSchema,
    steps: z.array(guideStepSchema),
  })
  .meta({ id: 'Guide' });

const stepCompletionSchema = z
  .object({ id: idSchema, done: z.boolean(), updatedAt: clientTimestampSchema })
  .meta({ id: 'StepCompletion' });

export const stepCompletionInputSchema = z
  .object({ steps: z.array(stepCompletionSchema).max(100) })
  .meta({ id: 'StepCompletionInput' });

export type Difficulty = z.infer<typeof difficultySchema>;
export type Guide = z.infer<typeof guideSchema>;
export type StepCompletion = z.infer<typeof stepCompletionSchema>;
