import type { ProcedureStep } from '../procedure.types.js';
import { TOOLS } from './tools.js';

export const DISC_PAD_REPLACEMENT_STEPS: ProcedureStep[] = [
  {
    instruction: 'Ease the old pads apart with a plastic tire lever.',
    tip: 'This resets the pistons. On a cable brake, wind the pad adjusters out instead.',
    warning: 'If the caliper is wet with oil, it is leaking. Stop and go to a shop.',
    tools: [TOOLS.tireLevers],
  },
  {
    instruction: 'Remove the pad pin and its clip.',
    tip: 'Some pads have no pin and are held by a magnet.',
    tools: ['Needle-nose pliers'],
  },
  { instruction: 'Slide out the old pads and their spring.' },
  {
    instruction: 'Wipe the inside of the caliper with isopropyl alcohol.',
    isOptional: true,
  },
  {
    instruction: 'Slide in the new pads and spring, with the linings facing each other.',
    warning: 'Always replace both pads. Do not touch the linings.',
  },
  {
    instruction:
      'Refit the pin through both pads, and secure it with its clip or by bending its end.',
    tip: 'A threaded pin needs very little force. Its torque is in the brake’s manual.',
    warning: 'Tug the pads to check that they are held. Loose pads can fall out.',
  },
];

export const CHECK_PAD_CLEARANCE_STEP: ProcedureStep = {
  instruction: 'Spin the wheel and check that it runs freely.',
  tip: 'On a cable brake, first wind the pad adjusters in until the pads just clear the rotor.',
};
