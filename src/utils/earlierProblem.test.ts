import { buildScan, buildUnsafeScan, getDateDaysAgo } from '@test/factories';
import type { Scan } from '@/types/api';
import type { DoneScan } from '@/types/scan';
import { createResolvingRecords, findEarlierProblem } from './earlierProblem';

function buildEarlierScan(overrides: Partial<Scan> = {}) {
  return buildUnsafeScan({ createdAt: getDateDaysAgo(5), ...overrides }) as DoneScan;
}

function buildGoodScan(overrides: Partial<Scan> = {}) {
  return buildScan({
    component: 'brake_pads',
    wheelPosition: 'front',
    wearLevel: 'good',
    safetyRisk: 'safe',
    ...overrides,
  }) as DoneScan;
}

describe('findEarlierProblem', () => {
  it('finds an earlier unsafe scan of the same part', () => {
    const unsafeScan = buildEarlierScan();

    expect(findEarlierProblem(buildGoodScan(), [unsafeScan])).toBe(unsafeScan);
  });

  it.each<[string, Partial<Scan>]>([
    ['is of the other wheel', { wheelPosition: 'rear' }],
    ['is older than the unsafe scan', { createdAt: getDateDaysAgo(9) }],
    ['has wearLevel watch', { wearLevel: 'watch' }],
    ['is unsafe itself', { safetyRisk: 'unsafe' }],
  ])('finds nothing for a scan that %s', (_description, overrides) => {
    expect(findEarlierProblem(buildGoodScan(overrides), [buildEarlierScan()])).toBeUndefined();
  });
});

describe('createResolvingRecords', () => {
  it.each([
    ['replace_now', ['replaced', 'shop_checked']],
    ['service_soon', ['replaced', 'serviced', 'shop_checked']],
  ] as const)('offers the actions that resolve a %s finding', (highestUrgency, expectedActions) => {
    const records = createResolvingRecords(buildEarlierScan({ highestUrgency }), buildGoodScan());

    expect(records.map(({ serviceAction }) => serviceAction)).toEqual(expectedActions);
  });

  it('dates the record just before the good scan', () => {
    const [record] = createResolvingRecords(
      buildEarlierScan({ createdAt: '2026-03-01T10:00:00.000Z' }),
      buildGoodScan({ createdAt: '2026-03-04T10:00:00.000Z' }),
    );

    expect(record?.performedAt).toBe('2026-03-04T09:59:59.999Z');
  });
});
