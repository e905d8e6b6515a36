import type { FindingsBySeverity } from '../condition.js';

export const TIRE_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'The tread and sidewall in view are sound.',
    issues: [
      {
        title: 'Healthy tread and sidewall',
        explanation:
          'The profile is round and there are no cuts, cracks or bulges on this part of the tire.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Keep riding, and check the pressure every week.', urgency: 'keep_riding' },
    ],
  },
  watch: {
    safetySummary: 'The tire is wearing but its casing is still well covered.',
    issues: [
      {
        title: 'Tread flattening in the centre',
        explanation: 'The centre has squared off, so punctures become more likely.',
        confidence: 'high',
      },
      {
        title: 'Fine sidewall cracks',
        explanation: 'Shallow crazing often comes from riding at too low a pressure.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Inflate it to within the range printed on the sidewall.', urgency: 'service_soon' },
      { text: 'Turn the wheel and check for cuts every few rides.', urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary:
      'Grip and puncture protection are much reduced, so slow down in corners and in the wet.',
    issues: [
      {
        title: 'Tread worn away',
        explanation: 'The centre is smooth and the coloured puncture belt is starting to show.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Fit a new e-bike rated tire of the same size.', urgency: 'replace_now' },
    ],
  },
  unsafe: {
    safetySummary: 'The casing is damaged and the tire could burst while you ride.',
    issues: [
      {
        title: 'Bulge with exposed threads',
        explanation:
          'The sidewall is cut through to the casing and the inner tube is pushing it outwards.',
        confidence: 'high',
      },
    ],
    actionItems: [
      {
        text: 'Let the air out and replace the tire before you ride again.',
        urgency: 'replace_now',
      },
    ],
  },
};
