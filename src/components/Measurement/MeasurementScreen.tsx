import type { ReactElement } from 'react';
import {
  AppBar,
  Button,
  DeletedBikeScreen,
  EmptyView,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import type { RootScreenProps } from '@/types/navigation';
import { getMeasurablePartIds } from '@/utils/parts';
import { MEASUREMENT_TITLE, MeasurementFormView } from './MeasurementFormView';

export function MeasurementScreen({
  navigation,
  route,
}: RootScreenProps<'Measurement'>): ReactElement {
  const { bikeId, partId } = route.params;
  const bike = useBike(bikeId);
  if (!bike) return <DeletedBikeScreen title={MEASUREMENT_TITLE} />;

  const partIds = getMeasurablePartIds(bike);
  const initialPartId = partIds.find((id) => id === partId) ?? partIds[0];
  if (initialPartId) return <MeasurementFormView bike={bike} initialPartId={initialPartId} />;

  return (
    <Screen header={<AppBar title={MEASUREMENT_TITLE} onClose={navigation.goBack} />}>
      <ScrollContent>
        <EmptyView
          icon="ruler"
          title="Nothing to measure"
          message="A belt and rim brakes show their wear to the eye. Check them with a photo scan."
        >
          <Button label="Photo scan" onPress={() => navigation.replace('PhotoScan', { bikeId })} />
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
