import type { Bike, ScanSummary } from '@/types/api';
import { getBikePartIds, getMeasurablePartIds, getPartId, isWearPart } from './parts';

/** Whether `targetBike` has the part that the scan examined on `sourceBike`. */
export function canMoveScan(scan: ScanSummary, sourceBike: Bike, targetBike: Bike): boolean {
  const partId = getPartId(scan);
  if (scan.kind === 'measurement') return getMeasurablePartIds(targetBike).includes(partId);
  // A belt and a chain share one part id.
  if (partId === 'chain') {
    return (sourceBike.driveType === 'belt') === (targetBike.driveType === 'belt');
  }
  return !isWearPart(partId) || getBikePartIds(targetBike).includes(partId);
}
