import type { ReactElement } from 'react';
import { AppBar, Button, EmptyView, Screen, ScrollContent } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import type { RootScreenProps } from '@/types/navigation';
import { PhotoScanFlow } from './PhotoScanFlow';

export function PhotoScanScreen({ navigation, route }: RootScreenProps<'PhotoScan'>): ReactElement {
  const { bikeId, partId, photoUri } = route.params;
  const bike = useBike(bikeId);

  if (bike) return <PhotoScanFlow bike={bike} initialPartId={partId} initialPhotoUri={photoUri} />;
  return (
    <Screen header={<AppBar title="Photo scan" onClose={navigation.goBack} />}>
      <ScrollContent>
        <EmptyView icon="bike" title="This bike was deleted" message="Choose another bike to scan.">
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
