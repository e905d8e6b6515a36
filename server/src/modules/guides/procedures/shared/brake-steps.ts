import type { ProcedureStep } from '../procedure.types.js';
import { SUPPLIES, TOOLS } from './tools.js';

export const COOL_BRAKE_STEP: ProcedureStep = {
  instruction: 'Let the brake cool, then put on clean gloves.',
  warning: 'Brakes get hot enough to burn. Even the oil on your fingers can spoil the pads.',
  tools: [TOOLS.gloves],
};

export const CLEAN_ROTOR_STEP: ProcedureStep = {
  appliesTo: { brakeType: 'disc' },
  instruction: 'Wipe both faces of the rotor with isopropyl alcohol.',
  warning: 'Hold the wheel still. A spinning rotor can cut off a fingertip.',
  tools: [TOOLS.cloths],
  parts: [SUPPLIES.alcohol],
};

export const CENTRE_CALIPER_STEPS: ProcedureStep[] = [
  {
    appliesTo: { brakeType: 'disc' },
    instruction:
      'If the rotor rubs, loosen the two caliper bolts until the caliper can just slide.',
    tools: [TOOLS.hexKeys],
  },
  {
    appliesTo: { brakeType: 'disc' },
    instruction: 'Hold the lever in and tighten the caliper bolts in turn, to the manual’s torque.',
    tip: 'A rub that comes once every turn is a bent rotor. A shop can often straighten it.',
    warning: 'A loose caliper can come off under braking.',
    tools: [TOOLS.torqueWrench],
  },
];

export const CLEAN_RIM_STEP: ProcedureStep = {
  appliesTo: { brakeType: 'rim' },
  instruction: 'Wipe both braking surfaces of the rim with isopropyl alcohol.',
  warning: 'A rim that is cracked, hollowed or worn past its wear mark can burst. Go to a shop.',
  tools: [TOOLS.cloths],
  parts: [SUPPLIES.alcohol],
};

export const ALIGN_RIM_PAD_STEPS: ProcedureStep[] = [
  {
    appliesTo: { brakeType: 'rim' },
    instruction: 'Loosen each pad and line it up with the middle of the rim’s braking surface.',
    tip: 'To stop squeal, put thin card under the back of the pad so that its front touches first.',
    warning: 'A pad that touches the tire will cut through it.',
    tools: [TOOLS.hexKeys],
  },
  {
    appliesTo: { brakeType: 'rim' },
    instruction: 'Hold the lever in and tighten each pad to the torque in the brake’s manual.',
    tools: [TOOLS.torqueWrench],
  },
];

export const CHECK_LEVER_STEP: ProcedureStep = {
  instruction: 'Squeeze the lever hard and push the bike forward. The wheel must not turn.',
  warning: 'If the lever reaches the handlebar or fluid leaks, do not ride. Go to a shop.',
};

export const BED_IN_STEPS: ProcedureStep[] = [
  {
    appliesTo: { brakeType: 'disc' },
    instruction:
      'Away from traffic, slow from an easy speed to walking pace 20 times with this brake.',
    tip: 'This beds the brake in. Stay seated, and do not skid or come to a halt.',
    warning: 'The brake is weak until it is bedded in. Leave plenty of room.',
  },
  {
    appliesTo: { brakeType: 'disc' },
    instruction: 'Do 10 firmer slowdowns from a higher speed, then let the brake cool.',
  },
];

export const BRAKE_TEST_STEP: ProcedureStep = {
  instruction: 'Final test: make a firm stop from low speed, away from traffic.',
  warning: 'If the brake is weak, grinds or judders, stop riding and go to a shop.',
};
