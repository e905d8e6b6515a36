import type { ReactElement } from 'react';
import { AppBar, PlanBadge, QueryErrorView, Screen, ScrollContent } from '@/components/shared';
import { useActiveBike } from '@/hooks/useBikes';
import { useRefresh } from '@/hooks/useRefresh';
import { useScanHistory } from '@/hooks/useScanHistory';
import { BikeOverview } from './BikeOverview';
import { BikeSelectorBar } from './BikeSelectorBar';
import { HomeSkeleton } from './HomeSkeleton';
import { NoBikesView } from './NoBikesView';
import { ScanButtons } from './ScanButtons';

export function HomeScreen(): ReactElement {
  const bike = useActiveBike();
  const { history, error, retry } = useScanHistory();
  const { isRefreshing, refresh } = useRefresh();

  function renderContent(): ReactElement {
    if (error) return <QueryErrorView error={error} onRetry={retry} />;
    if (!history) return <HomeSkeleton />;
    if (!bike) return <NoBikesView />;
    return <BikeOverview bike={bike} history={history} />;
  }

  return (
    <Screen
      isTabScreen
      header={
        bike ? (
          <BikeSelectorBar bike={bike} />
        ) : (
          <AppBar title="Wearline" trailing={<PlanBadge />} />
        )
      }
      footer={bike && <ScanButtons bikeId={bike.id} />}
    >
      {/* The key scrolls another bike's overview to the top, where its banners are. */}
      <ScrollContent key={bike?.id} isRefreshing={isRefreshing} onRefresh={refresh}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
