import type { MeasurementMethod } from '@/types/measurement';

interface MethodInstructions {
  readingLabel: string;
  steps: string[];
}

const REMOVE_PADS_STEP =
  'Let the brake cool and take the pads out. Don’t pull the lever while they are out.';

const METHOD_INSTRUCTIONS: Record<MeasurementMethod, MethodInstructions> = {
  chain_checker: {
    readingLabel: 'Stretch on the checker',
    steps: [
      'Hook the checker over a roller on a taut run, away from the quick link.',
      'Lower the other tip without forcing it.',
      'Enter the largest figure whose tip drops in fully. If none does, use a ruler for an exact figure.',
    ],
  },
  chain_ruler: {
    readingLabel: 'Length of 12 links',
    steps: [
      'Put the ruler’s zero on the centre of a pin, on a taut run.',
      'Count 12 full links. Each is one outer and one inner plate.',
      'Read the centre of the last pin. A new chain spans 304.8\u00a0mm.',
    ],
  },
  pad_lining: {
    readingLabel: 'Lining thickness, without the plate',
    steps: [
      REMOVE_PADS_STEP,
      'Measure the lining alone, without the metal backing plate.',
      'Enter the thinnest spot of the two pads.',
    ],
  },
  pad_with_plate: {
    readingLabel: 'Pad thickness, with the plate',
    steps: [
      REMOVE_PADS_STEP,
      'Measure the lining and its metal backing plate together.',
      'Enter the thinnest spot of the two pads.',
    ],
  },
  rotor_thickness: {
    readingLabel: 'Rotor thickness',
    steps: [
      'Let the rotor cool. Keep the wheel still.',
      'Close a micrometer or calipers on the middle of the worn track. The outer edge wears less and reads too thick.',
      'Try three spots and enter the thinnest.',
    ],
  },
};

const UNDECIDED_PAD_INSTRUCTIONS: MethodInstructions = {
  readingLabel: 'Pad thickness',
  steps: ['Choose the limit first. It decides whether the backing plate counts.'],
};

export function getMethodInstructions(method: MeasurementMethod | null): MethodInstructions {
  return method ? METHOD_INSTRUCTIONS[method] : UNDECIDED_PAD_INSTRUCTIONS;
}
