import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import type { ScanSummary, ServiceRecord } from '@/types/api';
import { formatDay } from './dates';
import { getPartId, isWearPart } from './parts';
import { findUnresolvedUnsafeScans, isScanResolvedBy } from './unsafeScans';

type ServiceRecordDraft = Omit<ServiceRecord, 'id'>;

export interface BannerOutcome {
  isCleared: boolean;
  explanation: string;
}

/**
 * The end of `day`, so that the repair follows every scan of that day, but never later than `now`.
 * An edited record keeps its time while its day is unchanged.
 */
export function getPerformedAt(day: Date, editedRecord?: ServiceRecord, now = new Date()): string {
  if (editedRecord && isSameDay(day, editedRecord.performedAt)) return editedRecord.performedAt;
  return new Date(Math.min(endOfDay(day).getTime(), now.getTime())).toISOString();
}

function explainUnresolvedScan(scan: ScanSummary, draft: ServiceRecordDraft): string {
  const scanDay = formatDay(scan.createdAt);
  if (draft.performedAt <= scan.createdAt) {
    return `Your scan of ${scanDay} found the problem after this repair.`;
  }
  if (draft.scanId === scan.id) {
    return 'The scan said to replace this part. Only a replacement or a shop’s check clears it.';
  }
  const replacementHint = isWearPart(getPartId(scan)) ? ', or replace the part' : '';
  return `Another scan, of ${scanDay}, said not to ride. Record the repair on that result${replacementHint}.`;
}

/** What saving `draft` does to its part's "Do not ride" banner. Null when the part has none. */
export function getBannerOutcome(
  draft: ServiceRecordDraft,
  scans: readonly ScanSummary[],
  otherRecords: readonly ServiceRecord[],
): BannerOutcome | null {
  const unsafeScans = findUnresolvedUnsafeScans(
    scans.filter((scan) => scan.bikeId === draft.bikeId && getPartId(scan) === getPartId(draft)),
    otherRecords,
  );
  if (unsafeScans.length === 0) return null;

  const remainingScans = unsafeScans.filter((scan) => !isScanResolvedBy(scan, draft));
  const remainingScan = remainingScans.find(({ id }) => id === draft.scanId) ?? remainingScans[0];
  return remainingScan
    ? { isCleared: false, explanation: explainUnresolvedScan(remainingScan, draft) }
    : {
        isCleared: true,
        explanation:
          'The warning leaves Home. Test the bike at walking pace before you ride in traffic.',
      };
}
