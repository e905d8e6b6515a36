import type { ReactElement } from 'react';
import { Callout } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Scan } from '@/types/api';
import { getMeasurablePartIds, getPartId } from '@/utils/parts';
import { getPhotoGuidance } from '@/utils/photoGuidance';

export function PhotoLimitation({ scan }: { scan: Scan }): ReactElement {
  const navigation = useRootNavigation();
  const bike = useBike(scan.bikeId);
  const partId = getPartId(scan);
  const { limitation } = getPhotoGuidance(scan.component, bike);

  if (!bike || !getMeasurablePartIds(bike).includes(partId)) {
    return <Callout tone="neutral" message={limitation} />;
  }
  return (
    <Callout
      icon="ruler"
      message={limitation}
      actionLabel="Measure it for an exact answer"
      onPress={() => navigation.navigate('Measurement', { bikeId: bike.id, partId })}
    />
  );
}
