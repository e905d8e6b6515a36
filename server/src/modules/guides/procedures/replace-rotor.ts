import type { Procedure } from './procedure.types.js';
import {
  BED_IN_STEPS,
  BRAKE_TEST_STEP,
  CENTRE_CALIPER_STEPS,
  CHECK_LEVER_STEP,
  CLEAN_ROTOR_STEP,
  COOL_BRAKE_STEP,
} from './shared/brake-steps.js';
import { CHECK_PAD_CLEARANCE_STEP, DISC_PAD_REPLACEMENT_STEPS } from './shared/disc-pad-steps.js';
import { TOOLS } from './shared/tools.js';
import { WHEEL_INSTALLATION_STEPS, WHEEL_REMOVAL_STEPS } from './shared/wheel-steps.js';

export const replaceRotor: Procedure = {
  id: 'replace_rotor',
  title: 'Replace the brake rotor',
  summary: 'A thin or cracked rotor can break under hard braking. Fit a new one, with new pads.',
  indication: 'The rotor is cracked, deeply scored, badly bent or at its minimum thickness.',
  difficulty: 'hard',
  estMinutes: 60,
  appliesTo: { brakeType: 'disc' },
  steps: [
    COOL_BRAKE_STEP,
    {
      instruction:
        'Measure the braking track and compare it with the minimum stamped on the rotor.',
      tip: 'Look for “MIN TH”. It differs by maker: Shimano’s is 1.5 mm and Magura’s 1.8 mm.',
      tools: [TOOLS.vernierCaliper],
      isOptional: true,
    },
    {
      instruction: 'Get a rotor of the same diameter, thickness and mount as the original.',
      tip: 'The mount is either six bolts or a single centre lockring.',
      parts: ['Rotor to match, with new bolts or lockring'],
    },
    {
      instruction: 'Get new pads for your caliper too.',
      tip: 'Old pads are grooved to the old rotor and would spoil the new one.',
      parts: ['Pair of disc pads for your caliper, with spring'],
    },
    ...WHEEL_REMOVAL_STEPS,
    {
      instruction: 'Undo the rotor’s bolts or lockring and lift the rotor off.',
      tip: 'Press the tool in hard, as the bolt heads strip easily. Keep any spacer or sensor magnet.',
      warning: 'The edge of a worn rotor is sharp.',
      tools: [TOOLS.rotorTool],
    },
    { instruction: 'Wipe the rotor’s seat on the hub clean.', tools: [TOOLS.cloths] },
    {
      instruction: 'Fit the new rotor with its arrow pointing the way the wheel turns.',
      tip: 'Hold it by the spokes in its middle. Put any spacer or magnet back where it was.',
    },
    {
      instruction:
        'Tighten the lockring, or the bolts in a star pattern, to the rotor maker’s torque.',
      tip: 'A centre lockring usually takes 40 Nm. Bolts take far less and differ by maker, so check the packet.',
      warning: 'Use every bolt, and do not grease them. A loose rotor can tear off the hub.',
      tools: [TOOLS.torqueWrench],
    },
    CLEAN_ROTOR_STEP,
    ...DISC_PAD_REPLACEMENT_STEPS,
    ...WHEEL_INSTALLATION_STEPS,
    CHECK_PAD_CLEARANCE_STEP,
    ...CENTRE_CALIPER_STEPS,
    CHECK_LEVER_STEP,
    ...BED_IN_STEPS,
    BRAKE_TEST_STEP,
  ],
};
