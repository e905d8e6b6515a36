import type { BikeHistory } from './history.types.js';

const CHAIN_ELONGATION = { component: 'chain', nominalValue: 0, limitValue: 0.75 } as const;
const FRONT_PADS = { component: 'brake_pads', wheelPosition: 'front' } as const;
const REAR_PADS = { component: 'brake_pads', wheelPosition: 'rear' } as const;

const COMMUTER_HISTORY: BikeHistory = {
  bike: {
    nickname: 'Commuter',
    make: 'Tern',
    model: 'GSD',
    motorPosition: 'mid',
    brakeType: 'disc',
    driveType: 'chain',
  },
  photos: [
    // The first chain wears out and is replaced.
    { daysAgo: 352, component: 'chain', wearScore: 18 },
    {
      daysAgo: 270,
      component: 'chain',
      wearScore: 46,
      repair: { daysAgo: 268, serviceAction: 'serviced', note: 'Degreased and oiled.' },
    },
    {
      daysAgo: 168,
      component: 'chain',
      wearScore: 78,
      note: 'Skips on the hill after the bridge.',
      repair: { daysAgo: 164, serviceAction: 'replaced', note: 'New 10-speed e-bike chain.' },
    },
    // The second wears at a steady rate, which gives History a forecast.
    { daysAgo: 150, component: 'chain', wearScore: 8 },
    { daysAgo: 112, component: 'chain', wearScore: 20 },
    { daysAgo: 74, component: 'chain', wearScore: 31 },
    { daysAgo: 38, component: 'chain', wearScore: 44 },
    { daysAgo: 3, component: 'chain', wearScore: 55, doneStepCount: 3 },

    { daysAgo: 205, ...FRONT_PADS, wearScore: 22 },
    { daysAgo: 88, ...FRONT_PADS, wearScore: 57 },
    {
      daysAgo: 0,
      ...FRONT_PADS,
      wearScore: 88,
      isUnsafe: true,
      note: 'Scrapes when I brake hard.',
    },
    { daysAgo: 27, ...REAR_PADS, wearScore: 34 },
    { daysAgo: 14, component: 'cassette', wearScore: 31 },
    { daysAgo: 15, component: 'tire_rear', wearScore: 24 },
    // Old enough for Home to suggest a new scan.
    { daysAgo: 131, component: 'tire_front', wearScore: 16 },
    { daysAgo: 45, component: 'rotor_front', wearScore: 27 },
  ],
  unrecognisedPhotos: [{ daysAgo: 46, component: 'rotor_rear' }],
  sounds: [
    {
      daysAgo: 9,
      component: 'drivetrain',
      noiseCondition: 'pedalling',
      fileName: 'drivetrain-click.m4a',
      note: 'Clicks once per pedal turn.',
    },
  ],
  measurements: [
    { daysAgo: 166, ...CHAIN_ELONGATION, measuredValue: 0.8 },
    { daysAgo: 22, ...CHAIN_ELONGATION, measuredValue: 0.5 },
    { daysAgo: 44, component: 'rotor_rear', measuredValue: 1.92, nominalValue: 2, limitValue: 1.8 },
  ],
};

const WEEKENDER_HISTORY: BikeHistory = {
  bike: {
    nickname: 'Weekender',
    make: 'Ribble',
    model: 'Hybrid AL e',
    motorPosition: 'hub',
    brakeType: 'disc',
    driveType: 'chain',
  },
  photos: [
    {
      daysAgo: 236,
      component: 'tire_rear',
      wearScore: 74,
      repair: { daysAgo: 230, serviceAction: 'replaced', note: 'Fitted at the shop.' },
    },
    { daysAgo: 190, component: 'chain', wearScore: 12 },
    { daysAgo: 58, component: 'tire_rear', wearScore: 14 },
    { daysAgo: 19, component: 'chain', wearScore: 26 },
  ],
  unrecognisedPhotos: [],
  sounds: [],
  measurements: [
    { daysAgo: 20, ...FRONT_PADS, measuredValue: 3.4, nominalValue: 4, limitValue: 2.5 },
  ],
};

export const BIKE_HISTORIES = [COMMUTER_HISTORY, WEEKENDER_HISTORY];
