import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  getPartGlyphName,
  Icon,
  IconBox,
  ListRow,
  WearBadge,
} from '@/components/shared';
import { colors } from '@/theme';
import type { Bike } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import { formatAge } from '@/utils/dates';
import { isScanStale, PART_STATUS_LABELS, type PartCondition } from '@/utils/partConditions';
import { getPartLabel, isWearPart } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { PART_STATUS_TONES } from './partStatusTones';

interface PartRowProps {
  bike: Bike;
  condition: PartCondition;
  onPress: () => void;
}

interface RowContent {
  subtitle: string;
  /** What `trailing` shows, for screen readers. */
  spokenStatus?: string;
  trailing: ReactElement;
}

function getResultContent(scan: DoneScanSummary, isStale: boolean): RowContent {
  return {
    subtitle: joinDetails(`Wear ${scan.wearScore}`, formatAge(scan.createdAt)),
    spokenStatus: joinDetails(PART_STATUS_LABELS[scan.wearLevel], isStale && 'Check again'),
    trailing: (
      <View style={styles.status}>
        <WearBadge level={scan.wearLevel} />
        {isStale && (
          <AppText variant="badge" color={colors.accentText}>
            Check again
          </AppText>
        )}
      </View>
    ),
  };
}

function getRowContent(condition: PartCondition): RowContent {
  const { partId, scan, unsafeScan, replacement, isRepairedSinceScan } = condition;
  if (unsafeScan && scan?.wearLevel !== 'danger') {
    return {
      subtitle: `Unsafe ${formatAge(unsafeScan.createdAt).toLowerCase()}`,
      spokenStatus: 'Not fixed',
      trailing: <Badge label="Not fixed" tone="danger" icon="alert-outline" />,
    };
  }
  if (scan)
    return getResultContent(scan, !unsafeScan && (isRepairedSinceScan || isScanStale(scan)));
  if (replacement) {
    const label = isWearPart(partId) ? 'New' : 'Fixed';
    return {
      subtitle: `Replaced ${formatAge(replacement.performedAt).toLowerCase()}`,
      spokenStatus: label,
      trailing: <Badge label={label} tone="good" icon="autorenew" />,
    };
  }
  return {
    subtitle: 'Not checked',
    trailing: <Icon name="camera-plus-outline" size={22} color={colors.accent} />,
  };
}

export function PartRow({ bike, condition, onPress }: PartRowProps): ReactElement {
  const { partId, status } = condition;
  const title = getPartLabel(partId, bike);
  const { subtitle, spokenStatus, trailing } = getRowContent(condition);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={joinDetails(title, spokenStatus, subtitle)}
      leading={<IconBox glyph={getPartGlyphName(partId, bike)} tone={PART_STATUS_TONES[status]} />}
      trailing={trailing}
      hasChevron={status !== 'unchecked'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: 2 },
});
