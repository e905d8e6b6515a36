import type { FindingsBySeverity } from '../condition.js';

export const DISC_PADS_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'Both pads have plenty of lining left.',
    issues: [
      {
        title: 'Plenty of lining on both pads',
        explanation: 'The linings are even, dry and nearly as thick as their backing plates.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Keep riding, and look at the pads again in a month.', urgency: 'keep_riding' },
    ],
  },
  watch: {
    safetySummary: 'The pads still brake well, but they are past half worn.',
    issues: [
      {
        title: 'Lining about half worn',
        explanation:
          'The lining is clearly thinner than the backing plate. Pads wear faster on a heavy bike and in the wet.',
        confidence: 'medium',
      },
      {
        title: 'Slightly uneven wear',
        explanation: 'One pad is thinner than the other, so the caliper may be off centre.',
        confidence: 'low',
      },
    ],
    actionItems: [
      { text: 'Buy a spare set and check the pads every two weeks.', urgency: 'monitor' },
      { text: 'Centre the caliper over the rotor.', urgency: 'service_soon' },
    ],
  },
  danger: {
    safetySummary:
      'There is very little lining left, so allow extra stopping distance and avoid long descents.',
    issues: [
      {
        title: 'Lining almost worn through',
        explanation:
          'Only a sliver remains and the spring is close to the rotor. One wet ride could take it down to the metal.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Replace both pads and bed them in.', urgency: 'replace_now' },
      { text: 'Check the rotor for scoring while the pads are out.', urgency: 'service_soon' },
    ],
  },
  unsafe: {
    safetySummary: "A pad is down to bare metal, so this brake can't be relied on to stop you.",
    issues: [
      {
        title: 'Worn to the backing plate',
        explanation: 'One pad has no lining left and its plate is scraping the rotor.',
        confidence: 'high',
      },
      {
        title: 'Rotor may be scored',
        explanation: 'Bright metal dust around the caliper suggests the rotor is being cut.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Replace both pads before you ride again.', urgency: 'replace_now' },
      { text: 'Inspect and measure the rotor.', urgency: 'service_soon' },
    ],
  },
};
