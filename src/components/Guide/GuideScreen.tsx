import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { AppBar, QueryErrorView, Screen, ScrollContent } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useScan } from '@/hooks/useScans';
import type { RootScreenProps } from '@/types/navigation';
import { getPartId, getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { Disclaimer } from './Disclaimer';
import { GuideContent } from './GuideContent';
import { GuideSkeleton } from './GuideSkeleton';
import { PendingGuideView } from './PendingGuideView';

export function GuideScreen({ navigation, route }: RootScreenProps<'Guide'>): ReactElement {
  const { data: scan, error, isFetching, refetch } = useScan(route.params.scanId);
  const bike = useBike(scan?.bikeId);
  const guide = scan?.guide;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function renderContent(): ReactElement {
    // The key resets the scroll position and any regeneration error when the guide is replaced.
    if (guide) return <GuideContent key={guide.id} scan={scan} guide={guide} />;
    if (scan) return <PendingGuideView scanId={scan.id} />;
    if (!error) return <GuideSkeleton />;
    return (
      <ScrollContent>
        <QueryErrorView error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
      </ScrollContent>
    );
  }

  // The nickname comes last because a long subtitle is truncated.
  const subtitle = joinDetails(
    scan && getPartLabel(getPartId(scan), bike),
    guide && `Version ${guide.version}`,
    bike?.nickname,
  );

  return (
    <Screen
      header={<AppBar title="Repair guide" subtitle={subtitle} onBack={navigation.goBack} />}
      footer={<Disclaimer />}
    >
      {renderContent()}
    </Screen>
  );
}
