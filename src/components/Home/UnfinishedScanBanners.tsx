import type { ReactElement } from 'react';
import { Callout, type IconName } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ScanHistory } from '@/hooks/useScanHistory';
import type { Tone } from '@/theme';
import type { ScanSummary } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { getPartId, getPartLabel } from '@/utils/parts';
import { formatCount, joinDetails } from '@/utils/text';

interface ScanBannerProps {
  title: string;
  tone: Tone;
  icon: IconName;
  scans: (ScanSummary | QueuedScan)[];
  history: ScanHistory;
}

function ScanBanner({ scans, history, ...calloutProps }: ScanBannerProps): ReactElement | null {
  const navigation = useRootNavigation();
  const [scan] = scans;
  if (!scan) return null;
  const bike = history.bikes.find(({ id }) => id === scan.bikeId);
  return (
    <Callout
      {...calloutProps}
      message={
        scans.length > 1
          ? formatCount(scans.length, 'scan')
          : joinDetails(getPartLabel(getPartId(scan), bike), bike?.nickname)
      }
      onPress={() => navigation.navigate('Scan', { scanId: scan.id })}
    />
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
      <ScanBanner
        title="Couldn’t be analysed"
        tone="watch"
        icon="alert-circle-outline"
        scans={refusedScans}
        history={history}
      />
      <ScanBanner
        title={isOnline ? 'Analysis in progress' : 'Will analyse when online'}
        tone="accent"
        icon={isOnline ? 'progress-clock' : 'cloud-off-outline'}
        scans={pendingScans}
        history={history}
      />
    </>
  );
}
