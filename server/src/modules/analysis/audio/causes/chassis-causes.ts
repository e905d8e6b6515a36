import type { NoiseCause } from './cause.types.js';

export const CHASSIS_CAUSES: NoiseCause[] = [
  {
    title: 'Loose rack, mudguard or battery',
    explanation: 'Anything that has worked loose rattles without a rhythm, most of all over bumps.',
    check: 'Bounce the bike gently, find what moves and tighten it.',
    safetyRisk: 'caution',
    procedureId: 'general_inspection',
    areas: ['other', 'drivetrain', 'brakes', 'motor'],
    conditions: ['coasting', 'pedalling'],
    patterns: ['irregular_clicks', 'broadband'],
  },
  {
    title: 'Loose spoke or sensor magnet',
    explanation:
      'A slack spoke, or a speed magnet that touches its sensor, ticks once in every turn of the wheel.',
    check:
      'Squeeze the spokes in pairs to find a slack one, and make sure the magnet clears its sensor.',
    safetyRisk: 'caution',
    procedureId: 'general_inspection',
    areas: ['other', 'drivetrain', 'brakes', 'motor'],
    conditions: ['coasting', 'pedalling'],
    patterns: ['periodic_clicks'],
    rhythms: ['wheel'],
  },
  {
    title: 'Bulge or object in a tire',
    explanation:
      'A bulge or a lodged stone taps the road or the frame once in every turn of the wheel.',
    check: 'Turn each wheel slowly and inspect the whole tire. Do not ride on a bulge.',
    safetyRisk: 'caution',
    procedureId: 'general_inspection',
    areas: ['other'],
    conditions: ['coasting', 'pedalling'],
    patterns: ['periodic_clicks'],
    rhythms: ['wheel'],
  },
  {
    title: 'Creaking saddle or seatpost',
    explanation:
      'A dry or loose seat clamp creaks in time with your legs and stops when you stand.',
    check:
      'Pedal standing up. If the noise stops, clean and retighten the saddle and seatpost clamps.',
    safetyRisk: 'caution',
    procedureId: 'general_inspection',
    areas: ['other', 'drivetrain'],
    conditions: ['pedalling'],
    patterns: ['periodic_clicks', 'irregular_clicks'],
    rhythms: ['crank', 'both_legs'],
  },
];
