import type { Scan, ServiceRecord } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import { getTrends } from '@/utils/trends';
import { buildBike, buildScan, getDateDaysAgo } from './factories';

function getWearLevel(wearScore: number) {
  if (wearScore >= 70) return 'danger';
  return wearScore >= 40 ? 'watch' : 'good';
}

/** A done scan of the chain whose wearLevel follows from `wearScore`. */
export function buildResult(wearScore: number, ageDays: number, overrides: Partial<Scan> = {}) {
  return buildScan({
    wearScore,
    wearLevel: getWearLevel(wearScore),
    safetyRisk: wearScore >= 40 ? 'caution' : 'safe',
    createdAt: getDateDaysAgo(ageDays),
    ...overrides,
  }) as Scan & DoneScanSummary;
}

/** `scans` must all be of one part. */
export function buildTrend(scans: Scan[], serviceRecords: ServiceRecord[] = []) {
  return getTrends(buildBike(), scans, serviceRecords)[0]!;
}
