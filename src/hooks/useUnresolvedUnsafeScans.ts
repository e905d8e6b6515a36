import { useMemo } from 'react';
import type { DoneScanSummary } from '@/types/scan';
import { findUnresolvedUnsafeScans } from '@/utils/unsafeScans';
import { useScanSummaries } from './useScans';
import { useServiceRecords } from './useServiceRecords';

/** The bike's unsafe scans that no recorded repair has cleared, newest first. */
export function useUnresolvedUnsafeScans(bikeId: string): DoneScanSummary[] {
  const scans = useScanSummaries().data;
  const serviceRecords = useServiceRecords().data;
  return useMemo(
    () =>
      findUnresolvedUnsafeScans(
        (scans ?? []).filter((scan) => scan.bikeId === bikeId),
        serviceRecords ?? [],
      ),
    [bikeId, scans, serviceRecords],
  );
}
