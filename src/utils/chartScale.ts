import { millisecondsInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import type { DoneScanSummary } from '@/types/scan';
import { formatDate, formatDayAndTime, formatShortDay } from './dates';
import { MAX_WEAR_SCORE } from './wearBands';

const MIN_RANGE_DAYS_FOR_DAY_TICKS = 3;
const MIN_RANGE_DAYS_FOR_MONTH_TICKS = 80;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale {
  getX: (time: string | number) => number;
  getY: (wearScore: number) => number;
}

interface TimeTick {
  timeMs: number;
  label: string;
  anchor: 'start' | 'middle' | 'end';
}

export function getTimeRange(timestamps: readonly string[]): TimeRange {
  const timesMs = timestamps.map((timestamp) => Date.parse(timestamp));
  return { startMs: Math.min(...timesMs), endMs: Math.max(...timesMs) };
}

/** A range of a single instant maps to the horizontal centre. */
export function createChartScale({ startMs, endMs }: TimeRange, area: PlotArea): ChartScale {
  return {
    getX: (time) => {
      const elapsedMs = new Date(time).getTime() - startMs;
      const fraction = endMs === startMs ? 0.5 : elapsedMs / (endMs - startMs);
      return area.left + fraction * (area.right - area.left);
    },
    getY: (wearScore) => area.bottom - (wearScore / MAX_WEAR_SCORE) * (area.bottom - area.top),
  };
}

export function createLinePath(scans: readonly DoneScanSummary[], scale: ChartScale): string {
  const points = scans.map((scan) => `${scale.getX(scan.createdAt)} ${scale.getY(scan.wearScore)}`);
  return `M${points.join('L')}`;
}

export function findNearestScan(
  scans: readonly DoneScanSummary[],
  scale: ChartScale,
  { x, y }: { x: number; y: number },
): DoneScanSummary | undefined {
  const distances = scans.map((scan) =>
    Math.hypot(scale.getX(scan.createdAt) - x, scale.getY(scan.wearScore) - y),
  );
  return scans[distances.lastIndexOf(Math.min(...distances))];
}

function getEndpointTicks({ startMs, endMs }: TimeRange): TimeTick[] {
  const [startLabel, endLabel] = [formatDayAndTime(startMs), formatDayAndTime(endMs)];
  if (startLabel === endLabel) {
    return [{ timeMs: (startMs + endMs) / 2, label: startLabel, anchor: 'middle' }];
  }
  return [
    { timeMs: startMs, label: startLabel, anchor: 'start' },
    { timeMs: endMs, label: endLabel, anchor: 'end' },
  ];
}

function getDayTicks({ startMs, endMs }: TimeRange, maxTickCount: number): TimeTick[] {
  const days = eachDayOfInterval({ start: startMs, end: endMs }).filter(
    (day) => day.getTime() >= startMs,
  );
  // A day's label is wider than a month's, so one fewer fits.
  const step = Math.ceil(days.length / Math.max(maxTickCount - 1, 1));
  return days
    .filter((_day, index) => index % step === 0)
    .map((day) => ({ timeMs: day.getTime(), label: formatShortDay(day), anchor: 'middle' }));
}

/** The step divides a year or is a whole number of years, so a January always shows its year. */
function getMonthTicks({ startMs, endMs }: TimeRange, maxTickCount: number): TimeTick[] {
  const months = eachMonthOfInterval({ start: startMs, end: endMs }).filter(
    (month) => month.getTime() >= startMs,
  );
  const minStep = months.length / maxTickCount;
  const step =
    MONTH_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep / 12) * 12;
  return months
    .filter((month) => (month.getFullYear() * 12 + month.getMonth()) % step === 0)
    .map((month) => ({
      timeMs: month.getTime(),
      label: formatDate(month, month.getMonth() === 0 ? { year: 'numeric' } : { month: 'short' }),
      anchor: 'middle',
    }));
}

/** Labels months, days or just both ends, whichever suits the length of `range`. */
export function getTimeTicks(range: TimeRange, maxTickCount: number): TimeTick[] {
  const rangeDays = (range.endMs - range.startMs) / millisecondsInDay;
  if (rangeDays >= MIN_RANGE_DAYS_FOR_MONTH_TICKS) return getMonthTicks(range, maxTickCount);
  if (rangeDays >= MIN_RANGE_DAYS_FOR_DAY_TICKS) return getDayTicks(range, maxTickCount);
  return getEndpointTicks(range);
}
