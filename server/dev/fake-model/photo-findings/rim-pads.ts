import type { FindingsBySeverity } from '../condition.js';

export const RIM_PADS_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'The pads have deep grooves and meet the rim squarely.',
    issues: [
      {
        title: 'Deep grooves, good alignment',
        explanation: 'The grooves are crisp and the pad sits clear of the tire.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Keep riding, and wipe the rims clean after wet rides.', urgency: 'keep_riding' },
    ],
  },
  watch: {
    safetySummary: 'The pads still work, but their grooves are getting shallow.',
    issues: [
      {
        title: 'Shallow grooves',
        explanation:
          'About half of the groove depth is left and the face is shiny, which weakens braking in the wet.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Pick out any grit and check the grooves every two weeks.', urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary: 'The pads are at their wear line, so allow extra stopping distance.',
    issues: [
      {
        title: 'Grooves almost gone',
        explanation: 'The rubber has worn to the bottom of the grooves along most of the pad.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Replace both pads and align them with the rim.', urgency: 'replace_now' },
    ],
  },
  unsafe: {
    safetySummary: "The metal holder is touching the rim, so this brake can't be relied on.",
    issues: [
      {
        title: 'Worn through to the holder',
        explanation:
          'No grooves are left and metal shows at one end of the pad. It will cut into the rim.',
        confidence: 'high',
      },
    ],
    actionItems: [
      {
        text: 'Replace both pads and inspect the rim before you ride again.',
        urgency: 'replace_now',
      },
    ],
  },
};
