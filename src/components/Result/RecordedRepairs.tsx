import type { ReactElement } from 'react';
import { Callout } from '@/components/shared';
import { useServiceRecords } from '@/hooks/useServiceRecords';
import type { DoneScan } from '@/types/scan';
import { formatDay } from '@/utils/dates';
import { SERVICE_ACTION_LABELS } from '@/utils/labels';
import { joinDetails } from '@/utils/text';
import { isScanResolvedBy } from '@/utils/unsafeScans';

/** The repairs linked to the scan, and for an unsafe scan any other that resolves it. */
export function RecordedRepairs({ scan }: { scan: DoneScan }): ReactElement[] {
  const records = useServiceRecords().data ?? [];
  const isUnsafe = scan.safetyRisk === 'unsafe';

  return records
    .filter((record) => record.scanId === scan.id || (isUnsafe && isScanResolvedBy(scan, record)))
    .map((record) => {
      const isInsufficient = isUnsafe && !isScanResolvedBy(scan, record);
      return (
        <Callout
          key={record.id}
          tone={isInsufficient ? 'watch' : 'good'}
          icon="wrench-check-outline"
          title={joinDetails(
            SERVICE_ACTION_LABELS[record.serviceAction],
            formatDay(record.performedAt),
          )}
          message={
            isInsufficient
              ? 'This repair doesn’t clear the warning. A later replacement or shop check does.'
              : (record.note ?? 'This result shows the part before the repair.')
          }
        />
      );
    });
}
