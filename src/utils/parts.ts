import type { Bike } from '@/types/api';
import type { PartFields, PartId } from '@/types/part';

const PART_LABELS: Record<PartId, string> = {
  chain: 'Chain',
  brake_pads_front: 'Front brake pads',
  brake_pads_rear: 'Rear brake pads',
  tire_front: 'Front tire',
  tire_rear: 'Rear tire',
  rotor_front: 'Front rotor',
  rotor_rear: 'Rear rotor',
  cassette: 'Cassette',
  drivetrain: 'Drivetrain noise',
  brakes: 'Brake noise',
  motor: 'Motor noise',
  other: 'Other',
};

const WEAR_PART_IDS: PartId[] = [
  'chain',
  'brake_pads_front',
  'brake_pads_rear',
  'tire_front',
  'tire_rear',
  'rotor_front',
  'rotor_rear',
  'cassette',
];

/** Every part and sound area, in display order. */
export const PART_IDS: PartId[] = [...WEAR_PART_IDS, 'drivetrain', 'brakes', 'motor', 'other'];

export function getPartId({ component, wheelPosition }: PartFields): PartId {
  return component === 'brake_pads' ? `brake_pads_${wheelPosition ?? 'front'}` : component;
}

export function getPartFields(partId: PartId): PartFields {
  if (partId === 'brake_pads_front') return { component: 'brake_pads', wheelPosition: 'front' };
  if (partId === 'brake_pads_rear') return { component: 'brake_pads', wheelPosition: 'rear' };
  return { component: partId, wheelPosition: null };
}

/** Keeps the order of `items` within each part. */
export function groupByPartId<T extends PartFields>(items: readonly T[]): Map<PartId, T[]> {
  const itemsByPartId = new Map<PartId, T[]>();
  for (const item of items) {
    const partId = getPartId(item);
    const partItems = itemsByPartId.get(partId) ?? [];
    partItems.push(item);
    itemsByPartId.set(partId, partItems);
  }
  return itemsByPartId;
}

/** The API files a belt under the `chain` component, so the label depends on the bike. */
export function getPartLabel(partId: PartId, bike: Bike | undefined): string {
  return partId === 'chain' && bike?.driveType === 'belt' ? 'Belt' : PART_LABELS[partId];
}

/** False for the sound areas and `other`, which do not identify one replaceable part. */
export function isWearPart(partId: PartId): boolean {
  return WEAR_PART_IDS.includes(partId);
}

/** The wearing parts that this bike has, in display order. */
export function getBikePartIds(bike: Bike): PartId[] {
  return WEAR_PART_IDS.filter((partId) => {
    if (partId === 'rotor_front' || partId === 'rotor_rear') return bike.brakeType !== 'rim';
    return partId !== 'cassette' || bike.driveType !== 'belt';
  });
}

/** The parts of this bike whose wear limit is a figure that the rider can measure. */
export function getMeasurablePartIds(bike: Bike): PartId[] {
  const chainIds: PartId[] = bike.driveType === 'belt' ? [] : ['chain'];
  const discBrakeIds: PartId[] =
    bike.brakeType === 'rim'
      ? []
      : ['brake_pads_front', 'brake_pads_rear', 'rotor_front', 'rotor_rear'];
  return [...chainIds, ...discBrakeIds];
}

/** True for the areas that only a recording can check. */
export function isSoundArea(partId: PartId): boolean {
  return !isWearPart(partId) && partId !== 'other';
}
