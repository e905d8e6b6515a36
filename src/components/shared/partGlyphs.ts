import type { Bike } from '@/types/api';
import type { PartId } from '@/types/part';
import type { PartGlyphName } from './PartGlyph';

const GLYPH_NAMES: Record<PartId, PartGlyphName> = {
  chain: 'chain',
  brake_pads_front: 'brake_pads',
  brake_pads_rear: 'brake_pads',
  tire_front: 'tire',
  tire_rear: 'tire',
  rotor_front: 'rotor',
  rotor_rear: 'rotor',
  cassette: 'cassette',
  drivetrain: 'drivetrain',
  brakes: 'rotor',
  motor: 'motor',
  other: 'other',
};

export function getPartGlyphName(partId: PartId, bike: Bike | undefined): PartGlyphName {
  return partId === 'chain' && bike?.driveType === 'belt' ? 'belt' : GLYPH_NAMES[partId];
}
