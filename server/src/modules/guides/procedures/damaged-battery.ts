import type { Procedure } from './procedure.types.js';

export const damagedBattery: Procedure = {
  id: 'damaged_battery',
  title: 'What to do with a damaged battery',
  summary:
    'A damaged battery can catch fire without warning. You cannot repair it, so keep people safe and get it replaced.',
  indication: 'The battery is swollen, cracked, leaking, scorched, very hot, hissing or smoking.',
  difficulty: 'easy',
  estMinutes: 15,
  steps: [
    {
      instruction: 'If it smokes, hisses or burns, get everyone out and call the fire service.',
      warning: 'Do not touch it, move it or try to put it out. The fumes are toxic. Stay out.',
    },
    {
      instruction:
        'If it is charging, switch off the power at the wall, but only if you can reach it safely.',
    },
    {
      instruction:
        'If it is hot, swollen, leaking or smells odd, keep away and ask the fire service what to do.',
      warning: 'Leave it where it is. Keep children and pets away.',
    },
    {
      instruction:
        'Only if it is cool and has none of those signs, take it outside, away from anything that can burn.',
      warning: 'Never force it out of the bike, and never leave it on an escape route.',
    },
    {
      instruction: 'Do not charge it or ride with it again, even if it seems to work.',
      warning: 'Never open, press, tape up or try to repair a battery.',
    },
    {
      instruction: 'Ask the dealer or your local waste service how to hand in a damaged battery.',
      warning: 'Never put it in a bin or the post.',
    },
    {
      instruction:
        'Final check: have a dealer test the bike and charger before a new battery goes in.',
      parts: ['Replacement battery approved by the bike’s maker'],
    },
  ],
};
