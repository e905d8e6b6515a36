import type { WheelPosition } from '@/types/api';
import type { MeasuredPart, MeasurementValues } from '@/types/measurement';
import type { PartFields } from '@/types/part';
import { NEW_CHAIN_LENGTH_MM } from './measurementLimits';

export type MeasurementUnit = '%' | 'mm';

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)\s*(?:%|mm)?$/i;

/** Accepts a decimal comma, surrounding spaces and a trailing unit. Null for anything else. */
export function parseDecimal(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text.trim().replace(',', '.'));
  return match ? Number(match[1]) : null;
}

/** "0.5%" or "1.45 mm", without floating-point noise. */
export function formatQuantity(value: number, unit: MeasurementUnit): string {
  return `${Number(value.toFixed(3))}${unit === 'mm' ? '\u00a0' : ''}${unit}`;
}

/** The percent elongation of 12 links that span `lengthMm`, to two decimals. */
export function calculateElongation(lengthMm: number): number {
  const percent = (lengthMm / NEW_CHAIN_LENGTH_MM - 1) * 100;
  return Math.max(0, Number(percent.toFixed(2)));
}

export function getValueUnit(part: MeasuredPart): MeasurementUnit {
  return part === 'chain' ? '%' : 'mm';
}

/** `fields` must identify a measurable part. */
export function toMeasuredPart({ component, wheelPosition }: PartFields): {
  part: MeasuredPart;
  wheelPosition: WheelPosition | null;
} {
  if (component === 'rotor_front') return { part: 'rotor', wheelPosition: 'front' };
  if (component === 'rotor_rear') return { part: 'rotor', wheelPosition: 'rear' };
  return { part: component === 'chain' ? 'chain' : 'brake_pads', wheelPosition };
}

/** A queued or uploaded scan. Its values are null unless it is a measurement. */
export type MeasuredScan = PartFields & Record<keyof MeasurementValues, number | null>;

interface MeasurementDescription {
  measured: string;
  nominal: string;
  limit: string;
  /** "0.05 mm past the limit". */
  margin: string;
}

function describeMargin(
  { measuredValue, limitValue, nominalValue }: MeasurementValues,
  unit: MeasurementUnit,
): string {
  const margin = (limitValue - measuredValue) * Math.sign(limitValue - nominalValue);
  if (margin === 0) return 'At the limit';
  const amount = formatQuantity(Math.abs(margin), unit);
  return margin > 0 ? `${amount} left before the limit` : `${amount} past the limit`;
}

/** Null for a scan that is not a measurement. */
export function describeMeasurement(scan: MeasuredScan): MeasurementDescription | null {
  const { measuredValue, nominalValue, limitValue } = scan;
  if (measuredValue === null || nominalValue === null || limitValue === null) return null;

  const unit = getValueUnit(toMeasuredPart(scan).part);
  return {
    measured: formatQuantity(measuredValue, unit),
    nominal: formatQuantity(nominalValue, unit),
    limit: formatQuantity(limitValue, unit),
    margin: describeMargin({ measuredValue, nominalValue, limitValue }, unit),
  };
}
