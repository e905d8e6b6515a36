import { expect, it } from 'vitest';
import { buildScanResult } from './scan-result.js';

function buildResult(overrides: object) {
  return buildScanResult({
    wearScore: 20,
    safetyRisk: 'safe',
    safetySummary: 'Fine to ride.',
    issues: [{ title: 'No wear', explanation: 'The links are clean.', confidence: 'high' }],
    actionItems: [{ text: 'Keep riding.', urgency: 'keep_riding' }],
    ...overrides,
  });
}

it.each([
  [0, 'good'],
  [39, 'good'],
  [40, 'watch'],
  [69, 'watch'],
  [70, 'danger'],
  [100, 'danger'],
])('maps wearScore %i to wearLevel %s', (wearScore, wearLevel) => {
  expect(buildResult({ wearScore }).wearLevel).toBe(wearLevel);
});

it('keeps safetyRisk safe below the danger score', () => {
  expect(buildResult({ wearScore: 69 }).safetyRisk).toBe('safe');
});

it('raises safetyRisk from safe to caution at the danger score', () => {
  expect(buildResult({ wearScore: 70 }).safetyRisk).toBe('caution');
});

it('keeps safetyRisk unsafe at any score', () => {
  expect(buildResult({ wearScore: 5, safetyRisk: 'unsafe' }).safetyRisk).toBe('unsafe');
});

it('raises safetyRisk from safe to caution when an action item is replace_now', () => {
  const result = buildResult({
    actionItems: [{ text: 'Replace it.', urgency: 'replace_now' }],
  });

  expect(result.safetyRisk).toBe('caution');
});

it.each(['safe', 'caution'])(
  'raises safetyRisk from %s to unsafe when procedureId is damaged_battery',
  (safetyRisk) => {
    const result = buildResult({ safetyRisk, procedureId: 'damaged_battery' });

    expect(result).toMatchObject({ safetyRisk: 'unsafe', highestUrgency: 'replace_now' });
  },
);

it("replaces the model's safetySummary when safetyRisk is raised", () => {
  expect(buildResult({ wearScore: 70 }).safetySummary).toContain('Ride gently');
});

it('replaces advice to keep riding with a repair when safetyRisk is unsafe', () => {
  const { actionItems } = buildResult({ safetyRisk: 'unsafe' });

  expect(actionItems.map((item) => item.urgency)).toEqual(['service_soon']);
});

it('adds no action item when the model already asks for a repair', () => {
  const actionItems = [{ text: 'Replace it.', urgency: 'replace_now' }];

  expect(buildResult({ wearScore: 90, actionItems }).actionItems).toEqual(actionItems);
});

it('truncates the headline to 80 code points', () => {
  const issues = [{ title: '🚲'.repeat(90), explanation: 'Seen.', confidence: 'low' }];

  expect(buildResult({ issues }).headline).toBe(`${'🚲'.repeat(79)}…`);
});
