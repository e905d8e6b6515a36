import type { WheelPosition } from './api';

/** A measurable part, without its wheel. */
export type MeasuredPart = 'chain' | 'brake_pads' | 'rotor';

export type MeasurementMethod =
  'chain_checker' | 'chain_ruler' | 'pad_lining' | 'pad_with_plate' | 'rotor_thickness';

/** Percent elongation for a chain, otherwise a thickness in mm. */
export interface MeasurementValues {
  measuredValue: number;
  nominalValue: number;
  limitValue: number;
}

export type PadMethod = Extract<MeasurementMethod, 'pad_lining' | 'pad_with_plate'>;

export interface LimitPreset {
  label: string;
  description: string;
  limitValue: number;
  /** Set for a rotor, whose thickness when new depends on its maker. */
  nominalValue?: number;
  /** Set for pads, whose limit holds for one method only. */
  method?: PadMethod;
}

export interface MeasurementFormValues {
  part: MeasuredPart;
  wheelPosition: WheelPosition | null;
  /** `custom` takes `limitText`, and for a rotor `nominalText`. */
  preset: LimitPreset | 'custom' | null;
  /** Null for pads until the limit says whether the backing plate counts. */
  method: MeasurementMethod | null;
  limitText: string;
  nominalText: string;
  readingText: string;
  /** How the rider says that `readingText` was measured. Asked only for an ambiguous reading. */
  readingMethod: PadMethod | null;
}

export type MeasurementFormErrors = Partial<
  Record<Exclude<keyof MeasurementFormValues, 'part'>, string>
>;
