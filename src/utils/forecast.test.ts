import { buildServiceRecord } from '@test/factories';
import { buildResult, buildTrend } from '@test/resultFactories';
import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import type { Scan, ServiceRecord } from '@/types/api';
import { forecastWear } from './forecast';

const START_MS = Date.UTC(2026, 0, 1);
const PROPERTY_OPTIONS = { seed: 20260101, numRuns: 300 };
const MEASURED = { kind: 'measurement' } as const;

function getTimestamp(day: number) {
  return new Date(START_MS + day * millisecondsInDay).toISOString();
}

function buildSeries(scoreByDay: Record<number, number>, overrides: Partial<Scan> = {}) {
  return Object.entries(scoreByDay).map(([day, wearScore]) =>
    buildResult(wearScore, 0, { createdAt: getTimestamp(Number(day)), ...overrides }),
  );
}

function getDangerDay(scans: Scan[], serviceRecords: ServiceRecord[] = []) {
  const forecast = forecastWear(buildTrend(scans, serviceRecords));
  return forecast && (Date.parse(forecast.reachesDangerAt) - START_MS) / millisecondsInDay;
}

describe('forecastWear', () => {
  it('forecasts from three results over exactly 14 days', () => {
    expect(getDangerDay(buildSeries({ 0: 10, 7: 20, 14: 30 }))).toBeCloseTo(42);
  });

  it('forecasts from a rise of 5 points', () => {
    expect(getDangerDay(buildSeries({ 0: 60, 8: 62, 20: 65 }))).toBeCloseTo(40);
  });

  it.each([
    ['two results', { 0: 10, 60: 40 }],
    ['a span of 13 days', { 0: 10, 7: 20, 13: 30 }],
    ['a flat series', { 0: 30, 20: 30, 40: 30 }],
    ['a rise of 4 points', { 0: 60, 10: 62, 20: 64 }],
    ['a falling series', { 0: 50, 20: 40, 40: 30 }],
    ['a scattered series', { 0: 10, 20: 60, 40: 15, 60: 45 }],
    ['a part that is already in danger', { 0: 30, 20: 50, 40: 70 }],
    ['a date more than two years after the last result', { 0: 0, 100: 5, 200: 10 }],
  ])('returns null for %s', (_description, scoreByDay) => {
    expect(getDangerDay(buildSeries(scoreByDay))).toBeNull();
  });

  it('returns null for a sound area', () => {
    const scans = buildSeries({ 0: 10, 7: 20, 14: 30 }, { kind: 'audio', component: 'motor' });

    expect(getDangerDay(scans)).toBeNull();
  });

  it('returns null when the latest measurement is in danger and a later photo is not', () => {
    const measurements = buildSeries({ 0: 30, 20: 50, 40: 70 }, MEASURED);

    expect(getDangerDay([...measurements, ...buildSeries({ 41: 30 })])).toBeNull();
  });

  it('uses only the results since the last replacement', () => {
    const scans = buildSeries({ 0: 50, 50: 90, 100: 10, 110: 20, 120: 30 });
    const replacement = buildServiceRecord({ performedAt: getTimestamp(99) });

    expect(getDangerDay(scans, [replacement])).toBeCloseTo(160);
  });

  it('ignores estimates when the measurements suffice', () => {
    const measurements = buildSeries({ 0: 10, 10: 20, 20: 30 }, MEASURED);
    const photos = buildSeries({ 1: 5, 11: 35, 21: 65 });

    expect(getDangerDay([...measurements, ...photos])).toBeCloseTo(60);
  });

  it('combines both kinds when the measurements do not suffice', () => {
    const scans = [...buildSeries({ 10: 20 }, MEASURED), ...buildSeries({ 0: 10, 20: 30 })];

    expect(getDangerDay(scans)).toBeCloseTo(60);
  });
});

describe('forecastWear properties', () => {
  const scoresArbitrary = fc.array(fc.integer({ min: 0, max: 100 }), {
    minLength: 1,
    maxLength: 8,
  });
  const intervalDaysArbitrary = fc.integer({ min: 7, max: 30 });

  function buildRegularSeries(scores: number[], intervalDays: number) {
    return buildSeries(
      Object.fromEntries(scores.map((score, index) => [index * intervalDays, score])),
    );
  }

  it('finds the day on which a straight line reaches 70', () => {
    const stepArbitrary = fc.integer({ min: 3, max: 15 });
    const startArbitrary = fc.integer({ min: 0, max: 39 });

    fc.assert(
      fc.property(startArbitrary, stepArbitrary, intervalDaysArbitrary, (start, step, days) => {
        const scans = buildRegularSeries([start, start + step, start + 2 * step], days);

        expect(getDangerDay(scans)).toBeCloseTo(((70 - start) / step) * days);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never forecasts from scores that do not rise', () => {
    fc.assert(
      fc.property(scoresArbitrary, intervalDaysArbitrary, (scores, days) => {
        const fallingScores = [...scores].sort((first, second) => second - first);

        expect(getDangerDay(buildRegularSeries(fallingScores, days))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts every forecast after the last result', () => {
    fc.assert(
      fc.property(scoresArbitrary, intervalDaysArbitrary, (scores, days) => {
        const risingScores = [...scores].sort((first, second) => first - second);
        const dangerDay = getDangerDay(buildRegularSeries(risingScores, days));
        fc.pre(dangerDay !== null);

        expect(dangerDay).toBeGreaterThan((scores.length - 1) * days);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
