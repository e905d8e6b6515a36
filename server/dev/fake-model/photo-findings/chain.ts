import type { FindingsBySeverity } from '../condition.js';

export const CHAIN_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'The chain is clean and intact, with nothing that affects safety.',
    issues: [
      {
        title: 'No visible wear or damage',
        explanation:
          "The plates are straight and evenly oiled, the pins sit flush and there is no rust. Stretch can't be seen in a photo, so it's still worth measuring.",
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Keep riding, and wipe and oil the chain after wet rides.', urgency: 'keep_riding' },
      { text: 'Check for stretch with a chain checker about once a month.', urgency: 'monitor' },
    ],
  },
  watch: {
    safetySummary:
      "The links are intact, so it's fine to ride, but the grit is wearing the drivetrain.",
    issues: [
      {
        title: 'Dry rollers and packed grit',
        explanation:
          'The rollers are dull and dirt has built up between the plates. Under motor power, grit grinds away the pins and the cassette.',
        confidence: 'high',
      },
      {
        title: 'Early surface rust',
        explanation: 'A few outer plates have orange spots. They are shallow and should clean off.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Degrease the chain and oil every roller this week.', urgency: 'service_soon' },
      { text: "Measure the stretch once it's clean.", urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary:
      'A chain this worn can skip under power, so avoid hard starts and standing climbs.',
    issues: [
      {
        title: 'Chain is worn and stretched',
        explanation:
          'The chain lifts away from the teeth and the rollers sit loosely on their pins. Riding on will wear out the cassette too.',
        confidence: 'medium',
      },
      {
        title: 'Rust between the plates',
        explanation: 'Rust has reached the pins on several links, which makes them stiff.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Fit a new e-bike chain with the same number of speeds.', urgency: 'replace_now' },
      {
        text: 'Check the cassette for hooked teeth while the chain is off.',
        urgency: 'service_soon',
      },
    ],
  },
  unsafe: {
    safetySummary: 'One link is cracked and could snap the next time you pedal hard.',
    issues: [
      {
        title: 'Cracked outer plate',
        explanation:
          'A crack runs from a pin to the edge of its plate, and the link has begun to open. A chain that breaks under load can throw you.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Replace the whole chain before you ride again.', urgency: 'replace_now' },
    ],
  },
};
