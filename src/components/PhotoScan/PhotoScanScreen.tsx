import type { ReactElement } from 'react';
import { DeletedBikeScreen } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import type { RootScreenProps } from '@/types/navigation';
import { PhotoScanFlow } from './PhotoScanFlow';

export function PhotoScanScreen({ route }: RootScreenProps<'PhotoScan'>): ReactElement {
  const { bikeId, partId, note, photoUri } = route.params;
  const bike = useBike(bikeId);

  if (!bike) return <DeletedBikeScreen title="Photo scan" />;
  return (
    <PhotoScanFlow
      bike={bike}
      initialPartId={partId}
      initialNote={note}
      initialPhotoUri={photoUri}
    />
  );
}
