import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import {
  AppBar,
  DeletedScanView,
  QueryErrorView,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useScanState } from '@/hooks/useScanState';
import type { RootScreenProps } from '@/types/navigation';
import { getPartId, getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { Disclaimer } from './Disclaimer';
import { GuideContent } from './GuideContent';
import { GuideSkeleton } from './GuideSkeleton';
import { PendingGuideView } from './PendingGuideView';

export function GuideScreen({ navigation, route }: RootScreenProps<'Guide'>): ReactElement {
  const state = useScanState(route.params.scanId);
  const scan = state.status === 'done' ? state.scan : undefined;
  const bike = useBike(scan?.bikeId);
  const guide = scan?.guide;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function renderContent(): ReactElement {
    // The key resets the scroll position and any regeneration error when the guide is replaced.
    if (guide) return <GuideContent key={guide.id} scan={scan} guide={guide} />;
    if (scan) return <PendingGuideView scanId={scan.id} />;
    if (state.status === 'loading') return <GuideSkeleton />;
    return (
      <ScrollContent>
        {state.status === 'unavailable' ? (
          <QueryErrorView error={state.error} onRetry={state.refetch} />
        ) : (
          <DeletedScanView onBack={() => navigation.popToTop()} />
        )}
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
