import type { ReactElement, ReactNode } from 'react';
import { MeasurementSummary } from '@/components/Measurement/MeasurementSummary';
import {
  AppText,
  Button,
  ButtonRow,
  Callout,
  Card,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useAnalysisTimeout } from '@/hooks/useAnalysisTimeout';
import { useBike } from '@/hooks/useBikes';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Bike, Scan } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { getPartId, getPartLabel } from '@/utils/parts';
import { AnalysisStages } from './AnalysisStages';
import { ScanningCard } from './ScanningCard';

interface AnalysingViewProps {
  header: ReactNode;
  scan: Scan | QueuedScan;
  isUploaded: boolean;
}

function getProgressTitle(scan: Scan | QueuedScan, bike: Bike | undefined): string {
  if (scan.kind === 'audio') return 'Checking your recording…';
  if (scan.kind === 'measurement') return 'Checking your measurement…';
  if (scan.component === 'other') return 'Looking at your photo…';
  return `Looking at your ${getPartLabel(getPartId(scan), bike).toLowerCase()}…`;
}

export function AnalysingView({ header, scan, isUploaded }: AnalysingViewProps): ReactElement {
  const navigation = useRootNavigation();
  const bike = useBike(scan.bikeId);
  const isOnline = useIsOnline();
  const { isTimedOut, retryAnalysis } = useAnalysisTimeout();

  function renderFooter(): ReactNode {
    if (!isOnline) return <Button label="Done" onPress={navigation.goBack} />;
    if (!isTimedOut) return null;
    return (
      <ButtonRow>
        <Button label="Save for later" variant="outlined" onPress={navigation.goBack} />
        <Button label="Retry" icon="refresh" onPress={retryAnalysis} />
      </ButtonRow>
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <ScrollContent>
        {!isOnline && (
          <Callout
            icon="cloud-off-outline"
            title={isUploaded ? 'You’re offline' : 'Will analyse when online'}
            message="It carries on by itself once the app has a connection."
          />
        )}
        {isTimedOut && (
          <Callout
            tone="watch"
            icon="timer-sand"
            title="This is taking longer than usual"
            message="Your scan is saved. Retry now, or find the result in History later."
          />
        )}
        {scan.kind === 'measurement' ? (
          <Card isFlush>
            <MeasurementSummary scan={scan} />
          </Card>
        ) : (
          <ScanningCard scan={scan} isScanning={isOnline} />
        )}
        {isOnline && !isTimedOut && (
          <AppText variant="title" role="heading">
            {getProgressTitle(scan, bike)}
          </AppText>
        )}
        <AnalysisStages kind={scan.kind} isUploaded={isUploaded} isPaused={!isOnline} />
        {isOnline && !isTimedOut && (
          <AppText variant="caption" align="center">
            You can leave. The result will be in History.
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
