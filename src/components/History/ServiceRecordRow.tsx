import { type ReactElement, useState } from 'react';
import Toast from 'react-native-toast-message';
import { DeleteServiceRecordModal } from '@/components/ServiceRecords/DeleteServiceRecordModal';
import { IconBox, ListRow, SwipeableRow } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServiceRecordActions } from '@/hooks/useServiceRecords';
import type { ServiceRecord } from '@/types/api';
import { formatShortDay } from '@/utils/dates';
import { SERVICE_ACTION_LABELS } from '@/utils/labels';
import { getPartId, getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { THUMBNAIL_SIZE } from './ScanThumbnail';

interface ServiceRecordRowProps {
  record: ServiceRecord;
  isBikeNamed: boolean;
}

export function ServiceRecordRow({ record, isBikeNamed }: ServiceRecordRowProps): ReactElement {
  const navigation = useRootNavigation();
  const bike = useBike(record.bikeId);
  const { deleteServiceRecord } = useServiceRecordActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const partId = getPartId(record);

  function editRecord(): void {
    navigation.navigate('ServiceRecordForm', {
      bikeId: record.bikeId,
      partId,
      recordId: record.id,
    });
  }

  function deleteRecord(): void {
    deleteServiceRecord(record.id);
    Toast.show({ type: 'success', text1: 'Repair deleted' });
  }

  return (
    <>
      <SwipeableRow onEdit={editRecord} onDelete={() => setIsConfirmingDeletion(true)}>
        <ListRow
          title={`${getPartLabel(partId, bike)} ${SERVICE_ACTION_LABELS[record.serviceAction].toLowerCase()}`}
          subtitle={joinDetails(
            formatShortDay(record.performedAt),
            isBikeNamed && bike?.nickname,
            record.note,
          )}
          maxSubtitleLines={isBikeNamed ? 3 : 2}
          leading={<IconBox icon="wrench-outline" tone="good" size={THUMBNAIL_SIZE} />}
          hasChevron
          onPress={editRecord}
        />
      </SwipeableRow>
      <DeleteServiceRecordModal
        record={record}
        isVisible={isConfirmingDeletion}
        onConfirm={deleteRecord}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
