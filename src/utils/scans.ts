import type { Scan, ScanKind, ScanSummary } from '@/types/api';
import type { DoneScanFields } from '@/types/scan';

export function isScanDone<T extends ScanSummary>(scan: T): scan is T & DoneScanFields {
  return scan.status === 'done';
}

export function toScanSummary(scan: Scan): ScanSummary {
  return {
    id: scan.id,
    bikeId: scan.bikeId,
    kind: scan.kind,
    component: scan.component,
    wheelPosition: scan.wheelPosition,
    status: scan.status,
    errorCode: scan.errorCode,
    wearLevel: scan.wearLevel,
    wearScore: scan.wearScore,
    safetyRisk: scan.safetyRisk,
    headline: scan.headline,
    highestUrgency: scan.highestUrgency,
    createdAt: scan.createdAt,
    updatedAt: scan.updatedAt,
  };
}

/** The name of a photo's or recording's file in LocalMediaStorage. */
export function getMediaFileName(scan: { id: string; kind: ScanKind }): string {
  return `${scan.id}.${scan.kind === 'audio' ? 'm4a' : 'jpg'}`;
}
