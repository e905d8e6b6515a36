import { expect, it } from 'vitest';
import { createReply } from './replies.js';

function createCause(title: string, safetyRisk: string, procedureId: string | null = null) {
  return { title, explanation: 'An explanation.', check: 'A check.', safetyRisk, procedureId };
}

function createSoundReply(candidateCauses: object[], settings: object = { scenario: 'automatic' }) {
  const acousticFeatures = {
    levelDbfs: -30,
    soundPattern: 'tonal',
    impulseRateHz: null,
    dominantFrequencyHz: 900,
    envelope: [],
  };
  return createReply(
    { schemaName: 'diagnosis', data: { acousticFeatures, candidateCauses } },
    settings,
  );
}

it('reports the candidate causes in the order of the request', () => {
  const reply = createSoundReply([createCause('First', 'safe'), createCause('Second', 'safe')]);

  expect(reply).toMatchObject({ issues: [{ title: 'First' }, { title: 'Second' }] });
});

it("takes the first candidate's safetyRisk and procedureId in the automatic scenario", () => {
  const reply = createSoundReply([
    createCause('First', 'unsafe', 'check_motor'),
    createCause('Second', 'safe'),
  ]);

  expect(reply).toMatchObject({ safetyRisk: 'unsafe', procedureId: 'check_motor' });
});

it.each([
  [{ scenario: 'unsafe' }, { safetyRisk: 'unsafe' }],
  [{ scenario: 'danger_with_safe' }, { safetyRisk: 'safe', wearScore: 85 }],
  [{ scenario: 'automatic', wearScore: 61 }, { wearScore: 61 }],
  [{ scenario: 'unrecognised' }, { recognised: false }],
])('lets the settings %j override the candidates', (settings, expectedReply) => {
  expect(createSoundReply([createCause('First', 'caution')], settings)).toMatchObject(
    expectedReply,
  );
});
