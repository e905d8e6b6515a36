import type { ReactElement } from 'react';
import { Badge, Icon, ListRow, Spinner, WearBadge } from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useIsOnline } from '@/hooks/useDeviceState';
import { colors } from '@/theme';
import type { ScanSummary } from '@/types/api';
import type { DoneScanSummary, QueuedScan } from '@/types/scan';
import { formatShortDay } from '@/utils/dates';
import { WEAR_LEVEL_LABELS } from '@/utils/labels';
import { getPartId, getPartLabel } from '@/utils/parts';
import { isScanDone } from '@/utils/scans';
import { joinDetails } from '@/utils/text';
import { ScanThumbnail } from './ScanThumbnail';

interface ScanRowProps {
  scan: ScanSummary | QueuedScan;
  isBikeNamed: boolean;
  onPress: () => void;
}

interface RowStatus {
  detail: string | null;
  /** What `trailing` shows, for screen readers. */
  spokenStatus?: string;
  trailing: ReactElement;
}

function getResultStatus({ headline, wearLevel, safetyRisk }: DoneScanSummary): RowStatus {
  // An unsafe part can have little wear, such as a cracked rotor.
  if (safetyRisk === 'unsafe' && wearLevel !== 'danger') {
    const trailing = <Badge label="Unsafe" tone="danger" icon="alert-octagon-outline" />;
    return { detail: headline, spokenStatus: 'Unsafe', trailing };
  }
  const trailing = <WearBadge level={wearLevel} />;
  return { detail: headline, spokenStatus: WEAR_LEVEL_LABELS[wearLevel], trailing };
}

function getRowStatus(scan: ScanSummary | QueuedScan, isOnline: boolean): RowStatus {
  if ('status' in scan && isScanDone(scan)) return getResultStatus(scan);

  if (scan.errorCode !== null) {
    return {
      detail: scan.errorCode === 'unrecognised' ? 'Not recognised' : 'Not analysed',
      spokenStatus: 'Failed',
      trailing: <Badge label="Failed" icon="alert-circle-outline" />,
    };
  }
  if (!isOnline) {
    const trailing = <Icon name="cloud-off-outline" color={colors.textSecondary} />;
    return { detail: 'Will analyse when online', trailing };
  }
  return { detail: 'status' in scan ? 'Analysing' : 'Waiting to upload', trailing: <Spinner /> };
}

export function ScanRow({ scan, isBikeNamed, onPress }: ScanRowProps): ReactElement {
  const bike = useBike(scan.bikeId);
  const { detail, spokenStatus, trailing } = getRowStatus(scan, useIsOnline());
  const title = getPartLabel(getPartId(scan), bike);
  const subtitle = joinDetails(
    formatShortDay(scan.createdAt),
    isBikeNamed && bike?.nickname,
    detail,
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      maxSubtitleLines={isBikeNamed ? 3 : 2}
      aria-label={joinDetails(title, spokenStatus, subtitle)}
      leading={<ScanThumbnail scan={scan} bike={bike} />}
      trailing={trailing}
      hasChevron
      onPress={onPress}
    />
  );
}
