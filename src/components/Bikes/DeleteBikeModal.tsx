import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { ConfirmationModal } from '@/components/shared';
import { useDeleteBike } from '@/hooks/useBikes';
import { useQueuedScans } from '@/hooks/useScanQueue';
import { useScanSummaries } from '@/hooks/useScans';
import { useServiceRecords } from '@/hooks/useServiceRecords';
import type { Bike } from '@/types/api';
import { describeBikeDeletion } from '@/utils/dataLoss';
import { getErrorMessage } from '@/utils/errorMessages';

interface DeleteBikeModalProps {
  bike: Bike;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteBikeModal({ bike, onCancel, onDeleted }: DeleteBikeModalProps): ReactElement {
  const deleteBike = useDeleteBike();
  const message = describeBikeDeletion(bike.id, {
    scans: useScanSummaries().data,
    queuedScans: useQueuedScans(),
    serviceRecords: useServiceRecords().data,
  });

  function confirmDeletion(): void {
    deleteBike.mutate(bike.id, {
      onSuccess: () => {
        Toast.show({ type: 'success', text1: 'Bike deleted' });
        onDeleted();
      },
    });
  }

  return (
    <ConfirmationModal
      isVisible={!deleteBike.isSuccess}
      isDestructive
      icon="trash-can-outline"
      title={`Delete ${bike.nickname}?`}
      message={message}
      confirmLabel="Delete bike"
      isPending={deleteBike.isPending}
      error={deleteBike.error && getErrorMessage(deleteBike.error)}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
