import type { ReactElement } from 'react';
import { ConfirmationModal } from '@/components/shared';
import { useScanSummaries } from '@/hooks/useScans';
import { useServiceRecords } from '@/hooks/useServiceRecords';
import type { ServiceRecord } from '@/types/api';
import { getBannerOutcome } from '@/utils/serviceRecordForm';

interface DeleteServiceRecordModalProps {
  record: ServiceRecord;
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteServiceRecordModal({
  record,
  ...modalProps
}: DeleteServiceRecordModalProps): ReactElement {
  const scans = useScanSummaries().data ?? [];
  const otherRecords = (useServiceRecords().data ?? []).filter(({ id }) => id !== record.id);
  const isBannerRestored = getBannerOutcome(record, scans, otherRecords)?.isCleared;

  return (
    <ConfirmationModal
      {...modalProps}
      isDestructive
      icon="trash-can-outline"
      title="Delete this repair?"
      message={
        isBannerRestored
          ? 'The repair and its note leave your history, and “Do not ride until fixed” comes back.'
          : 'The repair and its note leave your history. Your scans stay.'
      }
      confirmLabel="Delete"
    />
  );
}
