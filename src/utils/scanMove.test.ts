import { buildBike, buildScan } from '@test/factories';
import type { Bike, Scan } from '@/types/api';
import { canMoveScan } from './scanMove';

type MoveCase = [title: string, scan: Partial<Scan>, targetBike: Partial<Bike>];

const PADS = { component: 'brake_pads', wheelPosition: 'front' } as const;

it.each<MoveCase>([
  ['a rotor to a bike with rim brakes', { component: 'rotor_rear' }, { brakeType: 'rim' }],
  ['a cassette to a bike with a belt', { component: 'cassette' }, { driveType: 'belt' }],
  ['a chain to a bike with a belt', { component: 'chain' }, { driveType: 'belt' }],
  [
    'measured pads to a bike with rim brakes',
    { ...PADS, kind: 'measurement' },
    { brakeType: 'rim' },
  ],
])('refuses to move %s', (_title, scan, targetBike) => {
  expect(canMoveScan(buildScan(scan), buildBike(), buildBike(targetBike))).toBe(false);
});

it.each<MoveCase>([
  ['a rotor to a bike of unknown brakeType', { component: 'rotor_rear' }, { brakeType: null }],
  ['a chain to a bike with a chain', { component: 'chain' }, { driveType: 'chain' }],
  ['a recording to any bike', { kind: 'audio', component: 'brakes' }, { brakeType: 'rim' }],
])('allows moving %s', (_title, scan, targetBike) => {
  expect(canMoveScan(buildScan(scan), buildBike(), buildBike(targetBike))).toBe(true);
});
