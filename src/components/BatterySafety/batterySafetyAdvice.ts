import type { IconName } from '@/components/shared';

export const EMERGENCY_STEPS = [
  'Get everyone out, and close the door behind you.',
  'Call the fire service from outside. Say it’s a lithium battery.',
  'Don’t touch it, move it or try to put it out. The fumes are toxic.',
];

export const DANGER_SIGNS: { icon: IconName; title: string; description: string }[] = [
  { icon: 'thermometer-high', title: 'Very hot', description: 'Too hot to touch comfortably' },
  {
    icon: 'arrow-expand-horizontal',
    title: 'Swollen',
    description: 'A bulge, a split or a case that no longer fits',
  },
  { icon: 'water-alert-outline', title: 'Leaking', description: 'Liquid or residue on the case' },
  { icon: 'scent', title: 'Odd smell', description: 'Strong, sweet or like burnt plastic' },
];

export const DAMAGED_BATTERY_STEPS = [
  'Don’t ride with it or charge it, even if it seems to work.',
  'If it’s charging, switch off at the wall, but only if you can reach that safely.',
  'Leave it where it is, and keep people and pets away.',
  'Ask the fire service what to do, then ask your dealer for a replacement.',
];

export const PROHIBITIONS: { icon: IconName; title: string }[] = [
  { icon: 'screwdriver', title: 'Never open, press or repair it' },
  { icon: 'trash-can-outline', title: 'Never put it in a bin or the post' },
  { icon: 'exit-run', title: 'Never leave it on an escape route' },
];
