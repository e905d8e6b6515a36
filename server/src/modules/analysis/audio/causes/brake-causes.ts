import type { NoiseCause } from './cause.types.js';

export const BRAKE_CAUSES: NoiseCause[] = [
  {
    title: 'Wet, glazed or oily brake pads',
    explanation:
      'Pads that grip and slip in quick turns make the brake ring at one pitch, whatever your speed.',
    check:
      'Clean the braking surface and test the brake at walking pace. If it is weak, do not ride; oily pads must be replaced.',
    safetyRisk: 'caution',
    procedureId: 'service_brake',
    areas: ['brakes', 'drivetrain', 'motor'],
    conditions: ['braking'],
    patterns: ['tonal'],
  },
  {
    title: 'Worn-out brake pads',
    explanation:
      'Once the lining is gone, metal grinds on metal and the brake loses much of its power.',
    check: 'Look at the pads before you ride, and replace them if the lining is nearly gone.',
    safetyRisk: 'unsafe',
    procedureId: 'replace_disc_pads',
    areas: ['brakes', 'drivetrain', 'motor'],
    conditions: ['braking'],
    patterns: ['broadband', 'tonal', 'irregular_clicks'],
  },
  {
    title: 'Bent brake rotor',
    explanation:
      'A rotor that is slightly out of true brushes a pad once in every turn of the wheel.',
    check: 'Spin the wheel and watch the gap between rotor and pads, keeping your fingers clear.',
    safetyRisk: 'caution',
    procedureId: 'service_brake',
    areas: ['brakes', 'drivetrain'],
    conditions: ['coasting', 'braking'],
    patterns: ['periodic_clicks', 'tonal'],
    rhythms: ['wheel'],
    appliesTo: { brakeType: 'disc' },
  },
  {
    title: 'Brake rubbing off centre',
    explanation:
      'A brake that is off centre, or slow to release, keeps one pad touching while you ride.',
    check: 'Lift the wheel and spin it. If it drags, centre the brake.',
    safetyRisk: 'caution',
    procedureId: 'service_brake',
    areas: ['brakes'],
    conditions: ['coasting', 'pedalling', 'assist'],
    patterns: ['periodic_clicks', 'tonal', 'broadband'],
    rhythms: ['wheel'],
  },
  {
    title: 'Grit in the brake pads',
    explanation: 'Sand or metal flakes caught in a pad scrape and score the braking surface.',
    check: 'Clean the pads and the braking surface, and pick out anything lodged in them.',
    safetyRisk: 'caution',
    procedureId: 'service_brake',
    areas: ['brakes'],
    conditions: ['braking'],
    patterns: ['broadband', 'irregular_clicks'],
  },
  {
    title: 'Loose headset',
    explanation: 'Play in the steering bearings lets the fork knock when you brake hard.',
    check: 'Hold the front brake and rock the bike, feeling for movement below the handlebar stem.',
    safetyRisk: 'caution',
    procedureId: 'general_inspection',
    areas: ['brakes'],
    conditions: ['braking'],
    patterns: ['irregular_clicks', 'periodic_clicks'],
  },
  {
    title: 'Loose wheel axle',
    explanation:
      'A wheel that can shift in the frame rubs the brake or knocks, and could come out.',
    check: 'Push each wheel from side to side, and tighten the axle before you ride if it moves.',
    safetyRisk: 'unsafe',
    procedureId: 'general_inspection',
    areas: ['brakes', 'motor'],
    conditions: ['coasting', 'braking'],
    patterns: ['periodic_clicks', 'irregular_clicks'],
    rhythms: ['wheel'],
  },
];
