import { buildScan, buildServiceRecord, buildUnsafeScan, getDateDaysAgo } from '@test/factories';
import { findUnresolvedUnsafeScans, isScanResolvedBy } from './unsafeScans';

const FRONT_PADS = { component: 'brake_pads', wheelPosition: 'front' } as const;

describe('isScanResolvedBy', () => {
  const scan = buildUnsafeScan({ createdAt: getDateDaysAgo(5) });

  it('accepts a later replacement of the same part without a scanId', () => {
    expect(isScanResolvedBy(scan, buildServiceRecord(FRONT_PADS))).toBe(true);
  });

  it.each([
    ['dated before the scan', { scanId: scan.id, performedAt: getDateDaysAgo(6) }],
    ['dated at the time of the scan', { scanId: scan.id, performedAt: scan.createdAt }],
    ['of the other wheel', { wheelPosition: 'rear' as const }],
    ['on another bike', { bikeId: 'another-bike' }],
  ])('rejects a replacement %s', (_description, overrides) => {
    const record = buildServiceRecord({ ...FRONT_PADS, ...overrides });

    expect(isScanResolvedBy(scan, record)).toBe(false);
  });

  it.each([
    ['replace_now', 'replaced', true],
    ['replace_now', 'shop_checked', true],
    ['replace_now', 'serviced', false],
    ['service_soon', 'serviced', true],
  ] as const)(
    'for urgency %s and a linked record of action %s returns %s',
    (highestUrgency, serviceAction, expected) => {
      const record = buildServiceRecord({ ...FRONT_PADS, scanId: scan.id, serviceAction });

      expect(isScanResolvedBy({ ...scan, highestUrgency }, record)).toBe(expected);
    },
  );

  it('rejects a shop check that is not linked to the scan', () => {
    const record = buildServiceRecord({ ...FRONT_PADS, serviceAction: 'shop_checked' });

    expect(isScanResolvedBy(scan, record)).toBe(false);
  });

  it.each(['brakes', 'other'] as const)(
    'rejects a replacement of %s that is not linked to the scan',
    (component) => {
      const record = buildServiceRecord({ component });

      expect(isScanResolvedBy({ ...scan, component, wheelPosition: null }, record)).toBe(false);
    },
  );
});

describe('findUnresolvedUnsafeScans', () => {
  it('ignores a danger result whose safetyRisk is caution', () => {
    const scan = buildScan({ wearLevel: 'danger', wearScore: 80, safetyRisk: 'caution' });

    expect(findUnresolvedUnsafeScans([scan], [])).toEqual([]);
  });

  it('keeps an unsafe scan that was made after the repair of an earlier one', () => {
    const earlierScan = buildUnsafeScan({ createdAt: getDateDaysAgo(9) });
    const record = buildServiceRecord({ ...FRONT_PADS, performedAt: getDateDaysAgo(5) });
    const laterScan = buildUnsafeScan({ createdAt: getDateDaysAgo(1) });

    expect(findUnresolvedUnsafeScans([laterScan, earlierScan], [record])).toEqual([laterScan]);
  });
});
