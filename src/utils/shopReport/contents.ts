import { lightFormat } from 'date-fns/lightFormat';
import type { Bike, ScanSummary, ServiceRecord } from '@/types/api';
import type { DoneScanSummary, QueuedScan } from '@/types/scan';
import type { ShopReportContents } from '@/types/shopReport';
import { getPartConditions, type PartCondition } from '../partConditions';
import { isScanDone } from '../scans';
import { sortNewestFirst } from '../sorting';
import { findUnresolvedUnsafeScans, isScanResolvedBy } from '../unsafeScans';

// Each measurement that is not cached costs one request.
const MAX_MEASUREMENT_COUNT = 50;

interface History {
  scans: readonly ScanSummary[];
  queuedScans: readonly QueuedScan[];
  serviceRecords: readonly ServiceRecord[];
}

/** Unsafe results first, then each part's current result that needs attention and has no repair. */
function findOpenFindings(
  conditions: PartCondition[],
  scans: ScanSummary[],
  repairs: ServiceRecord[],
): DoneScanSummary[] {
  const otherFindings = conditions
    .flatMap(({ scan }) => scan ?? [])
    .filter((scan) => scan.safetyRisk !== 'unsafe')
    .filter((scan) => scan.wearLevel !== 'good' || scan.safetyRisk === 'caution')
    .filter((scan) => !repairs.some((record) => isScanResolvedBy(scan, record)));
  return [...findUnresolvedUnsafeScans(scans, repairs), ...otherFindings];
}

export function selectReportContents(bike: Bike, history: History): ShopReportContents {
  const isOfBike = ({ bikeId }: { bikeId: string }): boolean => bikeId === bike.id;
  const scans = sortNewestFirst(history.scans.filter(isOfBike), (scan) => scan.createdAt);
  const repairs = sortNewestFirst(
    history.serviceRecords.filter(isOfBike),
    (record) => record.performedAt,
  );
  const conditions = getPartConditions(bike, scans, repairs);
  const measurements = scans.filter(isScanDone).filter(({ kind }) => kind === 'measurement');

  return {
    bike,
    conditions,
    openFindings: findOpenFindings(conditions, scans, repairs),
    measurements: measurements.slice(0, MAX_MEASUREMENT_COUNT),
    omittedMeasurementCount: Math.max(0, measurements.length - MAX_MEASUREMENT_COUNT),
    pendingScanCount:
      scans.filter(({ status }) => status === 'analysing').length +
      history.queuedScans.filter(isOfBike).filter(({ errorCode }) => errorCode === null).length,
    repairs,
  };
}

export function isReportEmpty({ conditions, repairs }: ShopReportContents): boolean {
  return repairs.length === 0 && conditions.every(({ status }) => status === 'unchecked');
}

/** "Wearline-Commuter-2027-01-10", without the characters that a path or a URI reserves. */
export function createReportName(bike: Bike, createdAt: Date): string {
  const nicknameWords = bike.nickname.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return ['Wearline', ...nicknameWords, lightFormat(createdAt, 'yyyy-MM-dd')].join('-');
}
