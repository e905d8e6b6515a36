import type { Procedure } from './procedure.types.js';
import {
  BED_IN_STEPS,
  BRAKE_TEST_STEP,
  CENTRE_CALIPER_STEPS,
  CHECK_LEVER_STEP,
  CLEAN_ROTOR_STEP,
  COOL_BRAKE_STEP,
} from './shared/brake-steps.js';
import { TOOLS } from './shared/tools.js';
import { WHEEL_INSTALLATION_STEPS, WHEEL_REMOVAL_STEPS } from './shared/wheel-steps.js';

export const replaceDiscPads: Procedure = {
  id: 'replace_disc_pads',
  title: 'Replace the disc brake pads',
  summary: 'Fit a new pair of pads and bed them in to get full braking back.',
  indication: 'Disc brake pads are thin, cracked, oily or grinding.',
  difficulty: 'medium',
  estMinutes: 40,
  appliesTo: { brakeType: 'disc' },
  steps: [
    {
      instruction: 'Read the model name on the brake caliper and get pads made for it.',
      tip: 'A rotor marked “resin only” must not be used with metal pads.',
      warning: 'This guide is for disc brakes, which grip a metal disc at the centre of the wheel.',
      parts: ['Pair of disc pads for your caliper, with spring'],
    },
    COOL_BRAKE_STEP,
    ...WHEEL_REMOVAL_STEPS,
    {
      instruction: 'Take the spacer out and ease the old pads apart with a plastic tire lever.',
      tip: 'This resets the pistons. On a cable brake, wind the pad adjusters out instead.',
      warning: 'If the caliper is wet with oil, it is leaking. Stop and go to a shop.',
      tools: [TOOLS.tireLevers],
    },
    {
      instruction: 'Remove the pad pin and its clip.',
      tip: 'Some pads have no pin and are held by a magnet.',
      tools: ['Needle-nose pliers'],
    },
    { instruction: 'Slide out the old pads and their spring.' },
    {
      instruction: 'Wipe the inside of the caliper with isopropyl alcohol.',
      isOptional: true,
    },
    {
      instruction: 'Slide in the new pads and spring, with the linings facing each other.',
      warning: 'Always replace both pads. Do not touch the linings.',
    },
    {
      instruction:
        'Refit the pin through both pads, and secure it with its clip or by bending its end.',
      tip: 'A threaded pin needs very little force. Its torque is in the brake’s manual.',
      warning: 'Tug the pads to check that they are held. Loose pads can fall out.',
    },
    CLEAN_ROTOR_STEP,
    ...WHEEL_INSTALLATION_STEPS,
    {
      instruction: 'Spin the wheel and check that it runs freely.',
      tip: 'On a cable brake, first wind the pad adjusters in until the pads just clear the rotor.',
    },
    ...CENTRE_CALIPER_STEPS,
    CHECK_LEVER_STEP,
    ...BED_IN_STEPS,
    BRAKE_TEST_STEP,
  ],
};
