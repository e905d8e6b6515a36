import { buildResult } from '@test/resultFactories';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';
import { createChartScale, findNearestScan, getTimeRange, getTimeTicks } from './chartScale';

const AREA = { left: 20, right: 220, top: 10, bottom: 110 };
const START_MS = new Date(2026, 0, 10, 9).getTime();

function getRange(spanMs: number) {
  return { startMs: START_MS, endMs: START_MS + spanMs };
}

describe('createChartScale', () => {
  it('makes x proportional to the elapsed time', () => {
    expect(createChartScale(getRange(1000), AREA).getX(START_MS + 250)).toBe(70);
  });

  it('centres a range of one instant', () => {
    expect(createChartScale(getRange(0), AREA).getX(START_MS)).toBe(120);
  });

  it('maps wearScore 0 to the bottom and 100 to the top', () => {
    expect([0, 100].map(createChartScale(getRange(0), AREA).getY)).toEqual([110, 10]);
  });
});

describe('findNearestScan', () => {
  it('distinguishes two scans of the same day by their wearScore', () => {
    const scans = [buildResult(10, 300), buildResult(20, 1.001), buildResult(60, 1)];
    const scale = createChartScale(getTimeRange(scans.map((scan) => scan.createdAt)), AREA);

    expect(findNearestScan(scans, scale, { x: 225, y: 85 })).toBe(scans[1]);
  });
});

describe('getTimeTicks', () => {
  it('gives two scans a minute apart different labels', () => {
    const labels = getTimeTicks(getRange(millisecondsInMinute), 5).map(({ label }) => label);

    expect(new Set(labels).size).toBe(2);
  });

  it('gives one instant one label', () => {
    expect(getTimeTicks(getRange(0), 5)).toHaveLength(1);
  });

  it('labels January with its year', () => {
    const labels = getTimeTicks(getRange(400 * millisecondsInDay), 5).map(({ label }) => label);

    expect(labels).toContain('2027');
  });

  it('returns from 1 to maxTickCount ticks inside any range', () => {
    const spanMsArbitrary = fc.nat(20 * 365 * 24).map((hours) => hours * 60 * millisecondsInMinute);

    fc.assert(
      fc.property(spanMsArbitrary, fc.integer({ min: 4, max: 8 }), (spanMs, maxTickCount) => {
        const range = getRange(spanMs);

        const timesMs = getTimeTicks(range, maxTickCount).map(({ timeMs }) => timeMs);

        expect(timesMs.length).toBeGreaterThan(0);
        expect(timesMs.length).toBeLessThanOrEqual(maxTickCount);
        expect(Math.min(...timesMs)).toBeGreaterThanOrEqual(range.startMs);
        expect(Math.max(...timesMs)).toBeLessThanOrEqual(range.endMs);
      }),
      { seed: 20260110, numRuns: 300 },
    );
  });
});
