import type { Bike, ScanSummary, ServiceRecord } from '@/types/api';
import type { PartId } from '@/types/part';
import type { DoneScanSummary } from '@/types/scan';
import { groupByPartId, PART_IDS } from './parts';
import { isScanDone } from './scans';
import { sortNewestFirst } from './sorting';
import { applyHistoryFilter } from './timeline';

/** The results of one part of one bike. Every list is oldest first. */
export interface Trend {
  bike: Bike;
  partId: PartId;
  scans: DoneScanSummary[];
  replacementTimestamps: string[];
  /** The results since the last replacement. */
  currentScans: DoneScanSummary[];
}

interface WearChange {
  scoreDifference: number;
  previousScan: DoneScanSummary;
}

export function isMeasurement(scan: ScanSummary): boolean {
  return scan.kind === 'measurement';
}

/** Always returns one more segment than there are replacements. A segment may be empty. */
function splitAtReplacements(
  scans: readonly DoneScanSummary[],
  replacementTimestamps: readonly string[],
): DoneScanSummary[][] {
  return ['', ...replacementTimestamps].map((start, index) => {
    const end = replacementTimestamps.at(index);
    return scans.filter(({ createdAt }) => createdAt >= start && (!end || createdAt < end));
  });
}

/** One trend for each part of the bike that has a result. */
export function getTrends(
  bike: Bike,
  allScans: readonly ScanSummary[],
  serviceRecords: readonly ServiceRecord[],
): Trend[] {
  const bikeScans = applyHistoryFilter(allScans, { bikeId: bike.id }).filter(isScanDone);
  const scansByPartId = groupByPartId(sortNewestFirst(bikeScans, (scan) => scan.createdAt));

  return PART_IDS.flatMap((partId) => {
    const scans = scansByPartId.get(partId)?.reverse();
    if (!scans) return [];
    const replacementTimestamps = applyHistoryFilter(serviceRecords, { bikeId: bike.id, partId })
      .filter(({ serviceAction }) => serviceAction === 'replaced')
      .map(({ performedAt }) => performedAt)
      .sort();
    const lastReplacedAt = replacementTimestamps.at(-1) ?? '';
    const currentScans = scans.filter(({ createdAt }) => createdAt >= lastReplacedAt);
    return { bike, partId, scans, replacementTimestamps, currentScans };
  });
}

/** The runs of results that one line connects: no line crosses a replacement or mixes kinds. */
export function getTrendLines({ scans, replacementTimestamps }: Trend): DoneScanSummary[][] {
  return splitAtReplacements(scans, replacementTimestamps)
    .flatMap((segment) => [
      segment.filter((scan) => !isMeasurement(scan)),
      segment.filter(isMeasurement),
    ])
    .filter((line) => line.length > 0);
}

/** The change from the previous result on the same line, or null for the first one. */
export function getWearChange(trend: Trend, scan: DoneScanSummary): WearChange | null {
  const line = getTrendLines(trend).find((candidate) => candidate.includes(scan)) ?? [];
  const previousScan = line.slice(0, line.indexOf(scan)).at(-1);
  if (!previousScan) return null;
  return { scoreDifference: scan.wearScore - previousScan.wearScore, previousScan };
}
