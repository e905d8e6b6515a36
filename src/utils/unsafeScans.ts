import type { ScanSummary, ServiceRecord } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import { getPartId, isWearPart } from './parts';
import { isScanDone } from './scans';

/** Whether the record is a sufficient repair of what the scan found. */
export function isScanResolvedBy(scan: ScanSummary, record: Omit<ServiceRecord, 'id'>): boolean {
  if (record.performedAt <= scan.createdAt) return false;

  if (record.scanId === scan.id) {
    return scan.highestUrgency !== 'replace_now' || record.serviceAction !== 'serviced';
  }

  const partId = getPartId(scan);
  return (
    record.serviceAction === 'replaced' &&
    record.bikeId === scan.bikeId &&
    getPartId(record) === partId &&
    isWearPart(partId)
  );
}

/** A later good scan may have missed the fault, so only a service record resolves a scan. */
export function findUnresolvedUnsafeScans(
  scans: readonly ScanSummary[],
  serviceRecords: readonly ServiceRecord[],
): DoneScanSummary[] {
  return scans
    .filter(isScanDone)
    .filter(
      (scan) =>
        scan.safetyRisk === 'unsafe' &&
        !serviceRecords.some((record) => isScanResolvedBy(scan, record)),
    );
}
