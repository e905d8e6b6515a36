import type { Procedure } from './procedure.types.js';
import { INFLATE_TIRE_STEP, TIRE_TEST_STEP } from './shared/tire-steps.js';
import { TOOLS } from './shared/tools.js';

export const inspectTire: Procedure = {
  id: 'inspect_tire',
  title: 'Inspect and inflate the tire',
  summary: 'Check all the way round the tire and set its pressure. Low pressure ruins sidewalls.',
  indication: 'The tire is sound, soft or partly worn, with no casing showing and no bulge.',
  difficulty: 'easy',
  estMinutes: 15,
  steps: [
    {
      instruction: 'Wipe the tread and both sidewalls clean.',
      tools: [TOOLS.cloths],
      isOptional: true,
    },
    {
      instruction: 'Turn the wheel slowly and look over the whole tread.',
      tip: 'Start at the valve, so that you know when you have been all the way round.',
      warning:
        'Replace the tire if threads or the coloured puncture layer show, or its wear dimples are gone.',
      tools: [TOOLS.light],
    },
    {
      instruction: 'Pick out any glass, flint or wire.',
      warning: 'Use tweezers, not your fingers, and keep your face clear.',
      tools: ['Tweezers'],
    },
    {
      instruction: 'Check both sidewalls for cuts, cracks and bulges.',
      warning: 'A bulge, or a cut that reaches the threads, can burst. Do not ride on it.',
    },
    {
      appliesTo: { brakeType: 'rim' },
      instruction: 'Hold the brake on and check that neither pad touches the tire.',
    },
    INFLATE_TIRE_STEP,
    { instruction: 'Spin the wheel and check that the tire runs straight and clears the frame.' },
    TIRE_TEST_STEP,
  ],
};
