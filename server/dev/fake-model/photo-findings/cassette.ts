import type { FindingsBySeverity } from '../condition.js';

export const CASSETTE_FINDINGS: FindingsBySeverity = {
  good: {
    safetySummary: 'The teeth are in good shape on every sprocket.',
    issues: [
      {
        title: 'Teeth are square and even',
        explanation:
          'There are no hooks, burrs or broken teeth. The differing tooth shapes are there to help shifting.',
        confidence: 'high',
      },
    ],
    actionItems: [
      {
        text: 'Keep riding. Changing the chain on time makes a cassette last.',
        urgency: 'keep_riding',
      },
    ],
  },
  watch: {
    safetySummary: 'The cassette is dirty and lightly worn, but should still hold the chain.',
    issues: [
      {
        title: 'Burrs on the smaller sprockets',
        explanation: 'The most used teeth have raised edges where the chain pulls on them.',
        confidence: 'medium',
      },
      {
        title: 'Built-up grime',
        explanation: 'Oily dirt between the sprockets speeds up wear and slows shifting.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Clean between the sprockets and check the shifting.', urgency: 'service_soon' },
      { text: 'Measure the chain, as a stretched one causes this wear.', urgency: 'monitor' },
    ],
  },
  danger: {
    safetySummary: 'The chain may skip on the worn sprockets, so stay seated and pedal smoothly.',
    issues: [
      {
        title: 'Hooked teeth',
        explanation:
          "The three smallest sprockets have worn to a shark-fin shape and won't hold a new chain.",
        confidence: 'high',
      },
    ],
    actionItems: [{ text: 'Replace the cassette and the chain together.', urgency: 'replace_now' }],
  },
  unsafe: {
    safetySummary: 'Broken teeth can let the chain slip suddenly and throw you off balance.',
    issues: [
      {
        title: 'Cracked sprocket with missing teeth',
        explanation: 'One sprocket is split and has lost three teeth in a row.',
        confidence: 'high',
      },
    ],
    actionItems: [
      { text: 'Replace the cassette and chain before you ride again.', urgency: 'replace_now' },
    ],
  },
};
