import { isSameDay } from 'date-fns/isSameDay';
import type { DoneScanSummary } from '@/types/scan';
import { formatDate, formatDay, formatMonth } from './dates';
import type { WearForecast } from './forecast';
import { WEAR_LEVEL_LABELS } from './labels';
import { getPartLabel, isWearPart } from './parts';
import { formatCount } from './text';
import { getWearChange, type Trend } from './trends';

/** "Chain wear", or just "Motor noise" for an area that is not one part. */
export function getTrendTitle({ partId, bike }: Trend): string {
  const label = getPartLabel(partId, bike);
  return isWearPart(partId) ? `${label} wear` : label;
}

/** "+18 since 28 Nov", or null for the first result of a line. */
export function describeWearChange(trend: Trend, scan: DoneScanSummary): string | null {
  const change = getWearChange(trend, scan);
  if (!change) return null;

  const { scoreDifference, previousScan } = change;
  const since = isSameDay(previousScan.createdAt, scan.createdAt)
    ? formatDate(previousScan.createdAt, { timeStyle: 'short' })
    : formatDay(previousScan.createdAt);
  if (scoreDifference === 0) return `No change since ${since}`;
  return `${scoreDifference > 0 ? '+' : '−'}${Math.abs(scoreDifference)} since ${since}`;
}

export function describeForecast(
  { reachesDangerAt }: WearForecast,
  now: Date = new Date(),
): string {
  return new Date(reachesDangerAt) < now
    ? 'At this rate it may have reached Danger by now. Check it again.'
    : `At this rate it reaches Danger around ${formatMonth(reachesDangerAt)}.`;
}

function describeResult({ wearScore, wearLevel, createdAt }: DoneScanSummary): string {
  return `${wearScore}, ${WEAR_LEVEL_LABELS[wearLevel]}, on ${formatDay(createdAt)}`;
}

/** The chart in words, for screen readers. */
export function describeTrend(trend: Trend): string {
  const { scans, replacementTimestamps } = trend;
  const firstScan = scans.length > 1 ? scans.at(0) : undefined;
  const latestScan = scans.at(-1);
  const replacedAt = replacementTimestamps.at(-1);
  return [
    `${getTrendTitle(trend)} chart with ${formatCount(scans.length, 'result')}.`,
    firstScan && `First: ${describeResult(firstScan)}.`,
    latestScan && `Latest: ${describeResult(latestScan)}.`,
    replacedAt && `Last replaced on ${formatDay(replacedAt)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
