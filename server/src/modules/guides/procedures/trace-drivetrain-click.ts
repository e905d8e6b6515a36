import type { Procedure } from './procedure.types.js';
import { DRIVETRAIN_TEST_STEP, INDEX_GEARS_STEP } from './shared/drivetrain-steps.js';
import { TOOLS } from './shared/tools.js';

export const traceDrivetrainClick: Procedure = {
  id: 'trace_drivetrain_click',
  title: 'Trace a drivetrain click',
  summary: 'The rhythm of a click shows where it comes from. Check the likely parts in turn.',
  indication: 'The drivetrain clicks, creaks or knocks, and the source is not certain.',
  difficulty: 'medium',
  estMinutes: 40,
  steps: [
    {
      instruction: 'Lift the rear wheel, turn the pedals by hand and note how often it clicks.',
      tip: 'Every pedal turn: a crank or pedal. About every third turn: the chain. Also when coasting: the wheel.',
      warning: 'Keep fingers and clothing clear of the moving parts.',
    },
    {
      instruction: 'Rock each crank arm sideways and look it over for cracks.',
      warning: 'Do not ride with a cracked crank, or one that still moves after tightening.',
      tools: [TOOLS.light],
    },
    {
      instruction: 'Tighten the crank bolts to the torque in the bike’s manual.',
      tip: 'A loose crank is the commonest cause. If it has two pinch bolts, tighten them in turn.',
      tools: [TOOLS.hexKeys, TOOLS.torqueWrench],
    },
    {
      instruction: 'Spin and rock each pedal. Replace one that feels gritty or loose on its axle.',
    },
    {
      instruction: 'Tighten both pedals to the torque in their manual.',
      warning: 'The left pedal has a reverse thread: it tightens anticlockwise.',
      tools: ['Pedal spanner'],
    },
    { instruction: 'Check that the bolts of the front sprocket are tight.', isOptional: true },
    {
      appliesTo: { motorPosition: 'mid' },
      instruction: 'Check that the motor does not move in the frame when you press on a pedal.',
      warning: 'Leave a loose motor or sprocket lockring to a dealer. Never open the motor.',
    },
    {
      appliesTo: { driveType: 'chain' },
      instruction: 'Check every link of the chain, and flex a stiff one sideways to free it.',
      warning: 'Replace a chain with a cracked or bent link before you ride.',
    },
    INDEX_GEARS_STEP,
    {
      appliesTo: { driveType: 'belt' },
      instruction: 'Check the belt and sprockets for trapped grit and damaged teeth.',
      warning: 'Clean a belt with water only. Never oil it.',
    },
    {
      instruction: 'Squeeze the rear spokes in pairs to find a loose or broken one.',
      isOptional: true,
    },
    {
      instruction: 'Check that the saddle, rack, mudguards and kickstand are tight.',
      tip: 'A click that stops when you stand up usually comes from the saddle or its post.',
      isOptional: true,
    },
    {
      ...DRIVETRAIN_TEST_STEP,
      tip: 'If the click is still there, have a shop check the bearings and frame.',
    },
  ],
};
