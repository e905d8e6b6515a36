import type { ReactElement } from 'react';
import { DeletedBikeScreen } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import type { RootScreenProps } from '@/types/navigation';
import { getInitialArea } from './soundOptions';
import { SoundScanFlow } from './SoundScanFlow';

export function SoundScanScreen({ route }: RootScreenProps<'SoundScan'>): ReactElement {
  const { bikeId, partId, note } = route.params;
  const bike = useBike(bikeId);

  if (!bike) return <DeletedBikeScreen title="Sound scan" />;
  return <SoundScanFlow bike={bike} initialArea={getInitialArea(partId)} initialNote={note} />;
}
