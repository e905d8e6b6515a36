import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Callout, ConfirmationModal } from '@/components/shared';
import { useDiscardQueuedScan, useQueuedScans } from '@/hooks/useScanQueue';
import { useDeleteScan, useScanSummaries } from '@/hooks/useScans';
import { useServiceRecords } from '@/hooks/useServiceRecords';
import { getErrorMessage } from '@/utils/errorMessages';
import { findUnresolvedUnsafeScans } from '@/utils/unsafeScans';

interface DeleteScanModalProps {
  scanId: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteScanModal({
  scanId,
  onDeleted,
  onCancel,
}: DeleteScanModalProps): ReactElement {
  const summaries = useScanSummaries().data;
  const queuedScans = useQueuedScans();
  // Read once, so that the text does not change while the deletion updates the cache.
  const [summary] = useState(() => summaries?.find(({ id }) => id === scanId));
  const isLocalOnly = !summary && queuedScans.some(({ id }) => id === scanId);
  const serviceRecords = useServiceRecords().data ?? [];
  const serverDeletion = useDeleteScan();
  const localDeletion = useDiscardQueuedScan();
  const deletion = isLocalOnly ? localDeletion : serverDeletion;
  const isUnresolvedUnsafe =
    summary && findUnresolvedUnsafeScans([summary], serviceRecords).length > 0;

  function deleteScan(): void {
    deletion.mutate(scanId, {
      onSuccess: () => {
        Toast.show({ type: 'success', text1: 'Scan deleted' });
        onDeleted();
      },
    });
  }

  return (
    <ConfirmationModal
      isVisible
      isDestructive
      icon="trash-can-outline"
      title="Delete this scan?"
      message={
        summary?.status === 'done'
          ? 'Its result and repair guide will be deleted too. You can’t undo this.'
          : 'It will be deleted without a result. You can’t undo this.'
      }
      confirmLabel="Delete scan"
      isPending={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={deleteScan}
      onCancel={onCancel}
    >
      {isUnresolvedUnsafe && (
        <Callout
          tone="danger"
          title="Not marked as fixed"
          message="This scan says not to ride. Deleting it removes the warning, but the bike stays unsafe until it’s fixed."
        />
      )}
    </ConfirmationModal>
  );
}
