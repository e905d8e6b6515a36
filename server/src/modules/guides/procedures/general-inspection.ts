import type { Procedure } from './procedure.types.js';
import { MEASURE_CHAIN_STEP } from './shared/drivetrain-steps.js';
import { TOOLS } from './shared/tools.js';

export const generalInspection: Procedure = {
  id: 'general_inspection',
  title: 'Check the whole bike',
  summary: 'Work through the parts that keep you safe, and take anything doubtful to a shop.',
  indication: 'No other procedure covers the findings.',
  difficulty: 'easy',
  estMinutes: 25,
  steps: [
    {
      instruction: 'Look over the frame, fork, handlebar and rims for cracks and dents.',
      tip: 'Look closely at the welds. A line in the paint can be a crack.',
      warning: 'Do not ride with a cracked or bent part. Go to a shop.',
      tools: [TOOLS.light],
    },
    {
      instruction: 'Check that both wheels are tight, spin straight and do not rock sideways.',
      tools: [TOOLS.hexKeys],
    },
    {
      appliesTo: { motorPosition: 'hub' },
      instruction:
        'Check that the motor’s axle nuts and torque arm are tight and its cable is undamaged.',
      tools: [TOOLS.axleSpanner],
    },
    {
      instruction:
        'Check both tires for cuts and bulges, and inflate them to the range on the sidewall.',
      tools: [TOOLS.pump],
    },
    {
      instruction: 'Squeeze each brake lever hard and check that it locks its wheel.',
      warning: 'If a lever reaches the handlebar or fluid leaks, do not ride.',
    },
    { instruction: 'Look at all the brake pads and check that none is worn out.' },
    {
      instruction: 'Hold the front brake and rock the bike. A knock at the steering needs a shop.',
    },
    {
      instruction:
        'Grip the front wheel between your knees and check that the handlebar will not twist.',
    },
    { instruction: 'Rock the cranks and pedals and check that nothing is loose.' },
    { ...MEASURE_CHAIN_STEP, isOptional: true },
    {
      appliesTo: { driveType: 'belt' },
      instruction: 'Check the belt for cracks, fraying and lost teeth.',
      warning: 'Never oil a belt.',
    },
    {
      instruction: 'Check that the saddle, rack, mudguards, lights and kickstand are tight.',
      isOptional: true,
    },
    {
      instruction:
        'Final test: if you found no fault, ride slowly away from traffic and try the brakes and gears.',
      warning: 'If anything feels loose or wrong, stop and go to a shop.',
    },
  ],
};
