import type { Component } from '../scans/scans.schemas.js';
import { evaluateCondition, getEquipment } from './equipment.js';
import type { GuideInput, ScannedPart } from './guides.types.js';
import { PROCEDURES } from './procedures/index.js';
import type { Procedure, ProcedureId } from './procedures/procedure.types.js';

/** In `maintenance` and `replacement`, the first procedure that fits the bike is the default. */
interface ProcedureCandidates {
  maintenance: ProcedureId[];
  replacement: ProcedureId[];
  /** Only the model selects these: a sound may come from outside the area that the rider chose. */
  alternatives?: ProcedureId[];
}

const BRAKE_CANDIDATES: ProcedureCandidates = {
  maintenance: ['service_brake'],
  replacement: ['replace_disc_pads', 'replace_rim_pads', 'replace_rotor'],
};
const ROTOR_CANDIDATES: ProcedureCandidates = {
  maintenance: ['service_brake'],
  replacement: ['replace_rotor', 'replace_disc_pads'],
};
const TIRE_CANDIDATES: ProcedureCandidates = {
  maintenance: ['inspect_tire'],
  replacement: ['replace_tire'],
};

const CANDIDATES_BY_COMPONENT: Record<Component, ProcedureCandidates> = {
  chain: { maintenance: ['clean_chain', 'inspect_belt'], replacement: ['replace_chain'] },
  cassette: { maintenance: ['clean_cassette', 'inspect_belt'], replacement: ['replace_cassette'] },
  brake_pads: BRAKE_CANDIDATES,
  brakes: { ...BRAKE_CANDIDATES, alternatives: ['general_inspection'] },
  rotor_front: ROTOR_CANDIDATES,
  rotor_rear: ROTOR_CANDIDATES,
  tire_front: TIRE_CANDIDATES,
  tire_rear: TIRE_CANDIDATES,
  drivetrain: {
    maintenance: ['trace_drivetrain_click'],
    replacement: [],
    alternatives: [
      'clean_chain',
      'replace_chain',
      'clean_cassette',
      'replace_cassette',
      'inspect_belt',
      'service_brake',
      'replace_disc_pads',
      'replace_rim_pads',
      'check_motor',
      'general_inspection',
    ],
  },
  motor: {
    maintenance: ['check_motor'],
    replacement: [],
    alternatives: [
      'damaged_battery',
      'trace_drivetrain_click',
      'service_brake',
      'replace_disc_pads',
      'replace_rim_pads',
      'general_inspection',
    ],
  },
  other: {
    maintenance: ['general_inspection'],
    replacement: [],
    alternatives: Object.values(PROCEDURES).map(({ id }) => id),
  },
};

/** Excludes a title that reports no damage, or concerns only a part that holds the battery. */
const BATTERY_TITLE_PATTERN = /^(?!no ).*batter(?!y (?:mount|holder|rack|cover|lock))/i;
const BATTERY_DAMAGE_PATTERN =
  /swollen|swell|bulg|leak|smok|hiss|scorch|burn|melt|crack|damage|overheat/i;

function filterProcedures(procedureIds: ProcedureId[], part: ScannedPart): Procedure[] {
  const equipment = getEquipment(part);
  return [...new Set(procedureIds)]
    .map((procedureId) => PROCEDURES[procedureId])
    .filter((procedure) => evaluateCondition(equipment, procedure.appliesTo) !== 'unmet');
}

/** The procedures that the diagnosis model may select for this component and bike. Never empty. */
export function listApplicableProcedures(part: ScannedPart): Procedure[] {
  const { maintenance, replacement, alternatives = [] } = CANDIDATES_BY_COMPONENT[part.component];
  return filterProcedures([...maintenance, ...replacement, ...alternatives], part);
}

function hasBatteryDamage({ wearLevel, safetyRisk, issues }: GuideInput): boolean {
  if (wearLevel !== 'danger' && safetyRisk !== 'unsafe') return false;
  return issues.some(
    ({ title }) => BATTERY_TITLE_PATTERN.test(title) && BATTERY_DAMAGE_PATTERN.test(title),
  );
}

function needsReplacement({ wearLevel, safetyRisk, actionItems }: GuideInput): boolean {
  return (
    wearLevel === 'danger' ||
    safetyRisk === 'unsafe' ||
    actionItems.some(({ urgency }) => urgency === 'replace_now')
  );
}

/** The model's selection where it fits the component and bike, else the default for the result. */
export function selectProcedure(input: GuideInput): Procedure {
  // Checked first, because every other procedure ends with a test ride.
  if (hasBatteryDamage(input)) return PROCEDURES.damaged_battery;

  const modelSelection = listApplicableProcedures(input).find(({ id }) => id === input.procedureId);
  if (modelSelection) return modelSelection;

  const { maintenance, replacement } = CANDIDATES_BY_COMPONENT[input.component];
  const defaultIds = needsReplacement(input) ? [...replacement, ...maintenance] : maintenance;
  return filterProcedures(defaultIds, input)[0] ?? PROCEDURES.general_inspection;
}
