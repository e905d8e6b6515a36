import type { NoiseCause } from './cause.types.js';

export const MOTOR_CAUSES: NoiseCause[] = [
  {
    title: 'Normal motor hum',
    explanation:
      'An even hum or whine that comes and goes with the assistance is normal, unless it is louder than it used to be.',
    check:
      'Compare the sound with the assistance on and off, and see a dealer if it is new or growing.',
    safetyRisk: 'safe',
    procedureId: 'check_motor',
    areas: ['motor', 'drivetrain'],
    conditions: ['assist', 'pedalling'],
    patterns: ['tonal'],
  },
  {
    title: 'Worn motor gears or bearings',
    explanation:
      'Grinding, clicking or a new, harsh whine only under assistance points to wear inside the motor.',
    check:
      'If the noise stops with the assistance off, have a dealer check the motor before you ride. Never open it yourself.',
    safetyRisk: 'unsafe',
    procedureId: 'check_motor',
    areas: ['motor', 'drivetrain'],
    conditions: ['assist', 'pedalling'],
    patterns: ['broadband', 'tonal', 'periodic_clicks', 'irregular_clicks'],
  },
  {
    title: 'Loose motor plug',
    explanation:
      'A poor contact in the cable to a hub motor makes it judder and growl when it pulls.',
    check:
      'Switch off, remove the battery and check that the motor plug is dry and pushed fully home.',
    safetyRisk: 'unsafe',
    procedureId: 'check_motor',
    areas: ['motor'],
    conditions: ['assist', 'pedalling'],
    patterns: ['broadband', 'irregular_clicks'],
    appliesTo: { motorPosition: 'hub' },
  },
  {
    title: 'Loose motor mounting',
    explanation:
      'A motor that can shift in the frame creaks or knocks each time it takes up the load.',
    check: 'Look for loose bolts or movement where the motor meets the frame.',
    safetyRisk: 'caution',
    procedureId: 'check_motor',
    areas: ['motor'],
    conditions: ['assist', 'pedalling'],
    patterns: ['periodic_clicks', 'irregular_clicks'],
    rhythms: ['crank', 'both_legs'],
  },
  {
    title: 'Freewheel play in the motor',
    explanation:
      'Some mid motors rattle harmlessly when you coast over bumps, but a loose part sounds the same.',
    check: 'Make sure the rattle stops when you pedal and that nothing near the motor is loose.',
    safetyRisk: 'caution',
    procedureId: 'check_motor',
    areas: ['motor'],
    conditions: ['coasting'],
    patterns: ['irregular_clicks', 'broadband'],
    appliesTo: { motorPosition: 'mid' },
  },
];
