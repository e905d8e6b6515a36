import { expect, it } from 'vitest';
import { createReply } from './replies.js';

function createPhotoReply(settings: object, component = 'chain', bike: object = {}) {
  const data = { component, bike: { brakeType: null, driveType: null, ...bike } };
  return createReply(
    { schemaName: 'diagnosis', data, imageUrl: 'data:image/jpeg;base64,' },
    settings,
  );
}

it.each([
  ['good', { wearScore: 20, safetyRisk: 'safe' }],
  ['watch', { wearScore: 55, safetyRisk: 'safe' }],
  ['danger', { wearScore: 78, safetyRisk: 'caution' }],
  ['unsafe', { wearScore: 92, safetyRisk: 'unsafe' }],
  ['danger_with_safe', { wearScore: 85, safetyRisk: 'safe' }],
  ['unrecognised', { recognised: false }],
])('replies to a photo in scenario %s with %j', (scenario, expectedReply) => {
  expect(createPhotoReply({ scenario })).toMatchObject(expectedReply);
});

it("prefers the wearScore setting to the scenario's score", () => {
  expect(createPhotoReply({ scenario: 'good', wearScore: 33 }).wearScore).toBe(33);
});

it('describes a belt for component chain on a belt-drive bike', () => {
  const reply = createPhotoReply({ scenario: 'good' }, 'chain', { driveType: 'belt' });

  expect(reply.safetySummary).toContain('belt');
});
