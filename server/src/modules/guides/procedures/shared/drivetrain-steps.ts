import type { ProcedureStep } from '../procedure.types.js';
import { SUPPLIES, TOOLS } from './tools.js';

export const MEASURE_CHAIN_STEP: ProcedureStep = {
  appliesTo: { driveType: 'chain' },
  instruction: 'Measure the chain for wear.',
  tip: 'Replace it at 0.5% with 11 or more cogs, or 0.75% with 5 to 10. By ruler, 12 full links are 304.8 mm when new and worn at 306.4 mm.',
  tools: [TOOLS.chainChecker],
};

export const LUBRICATE_CHAIN_STEP: ProcedureStep = {
  appliesTo: { driveType: 'chain' },
  instruction: 'Put one drop of chain lubricant on each roller.',
  tip: 'Start at the quick link, so that you know when you have been all the way round.',
  warning: 'Keep lubricant off the brakes and rims, and never spray it. Never oil a toothed belt.',
  parts: [SUPPLIES.chainLubricant],
};

export const WIPE_CHAIN_STEP: ProcedureStep = {
  appliesTo: { driveType: 'chain' },
  instruction: 'Wait a few minutes, then wipe the outside of the chain dry.',
  tip: 'Lubricant works inside the rollers. What stays outside only collects grit.',
  tools: [TOOLS.cloths],
};

export const INDEX_GEARS_STEP: ProcedureStep = {
  appliesTo: { driveType: 'chain' },
  instruction: 'Turn the barrel adjuster a quarter turn at a time until each click moves one cog.',
  tip: 'Slow onto bigger cogs: turn it anticlockwise. Slow onto smaller ones: clockwise. For electronic or hub gears, follow their manual.',
  warning:
    'If the chain goes past the biggest or smallest cog, stop and have a shop set the limits.',
};

export const DRIVETRAIN_TEST_STEP: ProcedureStep = {
  instruction: 'Final test: ride gently through every gear, seated and away from traffic.',
  warning: 'If anything skips or slips, do not pedal hard or stand up. Have a shop look at it.',
};
