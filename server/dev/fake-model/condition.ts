import { hashSha256 } from '../../src/infrastructure/hash.js';
import type { Diagnosis } from '../../src/modules/analysis/diagnosis.schemas.js';
import { getWearLevel } from '../../src/modules/analysis/scan-result.js';
import type { SafetyRisk, WearLevel } from '../../src/modules/scans/scans.schemas.js';
import type { FakeModelSettings } from './settings.js';

export type Severity = WearLevel | 'unsafe';

export type FindingsBySeverity = Record<
  Severity,
  Pick<Diagnosis, 'safetySummary' | 'issues' | 'actionItems'>
>;

export interface Condition {
  severity: Severity;
  wearScore: number;
  safetyRisk: SafetyRisk;
}

const WEAR_SCORE_BY_SCENARIO: Partial<Record<FakeModelSettings['scenario'], number>> = {
  good: 20,
  watch: 55,
  danger: 78,
  danger_with_safe: 85,
  unsafe: 92,
};

/** The same media always gets the same score, from 8 to 82. */
function deriveWearScore(mediaFingerprint: string): number {
  return 8 + (parseInt(hashSha256(mediaFingerprint).slice(0, 8), 16) % 75);
}

/** The condition that a canned diagnosis reports under these settings. */
export function selectCondition(settings: FakeModelSettings, mediaFingerprint: string): Condition {
  const { scenario } = settings;
  const wearScore =
    settings.wearScore ?? WEAR_SCORE_BY_SCENARIO[scenario] ?? deriveWearScore(mediaFingerprint);
  if (scenario === 'unsafe') return { severity: 'unsafe', wearScore, safetyRisk: 'unsafe' };

  const severity = getWearLevel(wearScore);
  const isCaution = severity === 'danger' && scenario !== 'danger_with_safe';
  return { severity, wearScore, safetyRisk: isCaution ? 'caution' : 'safe' };
}
