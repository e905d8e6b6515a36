import type { ScanSummary, ServiceRecord } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { formatCount } from './text';

interface AccountContent {
  /** Undefined until loaded. */
  scans: ScanSummary[] | undefined;
  queuedScans: QueuedScan[];
  serviceRecords: ServiceRecord[] | undefined;
}

/** "2 scans and 1 repair", leaving out each count of zero. */
function formatCounts(countsByNoun: Record<string, number>): string {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}

export function describeBikeDeletion(
  bikeId: string,
  { scans, queuedScans, serviceRecords }: AccountContent,
): string {
  if (!scans || !serviceRecords) {
    return 'All of its scans and repairs will be deleted too. You can’t undo this.';
  }

  const isOfBike = (item: { bikeId: string }): boolean => item.bikeId === bikeId;
  // A scan whose upload response was lost is in both lists.
  const scanIds = new Set([...scans, ...queuedScans].filter(isOfBike).map(({ id }) => id));
  const counts = formatCounts({
    scan: scanIds.size,
    'recorded repair': serviceRecords.filter(isOfBike).length,
  });
  return counts
    ? `Its ${counts} will be deleted too. You can’t undo this.`
    : 'It has no scans yet. You can’t undo this.';
}

/** What signing out would lose, or null when the server has everything. */
export function describeUnsyncedData(scanCount: number, changeCount: number): string | null {
  const counts = formatCounts({ 'unsent scan': scanCount, 'unsent change': changeCount });
  return counts ? `${counts} on this phone will be lost.` : null;
}
