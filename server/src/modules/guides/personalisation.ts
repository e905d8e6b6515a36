import { z } from 'zod';
import { containsTechnicalFigure } from './figure-detection.js';
import type { BikeConfiguration, DraftStep, GuideDraft } from './guides.types.js';

const MAX_TEXT_LENGTH = 500;
const MAX_ADDITIONAL_STEP_COUNT = 3;
const ADDITIONAL_STEP_MINUTES = 5;

const LUBRICANT_PATTERN = /\b(?:re-?)?(?:oil|lub|greas|wax|silicone)/i;
const DRIVE_PATTERN = /belt|chain|drive|sprocket/i;

// A refinement, because llama.cpp would expand maxLength into its grammar.
const modelTextSchema = z
  .string()
  .trim()
  .refine((text) => text.length <= MAX_TEXT_LENGTH, `Must not exceed ${MAX_TEXT_LENGTH} characters`)
  .refine((text) => !containsTechnicalFigure(text), 'Must not state a torque, size or pressure');

/** The model's reply. Step numbers start at 1 and refer to the reference guide. */
const personalisationSchema = z.object({
  summary: modelTextSchema.min(1),
  omittedStepNumbers: z.array(z.int()),
  tips: z.array(z.object({ stepNumber: z.int(), tip: modelTextSchema })),
  additionalSteps: z
    .array(
      z.object({
        beforeStepNumber: z.int(),
        instruction: modelTextSchema.min(1),
        warning: modelTextSchema.nullable(),
      }),
    )
    .max(MAX_ADDITIONAL_STEP_COUNT),
});

export type Personalisation = z.infer<typeof personalisationSchema>;

function mentionsBeltLubrication(personalisation: Personalisation, reference: GuideDraft): boolean {
  const { summary, tips, additionalSteps } = personalisation;
  const texts = [
    summary,
    ...tips.map(({ tip }) => tip),
    ...additionalSteps.map(({ instruction, warning }) => `${instruction} ${warning ?? ''}`),
  ];
  const isBeltGuide = reference.procedureId === 'inspect_belt';
  return texts.some(
    (text) => LUBRICANT_PATTERN.test(text) && (isBeltGuide || DRIVE_PATTERN.test(text)),
  );
}

/** Extends `personalisationSchema` with the rules that depend on the guide and the bike. */
export function createPersonalisationSchema(
  reference: GuideDraft,
  bike: BikeConfiguration,
): z.ZodType<Personalisation> {
  const hasBelt = bike.driveType === 'belt' || reference.procedureId === 'inspect_belt';
  const isStepNumber = (stepNumber: number): boolean =>
    stepNumber >= 1 && stepNumber <= reference.steps.length;

  return personalisationSchema
    .refine(
      ({ tips, additionalSteps }) =>
        tips.every(({ stepNumber }) => isStepNumber(stepNumber)) &&
        additionalSteps.every(({ beforeStepNumber }) => isStepNumber(beforeStepNumber)),
      `Step numbers must be between 1 and ${reference.steps.length}`,
    )
    .refine(
      (personalisation) => !(hasBelt && mentionsBeltLubrication(personalisation, reference)),
      'Must not mention a lubricant for a belt drive',
    );
}

/** Adds the model's text around the reference steps. A required step is kept even if omitted. */
export function applyPersonalisation(
  reference: GuideDraft,
  { summary, omittedStepNumbers, tips, additionalSteps }: Personalisation,
): GuideDraft {
  const steps = reference.steps.flatMap((step, index): DraftStep[] => {
    const stepNumber = index + 1;
    const insertedSteps = additionalSteps
      .filter(({ beforeStepNumber }) => beforeStepNumber === stepNumber)
      .map(({ instruction, warning }) => ({
        instruction,
        warning: warning || null,
        tip: null,
        isOptional: false,
        tools: [],
        parts: [],
      }));
    if (step.isOptional && omittedStepNumbers.includes(stepNumber)) return insertedSteps;

    const modelTip = tips.find((tip) => tip.stepNumber === stepNumber)?.tip;
    const tip = [modelTip, step.tip].filter(Boolean).join(' ') || null;
    return [...insertedSteps, { ...step, tip }];
  });

  return {
    ...reference,
    summary,
    steps,
    estMinutes: reference.estMinutes + additionalSteps.length * ADDITIONAL_STEP_MINUTES,
    isPersonalised: true,
  };
}
