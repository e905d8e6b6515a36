import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { AppText, BikeOptions, BottomSheet, Button, FieldMessage } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useMoveScan } from '@/hooks/useScans';
import { getErrorMessage } from '@/utils/errorMessages';

interface MoveScanSheetProps {
  scan: { id: string; bikeId: string };
  onClose: () => void;
}

export function MoveScanSheet({ scan, onClose }: MoveScanSheetProps): ReactElement {
  const [bikeId, setBikeId] = useState(scan.bikeId);
  const bike = useBike(bikeId);
  const move = useMoveScan(scan.id);

  function moveScan(): void {
    move.mutate(bikeId, {
      onSuccess: () => {
        onClose();
        Toast.show({ type: 'success', text1: 'Scan moved', text2: bike?.nickname });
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
          <FieldMessage error={move.error && getErrorMessage(move.error)} />
          <Button
            label="Move scan"
            isDisabled={bikeId === scan.bikeId}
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
