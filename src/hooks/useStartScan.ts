import type { PartId } from '@/types/part';
import { useRootNavigation } from './useRootNavigation';
import { useUser } from './useUser';

interface ScanStarters {
  startPhotoScan: (partId?: PartId) => void;
  /** Opens the Paywall for a free rider. */
  startSoundScan: (partId?: PartId) => void;
}

export function useStartScan(bikeId: string): ScanStarters {
  const navigation = useRootNavigation();
  const isPro = useUser().data?.isPro;
  return {
    startPhotoScan: (partId) => navigation.navigate('PhotoScan', { bikeId, partId }),
    startSoundScan: (partId) =>
      isPro
        ? navigation.navigate('SoundScan', { bikeId, partId })
        : navigation.navigate('Paywall', { reason: 'sound', nextSoundScan: { bikeId, partId } }),
  };
}
