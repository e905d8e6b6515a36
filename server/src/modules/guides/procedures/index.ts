import { checkMotor } from './check-motor.js';
import { cleanCassette } from './clean-cassette.js';
import { cleanChain } from './clean-chain.js';
import { damagedBattery } from './damaged-battery.js';
import { generalInspection } from './general-inspection.js';
import { inspectBelt } from './inspect-belt.js';
import { inspectTire } from './inspect-tire.js';
import type { Procedure, ProcedureId } from './procedure.types.js';
import { replaceCassette } from './replace-cassette.js';
import { replaceChain } from './replace-chain.js';
import { replaceDiscPads } from './replace-disc-pads.js';
import { replaceRimPads } from './replace-rim-pads.js';
import { replaceRotor } from './replace-rotor.js';
import { replaceTire } from './replace-tire.js';
import { serviceBrake } from './service-brake.js';
import { traceDrivetrainClick } from './trace-drivetrain-click.js';

export const PROCEDURES: Record<ProcedureId, Procedure> = {
  clean_chain: cleanChain,
  replace_chain: replaceChain,
  replace_disc_pads: replaceDiscPads,
  replace_rim_pads: replaceRimPads,
  service_brake: serviceBrake,
  replace_rotor: replaceRotor,
  inspect_tire: inspectTire,
  replace_tire: replaceTire,
  clean_cassette: cleanCassette,
  replace_cassette: replaceCassette,
  trace_drivetrain_click: traceDrivetrainClick,
  inspect_belt: inspectBelt,
  check_motor: checkMotor,
  damaged_battery: damagedBattery,
  general_inspection: generalInspection,
};
