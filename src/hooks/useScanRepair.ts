import type { Scan } from '@/types/api';
import { getPartId } from '@/utils/parts';
import { isScanResolvedBy } from '@/utils/unsafeScans';
import { useRootNavigation } from './useRootNavigation';
import { useServiceRecords } from './useServiceRecords';

interface ScanRepair {
  /** Whether a service record resolves the scan. */
  isRecorded: boolean;
  openRepairForm: () => void;
}

export function useScanRepair(scan: Scan): ScanRepair {
  const navigation = useRootNavigation();
  const serviceRecords = useServiceRecords().data ?? [];
  const { id: scanId, bikeId } = scan;

  return {
    isRecorded: serviceRecords.some((record) => isScanResolvedBy(scan, record)),
    openRepairForm: () =>
      navigation.navigate('ServiceRecordForm', { bikeId, scanId, partId: getPartId(scan) }),
  };
}
