import { z } from 'zod';
import { safetyRiskEnum } from '../../src/db/schema/index.js';
import { acousticFeaturesSchema } from '../../src/modules/analysis/audio/audio.schemas.js';
import type { Diagnosis } from '../../src/modules/analysis/diagnosis.schemas.js';
import type { SafetyRisk, Urgency } from '../../src/modules/scans/scans.schemas.js';
import { type Condition, selectCondition, type Severity } from './condition.js';
import type { FakeModelSettings } from './settings.js';

const MAX_ISSUE_COUNT = 3;

const candidateSchema = z.object({
  title: z.string(),
  explanation: z.string(),
  check: z.string(),
  safetyRisk: z.enum(safetyRiskEnum.enumValues),
  procedureId: z.string().nullable(),
});

const soundDataSchema = z.object({
  acousticFeatures: acousticFeaturesSchema,
  candidateCauses: z.tuple([candidateSchema], candidateSchema),
});

const CONDITION_BY_RISK: Record<SafetyRisk, Condition> = {
  safe: { severity: 'good', wearScore: 24, safetyRisk: 'safe' },
  caution: { severity: 'watch', wearScore: 52, safetyRisk: 'caution' },
  unsafe: { severity: 'unsafe', wearScore: 86, safetyRisk: 'unsafe' },
};

const ADVICE_BY_SEVERITY: Record<Severity, { safetySummary: string; urgency: Urgency }> = {
  good: {
    safetySummary: 'Nothing in this sound points to a fault that would stop you riding.',
    urgency: 'monitor',
  },
  watch: {
    safetySummary: 'The likely cause is minor for now, but it will get worse if you leave it.',
    urgency: 'service_soon',
  },
  danger: {
    safetySummary: 'This sound points to a part near the end of its life, so deal with it soon.',
    urgency: 'service_soon',
  },
  unsafe: {
    safetySummary:
      'This sound points to a fault that could cause a crash, so check it before you ride.',
    urgency: 'replace_now',
  },
};

/** Reports the first candidates in the request. The first one sets the result, unless the settings do. */
export function createSoundDiagnosis(requestData: unknown, settings: FakeModelSettings): Diagnosis {
  const { acousticFeatures, candidateCauses } = soundDataSchema.parse(requestData);
  const [firstCause] = candidateCauses;
  const { severity, wearScore, safetyRisk } =
    settings.scenario === 'automatic' && settings.wearScore === undefined
      ? CONDITION_BY_RISK[firstCause.safetyRisk]
      : selectCondition(settings, JSON.stringify(acousticFeatures));
  const { safetySummary, urgency } = ADVICE_BY_SEVERITY[severity];
  const causes = candidateCauses.slice(0, MAX_ISSUE_COUNT);

  return {
    wearScore,
    safetyRisk,
    safetySummary,
    procedureId: firstCause.procedureId,
    issues: causes.map(({ title, explanation }, index) => ({
      title,
      explanation,
      confidence: index === 0 ? 'medium' : 'low',
    })),
    actionItems: causes.map(({ check }, index) => ({
      text: check,
      urgency: index === 0 ? urgency : 'monitor',
    })),
  };
}
