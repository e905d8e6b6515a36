import type { GuideInput } from './guides.types.js';
import type { ProcedureId } from './procedures/procedure.types.js';

const HAZARD_WARNING =
  'If the battery is hot, swollen, leaking, hissing or smoking, do not touch it: keep away and call the fire service.';
const REMOVAL_WARNING = 'Otherwise, switch off the bike and remove the battery before you start.';
const REFIT_NOTE = 'Refit it only when it is time to ride.';

function hasElectricalIssue({ component, issues }: GuideInput): boolean {
  return (
    component === 'motor' ||
    issues.some(({ title, explanation }) => /motor|batter/i.test(`${title} ${explanation}`))
  );
}

/** Null only for a bike that is known to have no motor, with no motor or battery finding. */
export function getBatteryWarning(input: GuideInput, procedureId: ProcedureId): string | null {
  if (procedureId === 'damaged_battery') return `${HAZARD_WARNING} ${REMOVAL_WARNING}`;

  const mayHaveBattery =
    input.bike.motorPosition !== 'none' ||
    procedureId === 'check_motor' ||
    hasElectricalIssue(input);
  return mayHaveBattery ? `${HAZARD_WARNING} ${REMOVAL_WARNING} ${REFIT_NOTE}` : null;
}
