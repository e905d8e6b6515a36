import { millisecondsInDay } from 'date-fns/constants';
import type { DoneScanSummary } from '@/types/scan';
import { isWearPart } from './parts';
import { isMeasurement, type Trend } from './trends';
import { MIN_DANGER_SCORE } from './wearBands';

const MIN_POINT_COUNT = 3;
const MIN_SPAN_DAYS = 14;
// A smaller rise over the whole series is within the noise of an estimate.
const MIN_SCORE_RISE = 5;
const MIN_R_SQUARED = 0.7;
const MAX_HORIZON_DAYS = 730;

export interface WearForecast {
  /** The last result that the forecast is based on. */
  fromScan: DoneScanSummary;
  reachesDangerAt: string;
}

interface LinearFit {
  scorePerDay: number;
  rSquared: number;
}

function getEpochDays({ createdAt }: DoneScanSummary): number {
  return Date.parse(createdAt) / millisecondsInDay;
}

function getSpanDays(scans: readonly DoneScanSummary[]): number {
  const [firstScan, lastScan] = [scans.at(0), scans.at(-1)];
  if (!firstScan || !lastScan) return 0;
  return (Date.parse(lastScan.createdAt) - Date.parse(firstScan.createdAt)) / millisecondsInDay;
}

function hasEnoughData(scans: readonly DoneScanSummary[]): boolean {
  return scans.length >= MIN_POINT_COUNT && getSpanDays(scans) >= MIN_SPAN_DAYS;
}

/** Least squares of wearScore over time. */
function fitLine(scans: readonly DoneScanSummary[]): LinearFit {
  const getMean = (getValue: (scan: DoneScanSummary) => number): number =>
    scans.reduce((sum, scan) => sum + getValue(scan), 0) / scans.length;
  const meanDay = getMean(getEpochDays);
  const meanScore = getMean((scan) => scan.wearScore);

  const dayVariance = getMean((scan) => (getEpochDays(scan) - meanDay) ** 2);
  const scoreVariance = getMean((scan) => (scan.wearScore - meanScore) ** 2);
  const covariance = getMean(
    (scan) => (getEpochDays(scan) - meanDay) * (scan.wearScore - meanScore),
  );
  return {
    scorePerDay: covariance / dayVariance,
    rSquared: scoreVariance === 0 ? 0 : covariance ** 2 / (dayVariance * scoreVariance),
  };
}

/**
 * Continues the fitted rate of wear from the last result. Uses only the measurements when they
 * suffice. Null for too few results, a flat, falling or scattered series, or a part in Danger.
 */
export function forecastWear({ partId, currentScans }: Trend): WearForecast | null {
  if (!isWearPart(partId) || currentScans.at(-1)?.wearLevel === 'danger') return null;

  const measurements = currentScans.filter(isMeasurement);
  if (measurements.at(-1)?.wearLevel === 'danger') return null;

  const scans = hasEnoughData(measurements) ? measurements : currentScans;
  const fromScan = scans.at(-1);
  if (!fromScan || !hasEnoughData(scans)) return null;

  const { scorePerDay, rSquared } = fitLine(scans);
  if (scorePerDay * getSpanDays(scans) < MIN_SCORE_RISE || rSquared < MIN_R_SQUARED) return null;

  const remainingDays = (MIN_DANGER_SCORE - fromScan.wearScore) / scorePerDay;
  if (remainingDays > MAX_HORIZON_DAYS) return null;

  const dangerTimeMs = Math.round((getEpochDays(fromScan) + remainingDays) * millisecondsInDay);
  return { fromScan, reachesDangerAt: new Date(dangerTimeMs).toISOString() };
}
