import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Bike, ScanKind, ScanSummary, ServiceRecord, WearLevel } from '@/types/api';
import type { PartId } from '@/types/part';
import type { DoneScanSummary } from '@/types/scan';
import { WEAR_LEVEL_LABELS } from './labels';
import { getBikePartIds, getPartId, groupByPartId, PART_IDS } from './parts';
import { isScanDone } from './scans';
import { findUnresolvedUnsafeScans } from './unsafeScans';

export type PartStatus = WearLevel | 'new' | 'unchecked';

export interface PartCondition {
  partId: PartId;
  /** `danger` while `unsafeScan` is set, whatever `scan` found. */
  status: PartStatus;
  /** The worst of the latest results of each kind since `replacement`. */
  scan: DoneScanSummary | undefined;
  /** The newest unsafe result that no repair has resolved. */
  unsafeScan: DoneScanSummary | undefined;
  /** The part's latest replacement. */
  replacement: ServiceRecord | undefined;
  /** Whether a repair that is newer than `scan` may have changed the part's condition. */
  isRepairedSinceScan: boolean;
}

/** From the most to the least in need of attention. */
const PART_STATUSES: PartStatus[] = ['danger', 'watch', 'good', 'new', 'unchecked'];

export const PART_STATUS_LABELS: Record<PartStatus, string> = {
  ...WEAR_LEVEL_LABELS,
  new: 'New',
  unchecked: 'Not checked',
};

const SCAN_KINDS: ScanKind[] = ['measurement', 'photo', 'audio'];

const STALE_AFTER_DAYS: Record<WearLevel, number> = { good: 90, watch: 30, danger: Infinity };

function findNewest<T>(items: readonly T[], getTimestamp: (item: T) => string): T | undefined {
  let newest = items.at(0);
  for (const item of items) {
    if (newest && getTimestamp(item) > getTimestamp(newest)) newest = item;
  }
  return newest;
}

function findNewestScan(scans: readonly DoneScanSummary[]): DoneScanSummary | undefined {
  return findNewest(scans, (scan) => scan.createdAt);
}

function getPartCondition(
  partId: PartId,
  scans: readonly DoneScanSummary[],
  serviceRecords: readonly ServiceRecord[],
): PartCondition {
  const partRecords = serviceRecords.filter((record) => getPartId(record) === partId);
  const replacement = findNewest(
    partRecords.filter(({ serviceAction }) => serviceAction === 'replaced'),
    (record) => record.performedAt,
  );
  const currentScans = scans.filter(
    ({ createdAt }) => !replacement || createdAt >= replacement.performedAt,
  );
  const scan = SCAN_KINDS.flatMap(
    (kind) => findNewestScan(currentScans.filter((candidate) => candidate.kind === kind)) ?? [],
  )
    .sort((first, second) => second.wearScore - first.wearScore)
    .at(0);
  const unsafeScan = findNewestScan(findUnresolvedUnsafeScans(scans, serviceRecords));

  const statusWithoutScan = replacement ? 'new' : 'unchecked';
  const status = unsafeScan ? 'danger' : (scan?.wearLevel ?? statusWithoutScan);
  const isRepairedSinceScan = partRecords.some(
    ({ performedAt }) => scan && performedAt > scan.createdAt,
  );
  return { partId, status, scan, unsafeScan, replacement, isRepairedSinceScan };
}

/**
 * One condition for each part that the bike has or that has a result, worst first. `scans` and
 * `serviceRecords` may include those of other bikes.
 */
export function getPartConditions(
  bike: Bike,
  scans: readonly ScanSummary[],
  serviceRecords: readonly ServiceRecord[],
): PartCondition[] {
  const scansByPartId = groupByPartId(
    scans.filter(isScanDone).filter(({ bikeId }) => bikeId === bike.id),
  );
  const bikeRecords = serviceRecords.filter(({ bikeId }) => bikeId === bike.id);
  const bikePartIds = getBikePartIds(bike);

  const conditions = PART_IDS.filter(
    (partId) => bikePartIds.includes(partId) || scansByPartId.has(partId),
  ).map((partId) => getPartCondition(partId, scansByPartId.get(partId) ?? [], bikeRecords));
  return PART_STATUSES.flatMap((status) =>
    conditions.filter((condition) => condition.status === status),
  );
}

/** Whether the result is too old to rely on. A Danger result stays valid until the repair. */
export function isScanStale(scan: DoneScanSummary, now: Date = new Date()): boolean {
  return differenceInCalendarDays(now, scan.createdAt) > STALE_AFTER_DAYS[scan.wearLevel];
}
