import { getBatteryWarning } from './battery-warning.js';
import { evaluateCondition, formatConditionPrefix, getEquipment } from './equipment.js';
import type { BikeConfiguration, GuideDraft, GuideInput } from './guides.types.js';
import { selectProcedure } from './procedure-selection.js';
import type { KnownEquipment, Procedure } from './procedures/procedure.types.js';

/** A procedure's own condition holds within it: a disc pad guide does not ask about rim brakes. */
function getProcedureEquipment(input: GuideInput, procedure: Procedure): KnownEquipment {
  return { ...getEquipment(input), ...procedure.appliesTo };
}

/** The selected procedure, filtered for the bike, with no text from the model. */
export function buildReferenceGuide(input: GuideInput): GuideDraft {
  const procedure = selectProcedure(input);
  const equipment = getProcedureEquipment(input, procedure);
  const steps = procedure.steps.filter(
    (step) => evaluateCondition(equipment, step.appliesTo) !== 'unmet',
  );

  return {
    procedureId: procedure.id,
    title: procedure.title,
    summary: procedure.summary,
    difficulty: procedure.difficulty,
    estMinutes: steps.reduce((sum, step) => sum + (step.extraMinutes ?? 0), procedure.estMinutes),
    safetyWarning: getBatteryWarning(input, procedure.id),
    isPersonalised: false,
    steps: steps.map((step) => ({
      instruction: formatConditionPrefix(equipment, step.appliesTo) + step.instruction,
      tip: step.tip ?? null,
      warning: step.warning ?? null,
      isOptional: step.isOptional ?? false,
      tools: step.tools ?? [],
      parts: step.parts ?? [],
    })),
  };
}

/**
 * Whether a guide built from `input` is still right for `bike`. A step whose condition was unknown
 * is right for any bike, because its instruction names the condition.
 */
export function isGuideValidForBike(input: GuideInput, bike: BikeConfiguration): boolean {
  const newInput = { ...input, bike };
  const procedure = selectProcedure(input);
  if (selectProcedure(newInput) !== procedure) return false;

  const hadWarning = getBatteryWarning(input, procedure.id) !== null;
  if (!hadWarning && getBatteryWarning(newInput, procedure.id) !== null) return false;

  const oldEquipment = getProcedureEquipment(input, procedure);
  const newEquipment = getProcedureEquipment(newInput, procedure);
  return procedure.steps.every(({ appliesTo }) => {
    const oldResult = evaluateCondition(oldEquipment, appliesTo);
    return oldResult === 'unknown' || oldResult === evaluateCondition(newEquipment, appliesTo);
  });
}
