import type { Procedure } from './procedure.types.js';
import { DRIVETRAIN_TEST_STEP } from './shared/drivetrain-steps.js';
import { TOOLS } from './shared/tools.js';

export const inspectBelt: Procedure = {
  id: 'inspect_belt',
  title: 'Clean and inspect the belt',
  summary: 'A belt needs only water and the right tension. A damaged one must be replaced.',
  indication: 'Any finding on a drive belt or its sprockets.',
  difficulty: 'easy',
  estMinutes: 20,
  appliesTo: { driveType: 'belt' },
  steps: [
    {
      instruction: 'Wash the belt and both sprockets with water and a soft brush.',
      warning: 'Never oil a belt, and never use degreaser or a pressure washer on it.',
      tools: ['Soft brush', 'Bucket of water'],
    },
    {
      instruction: 'Turn the pedals slowly and look at every tooth and both edges of the belt.',
      tip: 'It is normal for the blue coating to wear off the teeth.',
      warning: 'Keep your fingers out from between the belt and the sprockets.',
      tools: [TOOLS.light],
    },
    {
      instruction:
        'If you find lost teeth, cracks or frayed cords, stop and have a shop fit a new belt.',
      warning: 'A damaged belt can snap. Also replace one that has come off under load.',
    },
    { instruction: 'Check both sprockets for sharp or worn teeth and trapped stones.' },
    { instruction: 'Check that the belt runs straight and sits fully on both sprockets.' },
    {
      instruction: 'Measure the tension in several places and compare it with the bike’s manual.',
      tip: 'A loose belt skips and a tight one wears the bearings. A shop can reset it.',
      warning: 'Never lever, twist or fold a belt. That breaks the cords inside it.',
      tools: ['Belt tension gauge or the belt maker’s app'],
    },
    DRIVETRAIN_TEST_STEP,
  ],
};
