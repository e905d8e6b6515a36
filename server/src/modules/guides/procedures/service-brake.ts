import type { Procedure } from './procedure.types.js';
import {
  ALIGN_RIM_PAD_STEPS,
  BED_IN_STEPS,
  BRAKE_TEST_STEP,
  CENTRE_CALIPER_STEPS,
  CHECK_LEVER_STEP,
  CLEAN_RIM_STEP,
  CLEAN_ROTOR_STEP,
  COOL_BRAKE_STEP,
} from './shared/brake-steps.js';
import { TOOLS } from './shared/tools.js';

export const serviceBrake: Procedure = {
  id: 'service_brake',
  title: 'Clean and align the brake',
  summary: 'Clean surfaces and well-aligned pads keep a brake strong and quiet.',
  indication: 'The brake is sound, dirty, squealing or rubbing, and its parts have life left.',
  difficulty: 'easy',
  estMinutes: 30,
  steps: [
    COOL_BRAKE_STEP,
    {
      instruction: 'Check that the wheel is tight and sits straight in the bike.',
      tip: 'A wheel that is not fully seated makes any brake rub.',
    },
    {
      appliesTo: { brakeType: 'disc' },
      instruction: 'Shine a light into the caliper and check how much is left of both pads.',
      tip: 'Shimano’s minimum is 0.5 mm of lining. With the backing plate, SRAM’s is 3 mm and Magura’s 2.5 mm.',
      warning: 'Replace pads that are worn out or oily. Cleaning does not make oily pads safe.',
      tools: [TOOLS.light],
    },
    {
      appliesTo: { brakeType: 'rim' },
      instruction: 'Release the brake and pick any grit or metal out of the pads.',
      warning: 'Replace pads whose grooves are gone.',
      tools: ['Small pick'],
    },
    CLEAN_ROTOR_STEP,
    CLEAN_RIM_STEP,
    { appliesTo: { brakeType: 'rim' }, instruction: 'Reconnect the brake.' },
    { instruction: 'Lift the wheel, spin it and listen for rubbing.' },
    ...CENTRE_CALIPER_STEPS,
    ...ALIGN_RIM_PAD_STEPS,
    CHECK_LEVER_STEP,
    ...BED_IN_STEPS,
    BRAKE_TEST_STEP,
  ],
};
