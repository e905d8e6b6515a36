import type { Procedure } from './procedure.types.js';
import {
  ALIGN_RIM_PAD_STEPS,
  BRAKE_TEST_STEP,
  CHECK_LEVER_STEP,
  CLEAN_RIM_STEP,
  COOL_BRAKE_STEP,
} from './shared/brake-steps.js';
import { TOOLS } from './shared/tools.js';

export const replaceRimPads: Procedure = {
  id: 'replace_rim_pads',
  title: 'Replace the rim brake pads',
  summary: 'Once their grooves are gone, pads stop you badly and damage the rim. Fit a new pair.',
  indication: 'Rim brake pads have lost their grooves, or are hardened, oily or grinding.',
  difficulty: 'easy',
  estMinutes: 30,
  appliesTo: { brakeType: 'rim' },
  steps: [
    {
      instruction: 'Get pads with the same fitting as the old ones, made for your rim’s material.',
      tip: 'Hydraulic rim brakes have clip-in pads. Follow their manual to swap and adjust them.',
      parts: ['Pair of rim brake pads'],
    },
    COOL_BRAKE_STEP,
    { instruction: 'Screw the barrel adjuster all the way in to slacken the cable.' },
    { instruction: 'Release the brake so that its arms swing open.' },
    {
      instruction: 'Unbolt one old pad and lay its washers out in order.',
      tip: 'Do one side at a time, and use the other as your pattern.',
      tools: [TOOLS.hexKeys],
    },
    {
      instruction: 'Fit the new pad loosely, with the washers in the same order.',
      warning:
        'Follow the arrow or the L and R marks. A pad fitted backwards can slide out of its holder.',
    },
    { instruction: 'Swap the pad on the other side in the same way.' },
    CLEAN_RIM_STEP,
    {
      instruction: 'Reconnect the brake.',
      warning: 'If the cable is frayed or rusty, have it replaced before you ride.',
    },
    ...ALIGN_RIM_PAD_STEPS,
    {
      instruction:
        'Screw the barrel adjuster out until the brake bites by half the lever’s travel.',
      tip: 'If one pad drags, turn the small centring screw on the brake arm.',
    },
    CHECK_LEVER_STEP,
    BRAKE_TEST_STEP,
  ],
};
