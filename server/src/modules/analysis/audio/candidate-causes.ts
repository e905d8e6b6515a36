import { evaluateCondition, getEquipment } from '../../guides/equipment.js';
import type { ScannedPart } from '../../guides/guides.types.js';
import { listApplicableProcedures } from '../../guides/procedure-selection.js';
import type { ProcedureId } from '../../guides/procedures/procedure.types.js';
import type { AnalysisSubject } from '../analysis.types.js';
import type { AcousticFeatures } from './audio.schemas.js';
import { BRAKE_CAUSES } from './causes/brake-causes.js';
import type { NoiseCause, Rhythm } from './causes/cause.types.js';
import { CHASSIS_CAUSES } from './causes/chassis-causes.js';
import { DRIVETRAIN_CAUSES } from './causes/drivetrain-causes.js';
import { MOTOR_CAUSES } from './causes/motor-causes.js';

const NOISE_CAUSES = [...DRIVETRAIN_CAUSES, ...BRAKE_CAUSES, ...MOTOR_CAUSES, ...CHASSIS_CAUSES];

/** At 60-90 rpm and 15-32 km/h, with a 2.2 m wheel, a 38-tooth chainring and 116 links. */
const RATE_RANGE_BY_RHYTHM: Record<Rhythm, { minHz: number; maxHz: number }> = {
  crank: { minHz: 1, maxHz: 1.5 },
  both_legs: { minHz: 2, maxHz: 3 },
  wheel: { minHz: 1.9, maxHz: 4 },
  chain_loop: { minHz: 0.33, maxHz: 0.49 },
};
const RATE_TOLERANCE = 0.1;

/** A cause as the model receives it. */
interface CandidateCause extends Pick<
  NoiseCause,
  'title' | 'explanation' | 'check' | 'safetyRisk'
> {
  /** Null when the cause's procedure does not apply to this area and bike. */
  procedureId: ProcedureId | null;
  matchesRate: boolean;
}

function matchesRate({ rhythms = [] }: NoiseCause, impulseRateHz: number | null): boolean {
  if (impulseRateHz === null) return false;
  return rhythms.some((rhythm) => {
    const { minHz, maxHz } = RATE_RANGE_BY_RHYTHM[rhythm];
    return (
      impulseRateHz >= minHz * (1 - RATE_TOLERANCE) && impulseRateHz <= maxHz * (1 + RATE_TOLERANCE)
    );
  });
}

/** Ignores a criterion that no cause meets, so that an unusual report still has candidates. */
function narrowCauses(causes: NoiseCause[], isMatch: (cause: NoiseCause) => boolean): NoiseCause[] {
  const matchingCauses = causes.filter(isMatch);
  return matchingCauses.length > 0 ? matchingCauses : causes;
}

function listAreaCauses(part: ScannedPart): NoiseCause[] {
  const equipment = getEquipment(part);
  const excludesMotor = equipment.motorPosition === 'none' && part.component !== 'motor';
  return NOISE_CAUSES.filter(
    (cause) =>
      (part.component === 'other' || cause.areas.includes(part.component)) &&
      evaluateCondition(equipment, cause.appliesTo) !== 'unmet' &&
      !(excludesMotor && MOTOR_CAUSES.includes(cause)),
  );
}

/**
 * The causes that fit the bike, area, sound pattern and condition, the best fit first. The rate
 * only orders them, because a bike turned by hand does not run at riding speed.
 */
export function selectCandidateCauses(
  { scan, bike }: Omit<AnalysisSubject, 'media'>,
  { soundPattern, impulseRateHz }: AcousticFeatures,
): CandidateCause[] {
  const part = { ...scan, bike };
  const patternCauses = narrowCauses(listAreaCauses(part), (cause) =>
    cause.patterns.includes(soundPattern),
  );
  const causes = narrowCauses(patternCauses, (cause) =>
    cause.conditions.includes(scan.noiseCondition ?? 'unknown'),
  );
  const procedureIds = listApplicableProcedures(part).map(({ id }) => id);

  const getFitScore = (cause: NoiseCause): number =>
    (matchesRate(cause, impulseRateHz) ? 2 : 0) + (cause.areas[0] === scan.component ? 1 : 0);
  return causes
    .toSorted((first, second) => getFitScore(second) - getFitScore(first))
    .map((cause) => ({
      title: cause.title,
      explanation: cause.explanation,
      check: cause.check,
      safetyRisk: cause.safetyRisk,
      procedureId: procedureIds.includes(cause.procedureId) ? cause.procedureId : null,
      matchesRate: matchesRate(cause, impulseRateHz),
    }));
}
