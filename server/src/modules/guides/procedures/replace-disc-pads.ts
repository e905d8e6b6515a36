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
    ...DISC_PAD_REPLACEMENT_STEPS,
    CLEAN_ROTOR_STEP,
    ...WHEEL_INSTALLATION_STEPS,
    CHECK_PAD_CLEARANCE_STEP,
    ...CENTRE_CALIPER_STEPS,
    CHECK_LEVER_STEP,
    ...BED_IN_STEPS,
    BRAKE_TEST_STEP,
  ],
};
