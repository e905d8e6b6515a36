import { z } from 'zod';
import { confidenceEnum, safetyRiskEnum, urgencyEnum } from '../../db/schema/index.js';

// No maxLength: llama.cpp expands it into its grammar. buildScanResult() truncates instead.
const textSchema = z.string().trim().min(1);

const diagnosisSchema = z.object({
  wearScore: z.int().min(0).max(100),
  safetyRisk: z.enum(safetyRiskEnum.enumValues),
  safetySummary: textSchema,
  issues: z.array(
    z.object({
      title: textSchema,
      explanation: textSchema,
      confidence: z.enum(confidenceEnum.enumValues),
    }),
  ),
  actionItems: z.array(z.object({ text: textSchema, urgency: z.enum(urgencyEnum.enumValues) })),
  /** Without one, the guide uses the default procedure for the result. */
  procedureId: z.string().nullish(),
});

/** Models write fields in this order, so issues come before wearScore and safetyRisk. */
export const diagnosisReplySchema = z.object({
  recognised: z.boolean(),
  unrecognisedReason: z.string().trim().nullable(),
  issues: diagnosisSchema.shape.issues,
  wearScore: diagnosisSchema.shape.wearScore.nullable(),
  safetyRisk: diagnosisSchema.shape.safetyRisk.nullable(),
  safetySummary: z.string().trim().nullable(),
  actionItems: diagnosisSchema.shape.actionItems,
});

/** What a reply must satisfy when recognised is true. */
export const completeDiagnosisSchema = diagnosisSchema.refine(
  ({ issues, actionItems }) => issues.length > 0 && actionItems.length > 0,
);

export type Diagnosis = z.infer<typeof diagnosisSchema>;
export type DiagnosisReply = z.infer<typeof diagnosisReplySchema>;
