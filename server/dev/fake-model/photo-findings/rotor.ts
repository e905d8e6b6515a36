import type { FindingsBySeverity } from '../condition.js';

export const ROTOR_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'The braking track is smooth, with no cracks or heat marks.',
    issues: [
      {
        title: 'No visible wear or damage',
        explanation:
          "The track is evenly polished and all the fixings are in place. Thickness can't be judged from a photo.",
        confidence: 'high',
      },
    ],
    actionItems: [
      {
        text: 'Keep riding, and measure the thickness at each pad change.',
        urgency: 'keep_riding',
      },
    ],
  },
  watch: {
    safetySummary: 'The rotor shows use and some heat, but no cracks.',
    issues: [
      {
        title: 'Light scoring',
        explanation:
          'Shallow grooves run round the braking track, usually from grit caught in the pads.',
        confidence: 'high',
      },
      {
        title: 'Heat tint on the arms',
        explanation:
          'A straw colour shows that the brake has run hot, often from dragging it downhill.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Clean the rotor with isopropyl alcohol.', urgency: 'service_soon' },
      { text: 'Measure it against the minimum marked on the rotor.', urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary: 'A rotor this worn can overheat and warp, so avoid long descents.',
    issues: [
      {
        title: 'Deep scoring and a worn step',
        explanation:
          'The track has worn well below the outer edge, so the rotor is probably at its minimum thickness.',
        confidence: 'medium',
      },
    ],
    actionItems: [
      { text: 'Fit a new rotor of the same size, with new pads.', urgency: 'replace_now' },
    ],
  },
  unsafe: {
    safetySummary: 'The rotor is cracked and could break apart under hard braking.',
    issues: [
      {
        title: 'Crack in the braking track',
        explanation: 'A crack runs from a cooling hole to the outer edge.',
        confidence: 'high',
      },
    ],
    actionItems: [{ text: 'Replace the rotor before you ride again.', urgency: 'replace_now' }],
  },
};
