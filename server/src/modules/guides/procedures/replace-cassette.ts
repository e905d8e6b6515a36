import type { Procedure } from './procedure.types.js';
import { DRIVETRAIN_TEST_STEP, INDEX_GEARS_STEP } from './shared/drivetrain-steps.js';
import { SUPPLIES, TOOLS } from './shared/tools.js';
import { WHEEL_INSTALLATION_STEPS, WHEEL_REMOVAL_STEPS } from './shared/wheel-steps.js';

export const replaceCassette: Procedure = {
  id: 'replace_cassette',
  title: 'Replace the cassette',
  summary: 'Worn teeth let the chain slip under load. Fit a new cassette and chain together.',
  indication: 'Cassette teeth are hooked or broken, or the chain slips under load.',
  difficulty: 'hard',
  estMinutes: 60,
  appliesTo: { driveType: 'chain', wheelPosition: 'rear' },
  steps: [
    {
      instruction: 'Get a cassette with the same fitting, number of cogs and largest cog.',
      warning:
        'Many e-bikes have a screw-on freewheel instead, which needs its own remover. If your cogs have no lockring, go to a shop.',
      parts: ['Cassette to match'],
    },
    ...WHEEL_REMOVAL_STEPS,
    {
      instruction: 'Wrap the chain whip round a large cog to hold the cassette still.',
      tools: [TOOLS.gloves, 'Chain whip'],
    },
    {
      instruction: 'Undo the lockring anticlockwise with the lockring tool.',
      warning: 'It lets go suddenly. Keep your knuckles clear of the teeth.',
      tools: ['Cassette lockring tool', 'Large spanner'],
    },
    {
      instruction: 'Slide off the cogs and spacers.',
      tip: 'Keep any spacer that sat behind the largest cog. The new cassette may need it.',
    },
    {
      instruction: 'Clean the splines on the hub and give them a thin coat of grease.',
      tools: [TOOLS.cloths],
      parts: [SUPPLIES.grease],
    },
    {
      instruction: 'Slide on the new cogs and spacers in order, with their markings facing out.',
      tip: 'One spline is a different width, so each cog fits only one way.',
    },
    {
      instruction: 'Start the lockring by hand, then tighten it to its maker’s torque.',
      tip: 'SRAM gives 40 Nm and Shimano 29–49 Nm. A figure marked on the lockring comes first.',
      warning: 'No cog may wobble afterwards. If one does, a spacer is missing.',
      tools: [TOOLS.torqueWrench],
    },
    ...WHEEL_INSTALLATION_STEPS,
    {
      instruction: 'Fit a new chain with the same number of links, joined with a new quick link.',
      warning: 'Check that the quick link is fully locked. A worn chain ruins a new cassette.',
      tools: ['Chain tool', 'Quick-link pliers'],
      parts: ['Chain for your number of cogs, with quick link'],
    },
    INDEX_GEARS_STEP,
    DRIVETRAIN_TEST_STEP,
  ],
};
