import { Fragment, type ReactElement, useMemo } from 'react';
import { Card, Divider, SectionLabel } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ScanHistory } from '@/hooks/useScanHistory';
import { useStartScan } from '@/hooks/useStartScan';
import type { Bike } from '@/types/api';
import type { PartId } from '@/types/part';
import { getPartConditions } from '@/utils/partConditions';
import { isSoundArea } from '@/utils/parts';
import { BikeTools } from './BikeTools';
import { DiagramCard } from './DiagramCard';
import { PartRow } from './PartRow';
import { UnfinishedScanBanners } from './UnfinishedScanBanners';
import { UnsafeBanners } from './UnsafeBanners';

interface BikeOverviewProps {
  bike: Bike;
  history: ScanHistory;
}

export function BikeOverview({ bike, history }: BikeOverviewProps): ReactElement {
  const navigation = useRootNavigation();
  const { startPhotoScan, startSoundScan } = useStartScan(bike.id);
  const { scans, queuedScans, serviceRecords } = history;
  const conditions = useMemo(
    () => getPartConditions(bike, scans, serviceRecords),
    [bike, scans, serviceRecords],
  );
  const hasScans = [scans, queuedScans].some((list) =>
    list.some(({ bikeId }) => bikeId === bike.id),
  );

  function openPart(partId: PartId): void {
    const condition = conditions.find((candidate) => candidate.partId === partId);
    const scan = condition?.scan ?? condition?.unsafeScan;
    if (scan) navigation.navigate('Scan', { scanId: scan.id });
    else if (isSoundArea(partId)) startSoundScan(partId);
    else startPhotoScan(partId);
  }

  return (
    <>
      <UnsafeBanners bike={bike} conditions={conditions} history={history} />
      <UnfinishedScanBanners history={history} />
      <DiagramCard bike={bike} conditions={conditions} hasScans={hasScans} onPartPress={openPart} />
      <SectionLabel>Parts</SectionLabel>
      <Card isFlush>
        {conditions.map((condition, index) => (
          <Fragment key={condition.partId}>
            {index > 0 && <Divider isInset />}
            <PartRow bike={bike} condition={condition} onPress={() => openPart(condition.partId)} />
          </Fragment>
        ))}
      </Card>
      <BikeTools bike={bike} />
    </>
  );
}
