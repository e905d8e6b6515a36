import type { NoiseCondition } from '@/types/api';
import type { PartId } from '@/types/part';

export const SOUND_AREAS = [
  { area: 'drivetrain', label: 'Drivetrain' },
  { area: 'brakes', label: 'Brakes' },
  { area: 'motor', label: 'Motor' },
  { area: 'other', label: 'Other' },
] as const;

export type SoundArea = (typeof SOUND_AREAS)[number]['area'];

export interface NoiseDetails {
  area: SoundArea;
  noiseCondition: NoiseCondition;
}

export const NOISE_CONDITIONS: { noiseCondition: NoiseCondition; label: string }[] = [
  { noiseCondition: 'pedalling', label: 'Pedalling' },
  { noiseCondition: 'coasting', label: 'Coasting' },
  { noiseCondition: 'braking', label: 'Braking' },
  { noiseCondition: 'assist', label: 'With motor assist' },
  { noiseCondition: 'unknown', label: 'Not sure' },
];

/** How to make the noise happen without riding. */
export const RECORDING_INSTRUCTIONS: Record<NoiseCondition, string> = {
  pedalling: 'Switch the bike off, raise the rear wheel and turn the pedals by hand.',
  coasting: 'Switch the bike off, raise the wheel and let it spin freely.',
  braking: 'Switch the bike off, walk it along and squeeze the brake.',
  assist: 'Put the bike on a stand with the driven wheel raised, then use walk assist.',
  unknown: 'Switch the bike off, then spin a wheel or turn the pedals until you hear it.',
};

export function getInitialArea(partId: PartId | undefined): SoundArea {
  return SOUND_AREAS.find(({ area }) => area === partId)?.area ?? 'drivetrain';
}
