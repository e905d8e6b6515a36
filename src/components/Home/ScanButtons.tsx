import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/shared';
import { useStartScan } from '@/hooks/useStartScan';

export function ScanButtons({ bikeId }: { bikeId: string }): ReactElement {
  const { startPhotoScan, startSoundScan } = useStartScan(bikeId);
  return (
    <ButtonRow>
      <Button label="Photo scan" icon="camera-outline" onPress={() => startPhotoScan()} />
      <Button
        label="Sound scan"
        icon="waveform"
        variant="accent-outlined"
        onPress={() => startSoundScan()}
      />
    </ButtonRow>
  );
}
