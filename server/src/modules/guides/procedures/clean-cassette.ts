import type { Procedure } from './procedure.types.js';
import {
  DRIVETRAIN_TEST_STEP,
  INDEX_GEARS_STEP,
  LUBRICATE_CHAIN_STEP,
  MEASURE_CHAIN_STEP,
  WIPE_CHAIN_STEP,
} from './shared/drivetrain-steps.js';
import { SUPPLIES, TOOLS } from './shared/tools.js';

export const cleanCassette: Procedure = {
  id: 'clean_cassette',
  title: 'Clean the cassette and index the gears',
  summary: 'Clean cogs and a well-adjusted derailleur shift crisply and wear slowly.',
  indication: 'The cassette is sound or dirty, or the gears rattle or shift slowly.',
  difficulty: 'medium',
  estMinutes: 35,
  appliesTo: { driveType: 'chain' },
  steps: [
    { instruction: 'Support the bike with the rear wheel off the ground.' },
    {
      instruction: 'Scrub the cogs and the derailleur pulleys with degreaser.',
      warning:
        'Put it on with the brush, never as a spray. Keep it off the brakes and out of the hub.',
      tools: [TOOLS.gloves, TOOLS.brush],
      parts: [SUPPLIES.degreaser],
    },
    {
      instruction: 'Pull the edge of a cloth between each pair of cogs until they are dry.',
      tools: [TOOLS.cloths],
    },
    {
      instruction: 'Look for hooked, bent or broken teeth.',
      tip: 'Some teeth are made short or twisted to help shifting. Compare a cog you use a lot with one you rarely use.',
    },
    MEASURE_CHAIN_STEP,
    LUBRICATE_CHAIN_STEP,
    WIPE_CHAIN_STEP,
    {
      instruction: 'From behind, check that the derailleur pulleys hang straight under the cog.',
      warning: 'A bent derailleur can swing into the spokes. Have a shop straighten it.',
    },
    INDEX_GEARS_STEP,
    DRIVETRAIN_TEST_STEP,
  ],
};
