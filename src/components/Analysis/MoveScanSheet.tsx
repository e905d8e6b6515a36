import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { AppText, BikeOptions, BottomSheet, Button, FieldMessage } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useMoveScan } from '@/hooks/useScans';
import type { Scan } from '@/types/api';
import { getErrorMessage } from '@/utils/errorMessages';
import { canMoveScan } from '@/utils/scanMove';

interface MoveScanSheetProps {
  scan: Scan;
  onClose: () => void;
}

export function MoveScanSheet({ scan, onClose }: MoveScanSheetProps): ReactElement {
  const [bikeId, setBikeId] = useState(scan.bikeId);
  const sourceBike = useBike(scan.bikeId);
  const targetBike = useBike(bikeId);
  const move = useMoveScan(scan.id);
  const isOtherBike = sourceBike && targetBike && sourceBike !== targetBike;
  const isPartMissing = isOtherBike && !canMoveScan(scan, sourceBike, targetBike);
  const errorMessage = isPartMissing
    ? 'That bike doesn’t have this part. If it does, edit the bike in Settings.'
    : move.error && getErrorMessage(move.error);

  function moveScan(): void {
    move.mutate(bikeId, {
      onSuccess: () => {
        onClose();
        Toast.show({ type: 'success', text1: 'Scan moved', text2: targetBike?.nickname });
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      title="Move to another bike"
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={errorMessage} />
          <Button
            label="Move scan"
            isDisabled={!isOtherBike || isPartMissing}
            isPending={move.isPending}
            onPress={moveScan}
          />
        </>
      }
    >
      <AppText variant="caption">Repairs recorded for this scan move with it.</AppText>
      <BikeOptions selectedBikeId={bikeId} isDisabled={move.isPending} onSelect={setBikeId} />
    </BottomSheet>
  );
}
