import type { ServiceAction, ServiceRecord } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import { getPartId } from './parts';
import { isScanResolvedBy } from './unsafeScans';

const SERVICE_ACTIONS: ServiceAction[] = ['replaced', 'serviced', 'shop_checked'];

/** The newest unresolved unsafe scan of the same part that a later good scan contradicts. */
export function findEarlierProblem(
  scan: DoneScanSummary,
  unresolvedScans: readonly DoneScanSummary[],
): DoneScanSummary | undefined {
  if (scan.wearLevel !== 'good' || scan.safetyRisk === 'unsafe') return undefined;
  return unresolvedScans.find(
    (unsafeScan) =>
      getPartId(unsafeScan) === getPartId(scan) && unsafeScan.createdAt < scan.createdAt,
  );
}

/**
 * One record for each service action that resolves `unsafeScan`. They are dated just before
 * `goodScan`, because a later replacement would remove that scan from Home and from the trend.
 */
export function createResolvingRecords(
  unsafeScan: DoneScanSummary,
  goodScan: DoneScanSummary,
): Omit<ServiceRecord, 'id'>[] {
  const { id: scanId, bikeId, component, wheelPosition } = unsafeScan;
  const performedAt = new Date(Date.parse(goodScan.createdAt) - 1).toISOString();
  return SERVICE_ACTIONS.map((serviceAction) => ({
    bikeId,
    component,
    wheelPosition,
    serviceAction,
    performedAt,
    scanId,
    note: null,
  })).filter((record) => isScanResolvedBy(unsafeScan, record));
}
