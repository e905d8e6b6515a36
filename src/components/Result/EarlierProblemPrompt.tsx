import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Button, ButtonRow, Callout } from '@/components/shared';
import { useServiceRecordActions } from '@/hooks/useServiceRecords';
import { useUnresolvedUnsafeScans } from '@/hooks/useUnresolvedUnsafeScans';
import type { DoneScan } from '@/types/scan';
import { formatDay } from '@/utils/dates';
import { createResolvingRecords, findEarlierProblem } from '@/utils/earlierProblem';
import { SERVICE_ACTION_LABELS } from '@/utils/labels';

/** A good scan may have missed an earlier fault, so only the rider's answer clears that fault. */
export function EarlierProblemPrompt({ scan }: { scan: DoneScan }): ReactElement | null {
  const unsafeScan = findEarlierProblem(scan, useUnresolvedUnsafeScans(scan.bikeId));
  const { createServiceRecord } = useServiceRecordActions();
  if (!unsafeScan) return null;

  return (
    <Callout
      tone="danger"
      title="Was the earlier problem fixed?"
      message={`Your scan of ${formatDay(unsafeScan.createdAt)} said not to ride: “${unsafeScan.headline}”. This one may have missed it, so the warning stays until you say what was done.`}
    >
      <ButtonRow>
        {createResolvingRecords(unsafeScan, scan).map((record) => (
          <Button
            key={record.serviceAction}
            label={SERVICE_ACTION_LABELS[record.serviceAction]}
            variant="outlined"
            onPress={() => {
              createServiceRecord(record);
              Toast.show({ type: 'success', text1: 'Repair saved' });
            }}
          />
        ))}
      </ButtonRow>
    </Callout>
  );
}
