import type { Procedure } from './procedure.types.js';
import { DRIVETRAIN_TEST_STEP } from './shared/drivetrain-steps.js';
import { TOOLS } from './shared/tools.js';

export const replaceChain: Procedure = {
  id: 'replace_chain',
  title: 'Replace the chain',
  summary: 'A worn chain wears out the cassette and can snap under load. Fit a new one.',
  indication: 'The chain is elongated, deeply rusted, seized, bent or cracked.',
  difficulty: 'medium',
  estMinutes: 35,
  appliesTo: { driveType: 'chain' },
  steps: [
    {
      instruction: 'Count the rear cogs and get a chain made for that number.',
      tip: 'Cargo bikes and long frames may need an extra-long chain.',
      parts: ['Chain for your number of cogs, rated for e-bikes'],
    },
    {
      instruction: 'Shift onto the smallest cog to slacken the chain.',
      tip: 'With no derailleur, release the chain’s tension as the bike’s manual shows.',
    },
    {
      instruction: 'Photograph the chain’s path, especially through the derailleur.',
      isOptional: true,
    },
    {
      instruction:
        'Open the quick link, or push out a pin with the chain tool, and pull the chain off.',
      warning: 'Hold both ends. The derailleur springs back when the chain parts.',
      tools: [TOOLS.gloves, 'Quick-link pliers', 'Chain tool'],
    },
    {
      instruction: 'Brush the chainring, cogs and derailleur pulleys clean.',
      tools: [TOOLS.brush],
      isOptional: true,
    },
    {
      instruction: 'Shorten the new chain to the same number of links as the old one.',
      tip: 'Count the links, because the old chain has grown longer. Leave narrow inner links at both ends.',
      warning: 'A chain that is too short can tear the derailleur off.',
    },
    {
      instruction: 'Thread the new chain along the same path.',
      tip: 'If only one side has lettering, it faces outwards. On a chainring with wide and narrow teeth, match the links to them.',
    },
    {
      instruction: 'Join the ends with a new quick link, following any arrow on it.',
      warning:
        'Do not reuse the old link or push an old pin back in. Either can let go under load.',
      parts: ['Quick link to match, if the chain comes without one'],
    },
    {
      instruction:
        'With the link on the top run, hold the rear brake and press a pedal until it clicks.',
      warning: 'Check that both pins sit at the very end of their slots.',
    },
    {
      instruction: 'Turn the pedals by hand and check that the chain runs smoothly in every gear.',
      warning:
        'If you moved the rear wheel, retension the chain and tighten the axle as the manual shows.',
    },
    {
      ...DRIVETRAIN_TEST_STEP,
      tip: 'If a new chain skips on some cogs, the cassette is worn too.',
    },
  ],
};
