import { startOfMonth } from 'date-fns/startOfMonth';
import type { ScanSummary, ServiceRecord } from '@/types/api';
import type { PartFields, PartId } from '@/types/part';
import type { QueuedScan } from '@/types/scan';
import { getPartId } from './parts';
import { sortNewestFirst } from './sorting';

export type TimelineEntry = ScanSummary | QueuedScan | ServiceRecord;

interface TimelineSection {
  /** The start of the month in the phone's time zone, as an ISO timestamp. */
  key: string;
  data: TimelineEntry[];
}

/** An undefined field matches every value. */
interface HistoryFilter {
  bikeId?: string;
  partId?: PartId;
}

export function isServiceRecord(entry: TimelineEntry): entry is ServiceRecord {
  return 'performedAt' in entry;
}

function getEntryTimestamp(entry: TimelineEntry): string {
  return isServiceRecord(entry) ? entry.performedAt : entry.createdAt;
}

export function applyHistoryFilter<T extends PartFields & { bikeId: string }>(
  entries: readonly T[],
  { bikeId, partId }: HistoryFilter,
): T[] {
  return entries.filter(
    (entry) => (!bikeId || entry.bikeId === bikeId) && (!partId || getPartId(entry) === partId),
  );
}

/** Newest first. Parses one date per month, not per entry, so that thousands stay cheap. */
export function groupByMonth(entries: readonly TimelineEntry[]): TimelineSection[] {
  const sections: TimelineSection[] = [];
  for (const entry of sortNewestFirst(entries, getEntryTimestamp)) {
    const timestamp = getEntryTimestamp(entry);
    const section = sections.at(-1);
    if (section && timestamp >= section.key) section.data.push(entry);
    else sections.push({ key: startOfMonth(timestamp).toISOString(), data: [entry] });
  }
  return sections;
}
