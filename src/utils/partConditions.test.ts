import {
  buildAnalysingScan,
  buildBike,
  buildServiceRecord,
  buildUnsafeScan,
  getDateDaysAgo,
} from '@test/factories';
import { buildResult } from '@test/resultFactories';
import type { Scan, ServiceRecord } from '@/types/api';
import { getPartConditions, isScanStale } from './partConditions';

function getChainCondition(scans: Scan[], serviceRecords: ServiceRecord[] = []) {
  return getPartConditions(buildBike(), scans, serviceRecords).find(
    ({ partId }) => partId === 'chain',
  );
}

function getPartIds(...parameters: Parameters<typeof getPartConditions>) {
  return getPartConditions(...parameters).map(({ partId }) => partId);
}

describe('getPartConditions', () => {
  it('takes the latest result whatever the order of the scans', () => {
    const scans = [buildResult(80, 9), buildResult(20, 1), buildResult(50, 5)];

    expect(getChainCondition(scans)?.scan).toBe(scans[1]);
  });

  it('ignores a newer scan that has no result', () => {
    const result = buildResult(55, 5);

    expect(getChainCondition([buildAnalysingScan(), result])?.scan).toBe(result);
  });

  it('ignores the scans of another bike', () => {
    const scans = [buildResult(55, 1, { bikeId: 'another-bike' })];

    expect(getChainCondition(scans)?.status).toBe('unchecked');
  });

  it.each([
    ['measurement', 'photo'],
    ['photo', 'measurement'],
  ] as const)('prefers a worse %s to a newer %s', (worseKind, newerKind) => {
    const worseScan = buildResult(60, 9, { kind: worseKind });

    const condition = getChainCondition([buildResult(10, 1, { kind: newerKind }), worseScan]);

    expect(condition?.scan).toBe(worseScan);
  });

  it('drops the results from before a replacement', () => {
    const condition = getChainCondition([buildResult(80, 9)], [buildServiceRecord()]);

    expect(condition).toMatchObject({ status: 'new', scan: undefined });
  });

  it('uses a result from after a replacement', () => {
    const record = buildServiceRecord({ performedAt: getDateDaysAgo(5) });

    expect(getChainCondition([buildResult(45, 1)], [record])?.status).toBe('watch');
  });

  it.each([
    ['a service', { serviceAction: 'serviced' as const }],
    ['a replacement on another bike', { bikeId: 'another-bike' }],
  ])('keeps the result after %s', (_description, overrides) => {
    const record = buildServiceRecord(overrides);

    expect(getChainCondition([buildResult(55, 9)], [record])?.status).toBe('watch');
  });

  it('gives status danger to an unsafe part with little wear', () => {
    const scans = [buildResult(15, 1, { safetyRisk: 'unsafe' })];

    expect(getChainCondition(scans)?.status).toBe('danger');
  });

  it('lists the worst parts first', () => {
    const scans = [
      buildResult(10, 1),
      buildResult(50, 1, { component: 'cassette' }),
      buildUnsafeScan({ wheelPosition: 'rear' }),
    ];

    const partIds = getPartIds(buildBike(), scans, []);

    expect(partIds.slice(0, 3)).toEqual(['brake_pads_rear', 'cassette', 'chain']);
  });

  it('lists only the rotor that has a result after a change to rim brakes', () => {
    const scans = [buildResult(50, 1, { component: 'rotor_front' })];

    const partIds = getPartIds(buildBike({ brakeType: 'rim' }), scans, []);

    expect(partIds.filter((partId) => partId.startsWith('rotor'))).toEqual(['rotor_front']);
  });

  it('lists a sound area only once it has a result', () => {
    const scans = [buildResult(50, 1, { kind: 'audio', component: 'motor' })];

    expect(getPartIds(buildBike(), [], [])).not.toContain('motor');
    expect(getPartIds(buildBike(), scans, [])).toContain('motor');
  });
});

describe('isScanStale', () => {
  it.each([
    [20, 90, false],
    [20, 91, true],
    [55, 30, false],
    [55, 31, true],
    [80, 1000, false],
  ])('for wearScore %i after %i days returns %s', (wearScore, ageDays, expected) => {
    const scan = buildResult(wearScore, 0, { createdAt: new Date(2026, 0, 1, 12).toISOString() });

    expect(isScanStale(scan, new Date(2026, 0, 1 + ageDays, 12))).toBe(expected);
  });
});
