import type { Procedure } from './procedure.types.js';
import { INFLATE_TIRE_STEP, TIRE_TEST_STEP } from './shared/tire-steps.js';
import { TOOLS } from './shared/tools.js';
import { WHEEL_INSTALLATION_STEPS, WHEEL_REMOVAL_STEPS } from './shared/wheel-steps.js';

export const replaceTire: Procedure = {
  id: 'replace_tire',
  title: 'Replace the tire',
  summary: 'A worn or damaged tire can burst or lose grip without warning. Fit a new one.',
  indication: 'The tire is bald, bulging, deeply cut or cracked, or shows its casing.',
  difficulty: 'medium',
  estMinutes: 40,
  steps: [
    {
      instruction: 'Read the size on the old sidewall and get a tire and tube to match.',
      tip: 'These steps are for a tire with an inner tube. A tubeless tire also needs fresh sealant.',
      parts: ['Tire of the same size, rated for e-bikes', 'Inner tube with the same valve'],
    },
    ...WHEEL_REMOVAL_STEPS,
    { instruction: 'Let all the air out and remove any nut on the valve.' },
    {
      instruction: 'Push both edges of the tire into the middle of the rim, all the way round.',
      tip: 'This gives you the slack to get the tire off.',
    },
    {
      instruction: 'Lever one edge over the rim, then pull off the tube and the tire.',
      tools: [TOOLS.tireLevers],
    },
    {
      instruction: 'Check that the rim tape covers every spoke hole.',
      warning: 'If the rim is cracked or badly dented, stop and go to a shop.',
    },
    {
      instruction: 'Fit one edge of the new tire, with its arrow pointing the way the wheel turns.',
    },
    {
      instruction: 'Give the tube just enough air to hold its shape and tuck it in, valve first.',
      tools: [TOOLS.pump],
    },
    {
      instruction: 'Push the second edge over the rim with your hands, finishing at the valve.',
      warning: 'Look all round both sides for trapped tube. A trapped tube bursts when inflated.',
    },
    {
      instruction:
        'Inflate it part way and check that the line above the rim is even on both sides.',
      tip: 'If the line dips or rises, let the air out and work that spot into place.',
    },
    INFLATE_TIRE_STEP,
    ...WHEEL_INSTALLATION_STEPS,
    TIRE_TEST_STEP,
  ],
};
