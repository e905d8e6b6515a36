import type { Component } from '../scans/scans.schemas.js';
import type { ScannedPart } from './guides.types.js';
import type {
  Equipment,
  EquipmentCondition,
  KnownEquipment,
} from './procedures/procedure.types.js';

type ConditionResult = 'met' | 'unmet' | 'unknown';

const WHEEL_POSITION_BY_COMPONENT: Partial<Record<Component, Equipment['wheelPosition']>> = {
  tire_front: 'front',
  tire_rear: 'rear',
  rotor_front: 'front',
  rotor_rear: 'rear',
  cassette: 'rear',
};

const LABEL_BY_VALUE: Record<Equipment[keyof Equipment], string> = {
  disc: 'disc brake',
  rim: 'rim brake',
  chain: 'chain drive',
  belt: 'belt drive',
  hub: 'hub motor',
  mid: 'mid motor',
  none: 'bike without a motor',
  front: 'front wheel',
  rear: 'rear wheel',
  motor: 'wheel with a hub motor',
  plain: 'wheel without a motor',
};

export function getEquipment({ component, wheelPosition, bike }: ScannedPart): KnownEquipment {
  const { brakeType, driveType, motorPosition } = bike;
  return {
    brakeType,
    driveType,
    motorPosition,
    wheelPosition: WHEEL_POSITION_BY_COMPONENT[component] ?? wheelPosition,
    // A bike does not record which wheel holds its hub motor, so wheelHub is never 'motor'.
    wheelHub: motorPosition === 'mid' || motorPosition === 'none' ? 'plain' : null,
  };
}

function getConditionEntries(
  condition: EquipmentCondition,
): [keyof Equipment, Equipment[keyof Equipment]][] {
  return Object.entries(condition) as [keyof Equipment, Equipment[keyof Equipment]][];
}

export function evaluateCondition(
  equipment: KnownEquipment,
  condition: EquipmentCondition = {},
): ConditionResult {
  const entries = getConditionEntries(condition);
  if (entries.every(([key, value]) => equipment[key] === value)) return 'met';

  const isContradicted = entries.some(
    ([key, value]) => equipment[key] !== null && equipment[key] !== value,
  );
  return isContradicted ? 'unmet' : 'unknown';
}

/** Names the parts of `condition` that the rider has to check, such as "Disc brake only: ". */
export function formatConditionPrefix(
  equipment: KnownEquipment,
  condition: EquipmentCondition = {},
): string {
  const label = getConditionEntries(condition)
    .filter(([key]) => equipment[key] === null)
    .map(([, value]) => LABEL_BY_VALUE[value])
    .join(' with ');
  return label && `${label.charAt(0).toUpperCase()}${label.slice(1)} only: `;
}
