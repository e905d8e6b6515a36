import { buildAnalysingScan, buildBike, buildServiceRecord, getDateDaysAgo } from '@test/factories';
import { buildResult, buildTrend } from '@test/resultFactories';
import { describeForecast, describeWearChange } from './trendDescriptions';
import { getTrendLines, getTrends } from './trends';

const replacement = buildServiceRecord({ performedAt: getDateDaysAgo(15) });

describe('getTrends', () => {
  it('gives front and rear brake pads a trend each', () => {
    const scans = (['front', 'rear'] as const).map((wheelPosition) =>
      buildResult(20, 1, { component: 'brake_pads', wheelPosition }),
    );

    const partIds = getTrends(buildBike(), scans, []).map(({ partId }) => partId);

    expect(partIds).toEqual(['brake_pads_front', 'brake_pads_rear']);
  });

  it('excludes unfinished scans and those of other bikes', () => {
    const scans = [buildAnalysingScan(), buildResult(20, 1, { bikeId: 'another-bike' })];

    expect(getTrends(buildBike(), scans, [])).toEqual([]);
  });

  it('restarts currentScans at the last replacement and keeps the older results', () => {
    const [oldScan, newScan] = [buildResult(80, 20), buildResult(5, 10)];

    const trend = buildTrend([newScan, oldScan], [replacement]);

    expect(trend).toMatchObject({ scans: [oldScan, newScan], currentScans: [newScan] });
  });
});

describe('getTrendLines', () => {
  it('breaks the line at a replacement', () => {
    const scans = [buildResult(60, 30), buildResult(80, 20), buildResult(5, 10)];

    const lines = getTrendLines(buildTrend(scans, [replacement]));

    expect(lines).toEqual([scans.slice(0, 2), scans.slice(2)]);
  });

  it('connects measurements separately from estimates', () => {
    const photos = [buildResult(10, 30), buildResult(30, 10)];
    const measurement = buildResult(50, 20, { kind: 'measurement' });

    expect(getTrendLines(buildTrend([...photos, measurement]))).toEqual([photos, [measurement]]);
  });
});

describe('describeWearChange', () => {
  it.each([
    [55, /^\+35 since /],
    [20, /^No change since /],
    [15, /^−5 since /],
  ])('describes a change from 20 to %i', (wearScore, expected) => {
    const scan = buildResult(wearScore, 1);

    expect(describeWearChange(buildTrend([buildResult(20, 9), scan]), scan)).toMatch(expected);
  });

  it('returns null for the first result after a replacement', () => {
    const scan = buildResult(5, 10);
    const trend = buildTrend([buildResult(80, 20), scan], [replacement]);

    expect(describeWearChange(trend, scan)).toBeNull();
  });
});

describe('describeForecast', () => {
  it('asks for a new check when reachesDangerAt has passed', () => {
    const forecast = { fromScan: buildResult(60, 90), reachesDangerAt: getDateDaysAgo(30) };

    expect(describeForecast(forecast)).toContain('may have reached Danger by now');
  });
});
