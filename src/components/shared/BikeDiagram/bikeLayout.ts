import type { Color } from '@/theme';
import type { Bike } from '@/types/api';

import type { Point } from '../geometry';

export type BikePartId =
  | 'chain'
  | 'cassette'
  | 'brake_pads_front'
  | 'brake_pads_rear'
  | 'tire_front'
  | 'tire_rear'
  | 'rotor_front'
  | 'rotor_rear'
  | 'motor';

export type BikePartColors = Partial<Record<BikePartId, Color>>;

export interface BikeEquipment {
  /** An unknown position is drawn as a mid motor. */
  motorPosition?: Bike['motorPosition'];
  /** An unknown type is drawn as disc brakes. */
  brakeType?: Bike['brakeType'];
  /** An unknown type is drawn as a chain. */
  driveType?: Bike['driveType'];
}

export const VIEW_BOX = { width: 340, height: 190 } as const;
export const REAR_AXLE: Point = { x: 70, y: 124 };
export const FRONT_AXLE: Point = { x: 270, y: 124 };
export const BOTTOM_BRACKET: Point = { x: 152, y: 134 };

/** A circle in view box units. */
interface HitArea extends Point {
  partId: BikePartId;
  radius: number;
}

/** Where areas overlap, the later one receives the press. */
export function getHitAreas({ motorPosition, brakeType, driveType }: BikeEquipment): HitArea[] {
  const hitAreas: HitArea[] = [
    { partId: 'tire_rear', ...REAR_AXLE, radius: 66 },
    { partId: 'tire_front', ...FRONT_AXLE, radius: 66 },
  ];

  if (brakeType === 'rim') {
    hitAreas.push(
      { partId: 'brake_pads_rear', x: 110, y: 92, radius: 24 },
      { partId: 'brake_pads_front', x: 250, y: 76, radius: 24 },
    );
  } else {
    hitAreas.push(
      { partId: 'rotor_rear', x: 58, y: 130, radius: 26 },
      { partId: 'rotor_front', x: 276, y: 128, radius: 26 },
      { partId: 'brake_pads_rear', x: 66, y: 92, radius: 22 },
      { partId: 'brake_pads_front', x: 243, y: 110, radius: 22 },
    );
  }

  hitAreas.push({ partId: 'chain', x: 122, y: 136, radius: 34 });
  if (driveType !== 'belt') hitAreas.push({ partId: 'cassette', x: 75, y: 125, radius: 16 });

  // A hub motor lies behind the rear wheel's other parts, so the battery represents it.
  if (motorPosition === 'hub') {
    hitAreas.push({ partId: 'motor', x: 198, y: 92, radius: 22 });
  } else if (motorPosition !== 'none') {
    hitAreas.push({ partId: 'motor', x: 170, y: 128, radius: 22 });
  }
  return hitAreas;
}
