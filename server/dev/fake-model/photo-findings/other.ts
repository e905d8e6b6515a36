import type { FindingsBySeverity } from '../condition.js';

export const OTHER_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'Nothing in this photo affects safety.',
    issues: [
      {
        title: 'No visible damage',
        explanation:
          'There are no cracks, leaks or loose fixings in view, only light marks from normal use.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Keep riding, and check the bolts now and then.', urgency: 'keep_riding' },
    ],
  },
  watch: {
    safetySummary: "The part is secure, but the corrosion will spread if it's left.",
    issues: [
      {
        title: 'Corrosion around the fixings',
        explanation: 'The bolt heads are rusting and the finish is lifting next to them.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      {
        text: 'Clean and dry the area, then check that the bolts are tight.',
        urgency: 'service_soon',
      },
    ],
  },
  danger: {
    safetySummary: 'The damage could worsen on rough roads, so keep rides short and gentle.',
    issues: [
      {
        title: 'Bent and chafed mounting',
        explanation: 'The mounting is out of line and has rubbed through its finish.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Have a bike shop inspect and replace the damaged part.', urgency: 'replace_now' },
    ],
  },
  unsafe: {
    safetySummary: 'A crack in a load-bearing part can fail without warning.',
    issues: [
      {
        title: 'Crack beside a weld',
        explanation: 'A dark line runs along the weld and through the paint.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Have a bike shop inspect it before you ride again.', urgency: 'replace_now' },
    ],
  },
};
