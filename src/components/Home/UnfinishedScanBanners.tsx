import { type ReactElement, useState } from 'react';
import { ScanRow } from '@/components/History/ScanRow';
import { BottomSheet, Callout, Card, type IconName } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ScanHistory } from '@/hooks/useScanHistory';
import type { Tone } from '@/theme';
import type { ScanSummary } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { getPartId, getPartLabel } from '@/utils/parts';
import { formatCount, joinDetails } from '@/utils/text';

type UnfinishedScan = ScanSummary | QueuedScan;

interface ScanBannerProps {
  title: string;
  tone: Tone;
  icon: IconName;
  /** Must not be empty. */
  scans: UnfinishedScan[];
}

/** Opens a single scan directly, and a list of several. */
function ScanBanner({ scans, ...calloutProps }: ScanBannerProps): ReactElement {
  const navigation = useRootNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const onlyScan = scans.length === 1 ? scans[0] : undefined;
  const bike = useBike(onlyScan?.bikeId);

  function openScan({ id }: UnfinishedScan): void {
    setIsSheetVisible(false);
    navigation.navigate('Scan', { scanId: id });
  }

  return (
    <>
      <Callout
        {...calloutProps}
        message={
          onlyScan
            ? joinDetails(getPartLabel(getPartId(onlyScan), bike), bike?.nickname)
            : formatCount(scans.length, 'scan')
        }
        onPress={() => (onlyScan ? openScan(onlyScan) : setIsSheetVisible(true))}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Unfinished scans"
        onClose={() => setIsSheetVisible(false)}
      >
        {scans.map((scan) => (
          <Card key={scan.id} isFlush>
            <ScanRow scan={scan} isBikeNamed onPress={() => openScan(scan)} />
          </Card>
        ))}
      </BottomSheet>
    </>
  );
}

/** Covers every bike, so that switching bikes does not hide a scan that still needs the rider. */
export function UnfinishedScanBanners({ history }: { history: ScanHistory }): ReactElement {
  const isOnline = useIsOnline();
  const refusedScans = history.queuedScans.filter(({ errorCode }) => errorCode !== null);
  const pendingScans = [
    ...history.queuedScans.filter(({ errorCode }) => errorCode === null),
    ...history.scans.filter(({ status }) => status === 'analysing'),
  ];

  return (
    <>
      {refusedScans.length > 0 && (
        <ScanBanner
          title="Couldn’t be analysed"
          tone="watch"
          icon="alert-circle-outline"
          scans={refusedScans}
        />
      )}
      {pendingScans.length > 0 && (
        <ScanBanner
          title={isOnline ? 'Analysis in progress' : 'Will analyse when online'}
          tone="accent"
          icon={isOnline ? 'progress-clock' : 'cloud-off-outline'}
          scans={pendingScans}
        />
      )}
    </>
  );
}
