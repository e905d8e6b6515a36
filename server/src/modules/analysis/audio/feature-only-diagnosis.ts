import type { AnalysisSubject } from '../analysis.types.js';
import type { Diagnosis } from '../diagnosis.schemas.js';

const CAUTION_SUMMARY =
  'A measurement of the sound cannot rule out a brake or motor fault, so ride gently until you have checked it.';
const CHECK_ACTION_ITEM = {
  text: 'Test the bike at walking pace, and have a bike shop check it if the noise is new or getting worse.',
  urgency: 'monitor',
} as const;

function isBrakeOrMotorNoise({ component, noiseCondition }: AnalysisSubject['scan']): boolean {
  return (
    component === 'brakes' ||
    component === 'motor' ||
    noiseCondition === 'braking' ||
    noiseCondition === 'assist'
  );
}

/** Limits what a model may claim from acoustic features alone, without having heard the audio. */
export function limitFeatureOnlyDiagnosis(
  diagnosis: Diagnosis,
  scan: AnalysisSubject['scan'],
): Diagnosis {
  const issues = diagnosis.issues.map((issue) =>
    issue.confidence === 'high' ? { ...issue, confidence: 'medium' as const } : issue,
  );
  if (diagnosis.safetyRisk !== 'safe' || !isBrakeOrMotorNoise(scan))
    return { ...diagnosis, issues };

  // The model's safetySummary and keep_riding items would contradict "caution".
  const actionItems = [
    ...diagnosis.actionItems.filter((item) => item.urgency !== 'keep_riding'),
    CHECK_ACTION_ITEM,
  ];
  return {
    ...diagnosis,
    issues,
    actionItems,
    safetyRisk: 'caution',
    safetySummary: CAUTION_SUMMARY,
  };
}
