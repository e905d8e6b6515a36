import type { Procedure } from './procedure.types.js';
import {
  DRIVETRAIN_TEST_STEP,
  LUBRICATE_CHAIN_STEP,
  MEASURE_CHAIN_STEP,
  WIPE_CHAIN_STEP,
} from './shared/drivetrain-steps.js';
import { SUPPLIES, TOOLS } from './shared/tools.js';

export const cleanChain: Procedure = {
  id: 'clean_chain',
  title: 'Clean and lubricate the chain',
  summary: 'A clean, oiled chain runs quietly and makes the cassette last longer.',
  indication: 'The chain is sound, dirty, dry or lightly rusted.',
  difficulty: 'easy',
  estMinutes: 20,
  appliesTo: { driveType: 'chain' },
  steps: [
    {
      instruction: 'Scrub the whole chain with degreaser, one section at a time.',
      tip: 'If pedalling backwards does not move the chain, lift the rear wheel and pedal forwards.',
      warning:
        'Keep your fingers away from the teeth, and degreaser away from the brakes and bearings.',
      tools: [TOOLS.gloves, TOOLS.brush],
      parts: [SUPPLIES.degreaser],
    },
    {
      instruction: 'Wipe the chain with a damp cloth, then dry it completely.',
      warning: 'Never use a pressure washer. If you see a cracked or bent link, replace the chain.',
      tools: [TOOLS.cloths],
    },
    MEASURE_CHAIN_STEP,
    LUBRICATE_CHAIN_STEP,
    WIPE_CHAIN_STEP,
    DRIVETRAIN_TEST_STEP,
  ],
};
