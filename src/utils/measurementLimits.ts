import type { LimitPreset, MeasuredPart, MeasurementValues } from '@/types/measurement';

export type ValueRange = [min: number, max: number];

/** The ranges that the API accepts. e2e/measurementRanges.e2e.ts keeps the two equal. */
export const PLAUSIBLE_RANGES: Record<MeasuredPart, Record<keyof MeasurementValues, ValueRange>> = {
  chain: { measuredValue: [0, 3], nominalValue: [0, 0], limitValue: [0.25, 1.5] },
  brake_pads: { measuredValue: [0, 6], nominalValue: [1, 6], limitValue: [0.3, 4] },
  rotor: { measuredValue: [0.5, 3.5], nominalValue: [1.5, 3.5], limitValue: [1, 3] },
};

/** One maker's limit is wrong for another's part, so each preset names whose figure it is. */
export const LIMIT_PRESETS: Record<MeasuredPart, LimitPreset[]> = {
  chain: [
    { label: '11 speeds or more', description: 'Park Tool’s limit', limitValue: 0.5 },
    { label: '5 to 10 speeds', description: 'Park Tool’s limit', limitValue: 0.75 },
    { label: 'Single rear cog', description: 'Park Tool’s limit', limitValue: 1 },
  ],
  brake_pads: [
    { label: 'Shimano', description: 'Lining only', limitValue: 0.5, method: 'pad_lining' },
    { label: 'SRAM', description: 'With backing plate', limitValue: 3, method: 'pad_with_plate' },
    {
      label: 'Magura MT',
      description: 'With backing plate',
      limitValue: 2.5,
      method: 'pad_with_plate',
    },
  ],
  rotor: [
    { label: 'Shimano', description: '1.8 mm when new', limitValue: 1.5, nominalValue: 1.8 },
    {
      label: 'SRAM',
      description: '1.85 mm when new. Not HS2.',
      limitValue: 1.55,
      nominalValue: 1.85,
    },
    { label: 'Magura', description: '2 mm when new', limitValue: 1.8, nominalValue: 2 },
  ],
};

// Typical figures, not any maker's: they scale the score and never decide whether a pad is worn out.
export const NEW_PAD_LINING_MM = 2;
export const NEW_PAD_WITH_PLATE_MM = 4;

/** Below the thickness of a bare backing plate, so a thinner reading can only be lining. */
export const MIN_BACKING_PLATE_MM = 1.2;

/** A lower limit is one for the lining alone. */
export const MIN_LIMIT_WITH_PLATE_MM = 2;

/** 12 full links, from pin centre to pin centre. */
export const NEW_CHAIN_LENGTH_MM = 304.8;

/** Allows for a new chain read slightly short, and ends within the plausible elongation. */
export const CHAIN_LENGTH_RANGE_MM: ValueRange = [304, 313.9];
