import type { FindingsBySeverity } from '../condition.js';

export const BELT_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: "The belt's teeth and edges are sound.",
    issues: [
      {
        title: 'No visible wear or damage',
        explanation:
          'Every tooth in view is complete and the edges are clean. Fading of the blue coating is normal.',
        confidence: 'high',
      },
    ],
    actionItems: [
      {
        text: 'Keep riding, and rinse the belt with water when it gets muddy.',
        urgency: 'keep_riding',
      },
    ],
  },
  watch: {
    safetySummary: 'The belt is intact, but one edge is rubbing.',
    issues: [
      {
        title: 'Scuffed edge and packed dirt',
        explanation:
          'One edge is polished and dirt sits between the teeth, which points to slight misalignment.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Wash the belt with water and a soft brush. Never oil it.', urgency: 'service_soon' },
      { text: 'Look at the edge again in a month.', urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary: 'Cracked teeth can shear off under load, so ride gently.',
    issues: [
      {
        title: 'Cracks at the tooth roots',
        explanation:
          'Several teeth have fine cracks at their base, which shows the belt is at the end of its life.',
        confidence: 'medium',
      },
    ],
    actionItems: [{ text: 'Have a new belt fitted and tensioned.', urgency: 'replace_now' }],
  },
  unsafe: {
    safetySummary: 'The belt has lost teeth and could slip or snap without warning.',
    issues: [
      {
        title: 'Missing teeth and exposed cords',
        explanation: 'Two teeth have sheared off and the carbon cords show through.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Have the belt replaced before you ride again.', urgency: 'replace_now' },
    ],
  },
};
