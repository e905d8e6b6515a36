import type { Bike } from '@/types/api';
import { joinDetails } from './text';

const MOTOR_LABELS = { hub: 'Hub motor', mid: 'Mid motor', none: 'No motor' };

/** "Tern GSD · Mid motor", or an empty string for a bike with only a nickname. */
export function describeBike({ make, model, motorPosition }: Bike): string {
  const makeAndModel = [make, model].filter(Boolean).join(' ');
  return joinDetails(makeAndModel, motorPosition && MOTOR_LABELS[motorPosition]);
}
