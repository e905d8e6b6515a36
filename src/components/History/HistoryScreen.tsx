import type { ReactElement } from 'react';
import {
  AppBar,
  ListSkeleton,
  QueryErrorView,
  Screen,
  ScrollContent,
  Skeleton,
} from '@/components/shared';
import { useScanHistory } from '@/hooks/useScanHistory';
import { radius, sizes } from '@/theme';
import { BikeFilter } from './BikeFilter';
import { Timeline } from './Timeline';
import { useBikeFilter } from './useBikeFilter';

export function HistoryScreen(): ReactElement {
  const { history, error, retry } = useScanHistory();
  const { bike, selectBike } = useBikeFilter();

  function renderContent(): ReactElement {
    // The key resets the part filter and the scroll position for another bike.
    if (history) return <Timeline key={bike?.id} bikeId={bike?.id} history={history} />;
    return (
      <ScrollContent>
        {error ? (
          <QueryErrorView error={error} onRetry={retry} />
        ) : (
          <>
            <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
            <ListSkeleton label="Loading your history" />
          </>
        )}
      </ScrollContent>
    );
  }

  const hasBikes = history !== undefined && history.bikes.length > 0;
  return (
    <Screen
      isTabScreen
      header={
        <AppBar
          title="History"
          trailing={hasBikes && <BikeFilter selectedBike={bike} onSelect={selectBike} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
