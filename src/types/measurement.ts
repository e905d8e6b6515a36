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

export interface LimitPreset {
  label: string;
  description: string;
  limitValue: number;
  /** Set for a rotor, whose thickness when new depends on its maker. */
  nominalValue?: number;
  /** Set for pads, whose limit holds for one method only. */
  method?: MeasurementMethod;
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
}

export type MeasurementFormErrors = Partial<
  Record<Exclude<keyof MeasurementFormValues, 'part'>, string>
>;
