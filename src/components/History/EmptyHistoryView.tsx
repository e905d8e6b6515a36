import type { ReactElement } from 'react';
import { NoBikesView } from '@/components/Home/NoBikesView';
import { Button, EmptyView } from '@/components/shared';
import { useActiveBike } from '@/hooks/useBikes';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function EmptyHistoryView({ bikeId }: { bikeId: string | undefined }): ReactElement {
  const navigation = useRootNavigation();
  const activeBike = useActiveBike();
  if (!activeBike) return <NoBikesView />;

  return (
    <EmptyView
      icon="chart-timeline-variant"
      title="No history yet"
      message="Every scan and repair is saved here, so you can see how each part wears over time."
    >
      <Button
        label="Scan a part"
        icon="camera-outline"
        onPress={() => navigation.navigate('PhotoScan', { bikeId: bikeId ?? activeBike.id })}
      />
    </EmptyView>
  );
}
