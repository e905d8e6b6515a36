import { type ReactElement, useMemo } from 'react';
import { Callout, UnsafeBanner } from '@/components/shared';
import { usePreferences } from '@/hooks/usePreferences';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ScanHistory } from '@/hooks/useScanHistory';
import type { Bike } from '@/types/api';
import type { PartCondition } from '@/utils/partConditions';
import { getPartId, getPartLabel } from '@/utils/parts';
import { findUnresolvedUnsafeScans } from '@/utils/unsafeScans';

interface UnsafeBannersProps {
  bike: Bike;
  conditions: PartCondition[];
  history: ScanHistory;
}

/** A banner for each unsafe part of `bike`, and a link to each other bike that has one. */
export function UnsafeBanners({ bike, conditions, history }: UnsafeBannersProps): ReactElement {
  const navigation = useRootNavigation();
  const [, updatePreferences] = usePreferences();
  const { bikes, scans, serviceRecords } = history;
  const unsafeBikeIds = useMemo(
    () => new Set(findUnresolvedUnsafeScans(scans, serviceRecords).map(({ bikeId }) => bikeId)),
    [scans, serviceRecords],
  );
  const unsafeScans = conditions.flatMap(({ unsafeScan }) => unsafeScan ?? []);
  const otherUnsafeBikes = bikes.filter(({ id }) => id !== bike.id && unsafeBikeIds.has(id));

  return (
    <>
      {unsafeScans.map((scan) => (
        <UnsafeBanner
          key={scan.id}
          message={[getPartLabel(getPartId(scan), bike), scan.headline].join('\n')}
          onPress={() => navigation.navigate('Scan', { scanId: scan.id })}
        />
      ))}
      {otherUnsafeBikes.map(({ id, nickname }) => (
        <Callout
          key={id}
          tone="danger"
          message={`Another bike, ${nickname}, isn’t safe to ride.`}
          onPress={() => updatePreferences({ activeBikeId: id })}
        />
      ))}
    </>
  );
}
